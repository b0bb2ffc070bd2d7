import {
  type AccelerometerCalibration,
  IDENTITY_CALIBRATION,
  type Vector3,
} from './accelerometerCalibration';
import {
  AXES,
  type Axis,
  CALIBRATION_FACES,
  getMagnitude,
  mapAxes,
} from './calibrationFaces';

const ITERATION_COUNT = 10;
/** A working sensor is well within these limits. */
const MAX_OFFSET_G = 0.5;
const MAX_SCALE_ERROR = 0.25;
/** Half of the wire format's step. */
const READ_BACK_TOLERANCE = 0.00005 + 1e-9;

const applyCorrection = (
  reading: Vector3,
  {offsetG, scale}: AccelerometerCalibration,
): Vector3 => mapAxes(axis => (reading[axis] - offsetG[axis]) * scale[axis]);

/** Fits a line through the two faces of `axis`, each with the share of gravity that `estimate` implies. */
const fitAxis = (
  axis: Axis,
  faceMeansG: Vector3[],
  estimate: AccelerometerCalibration,
): {offsetG: number; scale: number} => {
  const [first, second] = faceMeansG
    .filter((_, faceIndex) => CALIBRATION_FACES[faceIndex]?.axis === axis)
    .map(meanG => {
      const correctedG = applyCorrection(meanG, estimate);
      const expectedG = correctedG[axis] / getMagnitude(correctedG);
      return {readingG: meanG[axis], expectedG};
    });
  if (first === undefined || second === undefined) {
    throw new RangeError(`faceMeansG lacks a face of axis ${axis}`);
  }
  const scale =
    (first.expectedG - second.expectedG) / (first.readingG - second.readingG);
  return {scale, offsetG: first.readingG - first.expectedG / scale};
};

/**
 * `faceMeansG` holds one mean reading per entry of CALIBRATION_FACES, already
 * corrected by `current`. Returns the calibration that replaces `current`, or
 * null when the readings fit no working sensor.
 */
export const computeCalibration = (
  faceMeansG: Vector3[],
  current: AccelerometerCalibration,
): AccelerometerCalibration | null => {
  // Each pass estimates every face's tilt from the previous pass's correction.
  let correction = IDENTITY_CALIBRATION;
  for (let pass = 0; pass < ITERATION_COUNT; pass += 1) {
    const estimate = correction;
    correction = {
      offsetG: mapAxes(axis => fitAxis(axis, faceMeansG, estimate).offsetG),
      scale: mapAxes(axis => fitAxis(axis, faceMeansG, estimate).scale),
    };
  }
  const offsetG = mapAxes(
    axis =>
      current.offsetG[axis] + correction.offsetG[axis] / current.scale[axis],
  );
  const scale = mapAxes(axis => current.scale[axis] * correction.scale[axis]);
  const isPlausible = AXES.every(
    axis =>
      Math.abs(offsetG[axis]) <= MAX_OFFSET_G &&
      Math.abs(scale[axis] - 1) <= MAX_SCALE_ERROR,
  );
  return isPlausible ? {offsetG, scale} : null;
};

/** Rounding to the wire format is no difference. */
export const isSameCalibration = (
  first: AccelerometerCalibration,
  second: AccelerometerCalibration,
): boolean =>
  AXES.every(
    axis =>
      Math.abs(first.offsetG[axis] - second.offsetG[axis]) <=
        READ_BACK_TOLERANCE &&
      Math.abs(first.scale[axis] - second.scale[axis]) <= READ_BACK_TOLERANCE,
  );
