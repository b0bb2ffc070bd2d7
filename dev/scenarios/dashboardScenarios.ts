import {rocketDevicesChosen} from '../../src/core/readiness/rocket.slice';
import {createScreenScenarios} from './flightComputerSetUp';
import type {AppDriver} from './Scenario';

/** Waits until the dialog accepts its confirmation. */
const openDialog = (buttonName: string) => async (app: AppDriver) => {
  await app.press(buttonName);
  await app.advanceTime(500);
};

const armChannels = async (app: AppDriver) => {
  await openDialog('Arm')(app);
  await app.press('Arm 2 channels');
};

export const dashboardScenarios = createScreenScenarios('Dashboard', [
  {
    name: 'dashboard',
    description: 'A disarmed flight computer on the pad',
    isMainScreen: true,
    interactions: {
      'arm-dialog': openDialog('Arm'),
      'disarm-dialog': openDialog('Disarm'),
      armed: armChannels,
    },
  },
  {
    name: 'dashboard-faults',
    description:
      'Tilted, with a low battery, an open channel and a charge on an unused one',
    options: {batteryV: 3.55, armedIndexes: [2], continuityIndexes: [1, 3]},
    prepare: ({accelerometer}) => accelerometer.setTilt(74),
    interactions: {'arm-dialog': openDialog('Arm')},
  },
  {
    name: 'dashboard-arm-ignored',
    description: 'The device acknowledges Arm and keeps reporting disarmed',
    prepare: computer => (computer.armingFault = 'oldState'),
    interactions: {
      pending: armChannels,
      unconfirmed: async app => {
        await armChannels(app);
        await app.waitForText('Arming was not confirmed');
      },
    },
  },
  {
    name: 'dashboard-still-armed',
    description: 'The device ignores Disarm',
    options: {armedIndexes: [1, 2]},
    prepare: async (computer, harness) => {
      computer.armingFault = 'oldState';
      harness.services.flightComputer.arming.disarmChannels(
        computer.deviceId,
        [1, 2],
      );
      await harness.advanceTime(3500);
    },
  },
  {
    name: 'dashboard-disarm-lost',
    description: 'The link drops before Disarm is confirmed',
    options: {armedIndexes: [1, 2]},
    prepare: async (computer, harness) => {
      harness.services.flightComputer.arming.disarmChannels(
        computer.deviceId,
        [1, 2],
      );
      computer.setInRange(false);
      await harness.advanceTime(8000);
    },
    interactions: {'switched-off': openDialog('I switched it off')},
  },
  {
    name: 'dashboard-silent',
    description: 'Connected, but the samples have stopped',
    options: {armedIndexes: [1, 2]},
    prepare: async (computer, harness) => {
      computer.isSendingSamples = false;
      await harness.advanceTime(12_000);
    },
    interactions: {'arm-dialog': openDialog('Arm')},
  },
  {
    name: 'dashboard-out-of-range',
    description: 'An armed flight computer, seen from the flight line',
    options: {armedIndexes: [1, 2]},
    prepare: async (computer, harness) => {
      computer.setInRange(false);
      await harness.advanceTime(70_000);
    },
  },
  {
    name: 'dashboard-disconnected',
    description: 'The flyer chose Disconnect',
    prepare: async ({deviceId}, harness) => {
      await harness.waitForResult(
        harness.services.connections.disconnectDevice(deviceId),
      );
      await harness.advanceTime(5000);
    },
  },
  {
    name: 'dashboard-bluetooth-off',
    description: 'Bluetooth is switched off while channels are armed',
    options: {armedIndexes: [1, 2]},
    prepare: async (_computer, harness) => {
      harness.simulation.setAdapterState('off');
      await harness.advanceTime(5000);
    },
  },
  {
    name: 'dashboard-not-in-rocket',
    description: 'A spare flight computer, which has no verdict of its own',
    prepare: ({deviceId}, {services}) =>
      services.store.dispatch(rocketDevicesChosen({[deviceId]: false})),
  },
  {
    name: 'dashboard-abort-on-tilt',
    description:
      'An unstable rocket passes 90° within 2 s, so the apogee channel fires at once',
    options: {armedIndexes: [1, 2]},
    prepare: async (_computer, harness) => {
      harness.simulation.launchRocket({isUnstable: true});
      await harness.advanceTime(2000);
    },
  },
  {
    name: 'dashboard-in-flight',
    description: 'Descending after the apogee charge',
    options: {armedIndexes: [1, 2]},
    prepare: async (_computer, harness) => {
      harness.simulation.launchRocket();
      await harness.advanceTime(22_000);
    },
    interactions: {'disarm-dialog': openDialog('Disarm')},
  },
  {
    name: 'dashboard-extremes',
    description: 'A long name, every trigger and the largest values',
    isMainScreen: true,
    options: {
      name: 'Sustainer avionics bay backup',
      serial: 4_000_000_123,
      batteryV: 8.21,
      deploymentConfig: {
        channels: [
          {index: 1, trigger: 'apogee', delayS: 1.5},
          {
            index: 2,
            trigger: 'descentAltitude',
            thresholdM: 30_000,
            delayS: 12.5,
          },
          {
            index: 3,
            trigger: 'timeAfterEvent',
            event: 'burnout',
            delayS: 59.25,
          },
          {index: 4, trigger: 'burnout', delayS: 0},
        ],
        isAbortOnTiltEnabled: true,
        abortTiltDeg: 90,
        abortWindowS: 2,
      },
    },
    prepare: async (computer, harness) => {
      computer.sampleOverrides = {
        phase: 'ascent',
        altitudeM: 30_000,
        tiltDeg: 179.9,
        accelZG: -123.45,
        accelAxialG: -123.45,
        accelLateralG: 88.88,
      };
      await harness.advanceTime(500);
    },
  },
  {
    name: 'dashboard-recovery-mode',
    description: 'After an interrupted firmware update',
    options: {isInRecoveryMode: true},
  },
]);
