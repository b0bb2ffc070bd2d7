import {install} from '@sinonjs/fake-timers';

/** 12 September 2026, 17:00 UTC: mid-morning at the simulated launch site. */
export const VIRTUAL_START_TIME_MS = Date.UTC(2026, 8, 12, 17);

/** Replaces the global timers and Date until `uninstall` is called. Tests use Jest's fake timers. */
export class VirtualClock {
  private readonly clock;

  /** `flushMicrotasks` resolves in a later real macrotask, such as `setImmediate` from node:timers/promises. */
  constructor(
    private readonly flushMicrotasks: () => Promise<void>,
    startTimeMs = VIRTUAL_START_TIME_MS,
  ) {
    this.clock = install({
      now: startTimeMs,
      toFake: [
        'setTimeout',
        'clearTimeout',
        'setInterval',
        'clearInterval',
        'Date',
      ],
      shouldClearNativeTimers: true,
    });
  }

  /** Runs each due timer, and the promise callbacks that follow it, in order. */
  readonly advanceTime = async (durationMs: number): Promise<void> => {
    let hasElapsed = false;
    await this.flushMicrotasks();
    this.clock.setTimeout(() => {
      hasElapsed = true;
    }, durationMs);
    while (!hasElapsed) {
      this.clock.next();
      await this.flushMicrotasks();
    }
  };

  uninstall(): void {
    this.clock.uninstall();
  }
}
