export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** Per axis, the device reports `(raw - offsetG) * scale`. */
export interface AccelerometerCalibration {
  offsetG: Vector3;
  scale: Vector3;
}

export const IDENTITY_CALIBRATION: AccelerometerCalibration = {
  offsetG: {x: 0, y: 0, z: 0},
  scale: {x: 1, y: 1, z: 1},
};
