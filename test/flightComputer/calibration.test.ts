import {
  holdCalibrationFaces,
  waitUntilLive,
} from '../../dev/scenarios/flightComputerSetUp';
import {selectCalibrationProgress} from '../../src/core/flightComputer/calibration.selectors';
import {
  type AccelerometerCalibration,
  IDENTITY_CALIBRATION,
} from '../../src/domain/flightComputer/accelerometerCalibration';
import {mapAxes} from '../../src/domain/flightComputer/calibrationFaces';
import {launchFlightComputer} from './launchFlightComputer';

const BIAS: AccelerometerCalibration = {
  offsetG: {x: 0.08, y: -0.05, z: 0.12},
  scale: {x: 1.04, y: 0.97, z: 1.06},
};
const CLOSE_TO_BIAS = {
  offsetG: mapAxes(axis => expect.closeTo(BIAS.offsetG[axis], 2)),
  scale: mapAxes(axis => expect.closeTo(BIAS.scale[axis], 2)),
};

const startCalibration = async (accelerometerBias = BIAS) => {
  const app = await launchFlightComputer({accelerometerBias});
  const {harness, calibration, deviceId} = app;
  calibration.startCalibration(deviceId);
  return {
    ...app,
    getProgress: () => selectCalibrationProgress(harness.getState(), deviceId),
    saveCalibration: () =>
      harness.waitForResult(calibration.saveCalibration(deviceId)),
  };
};

describe('calibration', () => {
  it('writes the values that cancel the sensor error, through an earlier calibration', async () => {
    const {harness, computer, getProgress, saveCalibration} =
      await startCalibration();
    computer.accelerometer.calibration = {
      offsetG: {x: -0.05, y: 0.05, z: 0},
      scale: {x: 0.9, y: 1.1, z: 0.95},
    };
    await holdCalibrationFaces(harness, computer);
    await saveCalibration();
    expect(getProgress()).toEqual({step: 'saved'});
    expect(computer.accelerometer.calibration).toEqual(CLOSE_TO_BIAS);
  });

  it('does not measure a device that is moving', async () => {
    const {harness, computer, getProgress} = await startCalibration();
    computer.accelerometer.isShaking = true;
    await harness.advanceTime(10_000);
    expect(getProgress()).toMatchObject({
      faceIndex: 0,
      isStill: false,
      faceFraction: 0,
    });
  });

  it('does not measure a device that rests on another face', async () => {
    const {harness, computer, getProgress} = await startCalibration();
    computer.accelerometer.setOrientation('-x');
    await harness.advanceTime(10_000);
    expect(getProgress()).toMatchObject({
      faceIndex: 0,
      isStill: true,
      isOriented: false,
    });
  });

  it('pauses on a disconnect and resumes at the same face', async () => {
    const {harness, computer, getProgress, saveCalibration} =
      await startCalibration();
    await holdCalibrationFaces(harness, computer, 0, 3);
    computer.setInRange(false);
    await harness.advanceTime(20_000);
    computer.setInRange(true);
    await waitUntilLive(harness, computer);
    expect(getProgress()).toMatchObject({step: 'measuring', faceIndex: 3});
    await holdCalibrationFaces(harness, computer, 3);
    await saveCalibration();
    expect(computer.accelerometer.calibration).toEqual(CLOSE_TO_BIAS);
  });

  it('keeps the old calibration when it is cancelled', async () => {
    const {harness, computer, calibration, deviceId, saveCalibration} =
      await startCalibration();
    await holdCalibrationFaces(harness, computer);
    calibration.closeCalibration(deviceId);
    await saveCalibration();
    expect(computer.getReceivedMessages('writeConfig')).toEqual([]);
  });

  it('checks the arming state again at the moment of writing', async () => {
    const {harness, computer, getProgress, saveCalibration} =
      await startCalibration();
    await holdCalibrationFaces(harness, computer);
    computer.armChannels();
    await harness.advanceTime(300);
    await saveCalibration();
    expect(getProgress()).toEqual({
      step: 'measured',
      errorMessage: expect.stringContaining('is armed'),
    });
    expect(computer.getReceivedMessages('writeConfig')).toEqual([]);
  });

  it('does not correct twice when a save is repeated after a lost ack', async () => {
    const {harness, computer, calibration, deviceId, saveCalibration} =
      await startCalibration();
    await holdCalibrationFaces(harness, computer);
    const firstSave = calibration.saveCalibration(deviceId);
    computer.faults.replyDelayMs = 500;
    await harness.waitUntil(
      () => computer.getReceivedMessages('writeConfig').length > 0,
    );
    computer.dropConnection();
    await harness.waitForResult(firstSave);
    await waitUntilLive(harness, computer);
    await saveCalibration();
    expect(computer.getReceivedMessages('writeConfig')).toHaveLength(2);
    expect(computer.accelerometer.calibration).toEqual(CLOSE_TO_BIAS);
  });

  it('reports a read-back that differs', async () => {
    const {harness, computer, getProgress, saveCalibration} =
      await startCalibration();
    await holdCalibrationFaces(harness, computer);
    Object.defineProperty(computer.accelerometer, 'calibration', {
      get: () => IDENTITY_CALIBRATION,
      set: () => undefined,
    });
    await saveCalibration();
    expect(getProgress()).toEqual({
      step: 'measured',
      errorMessage: expect.stringContaining('different values'),
    });
  });

  it('writes nothing when the readings fit no working sensor', async () => {
    const {harness, computer, getProgress, saveCalibration} =
      await startCalibration({...BIAS, scale: {x: 1.5, y: 1, z: 1}});
    await holdCalibrationFaces(harness, computer);
    await saveCalibration();
    expect(getProgress()).toEqual({step: 'rejected'});
    expect(computer.getReceivedMessages('writeConfig')).toEqual([]);
  });
});
