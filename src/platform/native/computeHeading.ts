import clamp from 'lodash/clamp';
import {normalizeDegrees, RADIANS_PER_DEGREE} from '../../domain/geo';

/** Rotates phone axes (x right, y top, z out of the screen) into world axes with z up. */
export interface Quaternion {
  qw: number;
  qx: number;
  qy: number;
  qz: number;
}

const BLEND_START_PITCH_DEG = 55;
const BLEND_END_PITCH_DEG = 75;

/**
 * Returns the direction in which the phone points, clockwise from the world's y axis.
 * That is its top edge while it is held low, and its back as it nears upright, where the
 * top edge has no horizontal direction.
 */
export const computeHeadingDeg = ({qw, qx, qy, qz}: Quaternion): number => {
  const top = {
    x: 2 * (qx * qy - qw * qz),
    y: 1 - 2 * (qx * qx + qz * qz),
    z: 2 * (qy * qz + qw * qx),
  };
  const back = {
    x: -2 * (qx * qz + qw * qy),
    y: -2 * (qy * qz - qw * qx),
    z: 2 * (qx * qx + qy * qy) - 1,
  };
  const pitchDeg = Math.atan2(top.z, -back.z) / RADIANS_PER_DEGREE;
  const backWeight = clamp(
    (pitchDeg - BLEND_START_PITCH_DEG) /
      (BLEND_END_PITCH_DEG - BLEND_START_PITCH_DEG),
    0,
    1,
  );
  const x = top.x + (back.x - top.x) * backWeight;
  const y = top.y + (back.y - top.y) * backWeight;
  return normalizeDegrees(Math.atan2(x, y) / RADIANS_PER_DEGREE);
};
