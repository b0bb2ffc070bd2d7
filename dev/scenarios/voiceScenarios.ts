import {rocketDevicesChosen} from '../../src/core/readiness/rocket.slice';
import type {AppHarness} from '../harness/AppHarness';
import {LAUNCH_SITE} from '../simulator/launchSite';
import type {Route, Scenario} from './Scenario';

/** Long enough for five GPS fixes. */
const WARM_UP_MS = 8000;

const setUpArmedRocket = async (harness: AppHarness) => {
  const {simulation, phone} = harness;
  const computer = simulation.addFlightComputer({armedIndexes: [1, 2]});
  const tracker = simulation.addTracker();
  const station = simulation.addGroundStation();
  phone.setPosition(LAUNCH_SITE);
  await harness.connectDevice(computer, tracker, station);
  await harness.advanceTime(WARM_UP_MS);
  return {computer, tracker, station};
};

const openChecks = ({deviceId}: {deviceId: string}): Route => ({
  name: 'GoForLaunch',
  params: {deviceId},
});

export const voiceScenarios: Scenario[] = [
  {
    name: 'go-for-launch-tap',
    description:
      'A ready rocket: tap the middle of the screen to hear the verdict',
    setUp: async harness => {
      const {computer} = await setUpArmedRocket(harness);
      return {name: 'Dashboard', params: {deviceId: computer.deviceId}};
    },
    interactions: {checks: app => app.press(/^Go for launch checks/)},
  },
  {
    name: 'go-for-launch-no-go',
    description: 'An open igniter and a low tracker battery',
    isMainScreen: true,
    setUp: async harness => {
      const {computer, tracker, station} = await setUpArmedRocket(harness);
      computer.setChannelState(2, {continuity: false});
      tracker.batteryV = 3.61;
      station.batteryV = 3.55;
      await harness.advanceTime(3000);
      return openChecks(computer);
    },
  },
  {
    name: 'go-for-launch-flight-line',
    description:
      'The flight computer is out of range, six minutes after it was armed',
    setUp: async harness => {
      const {computer, tracker} = await setUpArmedRocket(harness);
      computer.setInRange(false);
      tracker.setInRange(false);
      await harness.advanceTime(365_000);
      return openChecks(computer);
    },
  },
  {
    name: 'go-for-launch-backup',
    description:
      'A primary and a backup altimeter with charges set to the same moment',
    setUp: async harness => {
      const backup = harness.simulation.addFlightComputer({
        name: 'Backup',
        serial: 1043,
        armedIndexes: [1, 2],
      });
      const {computer} = await setUpArmedRocket(harness);
      await harness.connectDevice(backup);
      harness.services.store.dispatch(
        rocketDevicesChosen({[backup.deviceId]: true}),
      );
      await harness.advanceTime(3000);
      return openChecks(computer);
    },
    interactions: {comparison: app => app.scrollTo(/^Aborts past/)},
  },
  {
    name: 'go-for-launch-battery-question',
    description: 'The battery type of a tracker heard by radio is not known',
    setUp: async harness => {
      const {computer, tracker} = await setUpArmedRocket(harness);
      tracker.setInRange(false);
      await harness.advanceTime(1000);
      tracker.batteryV = 8.21;
      await harness.advanceTime(10_000);
      return openChecks(computer);
    },
    interactions: {question: app => app.scrollTo(/^Which battery/)},
  },
  {
    name: 'go-for-launch-nothing-ticked',
    description: 'No device is ticked as being in the rocket',
    setUp: async harness => {
      const {computer, tracker} = await setUpArmedRocket(harness);
      harness.services.store.dispatch(
        rocketDevicesChosen({
          [computer.deviceId]: false,
          [tracker.deviceId]: false,
        }),
      );
      return openChecks(computer);
    },
  },
  {
    name: 'voice-telemetry',
    description:
      'A flight from liftoff, with readouts and callouts in the panel',
    setUp: async harness => {
      const {tracker} = await setUpArmedRocket(harness);
      harness.simulation.launchRocket({bluetoothRangeM: 60});
      return {name: 'Tracker', params: {deviceId: tracker.deviceId}};
    },
  },
  {
    name: 'voice-engine-missing',
    description: 'A phone without a speech engine',
    setUp: async harness => {
      harness.phone.speech.hasEngine = false;
      await harness.launchApp();
      return {name: 'Settings'};
    },
  },
];
