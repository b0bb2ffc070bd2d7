import {RADIANS_PER_DEGREE} from '../geo';
import type {Vector3} from './accelerometerCalibration';

export const AXES = ['x', 'y', 'z'] as const;
export type Axis = (typeof AXES)[number];

/** An orientation in which `axis` reads `sign` × 1 g. Seen from the component side, Z points to the nose, X to the right and Y away. */
export interface CalibrationFace {
  axis: Axis;
  sign: 1 | -1;
  title: string;
  instruction: string;
}

export const CALIBRATION_FACES: CalibrationFace[] = [
  {
    axis: 'z',
    sign: 1,
    title: 'Nose up',
    instruction: 'Stand it on end with the arrow pointing up, as on the pad.',
  },
  {
    axis: 'z',
    sign: -1,
    title: 'Nose down',
    instruction: 'Stand it on its other end with the arrow pointing down.',
  },
  {
    axis: 'x',
    sign: 1,
    title: 'Arrow left',
    instruction:
      'Stand it on its long edge, facing you, with the arrow pointing left.',
  },
  {
    axis: 'x',
    sign: -1,
    title: 'Arrow right',
    instruction:
      'Stand it on its other long edge, facing you, with the arrow pointing right.',
  },
  {
    axis: 'y',
    sign: 1,
    title: 'Face down',
    instruction: 'Lay it flat with the components facing the table.',
  },
  {
    axis: 'y',
    sign: -1,
    title: 'Face up',
    instruction: 'Lay it flat with the components facing up.',
  },
];

/** computeCalibration compensates for a tilt within this limit. */
const MAX_FACE_TILT_RAD = 20 * RADIANS_PER_DEGREE;

export const mapAxes = (getValue: (axis: Axis) => number): Vector3 => ({
  x: getValue('x'),
  y: getValue('y'),
  z: getValue('z'),
});

export const getMagnitude = ({x, y, z}: Vector3): number => Math.hypot(x, y, z);

export const isOnFace = (
  accelerationG: Vector3,
  {axis, sign}: CalibrationFace,
): boolean =>
  accelerationG[axis] * sign >
  getMagnitude(accelerationG) * Math.cos(MAX_FACE_TILT_RAD);
