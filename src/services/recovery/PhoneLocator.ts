import {
  locationBecameUnavailable,
  locationPermissionChanged,
  phonePositionReceived,
} from '../../core/recovery/phone.slice';
import type {PermissionStatus} from '../../platform/PlatformAdapters';
import type {Unsubscribe} from '../../utils/Emitter';
import type {ServiceContext, Startable} from '../ServiceContext';

interface Retention {
  /** False pauses this retention while the app is in the background. */
  includesBackground: boolean;
}

/** Keeps the phone's position in the store while at least one caller retains it. */
export class PhoneLocator implements Startable {
  private readonly retentions = new Set<Retention>();
  private isForeground = true;
  private isStopped = false;
  private hasPrompted = false;
  private stopWatchingPosition: Unsubscribe | null = null;
  private stopWatchingForeground: Unsubscribe | undefined;

  constructor(private readonly context: ServiceContext) {}

  private get permission(): PermissionStatus {
    return this.context.store.getState().phone.locationPermission;
  }

  start(): void {
    const {appLifecycle} = this.context.adapters;
    this.stopWatchingForeground = appLifecycle.watchForeground(isForeground => {
      this.isForeground = isForeground;
      this.updateWatch();
      if (isForeground) {
        void this.recheckPermission();
      }
    });
  }

  stop(): void {
    this.isStopped = true;
    this.stopWatchingForeground?.();
    this.updateWatch();
  }

  /** Never prompts: without the permission, the watch starts once it is granted. */
  retainPosition({includesBackground}: Retention): Unsubscribe {
    const retention = {includesBackground};
    this.retentions.add(retention);
    this.updateWatch();
    return () => {
      this.retentions.delete(retention);
      this.updateWatch();
    };
  }

  /** Shows the system prompt at most once per launch. */
  async requestPermissionOnce(): Promise<void> {
    if (!this.hasPrompted && this.permission === 'undetermined') {
      await this.requestPermission();
    }
  }

  async requestPermission(): Promise<void> {
    this.hasPrompted = true;
    const {permissions} = this.context.adapters;
    this.setPermission(await permissions.requestPermission('location'));
  }

  /** The user can have changed the permission in the system settings. */
  private async recheckPermission(): Promise<void> {
    const {permissions} = this.context.adapters;
    const status = await permissions.checkPermission('location');
    // Android reports a refused permission as undetermined.
    if (status !== 'undetermined' || this.permission !== 'denied') {
      this.setPermission(status);
    }
  }

  private setPermission(permission: PermissionStatus): void {
    if (!this.isStopped && permission !== this.permission) {
      this.context.store.dispatch(locationPermissionChanged(permission));
      this.updateWatch();
    }
  }

  private updateWatch(): void {
    const isNeeded =
      !this.isStopped &&
      this.permission === 'granted' &&
      [...this.retentions].some(
        ({includesBackground}) => includesBackground || this.isForeground,
      );
    if (isNeeded) {
      this.stopWatchingPosition ??= this.watchPosition();
    } else {
      this.stopWatchingPosition?.();
      this.stopWatchingPosition = null;
    }
  }

  private watchPosition(): Unsubscribe {
    const {adapters, store, clock} = this.context;
    return adapters.location.watchPosition({
      onPosition: position =>
        store.dispatch(
          phonePositionReceived({
            ...position,
            receivedAtMs: clock.getMonotonicMs(),
          }),
        ),
      onUnavailable: () => store.dispatch(locationBecameUnavailable()),
    });
  }
}
