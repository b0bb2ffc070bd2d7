import {forEachBlock} from '../../utils/forEachBlock';
import type {SampleColumns} from './samples';
import {findTimeIndex} from './timeSeries';

/** Every motor burns this long, and the rocket is still on or near the rail. */
const THRUST_WINDOW_MS = 300;
const BLOCK_SAMPLE_COUNT = 16_384;

/** The readings of an accelerometer's X, Y and Z axes, in g. */
export type AxisReadings = [Float32Array, Float32Array, Float32Array];

/**
 * Returns the unit vector of the rocket's nose in the sensor's axes. Early
 * thrust gives it exactly; gravity on the pad is off by the angle of the rail.
 */
const findNoseDirection = (
  timesMs: Int32Array,
  axes: AxisReadings,
): number[] => {
  const startIndex = Math.min(findTimeIndex(timesMs, 0), timesMs.length - 1);
  const endIndex = findTimeIndex(timesMs, THRUST_WINDOW_MS) + 1;
  const sums = axes.map(readings =>
    readings
      .subarray(startIndex, endIndex)
      .reduce((sum, value) => sum + value, 0),
  );
  const length = Math.hypot(...sums);
  return sums.map(sum => sum / length);
};

/** Fills both accelerations of `samples`, for a sensor mounted at any angle. */
export const splitAcceleration = async (
  samples: SampleColumns,
  axes: AxisReadings,
): Promise<void> => {
  const {timeMs, accelAxialG, accelLateralG} = samples;
  const [noseX = NaN, noseY = NaN, noseZ = NaN] = findNoseDirection(
    timeMs,
    axes,
  );
  const [xReadings, yReadings, zReadings] = axes;
  await forEachBlock(timeMs.length, BLOCK_SAMPLE_COUNT, (start, end) => {
    for (let index = start; index < end; index++) {
      const x = xReadings[index] ?? NaN;
      const y = yReadings[index] ?? NaN;
      const z = zReadings[index] ?? NaN;
      const axial = x * noseX + y * noseY + z * noseZ;
      accelAxialG[index] = axial;
      accelLateralG[index] = Math.hypot(
        x - axial * noseX,
        y - axial * noseY,
        z - axial * noseZ,
      );
    }
  });
};
