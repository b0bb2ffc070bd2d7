import type {AppHarness} from '../../dev/harness/AppHarness';
import type {SimulatedTrackerOptions} from '../../dev/simulator/devices/SimulatedTracker';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {selectTracker} from '../../src/core/tracking/tracking.selectors';
import type {TrackerState} from '../../src/domain/tracking/trackerState';
import {TRACKS_DIRECTORY} from '../../src/services/tracking/trackPaths';
import {launchTestApp} from '../support/createTestHarness';

export const requireTracker = (
  harness: AppHarness,
  serial: number,
): TrackerState => {
  const tracker = selectTracker(harness.getState(), serial);
  if (tracker === null) {
    throw new Error(`Tracker ${serial} has no state`);
  }
  return tracker;
};

/** A connected ground station that has heard a tracker on the pad for 3 s. */
export const startTracking = async (options: SimulatedTrackerOptions = {}) => {
  const harness = await launchTestApp();
  const tracker = harness.simulation.addTracker(options);
  const station = harness.simulation.addGroundStation();
  await harness.connectDevice(station);
  await harness.advanceTime(3200);
  const getTracker = () => requireTracker(harness, tracker.serial);

  return {
    harness,
    tracker,
    station,
    getTracker,
    getNowMs: () => harness.services.clock.getMonotonicMs(),
    listTrackFiles: () => harness.phone.storage.listFilePaths(TRACKS_DIRECTORY),
    readTrack: (trackId = getTracker().trackId) =>
      harness.waitForResult(harness.services.tracking.readTrack(trackId ?? '')),
    flyToLanding: async () => {
      const rocket = harness.simulation.launchRocket(SHORT_FLIGHT_OPTIONS);
      await harness.waitUntil(() => rocket.hasLanded);
      await harness.advanceTime(8000);
      return rocket;
    },
    /** Reopens the app with no device in range. */
    restartOutOfRange: async () => {
      harness.killApp();
      station.setInRange(false);
      await harness.advanceTime(1000);
      await harness.launchApp();
    },
  };
};
