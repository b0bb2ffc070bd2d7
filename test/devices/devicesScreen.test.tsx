import {act, screen} from '@testing-library/react-native';
import {selectDevice} from '../../src/core/devices/devices.selectors';
import {
  createRenderHarness,
  pressControl,
  renderApp,
} from '../support/renderApp';

const renderWithDevice = async addDevice => {
  const harness = createRenderHarness();
  const device = addDevice(harness.simulation);
  await harness.launchApp();
  await harness.connectDevice(device);
  await harness.advanceTime(3000);
  await renderApp(harness);
  return {harness, device};
};

describe('Bluetooth explainers', () => {
  test.each([
    [
      'Bluetooth is off',
      'Turn on Bluetooth',
      'bluetooth',
      ({simulation}) => simulation.setAdapterState('off'),
    ],
    [
      'Allow Bluetooth',
      'Open settings',
      'app',
      ({phone}) => (phone.permissions.statuses.bluetooth = 'denied'),
    ],
    [
      'Location is off',
      'Turn on Location',
      'location',
      ({simulation}) => simulation.deviceLink.setScanFailure('locationOff'),
    ],
  ])('"%s" offers "%s"', async (title, action, settingsPage, causeProblem) => {
    const harness = createRenderHarness();
    causeProblem(harness);
    await renderApp(harness);
    await pressControl('Scan');
    await harness.advanceTime(500);

    await pressControl(action);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(harness.phone.permissions.openedSettingsPages).toEqual([
      settingsPage,
    ]);
  });

  test('a phone without Bluetooth is offered the flights', async () => {
    const harness = createRenderHarness();
    harness.simulation.setAdapterState('unsupported');

    await renderApp(harness);

    expect(screen.getByRole('button', {name: 'Review flights'})).toBeEnabled();
  });

  test('flights and the last known position stay reachable', async () => {
    const {harness} = await renderWithDevice(simulation =>
      simulation.addTracker(),
    );

    act(() => harness.simulation.setAdapterState('off'));
    await harness.advanceTime(1000);

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Find/})).toBeEnabled();
    expect(screen.getByRole('button', {name: 'Recordings'})).toBeEnabled();
  });
});

describe('battery', () => {
  test('is shown in volts without a percentage', async () => {
    await renderWithDevice(simulation =>
      simulation.addGroundStation({batteryV: 3.98}),
    );

    expect(screen.getByText('3.98 V')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  test('over 4.5 V asks once for its type', async () => {
    const {harness, device} = await renderWithDevice(simulation =>
      simulation.addGroundStation({batteryV: 8.2}),
    );

    await pressControl(/9 V battery/, 'radio');
    act(() => device.dropConnection());
    await harness.advanceTime(5000);

    expect(selectDevice(harness.getState(), device.deviceId).batteryType).toBe(
      'nineVolt',
    );
    expect(screen.queryByText(/Which battery/)).toBeNull();
  });
});

test('Forget removes the device after a confirmation', async () => {
  await renderWithDevice(simulation => simulation.addGroundStation());

  await pressControl('Options for Field base');
  await pressControl('Forget', 'menuitem');
  await pressControl('Forget');

  expect(screen.getByText(/No devices yet/)).toBeOnTheScreen();
});

test('Forget warns about a device that is armed', async () => {
  await renderWithDevice(simulation =>
    simulation.addFlightComputer({armedIndexes: [1]}),
  );

  await pressControl('Options for Booster bay');
  await pressControl('Forget', 'menuitem');

  expect(screen.getByText(/This does not disarm it/)).toBeOnTheScreen();
});

test('the user is told when saved state cannot be read', async () => {
  jest.spyOn(console, 'log').mockImplementationOnce(() => undefined);
  const harness = createRenderHarness();
  harness.phone.storage.keyValues.set('downrange:devices', '{"byId');

  await renderApp(harness);

  expect(
    screen.getByText('Some saved data could not be read'),
  ).toBeOnTheScreen();
});

test('a change of units is kept across a restart', async () => {
  const harness = createRenderHarness();
  await renderApp(harness);
  await pressControl('Settings');

  await pressControl('Imperial', 'radio');
  await harness.launchApp();

  expect(harness.getState().settings.units).toBe('imperial');
});
