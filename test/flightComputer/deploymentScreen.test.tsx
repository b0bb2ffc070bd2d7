import {act, fireEvent, screen} from '@testing-library/react-native';
import {waitUntilLive} from '../../dev/scenarios/flightComputerSetUp';
import {settingsChanged} from '../../src/core/settings.slice';
import {DEFAULT_DEPLOYMENT_CONFIG} from '../../src/domain/flightComputer/deploymentConfig';
import {openScreen, pressControl} from '../support/renderApp';
import {renderFlightComputer} from './renderFlightComputer';

const getAltitudeField = () =>
  screen.getByLabelText('Channel 2 altitude above pad');

const typeAltitude = (text: string) =>
  act(async () => fireEvent.changeText(getAltitudeField(), text));

describe('Deployment', () => {
  it('sends 700 ft as 213.36 m and reopens as 700 ft', async () => {
    const {harness, computer} = await renderFlightComputer('Deployment');
    await act(async () =>
      harness.services.store.dispatch(settingsChanged({units: 'imperial'})),
    );
    await harness.advanceTime(200);
    await typeAltitude('700');
    await pressControl('Save');
    await harness.advanceTime(300);
    expect(computer.deploymentConfig.channels[1]).toMatchObject({
      thresholdM: 213.36,
    });

    await pressControl('Back');
    await openScreen('Deployment', {deviceId: computer.deviceId});
    await harness.advanceTime(300);
    expect(getAltitudeField()).toHaveDisplayValue('700');
  });

  it('reads the settings from the device on opening', async () => {
    const {harness, computer} = await renderFlightComputer('Dashboard');
    computer.deploymentConfig = {
      ...DEFAULT_DEPLOYMENT_CONFIG,
      abortTiltDeg: 33,
    };
    await pressControl('Deployment');
    await harness.advanceTime(300);
    expect(screen.getByLabelText('Abort tilt')).toHaveDisplayValue('33');
  });

  it('writes doubtful settings only after a confirmation that says why', async () => {
    const {computer} = await renderFlightComputer('Deployment');
    await typeAltitude('60');
    await pressControl('Save');
    expect(
      screen.getByText('The parachute may not open before the ground.'),
    ).toBeOnTheScreen();
    expect(computer.getReceivedMessages('writeConfig')).toEqual([]);
    await pressControl('Save anyway');
    expect(computer.deploymentConfig.channels[1]).toMatchObject({
      thresholdM: 60,
    });
  });

  it('asks before leaving with unsaved edits', async () => {
    await renderFlightComputer('Deployment');
    await typeAltitude('300');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(getAltitudeField()).toHaveDisplayValue('300');
  });

  it('keeps the edits through a failed save and a reconnect', async () => {
    const {harness, computer} = await renderFlightComputer('Deployment');
    await typeAltitude('300');
    computer.faults.ignoredCommandCount = 1;
    await pressControl('Save');
    await act(async () => computer.dropConnection());
    await harness.advanceTime(200);
    await waitUntilLive(harness, computer);
    await harness.advanceTime(200);
    expect(screen.getByText('Save was not confirmed')).toBeOnTheScreen();
    expect(getAltitudeField()).toHaveDisplayValue('300');
  });

  it('is locked with the reason while a channel is armed', async () => {
    await renderFlightComputer('Deployment', {armedIndexes: [2]});
    expect(screen.getByText(/Disarm channel 2 first/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });
});
