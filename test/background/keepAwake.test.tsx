import {createRenderHarness, openScreen, renderApp} from '../support/renderApp';

test('keeps the display awake only while a live screen is focused', async () => {
  const harness = createRenderHarness();
  const computer = harness.simulation.addFlightComputer();
  await harness.launchApp();
  await harness.connectDevice(computer);
  await renderApp(harness);
  expect(harness.phone.isKeptAwake).toBe(false);

  await openScreen('Dashboard', {deviceId: computer.deviceId});
  expect(harness.phone.isKeptAwake).toBe(true);

  await openScreen('Settings');
  expect(harness.phone.isKeptAwake).toBe(false);
});
