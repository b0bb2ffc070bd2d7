import type {
  ClockSource,
  SystemClock,
} from '../../src/platform/PlatformAdapters';

/** Follows Date.now, which the caller virtualizes and the simulated devices use as GPS time. */
export class FakeSystemClock implements SystemClock {
  clockSource: ClockSource = 'automatic';
  /** Changing it is a jump of the phone's clock. An increase also models sleep, which uptime misses. */
  wallClockErrorMs = 0;

  private readonly bootTimeMs = Date.now();

  getWallTimeMs(): number {
    return Date.now() + this.wallClockErrorMs;
  }

  getUptimeMs(): number {
    return Date.now() - this.bootTimeMs;
  }

  getClockSource(): ClockSource {
    return this.clockSource;
  }
}
