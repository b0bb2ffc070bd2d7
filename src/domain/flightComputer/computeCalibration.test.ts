import fc from 'fast-check';
import {
  type AccelerometerCalibration,
  IDENTITY_CALIBRATION,
} from './accelerometerCalibration';
import {
  AXES,
  CALIBRATION_FACES,
  getMagnitude,
  mapAxes,
} from './calibrationFaces';
import {computeCalibration} from './computeCalibration';

const createVector = (min: number, max: number) => {
  const axis = fc.double({min, max, noNaN: true});
  return fc.record({x: axis, y: axis, z: axis});
};
const calibration = fc.record({
  offsetG: createVector(-0.1, 0.1),
  scale: createVector(0.95, 1.05),
});

/** `skew` is added to the off-axis components of gravity, as on a sloping table. */
const readFaces = (
  sensor: AccelerometerCalibration,
  current: AccelerometerCalibration,
  skew: number,
) =>
  CALIBRATION_FACES.map(face => {
    const direction = mapAxes(axis => (axis === face.axis ? face.sign : skew));
    return mapAxes(axis => {
      const rawG =
        direction[axis] / getMagnitude(direction) / sensor.scale[axis] +
        sensor.offsetG[axis];
      return (rawG - current.offsetG[axis]) * current.scale[axis];
    });
  });

describe('computeCalibration', () => {
  it('recovers the sensor error through any earlier calibration and tilt', () => {
    fc.assert(
      fc.property(
        calibration,
        calibration,
        fc.double({min: -0.2, max: 0.2, noNaN: true}),
        (sensor, current, skew) => {
          const result = computeCalibration(
            readFaces(sensor, current, skew),
            current,
          );
          AXES.forEach(axis => {
            expect(result?.offsetG[axis]).toBeCloseTo(sensor.offsetG[axis], 3);
            expect(result?.scale[axis]).toBeCloseTo(sensor.scale[axis], 3);
          });
        },
      ),
      {seed: 20270110},
    );
  });

  it('rejects a sensor whose readings never change', () => {
    const readings = CALIBRATION_FACES.map(() => ({x: 0, y: 0, z: 1}));
    expect(computeCalibration(readings, IDENTITY_CALIBRATION)).toBeNull();
  });
});
