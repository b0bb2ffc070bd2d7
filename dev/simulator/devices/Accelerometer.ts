import {
  type AccelerometerCalibration,
  IDENTITY_CALIBRATION,
  type Vector3,
} from '../../../src/domain/flightComputer/accelerometerCalibration';
import {RADIANS_PER_DEGREE} from '../flight/getNextFlightState';
import type {SensorReading} from '../flight/sensors';
import type {SeededRandom} from '../SeededRandom';

const RESTING_NOISE_G = 0.003;
const SHAKING_NOISE_G = 0.35;

/** The axis that points up. Z is the rocket's long axis, so `+z` is upright. */
type Orientation = `${'+' | '-'}${keyof Vector3}`;

/** A flight computer's accelerometer while it is handled on the ground. */
export class Accelerometer {
  /** The sensor's error, given as the calibration that cancels it. */
  bias: AccelerometerCalibration = IDENTITY_CALIBRATION;
  /** The calibration that the phone last wrote. */
  calibration: AccelerometerCalibration = IDENTITY_CALIBRATION;
  isShaking = false;

  private gravityG: Vector3 = {x: 0, y: 0, z: 1};
  private tiltDeg = 0;

  constructor(private readonly random: SeededRandom) {
    this.setTilt(2);
  }

  setOrientation(orientation: Orientation): void {
    const sign = orientation.startsWith('+') ? 1 : -1;
    this.gravityG = {x: 0, y: 0, z: 0, [orientation.slice(1)]: sign};
    this.tiltDeg = 90 - 90 * this.gravityG.z;
  }

  setTilt(tiltDeg: number): void {
    const tiltRad = tiltDeg * RADIANS_PER_DEGREE;
    this.gravityG = {x: Math.sin(tiltRad), y: 0, z: Math.cos(tiltRad)};
    this.tiltDeg = tiltDeg;
  }

  readAtRest(): Omit<SensorReading, 'altitudeM' | 'pressurePa'> {
    const accelXG = this.readAxis('x');
    const accelYG = this.readAxis('y');
    const accelZG = this.readAxis('z');
    return {
      accelXG,
      accelYG,
      accelZG,
      accelAxialG: accelZG,
      accelLateralG: Math.hypot(accelXG, accelYG),
      tiltDeg: this.tiltDeg,
    };
  }

  private readAxis(axis: keyof Vector3): number {
    const {bias, calibration} = this;
    const trueG =
      this.gravityG[axis] +
      this.random.getNoise(this.isShaking ? SHAKING_NOISE_G : RESTING_NOISE_G);
    const rawG = trueG / bias.scale[axis] + bias.offsetG[axis];
    return (rawG - calibration.offsetG[axis]) * calibration.scale[axis];
  }
}
