import {clockTicked} from '../../core/clock.slice';
import type {AppStore} from '../../core/createAppStore';
import type {AppLifecycle} from '../../platform/PlatformAdapters';
import type {Emitter, Unsubscribe} from '../../utils/Emitter';
import type {MonotonicClock} from './MonotonicClock';

const TICK_INTERVAL_MS = 250;
const MAX_BACKGROUND_LAG_MS = 900;

/** Publishes the time and the foreground state to the store, so that ages on screen advance. */
export class ClockTicker {
  private isForeground = true;
  private interval: ReturnType<typeof setInterval> | undefined;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly store: AppStore,
    private readonly clock: MonotonicClock,
    private readonly appLifecycle: AppLifecycle,
    private readonly messages: Pick<Emitter<unknown>, 'subscribe'>,
  ) {}

  start(): void {
    this.subscriptions = [
      this.appLifecycle.watchForeground(isForeground =>
        this.setForeground(isForeground),
      ),
      this.messages.subscribe(() => this.publishTimeInBackground()),
    ];
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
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

  private setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    clearInterval(this.interval);
    if (isForeground) {
      this.interval = setInterval(() => this.publishTime(), TICK_INTERVAL_MS);
    }
    this.publishTime();
  }

  /** No tick runs in the background, and data newer than the store's time would be drawn as fresh. */
  private publishTimeInBackground(): void {
    const lagMs =
      this.clock.getMonotonicMs() - this.store.getState().clock.monotonicMs;
    if (!this.isForeground && lagMs >= MAX_BACKGROUND_LAG_MS) {
      this.publishTime();
    }
  }
}
