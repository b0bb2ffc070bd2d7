import type {AppHarness, SimulationOptions} from '../../dev/harness/AppHarness';
import {VIRTUAL_START_TIME_MS} from '../../dev/harness/VirtualClock';
import type {SimulatedFlightComputer} from '../../dev/simulator/devices/SimulatedFlightComputer';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {generateFlight} from '../../dev/simulator/flight/generateFlight';
import {selectFlights} from '../../src/core/flights/flights.selectors';
import type {Flight} from '../../src/domain/flights/flight';
import {launchTestApp} from '../support/createTestHarness';

export const LAUNCH_TIME_MS = VIRTUAL_START_TIME_MS - 3_600_000;
/** About 70 KB: several windows and write batches. */
export const FLIGHT = generateFlight({
  ...SHORT_FLIGHT_OPTIONS,
  sampleRateHz: 100,
});
export const FAULT_OFFSET = 40_000;

/** A connected flight computer that holds one flight. */
export const setUpDownload = async (options?: SimulationOptions) => {
  const harness = await launchTestApp(options);
  const computer = harness.simulation.addFlightComputer();
  computer.storeFlight(FLIGHT, LAUNCH_TIME_MS);
  await harness.connectDevice(computer);
  return {harness, computer, storage: computer.transfers.flights};
};

export const downloadAll = (harness: AppHarness): Promise<void> =>
  harness.waitForResult(harness.services.transfers.downloader.downloadAll());

export const getFlights = (harness: AppHarness): Flight[] =>
  selectFlights(harness.getState());

export const getDownloadStates = (harness: AppHarness): string[] =>
  getFlights(harness).map(({downloadState}) => downloadState);

export const getStoredByteCount = (harness: AppHarness): number => {
  const [flight] = getFlights(harness);
  return (
    (flight && harness.phone.storage.getFile(flight.samplesFile)?.length) ?? 0
  );
};

export const waitUntilComplete = (harness: AppHarness): Promise<void> =>
  harness.waitUntil(() =>
    getDownloadStates(harness).every(state => state === 'complete'),
  );

/** Starts Download all, and returns while the first flight is partly stored. */
export const startDownload = async (harness: AppHarness): Promise<void> => {
  void harness.services.transfers.downloader.downloadAll();
  await harness.waitUntil(() => getStoredByteCount(harness) > 0);
};

export const expectExactCopies = (
  harness: AppHarness,
  {deviceId, transfers}: SimulatedFlightComputer,
): void => {
  const toBase64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');
  const copies = getFlights(harness)
    .filter(flight => flight.deviceId === deviceId)
    .map(({downloadState, samplesFile}) => [
      downloadState,
      toBase64(harness.phone.storage.requireFile(samplesFile)),
    ])
    .sort();
  expect(copies).toEqual(
    transfers.flights.recordings
      .map(({bytes}) => ['complete', toBase64(bytes)])
      .sort(),
  );
};
