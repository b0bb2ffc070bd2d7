import type {AppHarness} from '../harness/AppHarness';
import type {SimulatedFlightComputer} from '../simulator/devices/SimulatedFlightComputer';
import {
  createScreenScenarios,
  holdCalibrationFaces,
} from './flightComputerSetUp';

const measureFaces = async (
  computer: SimulatedFlightComputer,
  harness: AppHarness,
  faceCount?: number,
): Promise<void> => {
  harness.services.flightComputer.calibration.startCalibration(
    computer.deviceId,
  );
  await holdCalibrationFaces(harness, computer, 0, faceCount);
};

export const calibrationScenarios = createScreenScenarios('Calibration', [
  {
    name: 'calibration',
    description: 'Before the first position',
    isMainScreen: true,
    interactions: {
      measuring: async app => {
        await app.press('Start calibration');
        await app.advanceTime(800);
      },
    },
  },
  {
    name: 'calibration-moving',
    description: 'Being turned to the third position',
    prepare: async (computer, harness) => {
      await measureFaces(computer, harness, 2);
      computer.accelerometer.isShaking = true;
      await harness.advanceTime(500);
    },
    interactions: {cancel: app => app.press('Cancel')},
  },
  {
    name: 'calibration-paused',
    description: 'The link dropped at the sixth position',
    prepare: async (computer, harness) => {
      await measureFaces(computer, harness, 5);
      computer.setInRange(false);
    },
    interactions: {
      resumed: async app => {
        await app.control(({simulation}) =>
          simulation.devices.forEach(device => device.setInRange(true)),
        );
        await app.waitForText('Turn it as shown');
      },
    },
  },
  {
    name: 'calibration-measured',
    description: 'All six positions are measured',
    prepare: measureFaces,
    interactions: {saved: app => app.press('Save')},
  },
  {
    name: 'calibration-refused',
    description: 'The device refuses the new calibration',
    prepare: async (computer, harness) => {
      computer.faults.nackStatuses.writeConfig = 'busy';
      await measureFaces(computer, harness);
    },
    interactions: {error: app => app.press('Save')},
  },
  {
    name: 'calibration-damaged-sensor',
    description: 'One axis reads far too low',
    options: {
      accelerometerBias: {
        offsetG: {x: 0, y: 0, z: 0},
        scale: {x: 1.6, y: 1, z: 1},
      },
    },
    prepare: measureFaces,
    interactions: {rejected: app => app.press('Save')},
  },
  {
    name: 'calibration-armed',
    description: 'Locked while a channel is armed',
    options: {armedIndexes: [1]},
  },
]);
