import {connectRadioPair} from '../../dev/scenarios/radioSetUps';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {selectFlights} from '../../src/core/flights/flights.selectors';
import {selectTrackerOptions} from '../../src/core/radio/radio.selectors';
import {
  selectTracker,
  selectUnrecoveredTrackers,
} from '../../src/core/tracking/tracking.selectors';
import {launchTestApp} from '../support/createTestHarness';

const setUp = async (generation = 'original') => {
  const harness = await launchTestApp();
  const {tracker} = await connectRadioPair(harness, {tracker: generation});
  const changeOptions = (changes, device = tracker) =>
    harness.waitForResult(
      harness.services.radio.optionsEditor.changeOptions(
        device.deviceId,
        changes,
      ),
    );
  return {harness, tracker, changeOptions};
};

test('changing one option keeps the others', async () => {
  const {harness, tracker, changeOptions} = await setUp();
  await changeOptions({isRelayEnabled: true});
  await changeOptions({isRecordingEnabled: true});
  expect(selectTrackerOptions(harness.getState(), tracker.deviceId)).toEqual({
    isRelayEnabled: true,
    isRecordingEnabled: true,
    isSimulatingFlight: false,
  });
});

test('the options are unknown after a write that failed', async () => {
  const {harness, tracker, changeOptions} = await setUp();
  tracker.faults.nackStatuses.writeConfig = 'busy';
  await expect(changeOptions({isRelayEnabled: true})).rejects.toThrow('busy');
  expect(selectTrackerOptions(harness.getState(), tracker.deviceId)).toBeNull();
});

test('a new-generation tracker has no options', async () => {
  const {changeOptions} = await setUp('new');
  await expect(changeOptions({isRelayEnabled: true})).rejects.toThrow(
    'does not support',
  );
});

test('a tracker behind terrain is heard, as relayed, once a second tracker relays', async () => {
  const {harness, tracker, changeOptions} = await setUp();
  const relay = harness.simulation.addTracker({
    serial: 418,
    generation: 'original',
  });
  await harness.connectDevice(relay);
  tracker.setInRange(false);
  tracker.isBehindTerrain = true;
  await harness.advanceTime(3000);
  const getLastPacket = () =>
    selectTracker(harness.getState(), tracker.serial).lastPacket;
  expect(getLastPacket().isRelayed).toBe(false);
  await changeOptions({isRelayEnabled: true}, relay);
  await harness.advanceTime(2000);
  expect(getLastPacket().isRelayed).toBe(true);
});

describe('a simulated flight', () => {
  const setUpSimulation = async () => {
    const {harness, tracker, changeOptions} = await setUp();
    await changeOptions({isSimulatingFlight: true});
    await harness.advanceTime(40_000);
    return {state: harness.getState(), tracker};
  };

  test('is tracked as simulated', async () => {
    const {state, tracker} = await setUpSimulation();
    expect(selectTracker(state, tracker.serial)).toMatchObject({
      source: 'simulated',
      track: {phase: 'descent'},
    });
  });

  test('leaves the real last known position unchanged', async () => {
    const {state, tracker} = await setUpSimulation();
    const [{track}] = selectUnrecoveredTrackers(state);
    expect(track.lastFix.lat).toBeCloseTo(tracker.position.lat, 6);
    expect(track.phase).toBe('pad');
  });
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with on-board recording set to %s, a flight gives %i downloads',
  async (isRecordingEnabled, expectedCount) => {
    const {harness, changeOptions} = await setUp();
    await changeOptions({isRecordingEnabled});
    const rocket = harness.simulation.launchRocket(SHORT_FLIGHT_OPTIONS);
    await harness.waitUntil(() => rocket.hasLanded);
    await harness.advanceTime(1000);
    await harness.waitForResult(
      harness.services.transfers.downloader.downloadAll(),
    );
    const downloads = selectFlights(harness.getState()).filter(
      ({source, downloadState}) =>
        source.type === 'download' && downloadState === 'complete',
    );
    expect(downloads).toHaveLength(expectedCount);
  },
);
