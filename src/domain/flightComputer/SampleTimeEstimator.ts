/** A smaller backward step of the uptime is a duplicated notification. */
const REBOOT_TOLERANCE_MS = 1000;
const WINDOW_DURATION_MS = 15_000;
const MAX_STEADY_JITTER_MS = 500;

interface OffsetWindow {
  startUptimeMs: number;
  minOffsetMs: number;
  maxOffsetMs: number;
}

/**
 * Maps a device's uptime to the phone's monotonic time, for one connection.
 * The smallest offset between the two counts as zero delivery delay. It is
 * raised only after a window of steady offsets, which follows clock drift and
 * phone clock jumps but not a backlog that grows or drains.
 */
export class SampleTimeEstimator {
  private baseOffsetMs = Infinity;
  private lastUptimeMs: number | null = null;
  private window: OffsetWindow | null = null;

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
        this.baseOffsetMs = window.minOffsetMs;
      }
      this.window = null;
    }
  }
}
