import {PacketSeries, SERIES_PAD} from '../../../test/tracking/PacketSeries';
import {getFlightDurationS, getGpsApogeeM} from './track';

describe.each([1000, 100])(
  'a reported fall during boost, with a packet every %i ms',
  intervalMs => {
    const fallFromPad = () =>
      new PacketSeries(intervalMs).move(5).move(4, -25, 10);

    it('is not a descent', () => {
      expect(fallFromPad().buildTrack().phase).toBe('pad');
    });

    it('keeps the pad and the apogee', () => {
      const track = fallFromPad().move(11, 100).move(10, -10).buildTrack();
      expect(track.flight?.pad).toMatchObject(SERIES_PAD);
      expect(getGpsApogeeM(track)).toBeCloseTo(1000);
    });

    it('keeps the time of liftoff', () => {
      const track = fallFromPad().skip(3).move(11, 50).buildTrack();
      expect(getFlightDurationS(track)).toBeCloseTo(18);
    });

    it('keeps the pad when the rest of the climb is missed', () => {
      expect(
        fallFromPad().skip(20, 100).move(5, -10).buildTrack(),
      ).toMatchObject({phase: 'descent', flight: {pad: SERIES_PAD}});
    });
  },
);

describe('a reported climb at touchdown', () => {
  const climbAtTouchdown = () =>
    new PacketSeries().move(5).move(20, 100).move(200, -10, 5).move(10, 30);

  it('starts no new flight', () => {
    expect(climbAtTouchdown().buildTracks()).toMatchObject([
      {phase: 'descent', flight: {pad: SERIES_PAD}},
    ]);
  });

  it('ends in a landing once the receiver has recovered', () => {
    const series = climbAtTouchdown().move(30, -10).move(5);
    expect(series.buildTrack().flight?.landing).toMatchObject(series.position);
  });
});
