import type {FlightComputerOptions} from '../../dev/simulator/devices/SimulatedFlightComputer';
import {selectLaunchReadiness} from '../../src/core/readiness/readiness.selectors';
import {rocketDevicesChosen} from '../../src/core/readiness/rocket.slice';
import {launchTestApp} from '../support/createTestHarness';

export const WARM_UP_MS = 8000;

/** An armed flight computer, a tracker and a ground station, all connected and ready for launch. */
export const setUpRocket = async (
  computerOptions: FlightComputerOptions = {},
) => {
  const harness = await launchTestApp();
  const {simulation} = harness;
  const computer = simulation.addFlightComputer({
    armedIndexes: [1, 2],
    ...computerOptions,
  });
  const tracker = simulation.addTracker();
  const station = simulation.addGroundStation();
  await harness.connectDevice(computer, tracker, station);
  await harness.advanceTime(WARM_UP_MS);
  const getReadiness = (openDevice: {deviceId: string} = computer) =>
    selectLaunchReadiness(harness.getState(), openDevice.deviceId);
  const chooseDevices = (choices: Record<string, boolean>) =>
    harness.services.store.dispatch(rocketDevicesChosen(choices));
  return {harness, computer, tracker, station, getReadiness, chooseDevices};
};
