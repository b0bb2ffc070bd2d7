import {act, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {DOUBLE_TAP_GUARD_MS} from '../../src/components/useDoubleTapGuard';
import {LIGHT_COLORS} from '../../src/theme';
import {openScreen, pressControl} from '../support/renderApp';
import {renderFlightComputer} from './renderFlightComputer';

const getChannelRow = (index: number) =>
  screen.getByLabelText(new RegExp(`^Channel ${index}, `));

describe('Dashboard', () => {
  it('draws an armed channel in green only with continuity', async () => {
    await renderFlightComputer('Dashboard', {
      armedIndexes: [1, 2],
      continuityIndexes: [1],
    });
    const {good, danger} = LIGHT_COLORS.status;
    expect(within(getChannelRow(1)).getByText('Armed')).toHaveStyle({
      color: good.foreground,
    });
    expect(within(getChannelRow(2)).getByText('Armed')).toHaveStyle({
      color: danger.foreground,
    });
  });

  it('names the device and each trigger, and arms only the picked channels', async () => {
    const {harness, computer} = await renderFlightComputer('Dashboard');
    await pressControl('Arm');
    expect(screen.getByText('Arm Booster bay #1042?')).toBeOnTheScreen();
    expect(
      screen.getByText('Fires at 200 m on the way down'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', {name: 'Channel 3'})).toBeDisabled();
    await pressControl('Channel 1', 'checkbox');
    await harness.advanceTime(DOUBLE_TAP_GUARD_MS);
    await pressControl('Arm 1 channel');
    expect(computer.channels.map(({armed}) => armed)).toEqual([
      false,
      true,
      false,
      false,
    ]);
  });

  it('does not arm on a double tap', async () => {
    const {computer} = await renderFlightComputer('Dashboard');
    await pressControl('Arm');
    await pressControl('Arm 2 channels');
    expect(computer.getReceivedMessages('setArmed')).toEqual([]);
  });

  it('warns before arming a device that is not upright', async () => {
    const {computer} = await renderFlightComputer('Dashboard');
    computer.accelerometer.setTilt(21);
    await pressControl('Arm');
    await pressControl('Channel 1', 'checkbox');
    expect(
      screen.getByText('Not upright: arm only on the pad'),
    ).toBeOnTheScreen();
  });

  it('offers Disarm with a warning for a rocket that fell silent in flight', async () => {
    const {harness, computer} = await renderFlightComputer('Dashboard', {
      armedIndexes: [1, 2],
    });
    computer.sampleOverrides = {phase: 'ascent'};
    await harness.advanceTime(400);
    computer.isSendingSamples = false;
    await harness.advanceTime(3200);
    await pressControl('Disarm');
    expect(screen.getByText(/parachutes will not deploy/)).toBeOnTheScreen();
    await harness.advanceTime(DOUBLE_TAP_GUARD_MS);
    await pressControl('Disarm all');
    expect(computer.isArmed).toBe(false);
  });

  it('shows an unconfirmed Disarm on other screens too', async () => {
    const {harness, computer} = await renderFlightComputer('Dashboard', {
      armedIndexes: [1],
    });
    computer.armingFault = 'oldState';
    await pressControl('Disarm');
    await pressControl('Disarm all');
    await openScreen('Settings');
    await harness.advanceTime(3000);
    expect(screen.getByText('Still armed')).toBeOnTheScreen();
    act(() => computer.setInRange(false));
    await harness.advanceTime(200);
    expect(
      screen.getByText('Treat as armed and switch it off'),
    ).toBeOnTheScreen();
  });

  it('announces a change of several channels once', async () => {
    const {harness, computer} = await renderFlightComputer('Dashboard');
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    announce.mockClear();
    computer.armChannels();
    await harness.advanceTime(500);
    expect(
      announce.mock.calls.flat().filter(text => /^Channel/.test(text)),
    ).toEqual([
      'Channels 1 and 2 armed with continuity. Channels 3 and 4 disarmed.',
    ]);
  });

  it('offers Connect in place of Arm after Disconnect', async () => {
    const {harness, computer} = await renderFlightComputer('Dashboard');
    await act(() =>
      harness.services.connections.disconnectDevice(computer.deviceId),
    );
    await harness.advanceTime(300);
    expect(screen.queryByRole('button', {name: 'Arm'})).toBeNull();
    await pressControl('Connect');
    await harness.advanceTime(3000);
    expect(screen.getByRole('button', {name: 'Arm'})).toBeEnabled();
  });

  it('gives old readings their age', async () => {
    const {harness, computer} = await renderFlightComputer('Dashboard');
    computer.isSendingSamples = false;
    await harness.advanceTime(4500);
    expect(
      screen.getByLabelText(/^Battery, 4.05 V, \d seconds ago$/),
    ).toBeOnTheScreen();
  });
});
