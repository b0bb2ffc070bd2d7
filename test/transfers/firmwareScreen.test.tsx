import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../support/renderApp';
import {renderFirmwareScreen, waitForText} from './renderSupport';

describe('Firmware screen', () => {
  it('ends with the power-cycle prompt and the confirmed build', async () => {
    const {harness} = await renderFirmwareScreen();

    await pressControl('Update');
    await waitForText(harness, /now runs build 214/);

    expect(screen.getByText('Power-cycle the device once.')).toBeOnTheScreen();
  });

  it('disables Update and names the check that is not met', async () => {
    const {harness, computer} = await renderFirmwareScreen();

    computer.batteryV = 3.5;
    await waitForText(harness, /The battery is at 3.50 V/);

    expect(screen.getByRole('button', {name: 'Update'})).toBeDisabled();
  });

  it('shows why a damaged image was refused', async () => {
    const {harness} = await renderFirmwareScreen();
    harness.phone.firmwareImages.set(
      'flight-computer-new.bin',
      new Uint8Array(9),
    );

    await pressControl('Update');

    expect(screen.getByText(/in this app is damaged/)).toBeOnTheScreen();
  });

  it('stays awake, and asks before leaving during an update', async () => {
    const {harness} = await renderFirmwareScreen();
    await pressControl('Update');
    await waitForText(harness, /^Sending build/);

    await pressControl('Back');

    expect(screen.getByText('Leave during the update?')).toBeOnTheScreen();
    expect(harness.phone.isKeptAwake).toBe(true);
  });

  it('is the first screen after an app kill during an update', async () => {
    const {harness} = await renderFirmwareScreen();
    await pressControl('Update');
    await waitForText(harness, /^Sending build/);

    screen.unmount();
    harness.killApp();
    await renderApp(harness);

    expect(screen.getByText('Update interrupted')).toBeOnTheScreen();
    expect(screen.getByText('Recovery steps')).toBeOnTheScreen();
  });

  it('shows a deployment setting that the update changed', async () => {
    const {harness, computer} = await renderFirmwareScreen();
    await pressControl('Update');
    await waitForText(harness, 'Verifying the update');

    computer.deploymentConfig = {
      ...computer.deploymentConfig,
      abortTiltDeg: 45,
    };
    await waitForText(harness, 'Changed by the update');

    expect(screen.getByText(/45°/)).toBeOnTheScreen();
  });
});
