import type {AppHarness} from '../harness/AppHarness';
import {
  addOtherFlyers,
  connectRadioPair,
  OTHER_FLYER,
  scanAllChannels,
} from './radioSetUps';
import type {AppDriver, Route, Scenario} from './Scenario';

const openChangeChannel = ({deviceId}: {deviceId: string}): Route => ({
  name: 'ChangeChannel',
  params: {deviceId},
});

const setUpScannedLaunch = async (
  ...[harness, generations]: Parameters<typeof connectRadioPair>
) => {
  addOtherFlyers(harness);
  const pair = await connectRadioPair(harness, generations);
  await scanAllChannels(harness, pair.station);
  return pair;
};

const setUpWaitingTracker = async (harness: AppHarness) => {
  const {tracker} = await setUpScannedLaunch(harness);
  await harness.waitForResult(
    harness.services.radio.changer.changeChannel(
      tracker.deviceId,
      OTHER_FLYER.channel,
    ),
  );
  return tracker;
};

const connectSustainer = async (harness: AppHarness, channel: number) => {
  const sustainer = harness.simulation.addTracker({
    name: 'Sustainer',
    serial: 2284,
    channel: {plan: 'hop240', channel},
  });
  await harness.connectDevice(sustainer);
  await harness.advanceTime(2000);
  return sustainer;
};

const submitChange = async (app: AppDriver): Promise<void> => {
  await app.press(/^Change to/);
  await app.waitForText('Read back');
};

export const changeChannelScenarios: Scenario[] = [
  {
    name: 'change-channel',
    description:
      'Moving a tracker and its ground station to a suggested free channel',
    isMainScreen: true,
    setUp: async harness =>
      openChangeChannel((await setUpScannedLaunch(harness)).tracker),
    interactions: {
      'in-use': app => app.fill(/^Channel, /, '3'),
      invalid: app => app.fill(/^Channel, /, '300'),
      changed: submitChange,
    },
  },
  {
    name: 'change-channel-scanning',
    description: 'Change channel looks for free channels when it opens',
    setUp: async harness => {
      addOtherFlyers(harness);
      return openChangeChannel((await connectRadioPair(harness)).tracker);
    },
    interactions: {progress: app => app.advanceTime(3000)},
  },
  {
    name: 'change-channel-mixed-generations',
    description:
      'An original tracker and a new ground station meet on the Original plan',
    setUp: async harness =>
      openChangeChannel(
        (await setUpScannedLaunch(harness, {tracker: 'original'})).tracker,
      ),
  },
  {
    name: 'change-channel-second-tracker',
    description: 'A second tracker on the channel would go unheard',
    setUp: async harness => {
      const {tracker} = await setUpScannedLaunch(harness);
      await connectSustainer(harness, 112);
      return openChangeChannel(tracker);
    },
  },
  {
    name: 'change-channel-read-back-differs',
    description:
      'The ground station reads back another channel than the tracker',
    setUp: async harness => {
      const {tracker, station, ownChannel} = await setUpScannedLaunch(harness);
      station.alterWrittenChannel = () => ownChannel;
      return openChangeChannel(tracker);
    },
    interactions: {result: submitChange},
  },
  {
    name: 'change-channel-unconfirmed',
    description: 'The ground station refuses the change',
    setUp: async harness => {
      const {tracker, station} = await setUpScannedLaunch(harness);
      station.faults.nackStatuses.writeConfig = 'busy';
      return openChangeChannel(tracker);
    },
    interactions: {result: submitChange},
  },
  {
    name: 'change-channel-no-ground-station',
    description:
      'Changing a tracker’s channel with no ground station connected',
    setUp: async harness => {
      const {tracker, station} = await connectRadioPair(harness);
      station.powerOff();
      return openChangeChannel(tracker);
    },
    interactions: {result: submitChange},
  },
  {
    name: 'change-channel-out-of-range',
    description:
      'The tracker is out of Bluetooth range, so its channel cannot change',
    setUp: async harness => {
      const {tracker} = await setUpScannedLaunch(harness);
      tracker.setInRange(false);
      return openChangeChannel(tracker);
    },
  },
  {
    name: 'change-channel-unsaved-tracker',
    description: 'A tracker that was only ever heard by radio',
    setUp: () => openChangeChannel({deviceId: `tracker-${OTHER_FLYER.serial}`}),
  },
  {
    name: 'change-channel-recovery-mode',
    description: 'A tracker whose firmware update was interrupted',
    setUp: async harness => {
      const tracker = harness.simulation.addTracker({isInRecoveryMode: true});
      await harness.connectDevice(tracker);
      return openChangeChannel(tracker);
    },
  },
  {
    name: 'radio-waiting-for-open-channel',
    description:
      'A new tracker finds its channel busy, and waits before it transmits',
    setUp: async harness => {
      const {deviceId} = await setUpWaitingTracker(harness);
      return {name: 'Tracker', params: {deviceId}};
    },
    interactions: {'free-channel': app => app.press(/Pick a free channel/)},
  },
  {
    name: 'radio-retune-offer',
    description:
      'Following a tracker that remembers another channel offers to retune',
    setUp: async harness => {
      await connectRadioPair(harness);
      const {deviceId, serial} = await connectSustainer(harness, 40);
      harness.services.tracking.followTracker(serial);
      return {name: 'Tracker', params: {deviceId}};
    },
    interactions: {retuned: app => app.press(/Retune to/)},
  },
];
