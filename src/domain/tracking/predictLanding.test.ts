import {PacketSeries} from '../../../test/tracking/PacketSeries';
import {getBearingDeg, getDistanceM} from '../geo';
import type {LandingPrediction} from './track';

const climb = () => new PacketSeries().move(5).move(10, 100);

const requirePrediction = (series: PacketSeries): LandingPrediction => {
  const {prediction} = series.buildTrack();
  if (prediction === null) {
    throw new Error('Expected a prediction');
  }
  return prediction;
};

describe('landing prediction', () => {
  it('extends the measured drift to the ground', () => {
    const series = climb().move(60, -10, 8);
    const prediction = requirePrediction(series);
    expect(prediction.timeToLandingS).toBeCloseTo(40);
    expect(getBearingDeg(series.position, prediction)).toBeCloseTo(90, 1);
    expect(getDistanceM(series.position, prediction)).toBeCloseTo(280, 0);
  });

  it('exists only during the descent', () => {
    const {points} = new PacketSeries().fly().buildTrack();
    expect(
      new Set(points.filter(point => point.prediction).map(({phase}) => phase)),
    ).toEqual(new Set(['descent']));
  });

  it('follows the opening of the main parachute within 5 s', () => {
    const series = climb().move(28, -25, 5).move(5, -6, 5);
    expect(requirePrediction(series).timeToLandingS).toBeCloseTo(45);
  });

  it.each([25, 17])(
    'covers a main parachute that opens after the link is lost at %i m/s',
    drogueRateMps => {
      const series = climb().move(850 / drogueRateMps, -drogueRateMps, 6);
      const prediction = requirePrediction(series);
      const landing = series.skip(25, -6, 6).position;
      expect(getDistanceM(prediction, landing)).toBeLessThan(
        prediction.radiusM,
      );
    },
  );

  it('shrinks its circle toward the ground', () => {
    const series = climb().move(50, -10, 5);
    const highRadiusM = requirePrediction(series).radiusM;
    expect(requirePrediction(series.move(45, -10, 5)).radiusM).toBeLessThan(
      highRadiusM / 4,
    );
  });

  it('stays finite while the rocket is level', () => {
    const series = climb().move(40, -10, 5).move(10, 0, 5);
    expect(requirePrediction(series).timeToLandingS).toBeCloseTo(200);
  });

  it('uses the fixes on both sides of a gap', () => {
    const series = climb().move(10, -10, 5).skip(59, -10, 5).move(1, -10, 5);
    expect(requirePrediction(series).timeToLandingS).toBeCloseTo(30);
  });

  it("is at the last fix below the pad's altitude", () => {
    const series = climb().move(110, -10, 5);
    expect(
      getDistanceM(requirePrediction(series), series.position),
    ).toBeCloseTo(0);
  });
});
