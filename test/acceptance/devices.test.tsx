import {screen} from '@testing-library/react-native';
import {selectDevices} from '../../src/core/devices/devices.selectors';
import {
  createRenderHarness,
  pressControl,
  renderApp,
} from '../support/renderApp';

const scanAndConnect = async (harness, name) => {
  await renderApp(harness);
  await pressControl('Scan');
  await harness.advanceTime(2000);
  await pressControl(new RegExp(name));
  await harness.advanceTime(2000);
  await pressControl('Done');
};

test('acceptance check 1: a clean install shows the empty message and Scan', async () => {
  await renderApp(createRenderHarness());

  expect(
    screen.getByText('No devices yet — power one on and tap Scan.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Scan'})).toBeEnabled();
});

test('acceptance check 2: a scanned flight computer appears in my devices', async () => {
  const harness = createRenderHarness();
  harness.phone.permissions.statuses.bluetooth = 'undetermined';
  harness.simulation.addFlightComputer({name: 'Booster bay', serial: 1042});

  await scanAndConnect(harness, 'Booster bay');

  expect(screen.getByText('My devices')).toBeOnTheScreen();
  expect(screen.getByText('Booster bay')).toBeOnTheScreen();
  expect(screen.getByText('Flight computer · New · #1042')).toBeOnTheScreen();
});

test('acceptance check 3: serial 0 is not saved and is read again', async () => {
  const harness = createRenderHarness();
  const computer = harness.simulation.addFlightComputer({serial: 1042});
  computer.faults.serialZeroReadCount = 1;

  await scanAndConnect(harness, computer.name);

  const identityReads = computer
    .getReceivedMessages('readConfig')
    .filter(({section}) => section === 'identity');
  expect(identityReads).toHaveLength(2);
  expect(selectDevices(harness.getState())).toMatchObject([{serial: 1042}]);
  expect(screen.getByText(/#1042/)).toBeOnTheScreen();
});
