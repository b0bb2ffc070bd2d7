/** A smaller backward step of the uptime is a duplicated notification. */
const REBOOT_TOLERANCE_MS = 1000;
const WINDOW_DURATION_MS = 5000;
const MAX_STEADY_JITTER_MS = 500;
/** The tolerance of an uncalibrated RC oscillator. */
const MAX_DRIFT_RATIO = 0.01;

interface OffsetWindow {
  startUptimeMs: number;
  minOffsetMs: number;
  maxOffsetMs: number;
}

/**
 * Maps a device's uptime to the phone's monotonic time, for one connection.
 * The smallest offset between the two counts as zero delivery delay. It is
 * raised only after a window of steady offsets, and only as far as clock drift
 * and jumps of the phone's clock explain, so that a backlog stays a delay.
 */
export class SampleTimeEstimator {
  private baseOffsetMs = Infinity;
  private lastUptimeMs: number | null = null;
  private window: OffsetWindow | null = null;
  private settledJumpMs: number;

  /** `getTotalJumpMs` returns the sum of the monotonic clock's forward jumps. */
  constructor(private readonly getTotalJumpMs: () => number) {
    this.settledJumpMs = getTotalJumpMs();
  }

  /** Returns when the sample was taken, or null for a duplicated or out-of-order sample. */
  estimateSampleTime(uptimeMs: number, receivedAtMs: number): number | null {
    if (this.lastUptimeMs !== null && uptimeMs <= this.lastUptimeMs) {
      if (!this.isReboot(this.lastUptimeMs, uptimeMs, receivedAtMs)) {
        return null;
      }
      this.baseOffsetMs = Infinity;
      this.window = null;
    }
    this.lastUptimeMs = uptimeMs;
    this.addOffset(uptimeMs, receivedAtMs - uptimeMs);
    return uptimeMs + this.baseOffsetMs;
  }

  /** After a reboot or a uint32 wrap, the uptime fits in the time since the previous sample. */
  private isReboot(
    lastUptimeMs: number,
    uptimeMs: number,
    receivedAtMs: number,
  ): boolean {
    const elapsedMs = receivedAtMs - (lastUptimeMs + this.baseOffsetMs);
    return (
      lastUptimeMs - uptimeMs > REBOOT_TOLERANCE_MS &&
      uptimeMs <= elapsedMs + REBOOT_TOLERANCE_MS
    );
  }

  private addOffset(uptimeMs: number, offsetMs: number): void {
    this.baseOffsetMs = Math.min(this.baseOffsetMs, offsetMs);
    const window = (this.window ??= {
      startUptimeMs: uptimeMs,
      minOffsetMs: offsetMs,
      maxOffsetMs: offsetMs,
    });
    window.minOffsetMs = Math.min(window.minOffsetMs, offsetMs);
    window.maxOffsetMs = Math.max(window.maxOffsetMs, offsetMs);
    if (uptimeMs - window.startUptimeMs >= WINDOW_DURATION_MS) {
      if (window.maxOffsetMs - window.minOffsetMs <= MAX_STEADY_JITTER_MS) {
        const totalJumpMs = this.getTotalJumpMs();
        const maxRiseMs =
          WINDOW_DURATION_MS * MAX_DRIFT_RATIO +
          totalJumpMs -
          this.settledJumpMs;
        this.baseOffsetMs = Math.min(
          window.minOffsetMs,
          this.baseOffsetMs + maxRiseMs,
        );
        this.settledJumpMs = totalJumpMs;
      }
      this.window = null;
    }
  }
}
