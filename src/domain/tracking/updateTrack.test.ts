import fc from 'fast-check';
import {PacketSeries, SERIES_PAD} from '../../../test/tracking/PacketSeries';
import {getDistanceM} from '../geo';
import {getFlightDurationS, getGpsApogeeM, getHeightM} from './track';
import {MAX_TRAIL_POINT_COUNT} from './trail';
import {continueTrack, EMPTY_TRACK} from './updateTrack';

describe('liftoff', () => {
  it.each([1000, 100])(
    'follows a flight with a packet every %i ms',
    intervalMs => {
      const series = new PacketSeries(intervalMs).fly();
      const track = series.buildTrack();
      expect(track.phase).toBe('landed');
      expect(track.flight?.pad).toMatchObject(SERIES_PAD);
      expect(getGpsApogeeM(track)).toBeCloseTo(1000);
      expect(track.flight?.landing).toMatchObject(series.position);
      expect(getFlightDurationS(track)).toBeCloseTo(110 + intervalMs / 1000);
    },
  );

  it.each([
    ['walking', 0.3, 1.5],
    ['driving up a mountain road', 3, 25],
    ['driving down a mountain road', -3, 25],
  ])('does not take %s as liftoff', (_name, verticalMps, horizontalMps) => {
    const track = new PacketSeries()
      .move(5)
      .move(300, verticalMps, horizontalMps)
      .move(5)
      .buildTrack();
    expect(track).toMatchObject({phase: 'pad', flight: null});
  });

  it('does not take the altitude jumps of a cold start as liftoff', () => {
    const series = new PacketSeries()
      .move(2)
      .move(4, 40, 0, {verticalSpeedMps: 0})
      .move(5);
    expect(series.buildTrack().flight).toBeNull();
  });

  it('takes the last resting position as the pad', () => {
    const series = new PacketSeries()
      .move(5)
      .move(120, 1, 20)
      .move(60, 0, 1.4)
      .move(5);
    const pad = series.position;
    const track = series.move(5, 100, 20).buildTrack();
    expect(track.flight?.pad).toMatchObject(pad);
    expect(track.trail[0]).toEqual({lat: pad.lat, lon: pad.lon});
  });

  it('finds the flight when the position is frozen on the pad during boost', () => {
    const track = new PacketSeries()
      .move(5)
      .move(8, 600, 30, {
        ...SERIES_PAD,
        verticalSpeedMps: 0,
        horizontalSpeedMps: 0,
      })
      .move(5, 300)
      .buildTrack();
    expect(track).toMatchObject({phase: 'ascent', flight: {pad: SERIES_PAD}});
  });

  it('finds the flight when the whole climb was missed', () => {
    const track = new PacketSeries()
      .move(5)
      .skip(20, 50)
      .move(1)
      .move(10, -6, 4)
      .buildTrack();
    expect(track).toMatchObject({phase: 'descent', flight: {pad: SERIES_PAD}});
  });

  it('keeps the apogee when the first fix after liftoff is at the top', () => {
    const series = new PacketSeries()
      .move(5)
      .skip(20, 50)
      .move(1)
      .move(10, -20);
    expect(getGpsApogeeM(series.buildTrack())).toBeCloseTo(1000);
  });

  it('dates a liftoff after a long silence on the pad by the climb', () => {
    const series = new PacketSeries().move(5).skip(3600).move(10, 100);
    expect(getFlightDurationS(series.buildTrack())).toBeLessThan(15);
  });
});

describe('height', () => {
  const startInAir = (groundStationAltitudeM: number | null) => {
    const series = new PacketSeries().skip(10, 100);
    series.groundStationAltitudeM = groundStationAltitudeM;
    return series.move(10, -10, 5).buildTrack();
  };

  it("is measured from the ground station's altitude when first heard in the air", () => {
    const track = startInAir(1180);
    expect(track.heightReference).toEqual({
      source: 'groundStation',
      altitudeM: 1180,
    });
    expect(getHeightM(track, track.lastFix)).toBeCloseTo(920);
  });

  it('is unknown when first heard in the air without a ground station fix', () => {
    expect(startInAir(null)).toMatchObject({
      phase: 'descent',
      heightReference: null,
      prediction: null,
    });
  });

  it('does not take the apogee as the pad when first heard there', () => {
    expect(
      new PacketSeries().move(1).move(20, -10).buildTrack().flight?.pad,
    ).toBeNull();
  });
});

describe('landing', () => {
  const descendTo = (heightM: number) =>
    new PacketSeries()
      .move(5)
      .move(10, 100)
      .move((1000 - heightM) / 20, -20, 5);

  it.each([200, 60])(
    'keeps descending through a 1 s plateau at %i m',
    heightM => {
      const {points} = descendTo(heightM)
        .move(2, 0, 3)
        .move(3, -6, 3)
        .buildTrack();
      expect(points.slice(-6).map(({phase}) => phase)).toEqual(
        Array(6).fill('descent'),
      );
    },
  );

  it('does not land on packets without a fix', () => {
    expect(
      descendTo(20).move(120, 0, 0, {fix: 'none'}).buildTrack().phase,
    ).toBe('descent');
  });

  it('lands when the tracker is heard at rest after a lost link', () => {
    const series = descendTo(160).skip(16, -10, 5).skip(1200).move(5);
    expect(series.buildTrack().flight?.landing).toMatchObject(series.position);
  });

  it('lands on a hill far above the pad after a longer rest', () => {
    const series = descendTo(300).move(10);
    expect(series.buildTrack().phase).toBe('descent');
    expect(series.move(30).buildTrack().phase).toBe('landed');
  });

  it('lands while the parachute drags the rocket along the ground', () => {
    expect(descendTo(0).move(6, 0, 4).buildTrack().phase).toBe('landed');
  });

  it('resumes the descent after hovering in a thermal', () => {
    const track = descendTo(80).move(8, 0, 3).move(8, -5, 3).buildTrack();
    expect(track).toMatchObject({phase: 'descent', flight: {landing: null}});
  });

  it('keeps the landing and the trail while the rocket is carried away', () => {
    const series = new PacketSeries().fly();
    const {flight, trail} = series.buildTrack();
    expect(series.move(300, 0, 1.5).buildTrack()).toMatchObject({
      flight,
      trail,
      lastFix: series.position,
    });
  });
});

describe('several flights', () => {
  it('starts a new track with its own pad at the second liftoff', () => {
    const series = new PacketSeries().fly().move(200, 0, 1.5);
    const secondPad = series.position;
    const tracks = series.move(5).move(5, 100).buildTracks();
    expect(tracks).toMatchObject([
      {phase: 'landed', flight: {pad: SERIES_PAD}},
      {phase: 'ascent', flight: {pad: secondPad}},
    ]);
    expect(tracks.map(getGpsApogeeM)).toEqual([1000, 500]);
  });

  it('starts a new track when the second climb was missed', () => {
    const series = new PacketSeries().fly();
    const secondPad = series.position;
    const tracks = series.skip(20, 100).move(10, -10).buildTracks();
    expect(tracks[1]).toMatchObject({
      phase: 'descent',
      flight: {pad: secondPad},
    });
  });

  it('keeps the first apogee when the next flight is first heard in boost', () => {
    const series = new PacketSeries()
      .move(5)
      .move(10, 100)
      .move(20, -20)
      .skip(3600)
      .skip(5, 300);
    expect(series.move(5, 200).buildTracks().map(getGpsApogeeM)).toEqual([
      1000,
      null,
    ]);
  });

  it('continues the flight after a reboot in the air', () => {
    const series = new PacketSeries().move(5).move(10, 100).move(10, -10, 5);
    series
      .move(30, -10, 5, {sequence: 0, fix: 'none', fixTimeMs: null})
      .move(5, -10, 5, {sequence: 1});
    expect(series.buildTrack()).toMatchObject({
      phase: 'descent',
      flight: {pad: SERIES_PAD},
    });
  });

  it('continues the flight when a second stage lights', () => {
    const series = new PacketSeries()
      .move(5)
      .move(10, 100)
      .move(2, -8)
      .move(10, 400);
    expect(series.buildTrack().phase).toBe('ascent');
  });

  it('does not take the next pad as the landing of a flight that was lost in the air', () => {
    const series = new PacketSeries()
      .move(5)
      .move(10, 100)
      .move(90, -10, 10)
      .skip(10, -10, 10);
    const tracks = series.skip(1000, 0, -1).move(10).buildTracks();
    expect(tracks.map(({phase}) => phase)).toEqual(['descent', 'pad']);
  });

  it('starts a new track on the next launch day', () => {
    const tracks = new PacketSeries()
      .fly()
      .skip(20 * 3600)
      .move(3)
      .buildTracks();
    expect(tracks.map(({phase}) => phase)).toEqual(['landed', 'pad']);
  });
});

describe('bounded state', () => {
  it('keeps both ends of a long trail within the point limit', () => {
    const series = new PacketSeries().move(5000, 0, 20);
    const {trail} = series.buildTrack();
    expect(trail.length).toBeLessThanOrEqual(MAX_TRAIL_POINT_COUNT);
    expect(getDistanceM(trail[0], SERIES_PAD)).toBeLessThan(25);
    expect(getDistanceM(trail[trail.length - 1], series.position)).toBeLessThan(
      500,
    );
  });

  it('stays small, finite and serializable for any series of packets', () => {
    const segment = fc.record({
      durationS: fc.integer({min: 1, max: 20}),
      verticalMps: fc.constantFrom(0, 1, -6, -30, 15, 300),
      horizontalMps: fc.constantFrom(0, 5, 80),
      gapS: fc.constantFrom(0, 0, 30, -100, 30_000),
      fix: fc.constantFrom('none', '2d', '3d', '3d', '3d' as const),
    });
    fc.assert(
      fc.property(fc.array(segment, {maxLength: 12}), segments => {
        const series = new PacketSeries();
        segments.forEach(({durationS, verticalMps, horizontalMps, gapS, fix}) =>
          series.skip(gapS).move(durationS, verticalMps, horizontalMps, {fix}),
        );
        const track = series.packets.reduce(continueTrack, EMPTY_TRACK);
        expect(JSON.parse(JSON.stringify(track))).toEqual(track);
        expect(track.driftFixes.length).toBeLessThanOrEqual(21);
      }),
      {seed: 1, numRuns: 200},
    );
  });
});
