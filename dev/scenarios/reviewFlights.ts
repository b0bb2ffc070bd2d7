import {selectFlights} from '../../src/core/flights/flights.selectors';
import {
  type CompleteFlight,
  isCompleteFlight,
} from '../../src/domain/flights/flight';
import type {AppHarness} from '../harness/AppHarness';
import type {SimulatedDevice} from '../simulator/devices/SimulatedDevice';
import {encodeTrackerRecording} from '../simulator/flight/encodeFlightRecordings';
import {DEFAULT_FLIGHT_OPTIONS} from '../simulator/flight/FlightOptions';
import {
  type GeneratedFlightOptions,
  generateFlight,
} from '../simulator/flight/generateFlight';
import {createBackupController, Rocket} from '../simulator/flight/Rocket';
import {LAUNCH_PAD} from '../simulator/launchSite';
import {SeededRandom} from '../simulator/SeededRandom';

const HOUR_MS = 3_600_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;

/** Downloads the one recording that `device` holds, then switches the device off. */
const downloadFlight = async (
  harness: AppHarness,
  device: SimulatedDevice,
): Promise<CompleteFlight> => {
  await harness.connectDevice(device);
  await harness.waitForResult(
    harness.services.transfers.downloader.downloadAll(),
    DOWNLOAD_TIMEOUT_MS,
  );
  device.powerOff();
  const flight = selectFlights(harness.getState())
    .filter(isCompleteFlight)
    .find(({deviceId}) => deviceId === device.deviceId);
  if (!flight) {
    throw new Error(
      `No complete flight was downloaded from ${device.deviceId}`,
    );
  }
  return flight;
};

interface AltimeterFlightOptions extends GeneratedFlightOptions {
  device?: {name: string; serial: number};
  startedAt?: number | null;
}

export const addAltimeterFlight = (
  harness: AppHarness,
  {
    device,
    startedAt = Date.now() - HOUR_MS,
    ...flightOptions
  }: AltimeterFlightOptions = {},
): Promise<CompleteFlight> => {
  const computer = harness.simulation.addFlightComputer(device);
  computer.storeFlight(
    generateFlight({sampleRateHz: 20, ...flightOptions}),
    startedAt,
  );
  return downloadFlight(harness, computer);
};

/** An original tracker whose recording shares a launch with an altimeter flight of an hour ago. */
export const addRecordingTracker = (
  harness: AppHarness,
  isSimulated = false,
): SimulatedDevice => {
  const tracker = harness.simulation.addTracker({generation: 'original'});
  const rocket = new Rocket(
    LAUNCH_PAD,
    DEFAULT_FLIGHT_OPTIONS,
    [createBackupController()],
    -HOUR_MS,
  );
  rocket.stop();
  tracker.transfers.storeRecording({
    startedAt: rocket.liftoffAtMs,
    bytes: encodeTrackerRecording(
      rocket,
      tracker,
      new SeededRandom(1),
      isSimulated,
    ),
  });
  return tracker;
};

export const addTrackerFlight = (
  harness: AppHarness,
  {isSimulated = false} = {},
): Promise<CompleteFlight> =>
  downloadFlight(harness, addRecordingTracker(harness, isSimulated));

export const corruptFlightFile = (
  harness: AppHarness,
  {samplesFile}: CompleteFlight,
): void => harness.phone.storage.setFile(samplesFile, new Uint8Array(8));
