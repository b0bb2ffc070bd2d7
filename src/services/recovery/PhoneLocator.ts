import {
  locationBecameUnavailable,
  locationPermissionChanged,
  phonePositionReceived,
} from '../../core/recovery/phone.slice';
import type {PermissionStatus} from '../../platform/PlatformAdapters';
import type {Unsubscribe} from '../../utils/Emitter';
import type {ServiceContext, Startable} from '../ServiceContext';

/** Keeps the phone's position in the store while at least one caller retains it. */
export class PhoneLocator implements Startable {
  private readonly foregroundOwners = new Set<object>();
  private readonly backgroundOwners = new Set<object>();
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

  /** Pauses in the background. Never prompts: without the permission, the watch starts once it is granted. */
  retainPosition(): Unsubscribe {
    const owner = {};
    this.foregroundOwners.add(owner);
    this.updateWatch();
    return () => {
      this.foregroundOwners.delete(owner);
      this.updateWatch();
    };
  }

  /** Retains the position for `owner` in the background too. Repeated calls with one value change nothing. */
  setBackgroundRetention(owner: object, isRetained: boolean): void {
    if (isRetained) {
      this.backgroundOwners.add(owner);
    } else {
      this.backgroundOwners.delete(owner);
    }
    this.updateWatch();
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
      (this.backgroundOwners.size > 0 ||
        (this.isForeground && this.foregroundOwners.size > 0));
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
