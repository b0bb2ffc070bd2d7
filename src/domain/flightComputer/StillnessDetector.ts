import type {Vector3} from './accelerometerCalibration';
import {getMagnitude, mapAxes} from './calibrationFaces';

const MAX_DEVIATION_G = 0.1;
const MAX_SAMPLE_GAP_MS = 500;

/** An unbroken run of readings that all lie near their mean. */
export interface StillPeriod {
  meanG: Vector3;
  durationMs: number;
}

/** Averages accelerometer readings, and starts again after a movement or a gap. */
export class StillnessDetector {
  private meanG: Vector3 = {x: 0, y: 0, z: 0};
  private readingCount = 0;
  private startTimeMs = 0;
  private lastTimeMs = -Infinity;

  addReading(readingG: Vector3, timeMs: number): StillPeriod {
    const deviationG = mapAxes(axis => readingG[axis] - this.meanG[axis]);
    if (
      getMagnitude(deviationG) > MAX_DEVIATION_G ||
      Math.abs(timeMs - this.lastTimeMs) > MAX_SAMPLE_GAP_MS
    ) {
      this.readingCount = 0;
      this.startTimeMs = timeMs;
    }
    this.readingCount += 1;
    this.lastTimeMs = timeMs;
    this.meanG = mapAxes(
      axis => this.meanG[axis] + deviationG[axis] / this.readingCount,
    );
    return {meanG: this.meanG, durationMs: timeMs - this.startTimeMs};
  }
}
