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

const descendToTouchdown = () =>
  new PacketSeries().move(5).move(20, 100).move(200, -10, 5);

describe.each([
  ['at touchdown', 0, 'descent'],
  ['after the landing is confirmed', 10, 'landed'],
])('a reported climb %s', (_name, restS, phase) => {
  const reportClimb = () => descendToTouchdown().move(restS).move(10, 30);

  it('starts no new flight', () => {
    expect(reportClimb().buildTracks()).toMatchObject([
      {phase, flight: {pad: SERIES_PAD}},
    ]);
  });

  it('ends in a landing once the receiver has recovered', () => {
    const series = reportClimb().move(30, -10).move(5);
    expect(series.buildTrack().flight?.landing).toMatchObject(series.position);
  });
});

describe('a real climb after the landing', () => {
  it.each([
    ['2 minutes later', () => descendToTouchdown().move(120)],
    [
      'seconds after the tracker is heard again',
      () => descendToTouchdown().skip(300).move(10),
    ],
  ])('starts a new flight %s', (_name, createSeries) => {
    expect(createSeries().move(10, 30).buildTracks()).toMatchObject([
      {phase: 'landed'},
      {phase: 'ascent'},
    ]);
  });
});
