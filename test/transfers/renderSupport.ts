import {screen} from '@testing-library/react-native';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {createRenderHarness, openScreen, renderApp} from '../support/renderApp';

export const waitForText = (
  harness: AppHarness,
  text: string | RegExp,
): Promise<void> =>
  harness.waitUntil(() => screen.queryAllByText(text).length > 0, 20_000);

/** Opens Firmware for a connected flight computer that has an update. */
export const renderFirmwareScreen = async () => {
  const harness = createRenderHarness();
  await harness.launchApp();
  const computer = harness.simulation.addFlightComputer();
  await harness.connectDevice(computer);
  await harness.advanceTime(2500);
  await renderApp(harness);
  await openScreen('Firmware', {deviceId: computer.deviceId});
  return {harness, computer};
};
