import {playLogFile} from '../../dev/replay/playLogFile';
import {replayTrackerLogs} from '../../dev/replay/replayTrackerLogs';
import {scorePredictions} from '../../dev/replay/scorePredictions';
import type {FlightOptions} from '../../dev/simulator/flight/FlightOptions';
import {selectFollowedTracker} from '../../src/core/tracking/tracking.selectors';
import {getDistanceM} from '../../src/domain/geo';
import {getGpsApogeeM} from '../../src/domain/tracking/track';
import {isPositionFresh} from '../../src/domain/tracking/trackerState';
import {createMemorySource} from '../../dev/sampleLogs/createMemorySource';
import {readCsvTable} from '../../src/formats/csv/readCsvTable';
import {FEATHERWEIGHT_TRACK_FORMATS} from '../../src/formats/tracks/featherweightFormats';
import {encodeUtf8} from '../../src/utils/utf8';
import {launchTestApp} from '../support/createTestHarness';
import {formatTrackerCsv} from './formatTrackerCsv';
import {PacketSeries, SERIES_PAD} from './PacketSeries';
import {startTracking} from './trackingSetup';

const FLIGHTS: [string, Partial<FlightOptions>][] = [
  ['a flight in calm air', {windSpeedMps: 0}],
  ['a flight in strong wind', {windSpeedMps: 12}],
  [
    'a Mach 3 flight',
    {thrustMps2: 300, burnTimeS: 4, dragPerM: 0.00011, drogueDescentMps: 35},
  ],
];

const flyRocket = async (options: Partial<FlightOptions>) => {
  const {harness, readTrack} = await startTracking();
  const rocket = harness.simulation.launchRocket(options);
  let apogeeM = 0;
  while (!rocket.hasLanded) {
    await harness.advanceTime(500);
    apogeeM = Math.max(apogeeM, rocket.getState().heightM);
  }
  await harness.advanceTime(10_000);
  return {rocket, apogeeM, track: await readTrack()};
};

describe('generated flights', () => {
  it.each(FLIGHTS)(
    'tracks %s to its pad, apogee and landing',
    async (_name, options) => {
      const {rocket, apogeeM, track} = await flyRocket(options);
      expect(getDistanceM(track.points[0], rocket.pad)).toBeLessThan(10);
      expect(Math.abs((getGpsApogeeM(track) ?? 0) / apogeeM - 1)).toBeLessThan(
        0.01,
      );
      expect(track.phase).toBe('landed');
      expect(
        getDistanceM(
          track.points[track.points.length - 1],
          rocket.getPosition(),
        ),
      ).toBeLessThan(25);
    },
  );

  it('predicts a search circle that holds the landing at every scored height', async () => {
    const {rocket, apogeeM, track} = await flyRocket({});
    const score = scorePredictions([
      {
        track: {gpsApogeeM: apogeeM, trail: track.points},
        landing: rocket.getPosition(),
      },
    ]);
    expect(score).toMatchObject({sampleCount: 4, coverageRatio: 1});
    expect(score.medianErrorM).toBeLessThan(score.medianLastFixErrorM);
  });
});

describe('log replay', () => {
  const encodeLog = (series: PacketSeries) =>
    encodeUtf8(formatTrackerCsv(series.packets));

  it('reports one track per flight of a file', async () => {
    const harness = await launchTestApp();
    const series = new PacketSeries().fly();
    const firstLanding = series.position;
    const source = createMemorySource(encodeLog(series.move(5, 100)));
    const logs = await harness.waitForResult(
      readCsvTable(source, FEATHERWEIGHT_TRACK_FORMATS),
    );
    const landing = {
      lat: expect.closeTo(firstLanding.lat, 4),
      lon: expect.closeTo(firstLanding.lon, 4),
    };
    expect(await replayTrackerLogs(harness, logs)).toMatchObject([
      {
        gpsApogeeM: expect.closeTo(1000, 0),
        phase: 'landed',
        pad: {lon: SERIES_PAD.lon},
        landing,
      },
      {
        gpsApogeeM: expect.closeTo(500, 0),
        phase: 'ascent',
        pad: landing,
        landing: null,
      },
    ]);
  });

  it('plays a file as a live flight that starts shortly before liftoff', async () => {
    const harness = await launchTestApp();
    await playLogFile(
      harness,
      encodeLog(new PacketSeries().skip(-86_400).move(600).fly()),
    );
    await harness.advanceTime(18_000);
    const tracker = selectFollowedTracker(harness.getState());
    expect(tracker?.track.phase).toBe('ascent');
    expect(
      tracker &&
        isPositionFresh(tracker, harness.services.clock.getMonotonicMs()),
    ).toBe(true);
  });
});
