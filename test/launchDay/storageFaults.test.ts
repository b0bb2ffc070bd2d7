import range from 'lodash/range';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {storeRecording} from '../../dev/sampleLogs/storeRecording';
import {setUpDescent, setUpLanded} from '../../dev/scenarios/recoverySetUp';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {settingsChanged} from '../../src/core/settings.slice';
import {
  selectFlownTracks,
  selectFollowedTracker,
} from '../../src/core/tracking/tracking.selectors';
import {
  generateRecording,
  getCompleteFlights,
  getOnlyFlight,
  listFlightFiles,
} from '../flights/flightSupport';
import {launchTestApp} from '../support/createTestHarness';

/** Longer than the delay of every write retry. */
const RETRY_TIMEOUT_MS = 11_000;

const deleteFlight = (harness: AppHarness, flightId: string) =>
  harness.waitForResult(
    harness.services.flights.library.deleteFlight(flightId),
  );

const restartWithFreeStorage = async (harness: AppHarness) => {
  harness.killApp();
  harness.phone.storage.isFull = false;
  await harness.launchApp();
  await harness.advanceTime(1000);
};

describe('once a full storage has space again', () => {
  it('saves the state without a further change', async () => {
    const harness = await launchTestApp();
    harness.phone.storage.isFull = true;
    harness.services.store.dispatch(settingsChanged({units: 'imperial'}));
    await harness.advanceTime(RETRY_TIMEOUT_MS);

    harness.phone.storage.isFull = false;
    await harness.advanceTime(RETRY_TIMEOUT_MS);
    await harness.launchApp();

    expect(harness.getState().settings.units).toBe('imperial');
  });

  it('saves the flight of a track that landed meanwhile', async () => {
    const harness = await launchTestApp();
    await setUpDescent(harness, 100, {}, SHORT_FLIGHT_OPTIONS);
    harness.phone.storage.isFull = true;
    await harness.waitUntil(
      () => selectFollowedTracker(harness.getState())?.track.phase === 'landed',
    );
    await harness.advanceTime(60_000);

    harness.phone.storage.isFull = false;
    await harness.advanceTime(RETRY_TIMEOUT_MS);

    expect(getOnlyFlight(harness)).toMatchObject({
      hasLanded: true,
      source: {type: 'liveTrack', isFinal: true},
    });
  });
});

describe('a deletion on a full storage, followed by a kill', () => {
  it('leaves no flight listed without its file', async () => {
    const harness = await launchTestApp();
    const {id} = await storeRecording(harness, generateRecording());
    harness.phone.storage.isFull = true;

    await deleteFlight(harness, id);
    await restartWithFreeStorage(harness);

    expect(getCompleteFlights(harness)).toEqual([]);
    expect(listFlightFiles(harness)).toEqual([]);
  });

  it.each([
    ['closed', false],
    ['open', true],
  ])(
    'leaves no track listed without its file, when it was last saved as %s',
    async (_, isFullAtRecovery) => {
      const harness = await launchTestApp();
      const {tracker} = await setUpLanded(harness);
      tracker.stopPackets();
      await harness.advanceTime(1000);
      harness.phone.storage.isFull = isFullAtRecovery;
      await harness.waitForResult(
        harness.services.tracking.markAsRecovered(tracker.serial),
      );
      await harness.advanceTime(1000);
      harness.phone.storage.isFull = true;

      await deleteFlight(harness, getOnlyFlight(harness).id);
      await restartWithFreeStorage(harness);

      expect(selectFlownTracks(harness.getState())).toEqual([]);
    },
  );
});

it.each(range(5))(
  'finishes a deletion that is killed after %i storage operations',
  async operationCount => {
    const harness = await launchTestApp();
    const {id} = await storeRecording(harness, generateRecording());
    await harness.advanceTime(1000);
    harness.process.killAfterStorageOperations(operationCount);

    void harness.services.flights.library.deleteFlight(id);
    await harness.waitUntil(() => !harness.isAppRunning);
    await restartWithFreeStorage(harness);

    expect(getCompleteFlights(harness)).toEqual([]);
    expect(listFlightFiles(harness)).toEqual([]);
  },
);
