import {fireEvent, screen} from '@testing-library/react-native';
import {DOUBLE_TAP_GUARD_MS} from '../../src/components/useDoubleTapGuard';
import {renderFlightComputer} from '../flightComputer/renderFlightComputer';
import {pressControl} from '../support/renderApp';

it.each([
  ['goes silent', 'silent'],
  ['keeps reporting disarmed', 'oldState'],
] as const)(
  'acceptance check 4: Arm shows pending, then unknown, and never armed when the device %s',
  async (_behavior, armingFault) => {
    const {harness, computer} = await renderFlightComputer('Dashboard');
    computer.armingFault = armingFault;
    const shownStates = new Set<string>();
    const recordState = () =>
      shownStates.add(
        screen
          .getByLabelText(/^Channel 1, /)
          .props['aria-label'].split(', ')[1],
      );

    recordState();
    await pressControl('Arm');
    await harness.advanceTime(DOUBLE_TAP_GUARD_MS);
    await pressControl('Arm 2 channels');
    for (let elapsedMs = 0; elapsedMs < 4000; elapsedMs += 200) {
      recordState();
      await harness.advanceTime(200);
    }

    expect([...shownStates]).toEqual(['Disarmed', 'Pending', 'Unknown']);
    expect(screen.getByText('Arming was not confirmed')).toBeOnTheScreen();
  },
);

it('acceptance check 5: an abort tilt of 200 shows an error and writes nothing', async () => {
  const {harness, computer} = await renderFlightComputer('Deployment');
  fireEvent.changeText(screen.getByLabelText('Abort tilt'), '200');
  await pressControl('Save');
  await harness.advanceTime(500);

  expect(screen.getByText('Enter 10 to 180°.')).toBeOnTheScreen();
  expect(computer.getReceivedMessages('writeConfig')).toEqual([]);
});

it('acceptance check 6: a different read-back shows a mismatch, and then what the device holds', async () => {
  const {harness, computer} = await renderFlightComputer('Deployment');
  computer.alterWrittenDeployment = config => ({...config, abortTiltDeg: 80});
  fireEvent.changeText(screen.getByLabelText('Abort tilt'), '60');
  await pressControl('Save');
  await harness.advanceTime(500);

  expect(screen.getByText('Settings do not match')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Abort tilt. Sent: 60°. On the device: 80°'),
  ).toBeOnTheScreen();
  await pressControl('Review settings');
  expect(screen.getByLabelText('Abort tilt')).toHaveDisplayValue('80');
});
