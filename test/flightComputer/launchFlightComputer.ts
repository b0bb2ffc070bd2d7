import {connectFlightComputer} from '../../dev/scenarios/flightComputerSetUp';
import type {FlightComputerOptions} from '../../dev/simulator/devices/SimulatedFlightComputer';
import {
  selectArmingAlerts,
  selectChannelStatuses,
} from '../../src/core/flightComputer/arming.selectors';
import {launchTestApp} from '../support/createTestHarness';

/** Launches the app with one live flight computer. */
export const launchFlightComputer = async (options?: FlightComputerOptions) => {
  const harness = await launchTestApp();
  const computer = await connectFlightComputer(harness, options);
  const {deviceId} = computer;
  return {
    ...harness.services.flightComputer,
    harness,
    computer,
    deviceId,
    getChannelStates: () =>
      selectChannelStatuses(harness.getState(), deviceId).map(
        ({state}) => state,
      ),
    getAlertKinds: () =>
      selectArmingAlerts(harness.getState()).map(({kind}) => kind),
  };
};
