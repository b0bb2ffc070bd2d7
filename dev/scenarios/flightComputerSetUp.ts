import {selectIsDeploymentConfigCurrent} from '../../src/core/flightComputer/deployment.selectors';
import {selectFreshSample} from '../../src/core/flightComputer/liveSamples.selectors';
import {CALIBRATION_FACES} from '../../src/domain/flightComputer/calibrationFaces';
import type {AppHarness} from '../harness/AppHarness';
import type {
  FlightComputerOptions,
  SimulatedFlightComputer,
} from '../simulator/devices/SimulatedFlightComputer';
import type {Scenario} from './Scenario';

const FACE_HOLD_MS = 2500;

/** Resolves once the app has the device's settings and a fresh sample. */
export const waitUntilLive = (
  harness: AppHarness,
  {deviceId}: SimulatedFlightComputer,
): Promise<void> =>
  harness.waitUntil(
    () =>
      selectIsDeploymentConfigCurrent(harness.getState(), deviceId) &&
      selectFreshSample(harness.getState(), deviceId) !== null,
  );

export const connectFlightComputer = async (
  harness: AppHarness,
  options: FlightComputerOptions = {},
): Promise<SimulatedFlightComputer> => {
  const computer = harness.simulation.addFlightComputer(options);
  await harness.connectDevice(computer);
  if (!options.isInRecoveryMode) {
    await waitUntilLive(harness, computer);
  }
  return computer;
};

/** Rests the device on the calibration faces from `firstIndex` up to, but not including, `endIndex`. */
export const holdCalibrationFaces = async (
  harness: AppHarness,
  {accelerometer}: SimulatedFlightComputer,
  firstIndex = 0,
  endIndex = CALIBRATION_FACES.length,
): Promise<void> => {
  for (const {axis, sign} of CALIBRATION_FACES.slice(firstIndex, endIndex)) {
    accelerometer.setOrientation(`${sign === 1 ? '+' : '-'}${axis}`);
    await harness.advanceTime(FACE_HOLD_MS);
  }
};

interface FlightComputerScenario extends Omit<Scenario, 'setUp'> {
  options?: FlightComputerOptions;
  /** Runs once the flight computer is connected. */
  prepare?: (computer: SimulatedFlightComputer, harness: AppHarness) => unknown;
}

/** Builds scenarios that connect one flight computer and open its `screenName`. */
export const createScreenScenarios = (
  screenName: 'Dashboard' | 'Deployment' | 'Calibration',
  scenarios: FlightComputerScenario[],
): Scenario[] =>
  scenarios.map(({options, prepare, ...scenario}) => ({
    ...scenario,
    setUp: async harness => {
      const computer = await connectFlightComputer(harness, options);
      await prepare?.(computer, harness);
      return {name: screenName, params: {deviceId: computer.deviceId}};
    },
  }));
