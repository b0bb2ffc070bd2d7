import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import once from 'lodash/once';
import {
  selectDevices,
  selectIsConnected,
} from '../../core/devices/devices.selectors';
import type {BackgroundNotification} from '../../platform/PlatformAdapters';
import type {Unsubscribe} from '../../utils/Emitter';
import type {PhoneLocator} from '../recovery/PhoneLocator';
import type {ServiceContext, Startable} from '../ServiceContext';
import {
  type BackgroundActivity,
  selectBackgroundActivity,
} from './backgroundActivity';
import {createNotification} from './createNotification';

/** A dropped device counts as reconnecting for this long. */
export const RECONNECT_WINDOW_MS = 30 * 60_000;
/** The task cannot restart in the background, so there it outlasts a gap between two activities. */
export const BACKGROUND_STOP_DELAY_MS = 15_000;
const NOTIFICATION_INTERVAL_MS = 2000;
const START_RETRY_DELAY_MS = 10_000;

interface RunningTask {
  usesLocation: boolean;
  notification: BackgroundNotification | null;
  interval: ReturnType<typeof setInterval>;
}

/** Runs the BackgroundTask while there is something to follow or transfer. */
export class BackgroundRunner implements Startable {
  private readonly droppedAtMsByDeviceId = new Map<string, number>();
  private subscriptions: Unsubscribe[] = [];
  private task: RunningTask | null = null;
  private isForeground = false;
  private isSwitching = false;
  private isStopped = false;
  private lastActiveAtMs = 0;
  private retryAtMs = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly phoneLocator: PhoneLocator,
  ) {}

  start(): void {
    const {adapters, clock, connections, store} = this.context;
    this.subscriptions = [
      connections.disconnected.subscribe(({deviceId}) =>
        this.droppedAtMsByDeviceId.set(deviceId, clock.getMonotonicMs()),
      ),
      // Deferred, because a disconnect reaches the store before its event is emitted.
      store.subscribe(
        () => void Promise.resolve().then(() => this.updateTask()),
      ),
      adapters.appLifecycle.watchForeground(isForeground => {
        this.isForeground = isForeground;
        this.updateTask();
      }),
    ];
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    if (this.task !== null) {
      void this.stopTask();
    }
  }

  private getActivity(nowMs: number): BackgroundActivity | null {
    const state = this.context.store.getState();
    const activeDevices = selectDevices(state).filter(
      ({id, shouldAutoConnect}) =>
        selectIsConnected(state, id) ||
        (shouldAutoConnect &&
          nowMs - (this.droppedAtMsByDeviceId.get(id) ?? -Infinity) <
            RECONNECT_WINDOW_MS),
    );
    return selectBackgroundActivity(state, activeDevices);
  }

  /** A change during a start or stop is picked up by the next store update or interval. */
  private updateTask(): void {
    if (this.isSwitching || this.isStopped) {
      return;
    }
    const {store, clock} = this.context;
    const nowMs = clock.getMonotonicMs();
    const activity = this.getActivity(nowMs);
    const usesLocation =
      store.getState().phone.locationPermission === 'granted';
    if (activity !== null) {
      this.lastActiveAtMs = nowMs;
    }

    if (this.task === null) {
      if (activity !== null && this.isForeground && nowMs >= this.retryAtMs) {
        this.switchTask(this.startTask(usesLocation));
      }
    } else if (
      this.isForeground
        ? activity === null
        : nowMs - this.lastActiveAtMs >= BACKGROUND_STOP_DELAY_MS
    ) {
      this.switchTask(this.stopTask());
    } else if (this.isForeground && this.task.usesLocation !== usesLocation) {
      this.switchTask(this.stopTask().then(() => this.startTask(usesLocation)));
    } else {
      this.phoneLocator.setBackgroundRetention(
        this,
        activity?.type === 'tracking',
      );
    }
  }

  private switchTask(transition: Promise<void>): void {
    this.isSwitching = true;
    void transition.finally(() => {
      this.isSwitching = false;
    });
  }

  private async startTask(usesLocation: boolean): Promise<void> {
    const {adapters, clock} = this.context;
    const notification = this.getNotification();
    try {
      await adapters.backgroundTask.start(notification, {usesLocation});
    } catch {
      this.retryAtMs = clock.getMonotonicMs() + START_RETRY_DELAY_MS;
      return this.stopTask();
    }
    if (this.isStopped) {
      return this.stopTask();
    }
    // The store does not change during a silence in the background, but ages and deadlines must advance.
    const interval = setInterval(() => {
      this.updateTask();
      this.updateNotification();
    }, NOTIFICATION_INTERVAL_MS);
    this.task = {usesLocation, notification, interval};
    this.requestNotificationPermissionOnce().catch(noop);
  }

  private async stopTask(): Promise<void> {
    clearInterval(this.task?.interval);
    this.task = null;
    this.phoneLocator.setBackgroundRetention(this, false);
    await this.context.adapters.backgroundTask.stop().catch(noop);
  }

  /** Asked after the start: the prompt pauses Android's activity, and the task runs without it. */
  private readonly requestNotificationPermissionOnce = once(async () => {
    const {permissions} = this.context.adapters;
    const status = await permissions.checkPermission('notifications');
    if (status === 'undetermined') {
      await permissions.requestPermission('notifications');
      // Android has discarded what was posted before the grant.
      if (this.task !== null) {
        this.task.notification = null;
      }
    }
  });

  private getNotification(): BackgroundNotification {
    const {store, clock} = this.context;
    const nowMs = clock.getMonotonicMs();
    return createNotification(store.getState(), this.getActivity(nowMs), nowMs);
  }

  private updateNotification(): void {
    const notification = this.getNotification();
    if (this.task !== null && !isEqual(notification, this.task.notification)) {
      this.task.notification = notification;
      this.context.adapters.backgroundTask
        .updateNotification(notification)
        .catch(noop);
    }
  }
}
