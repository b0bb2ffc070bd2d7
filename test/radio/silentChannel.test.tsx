import {screen} from '@testing-library/react-native';
import {createRenderHarness, openScreen, renderApp} from '../support/renderApp';

test('a silent monitored channel does not ask the user to switch a tracker on', async () => {
  const harness = createRenderHarness();
  const station = harness.simulation.addGroundStation();
  await harness.launchApp();
  await harness.connectDevice(station);
  await harness.advanceTime(1000);
  await harness.waitForResult(
    harness.services.radio.monitor.startMonitoring(station.deviceId, {
      plan: 'hop240',
      channel: 3,
    }),
  );
  await renderApp(harness);

  await openScreen('Tracker', {deviceId: station.deviceId});

  expect(
    screen.getByText('No tracker has been heard on this channel yet.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Switch it on/)).toBeNull();
});
