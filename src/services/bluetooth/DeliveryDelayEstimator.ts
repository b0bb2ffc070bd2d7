import {SampleTimeEstimator} from '../../domain/devices/SampleTimeEstimator';
import type {MonotonicClock} from '../time/MonotonicClock';

/** Measures the delivery delay of one connection by the GPS time in its statuses. */
export class DeliveryDelayEstimator {
  /** The delay of the latest status; 0 without GPS time. It also applies to the packets behind it. */
  delayMs = 0;

  private estimator: SampleTimeEstimator | null = null;

  constructor(private readonly clock: MonotonicClock) {}

  addStatus(gpsTimeMs: number | null, receivedAtMs: number): void {
    this.estimator ??= new SampleTimeEstimator(() => this.clock.totalJumpMs);
    const sentAtMs =
      gpsTimeMs === null
        ? receivedAtMs
        : this.estimator.estimateSampleTime(gpsTimeMs, receivedAtMs);
    // A receiver steps its time back when it learns the leap second count.
    if (sentAtMs === null) {
      this.estimator = null;
    }
    this.delayMs = receivedAtMs - (sentAtMs ?? receivedAtMs);
  }
}
