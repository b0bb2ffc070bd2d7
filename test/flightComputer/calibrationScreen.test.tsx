import {act, screen} from '@testing-library/react-native';
import {holdCalibrationFaces} from '../../dev/scenarios/flightComputerSetUp';
import {selectCalibrationProgress} from '../../src/core/flightComputer/calibration.selectors';
import {pressControl} from '../support/renderApp';
import {renderFlightComputer} from './renderFlightComputer';

describe('Calibration', () => {
  it('guides through six faces and saves', async () => {
    const {harness, computer} = await renderFlightComputer('Calibration', {
      sampleRateHz: 10,
    });
    await pressControl('Start calibration');
    await holdCalibrationFaces(harness, computer);
    await pressControl('Save');
    await harness.advanceTime(300);
    expect(screen.getByText('Calibration complete')).toBeOnTheScreen();
  });

  it('shows the step as paused while the link is down', async () => {
    const {harness, computer} = await renderFlightComputer('Calibration');
    await pressControl('Start calibration');
    act(() => computer.setInRange(false));
    await harness.advanceTime(300);
    expect(screen.getByText('Paused: resumes by itself')).toBeOnTheScreen();
  });

  it('discards the run after a confirmed Cancel', async () => {
    const {harness, computer} = await renderFlightComputer('Calibration');
    await pressControl('Start calibration');
    await pressControl('Cancel');
    await pressControl('Stop');
    expect(
      selectCalibrationProgress(harness.getState(), computer.deviceId),
    ).toBeNull();
  });
});
