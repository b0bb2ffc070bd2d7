import type {AppStore} from '../../core/createAppStore';
import {
  selectConnectionState,
  selectDevices,
} from '../../core/devices/devices.selectors';
import {deviceChanged} from '../../core/devices/devices.slice';
import type {NearbyDevice} from '../../domain/devices/nearbyDevice';
import type {Unsubscribe} from '../../utils/Emitter';
import type {MonotonicClock} from '../time/MonotonicClock';
import type {BluetoothMonitor} from './BluetoothMonitor';
import type {ConnectionManager} from './ConnectionManager';
import type {DeviceScanner} from './DeviceScanner';

const SCAN_DURATION_MS = 6000;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 8000;

const getBackoffMs = (failureCount: number): number =>
  Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);

/**
 * Reconnects saved devices. It scans for them, with growing pauses, because a
 * connect to an absent device blocks Android's Bluetooth queue, and because a
 * device's Bluetooth id can change.
 */
export class AutoConnector {
  private readonly failuresByDeviceId = new Map<
    string,
    {failureCount: number; retryAtMs: number}
  >();
  private subscriptions: Unsubscribe[] = [];
  private stopScan: Unsubscribe | null = null;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: AppStore,
    private readonly clock: MonotonicClock,
    private readonly monitor: BluetoothMonitor,
    private readonly scanner: DeviceScanner,
    private readonly connections: ConnectionManager,
  ) {}

  start(): void {
    this.subscriptions = [
      this.monitor.availabilityChanges.subscribe(() => this.runSearch(0)),
      this.connections.connected.subscribe(() => this.runSearch(0)),
      this.connections.disconnected.subscribe(() => this.runSearch(0)),
    ];
    this.runSearch(0);
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.stopSearch();
  }

  /** Looks for the device at once, and keeps it connected from now on. */
  reconnectDevice(deviceId: string): void {
    this.store.dispatch(
      deviceChanged({deviceId, changes: {shouldAutoConnect: true}}),
    );
    this.failuresByDeviceId.delete(deviceId);
    this.runSearch(0);
  }

  private getMissingDeviceIds(): string[] {
    return selectDevices(this.store.getState())
      .filter(({shouldAutoConnect}) => shouldAutoConnect)
      .map(({id}) => id)
      .filter(id => this.connections.getConnection(id) === null);
  }

  private runSearch(emptyScanCount: number): void {
    if (
      this.monitor.availability !== 'on' ||
      this.getMissingDeviceIds().length === 0
    ) {
      this.stopSearch();
      return;
    }
    clearTimeout(this.timeout);
    this.stopScan ??= this.scanner.watchNearbyDevices(device =>
      this.connectIfMissing(device),
    );
    this.timeout = setTimeout(() => {
      this.stopSearch();
      this.timeout = setTimeout(
        () => this.runSearch(emptyScanCount + 1),
        getBackoffMs(emptyScanCount),
      );
    }, SCAN_DURATION_MS);
  }

  private stopSearch(): void {
    clearTimeout(this.timeout);
    this.stopScan?.();
    this.stopScan = null;
  }

  private connectIfMissing(device: NearbyDevice): void {
    const deviceId = device.savedDeviceId;
    if (
      deviceId === null ||
      !this.getMissingDeviceIds().includes(deviceId) ||
      selectConnectionState(this.store.getState(), deviceId) === 'connecting'
    ) {
      return;
    }
    const {failureCount = 0, retryAtMs = 0} =
      this.failuresByDeviceId.get(deviceId) ?? {};
    if (this.clock.getMonotonicMs() < retryAtMs) {
      return;
    }
    this.connections.connectDevice(device).then(
      () => this.failuresByDeviceId.delete(deviceId),
      () =>
        this.failuresByDeviceId.set(deviceId, {
          failureCount: failureCount + 1,
          retryAtMs: this.clock.getMonotonicMs() + getBackoffMs(failureCount),
        }),
    );
  }
}
