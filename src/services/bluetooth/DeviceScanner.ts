import type {AppStore} from '../../core/createAppStore';
import {
  selectDevice,
  selectDevices,
} from '../../core/devices/devices.selectors';
import {DEVICE_KIND_LABELS, getDeviceId} from '../../domain/devices/device';
import type {NearbyDevice} from '../../domain/devices/nearbyDevice';
import type {
  Advertisement,
  DeviceLink,
  ScanFailure,
} from '../../platform/DeviceLink';
import {decodeAdvertisedIdentity} from '../../protocol/advertisedIdentity';
import {Emitter, type Unsubscribe} from '../../utils/Emitter';
import type {BluetoothMonitor} from './BluetoothMonitor';

/** Android refuses a sixth scan start within 30 s. */
const RETRY_DELAY_MS = 7000;

/** Shares the phone's one scan. It runs while Bluetooth is on and a listener is subscribed. */
export class DeviceScanner {
  private readonly nearbyDevices = new Emitter<NearbyDevice>();
  private stopScan: Unsubscribe | null = null;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly deviceLink: DeviceLink,
    private readonly monitor: BluetoothMonitor,
    private readonly store: AppStore,
  ) {
    monitor.availabilityChanges.subscribe(() => this.updateScan());
  }

  watchNearbyDevices(listener: (device: NearbyDevice) => void): Unsubscribe {
    const unsubscribe = this.nearbyDevices.subscribe(listener);
    this.updateScan();
    return () => {
      unsubscribe();
      this.updateScan();
    };
  }

  private updateScan(): void {
    clearTimeout(this.retryTimeout);
    const shouldScan =
      this.nearbyDevices.listenerCount > 0 &&
      this.monitor.availability === 'on';
    if (!shouldScan) {
      this.endScan();
    } else if (this.stopScan === null) {
      this.stopScan = this.deviceLink.startScan({
        onAdvertisement: advertisement =>
          this.handleAdvertisement(advertisement),
        onFailure: failure => this.handleFailure(failure),
      });
    }
  }

  private endScan(): void {
    this.stopScan?.();
    this.stopScan = null;
  }

  private handleFailure(failure: ScanFailure): void {
    this.endScan();
    if (failure === 'locationOff') {
      this.monitor.reportLocationOff();
    } else {
      this.retryTimeout = setTimeout(() => this.updateScan(), RETRY_DELAY_MS);
    }
  }

  private handleAdvertisement(advertisement: Advertisement): void {
    const {bluetoothId, name, rssiDbm, manufacturerData} = advertisement;
    const state = this.store.getState();
    // iOS can omit manufacturer data from an advertisement received in the background.
    const identity =
      (manufacturerData && decodeAdvertisedIdentity(manufacturerData)) ??
      selectDevices(state).find(device => device.bluetoothId === bluetoothId);
    if (!identity) {
      return;
    }
    const {kind, generation, serial} = identity;
    const savedDevice = selectDevice(state, getDeviceId(identity));
    this.nearbyDevices.emit({
      bluetoothId,
      kind,
      generation,
      serial,
      name: name ?? savedDevice?.name ?? DEVICE_KIND_LABELS[kind],
      rssiDbm,
      savedDeviceId: savedDevice?.id ?? null,
    });
  }
}
