import maxBy from 'lodash/maxBy';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {formatAltusMetrum} from '../../dev/sampleLogs/formatVendorLogs';
import {storeRecording} from '../../dev/sampleLogs/storeRecording';
import type {TimeRange} from '../../src/domain/flights/chartData';
import {OVERVIEW_EXTENSION} from '../../src/services/flights/FlightFiles';
import {launchTestApp} from '../support/createTestHarness';
import {
  generateRecording,
  getOnlyFlight,
  importContents,
} from './flightSupport';

const SPIKE_INDEX = 8101;

/** A 500 Hz flight with an ejection spike of one sample near apogee. */
const launchWithFlight = async () => {
  const harness = await launchTestApp();
  const recording = generateRecording({sampleRateHz: 500, sampleCount: 12_000});
  recording.samples.altitudeM[SPIKE_INDEX] = 1054;
  return {harness, flight: await storeRecording(harness, recording)};
};

const loadOverview = (harness: AppHarness, flightId: string) =>
  harness.waitForResult(harness.services.flights.reader.loadOverview(flightId));

const loadRange = (harness: AppHarness, flightId: string, range: TimeRange) =>
  harness.waitForResult(
    harness.services.flights.reader.loadRange(flightId, range),
  );

describe('flight reader', () => {
  it('charts a pressure spike that the apogee ignores', async () => {
    const {harness, flight} = await launchWithFlight();
    const {series} = await loadOverview(harness, flight.id);
    expect(maxBy(series.altitudeM, 'value')).toEqual({
      timeMs: 14_202,
      value: 1054,
    });
    expect(flight.apogeeM).toBeCloseTo(854, -1);
  });

  it('gives the same few hundred points from the overview as from every sample', async () => {
    const {harness, flight} = await launchWithFlight();
    const overview = await loadOverview(harness, flight.id);
    expect(overview.series.altitudeM.length).toBeLessThanOrEqual(402);
    expect(await loadRange(harness, flight.id, overview)).toEqual(overview);
  });

  it('gives every sample of a short range, and one beyond each end', async () => {
    const {harness, flight} = await launchWithFlight();
    const {series} = await loadRange(harness, flight.id, {
      startMs: 1001,
      endMs: 1007,
    });
    expect(series.tiltDeg.map(({timeMs}) => timeMs)).toEqual([
      1000, 1002, 1004, 1006, 1008,
    ]);
  });

  it('gives the last sample for a range after the recording', async () => {
    const {harness, flight} = await launchWithFlight();
    const {series} = await loadRange(harness, flight.id, {
      startMs: 90_000,
      endMs: 95_000,
    });
    expect(series.altitudeM).toMatchObject([{timeMs: 21_998}]);
  });

  it('gives tilt at increasing times at most 200 ms apart', async () => {
    const {harness, flight} = await launchWithFlight();
    const {timesMs} = await harness.waitForResult(
      harness.services.flights.reader.loadTiltSeries(flight.id),
    );
    const stepsMs = timesMs
      .slice(1)
      .map((timeMs, index) => timeMs - (timesMs[index] ?? 0));
    expect(Math.min(...stepsMs)).toBeGreaterThan(0);
    expect(Math.max(...stepsMs)).toBeLessThanOrEqual(200);
  });

  it('gives a ground track, and empty series for absent quantities', async () => {
    const harness = await launchTestApp();
    await importContents(harness, formatAltusMetrum(generateRecording()));
    const {id} = getOnlyFlight(harness);
    const track = await harness.waitForResult(
      harness.services.flights.reader.loadGroundTrack(id),
    );
    expect(track[0]).toMatchObject({
      timeMs: -2000,
      lat: expect.closeTo(35.35, 1),
    });
    expect((await loadOverview(harness, id)).series.tiltDeg).toEqual([]);
  });

  it('rebuilds a damaged overview', async () => {
    const {harness, flight} = await launchWithFlight();
    const overview = await loadOverview(harness, flight.id);
    harness.phone.storage.setFile(
      flight.samplesFile + OVERVIEW_EXTENSION,
      Uint8Array.of(1, 2),
    );
    expect(await loadOverview(harness, flight.id)).toEqual(overview);
  });

  it.each<[string, string, (bytes: Uint8Array) => Uint8Array | null]>([
    ['missing', 'missing', () => null],
    ['cut short', 'damaged', bytes => bytes.slice(0, -1)],
    ['overwritten', 'damaged', bytes => bytes.map(() => 7)],
    [
      'of a later version',
      'Update Downrange',
      bytes => bytes.map((byte, index) => (index === 4 ? 2 : byte)),
    ],
  ])(
    'reports a recording that is %s on that flight only',
    async (_, message, damage) => {
      const harness = await launchTestApp();
      const damaged = await storeRecording(harness, generateRecording(), 1);
      const intact = await storeRecording(harness, generateRecording(), 2);
      const {storage} = harness.phone;
      const bytes = damage(storage.requireFile(damaged.samplesFile));
      storage.deletePath(damaged.samplesFile);
      if (bytes) {
        storage.setFile(damaged.samplesFile, bytes);
      }
      await harness.launchApp();

      await expect(loadOverview(harness, damaged.id)).rejects.toThrow(message);
      await expect(loadOverview(harness, intact.id)).resolves.toMatchObject({
        startMs: -2000,
      });
    },
  );
});
