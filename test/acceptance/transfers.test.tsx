import {act, screen} from '@testing-library/react-native';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {generateFlight} from '../../dev/simulator/flight/generateFlight';
import {
  createRenderHarness,
  openScreen,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {LAUNCH_TIME_MS} from '../transfers/downloadSupport';
import {renderFirmwareScreen, waitForText} from '../transfers/renderSupport';

test('acceptance check 9: two devices download in sequence into one launch group', async () => {
  const harness = createRenderHarness();
  await harness.launchApp();
  const {simulation} = harness;
  const primary = simulation.addFlightComputer();
  const backup = simulation.addFlightComputer({serial: 1043, name: 'Backup'});
  primary.storeFlight(generateFlight(SHORT_FLIGHT_OPTIONS), LAUNCH_TIME_MS);
  backup.storeFlight(
    generateFlight({...SHORT_FLIGHT_OPTIONS, seed: 2}),
    LAUNCH_TIME_MS + 90_000,
  );
  await harness.connectDevice(primary, backup);
  await renderApp(harness);
  await openScreen('Recordings');
  await waitForText(harness, '2 flights to download');

  await pressControl('Download all');
  await waitForText(harness, 'Flight 1 from Booster bay');
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
  await harness.waitUntil(
    () => backup.getReceivedMessages('requestChunks').length > 0,
  );
  await waitForText(harness, 'Flight 1 from Backup');
  expect(screen.getAllByText('All downloaded')).toHaveLength(1);
  await waitForText(harness, 'Nothing left to download');

  expect(screen.getAllByText(/^Launch · /)).toHaveLength(1);
  expect(screen.getByText('Launch · 2 recordings')).toBeOnTheScreen();
});

test('acceptance check 11: a dropped connection shows the interrupted state with recovery steps', async () => {
  const {harness, computer} = await renderFirmwareScreen();
  await pressControl('Update');
  await waitForText(harness, /^Sending build/);

  act(() => computer.setInRange(false));
  await waitForText(harness, 'Update interrupted');

  expect(screen.getByText(/^Restart the device/)).toBeOnTheScreen();
  expect(screen.getByText(/^Power it on/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeDisabled();
});
