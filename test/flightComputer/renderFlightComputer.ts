import {connectFlightComputer} from '../../dev/scenarios/flightComputerSetUp';
import type {FlightComputerOptions} from '../../dev/simulator/devices/SimulatedFlightComputer';
import {createRenderHarness, openScreen, renderApp} from '../support/renderApp';

/** Renders the app with one live flight computer, and opens one of its screens. */
export const renderFlightComputer = async (
  screenName: 'Dashboard' | 'Deployment' | 'Calibration',
  options?: FlightComputerOptions,
) => {
  const harness = createRenderHarness();
  await harness.launchApp();
  const computer = await connectFlightComputer(harness, {
    sampleRateHz: 5,
    ...options,
  });
  await renderApp(harness);
  await openScreen(screenName, {deviceId: computer.deviceId});
  await harness.advanceTime(300);
  return {harness, computer};
};
