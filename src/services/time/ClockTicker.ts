import {clockTicked} from '../../core/clock.slice';
import type {AppStore} from '../../core/createAppStore';
import type {AppLifecycle} from '../../platform/PlatformAdapters';
import type {Unsubscribe} from '../../utils/Emitter';
import type {MonotonicClock} from './MonotonicClock';

const TICK_INTERVAL_MS = 250;

/** Publishes the time and the foreground state to the store, so that ages on screen advance. */
export class ClockTicker {
  private isForeground = true;
  private interval: ReturnType<typeof setInterval> | undefined;
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly store: AppStore,
    private readonly clock: MonotonicClock,
    private readonly appLifecycle: AppLifecycle,
  ) {}

  start(): void {
    this.unsubscribe = this.appLifecycle.watchForeground(isForeground => {
      this.isForeground = isForeground;
      clearInterval(this.interval);
      if (isForeground) {
        this.interval = setInterval(() => this.publishTime(), TICK_INTERVAL_MS);
      }
      this.publishTime();
    });
  }

  stop(): void {
    this.unsubscribe?.();
    clearInterval(this.interval);
  }

  /** Also called by services at a freshness deadline that falls between two ticks. */
  publishTime(): void {
    this.store.dispatch(
      clockTicked({
        monotonicMs: this.clock.getMonotonicMs(),
        wallTimeMs: this.clock.getWallTimeMs(),
        isForeground: this.isForeground,
      }),
    );
  }
}
