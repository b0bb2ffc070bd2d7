import type {SystemClock} from '../../platform/PlatformAdapters';

/** Smaller differences between the two system clocks are rounding and slew. */
const MIN_SLEEP_MS = 100;

/**
 * A clock for ages: it never runs backward, and it counts sleep. Uptime can
 * stand still during sleep, so any advance of the wall clock beyond uptime is
 * added. Setting the wall clock forward therefore makes data look older, and
 * setting it back changes nothing. It starts at the wall time of the launch.
 */
export class MonotonicClock {
  /** The sum of the advances added to uptime. Sleep and a wall clock set forward look alike. */
  totalJumpMs = 0;

  private readonly launchOffsetMs: number;
  private wallClockLeadMs: number;

  constructor(private readonly systemClock: SystemClock) {
    this.wallClockLeadMs =
      systemClock.getWallTimeMs() - systemClock.getUptimeMs();
    this.launchOffsetMs = this.wallClockLeadMs;
  }

  getMonotonicMs(): number {
    const uptimeMs = this.systemClock.getUptimeMs();
    const leadMs = this.systemClock.getWallTimeMs() - uptimeMs;
    const leadChangeMs = leadMs - this.wallClockLeadMs;
    if (Math.abs(leadChangeMs) >= MIN_SLEEP_MS) {
      this.totalJumpMs += Math.max(leadChangeMs, 0);
      this.wallClockLeadMs = leadMs;
    }
    return Math.round(uptimeMs + this.launchOffsetMs + this.totalJumpMs);
  }

  /** Unix time, for dates that are stored or shown. */
  getWallTimeMs(): number {
    return this.systemClock.getWallTimeMs();
  }
}
