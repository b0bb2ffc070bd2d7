import {SampleTimeEstimator} from '../../domain/devices/SampleTimeEstimator';
import type {MonotonicClock} from '../time/MonotonicClock';

/**
 * Dates the statuses of one connection by their GPS time. The age of each fix
 * is derived from the latest status, so it includes any delivery delay.
 */
export class StatusTimeEstimator {
  private estimator: SampleTimeEstimator | null = null;

  constructor(private readonly clock: MonotonicClock) {}

  /** Returns the monotonic time at which the device sent the status. */
  estimateSendTime(gpsTimeMs: number | null, receivedAtMs: number): number {
    if (gpsTimeMs === null) {
      return receivedAtMs;
    }
    this.estimator ??= new SampleTimeEstimator(() => this.clock.totalJumpMs);
    const sentAtMs = this.estimator.estimateSampleTime(gpsTimeMs, receivedAtMs);
    // A receiver steps its time back when it learns the leap second count.
    if (sentAtMs === null) {
      this.estimator = null;
    }
    return sentAtMs ?? receivedAtMs;
  }
}
