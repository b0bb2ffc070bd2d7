/** Timers that are cleared together. */
export class TimerGroup {
  private readonly timeouts = new Set<ReturnType<typeof setTimeout>>();
  private readonly intervals = new Set<ReturnType<typeof setInterval>>();

  startTimeout(callback: () => void, delayMs: number): void {
    const timeout = setTimeout(() => {
      this.timeouts.delete(timeout);
      callback();
    }, delayMs);
    this.timeouts.add(timeout);
  }

  startInterval(callback: () => void, intervalMs: number): void {
    this.intervals.add(setInterval(callback, intervalMs));
  }

  clearTimers(): void {
    this.timeouts.forEach(timeout => clearTimeout(timeout));
    this.intervals.forEach(interval => clearInterval(interval));
    this.timeouts.clear();
    this.intervals.clear();
  }
}

/** The time to the next multiple of `periodMs` after `startMs`; never 0. */
export const getDelayToNextPeriodMs = (
  startMs: number,
  periodMs: number,
): number => periodMs - (Math.max(0, Date.now() - startMs) % periodMs);
