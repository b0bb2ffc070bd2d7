import type {AppStore} from '../../core/createAppStore';
import {bluetoothAvailabilityChanged} from '../../core/devices/connections.slice';
import type {BluetoothAvailability} from '../../domain/devices/bluetoothAvailability';
import type {BluetoothAdapterState} from '../../platform/DeviceLink';
import type {
  PermissionStatus,
  PlatformAdapters,
} from '../../platform/PlatformAdapters';
import {Emitter, type Unsubscribe} from '../../utils/Emitter';

/** Combines the permission, the adapter state and location services into one availability. */
export class BluetoothMonitor {
  readonly availabilityChanges = new Emitter<BluetoothAvailability>();

  private permission: PermissionStatus = 'undetermined';
  private adapterState: BluetoothAdapterState = 'unknown';
  private isLocationOff = false;
  private isStopped = false;
  private stopWatchingAdapter: Unsubscribe | undefined;
  private stopWatchingForeground: Unsubscribe | undefined;

  constructor(
    private readonly adapters: PlatformAdapters,
    private readonly store: AppStore,
  ) {}

  get availability(): BluetoothAvailability {
    if (this.permission === 'denied') {
      return 'denied';
    }
    return this.adapterState === 'on' && this.isLocationOff
      ? 'locationOff'
      : this.adapterState;
  }

  start(): void {
    this.stopWatchingForeground = this.adapters.appLifecycle.watchForeground(
      isForeground => {
        if (isForeground) {
          void this.recheckAvailability();
        }
      },
    );
  }

  stop(): void {
    this.isStopped = true;
    this.stopWatchingForeground?.();
    this.stopWatchingAdapter?.();
  }

  /** Checks again, and shows the system prompt unless the permission is granted. */
  async requestAccess(): Promise<void> {
    await this.recheckAvailability();
    if (this.permission !== 'granted') {
      this.setPermission(
        await this.adapters.permissions.requestPermission('bluetooth'),
      );
    }
  }

  /** The user can have changed the permission or location services in the system settings. */
  private async recheckAvailability(): Promise<void> {
    const status = await this.adapters.permissions.checkPermission('bluetooth');
    this.isLocationOff = false;
    // Android reports a refused permission as undetermined.
    this.setPermission(status === 'undetermined' ? this.permission : status);
  }

  /** Android reports disabled location services only by failing a scan. */
  reportLocationOff(): void {
    this.isLocationOff = true;
    this.publishAvailability();
  }

  private setPermission(permission: PermissionStatus): void {
    if (this.isStopped) {
      return;
    }
    this.permission = permission;
    if (permission === 'granted' && this.stopWatchingAdapter === undefined) {
      this.stopWatchingAdapter = this.adapters.deviceLink.watchAdapterState(
        adapterState => {
          this.adapterState = adapterState;
          this.publishAvailability();
        },
      );
    }
    this.publishAvailability();
  }

  private publishAvailability(): void {
    const {availability} = this;
    if (availability !== this.store.getState().connections.bluetooth) {
      this.store.dispatch(bluetoothAvailabilityChanged(availability));
      this.availabilityChanges.emit(availability);
    }
  }
}
