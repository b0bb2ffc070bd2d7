import {PacketSeries, SERIES_PAD} from '../../../test/tracking/PacketSeries';
import {getDestination} from '../geo';
import {getGpsApogeeM} from './track';
import type {TrackerPacket} from './trackerPacket';

const FAR_AWAY = getDestination(SERIES_PAD, 5000, 0);

describe('fix filter', () => {
  it.each<[string, Partial<TrackerPacket>]>([
    ['no fix', {fix: 'none', lat: 40.5001}],
    ['position 0,0', {lat: 0, lon: 0}],
    ['no satellites', {satelliteCount: 0, lat: 40.5001}],
    ['no fix time', {fixTimeMs: null, lat: 40.5001}],
  ])('keeps the last good fix after packets with %s', (_name, fields) => {
    const series = new PacketSeries().move(3);
    const {lastFix} = series.buildTrack();
    expect(series.move(5, 0, 0, fields).buildTrack().lastFix).toEqual(lastFix);
  });

  it('accepts a fix on the equator', () => {
    expect(new PacketSeries().send({lat: 0}).buildTrack().lastFix?.lat).toBe(0);
  });

  it('does not plot a single unreachable fix', () => {
    const series = new PacketSeries().move(3).move(1, 0, 0, FAR_AWAY);
    expect(series.buildTrack().lastFix).toMatchObject(SERIES_PAD);
    expect(series.move(3).buildTrack().trail).toHaveLength(1);
  });

  it('plots an unreachable fix once the next one agrees with it', () => {
    const {points} = new PacketSeries()
      .move(3)
      .move(2, 0, 0, FAR_AWAY)
      .buildTrack();
    expect(points.slice(3)).toMatchObject([FAR_AWAY, FAR_AWAY]);
  });

  it('does not let a fix after a gap confirm an outlier', () => {
    const {points} = new PacketSeries()
      .move(3)
      .move(1, 0, 0, FAR_AWAY)
      .skip(60)
      .move(1)
      .buildTrack();
    expect(points).toMatchObject(Array(4).fill(SERIES_PAD));
  });

  it('does not let two unrelated outliers confirm each other', () => {
    const series = new PacketSeries()
      .move(3)
      .move(1, 0, 0, FAR_AWAY)
      .move(1, 0, 0, {lat: 39});
    expect(series.buildTrack().lastFix).toMatchObject(SERIES_PAD);
  });

  it('keeps an altitude spike out of the apogee', () => {
    const series = new PacketSeries()
      .move(3)
      .move(10, 100)
      .move(1, -10, 0, {altitudeM: 3000});
    expect(getGpsApogeeM(series.move(5, -10).buildTrack())).toBeCloseTo(1000);
  });

  it('accepts every fix of a flight at 1,100 m/s', () => {
    const series = new PacketSeries()
      .move(3)
      .move(1, 400)
      .move(1, 800)
      .move(10, 1100);
    expect(series.buildTrack().points).toHaveLength(13);
  });

  it('accepts the first fix after a dropout in boost', () => {
    const series = new PacketSeries()
      .move(3)
      .skip(12, 900)
      .send({verticalSpeedMps: 500});
    expect(series.buildTrack().lastFix?.altitudeM).toBe(
      SERIES_PAD.altitudeM + 10_800,
    );
  });

  it('ignores a late packet', () => {
    const series = new PacketSeries().move(10);
    series.send({fixTimeMs: series.timeMs - 5000, lat: 40.5001});
    expect(series.buildTrack().lastFix).toMatchObject(SERIES_PAD);
  });

  it('resumes after one fix with a time far in the future', () => {
    const series = new PacketSeries().move(3);
    series.send({fixTimeMs: series.timeMs + 1e10}).move(3, 0, 10);
    expect(series.buildTrack().lastFix?.timeMs).toBe(series.timeMs);
  });

  it('does not take a position frozen in flight as a new fix', () => {
    const series = new PacketSeries().move(3).move(3, 200);
    const {lastFix} = series.buildTrack();
    series.move(40, 200, 0, {...series.position, verticalSpeedMps: 0});
    expect(series.buildTrack()).toMatchObject({phase: 'ascent', lastFix});
  });

  it('does not take a position frozen just after liftoff as the pad', () => {
    const series = new PacketSeries().move(3).move(1, 100);
    series
      .move(8, 200, 0, {...series.position, verticalSpeedMps: 0})
      .move(3, 200);
    expect(series.buildTrack().flight?.pad).toMatchObject(SERIES_PAD);
  });

  it('takes the position but not the altitude of a 2D fix', () => {
    const series = new PacketSeries()
      .move(3)
      .move(1, 0, 10, {fix: '2d', altitudeM: 0});
    expect(series.buildTrack().lastFix).toMatchObject(series.position);
  });
});
