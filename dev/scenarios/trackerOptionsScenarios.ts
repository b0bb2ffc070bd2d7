import type {AppHarness} from '../harness/AppHarness';
import {SHORT_FLIGHT_OPTIONS} from '../simulator/flight/FlightOptions';
import {getPositionFromSite} from '../simulator/launchSite';
import type {TrackerOptions} from '../../src/domain/radio/trackerOptions';
import {connectRadioPair} from './radioSetUps';
import type {Route, Scenario} from './Scenario';

const openOptions = ({deviceId}: {deviceId: string}): Route => ({
  name: 'TrackerOptions',
  params: {deviceId},
});

const connectOriginalPair = (harness: AppHarness) =>
  connectRadioPair(harness, {tracker: 'original', station: 'original'});

const enableOption = (
  harness: AppHarness,
  deviceId: string,
  name: keyof TrackerOptions,
) =>
  harness.waitForResult(
    harness.services.radio.optionsEditor.changeOptions(deviceId, {
      [name]: true,
    }),
  );

export const trackerOptionsScenarios: Scenario[] = [
  {
    name: 'tracker-options',
    description:
      'Relay, on-board recording and simulated flight on an original tracker',
    isMainScreen: true,
    setUp: async harness => {
      const {tracker} = await connectOriginalPair(harness);
      await enableOption(harness, tracker.deviceId, 'isRecordingEnabled');
      return openOptions(tracker);
    },
    interactions: {simulating: app => app.press('Simulated flight')},
  },
  {
    name: 'tracker-options-unanswered',
    description: 'The tracker does not answer the read of its options',
    setUp: async harness => {
      const {tracker} = await connectOriginalPair(harness);
      tracker.faults.ignoredCommandCount = 4;
      return openOptions(tracker);
    },
    interactions: {
      failed: app => app.waitForText('Could not read the options', 12_000),
    },
  },
  {
    name: 'tracker-options-disconnected',
    description: 'The options of a tracker that is switched off',
    setUp: async harness => {
      const {tracker} = await connectOriginalPair(harness);
      tracker.powerOff();
      return openOptions(tracker);
    },
  },
  {
    name: 'tracker-options-new-generation',
    description: 'A new tracker has none of the original options',
    setUp: async harness =>
      openOptions((await connectRadioPair(harness)).tracker),
  },
  {
    name: 'tracker-options-relayed-position',
    description:
      'A second tracker relays the position of one that is behind a hill',
    setUp: async harness => {
      const {tracker} = await connectOriginalPair(harness);
      const relay = harness.simulation.addTracker({
        name: 'Spare tracker',
        serial: 418,
        generation: 'original',
      });
      await harness.connectDevice(relay);
      await enableOption(harness, relay.deviceId, 'isRelayEnabled');
      tracker.setInRange(false);
      tracker.setPosition(getPositionFromSite(4200, 70));
      tracker.isBehindTerrain = true;
      await harness.advanceTime(15_000);
      return {name: 'Tracker', params: {deviceId: tracker.deviceId}};
    },
  },
  {
    name: 'tracker-options-simulated-flight',
    description: 'An original tracker sends its simulated flight',
    setUp: async harness => {
      const {deviceId} = (await connectOriginalPair(harness)).tracker;
      await enableOption(harness, deviceId, 'isSimulatingFlight');
      await harness.advanceTime(45_000);
      return {name: 'Tracker', params: {deviceId}};
    },
  },
  {
    name: 'tracker-options-on-board-recording',
    description: 'An original tracker holds the recording of its flight',
    setUp: async harness => {
      const {deviceId} = (await connectOriginalPair(harness)).tracker;
      await enableOption(harness, deviceId, 'isRecordingEnabled');
      const rocket = harness.simulation.launchRocket(SHORT_FLIGHT_OPTIONS);
      await harness.waitUntil(() => rocket.hasLanded);
      await harness.advanceTime(1000);
      return {name: 'Recordings', params: {deviceId}};
    },
  },
];
