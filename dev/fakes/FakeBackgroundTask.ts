import type {
  BackgroundNotification,
  BackgroundTask,
} from '../../src/platform/PlatformAdapters';
import type {ObservableValue} from './ObservableValue';

export class FakeBackgroundTask implements BackgroundTask {
  /** Null while the task is not running. */
  notification: BackgroundNotification | null = null;
  usesLocation = false;

  constructor(private readonly isForeground: ObservableValue<boolean>) {}

  get isRunning(): boolean {
    return this.notification !== null;
  }

  start(
    notification: BackgroundNotification,
    {usesLocation}: {usesLocation: boolean},
  ): Promise<void> {
    if (!this.isForeground.value) {
      return Promise.reject(
        new Error('A foreground service cannot start in the background'),
      );
    }
    this.notification = notification;
    this.usesLocation = usesLocation;
    return Promise.resolve();
  }

  updateNotification(notification: BackgroundNotification): Promise<void> {
    this.notification &&= notification;
    return Promise.resolve();
  }

  stop(): Promise<void> {
    this.notification = null;
    return Promise.resolve();
  }
}
