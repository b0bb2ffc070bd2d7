import type {
  Advertisement,
  BluetoothAdapterState,
  ConnectionListener,
  DeviceLink,
  LinkConnection,
  ScanFailure,
  ScanListener,
} from '../../../src/platform/DeviceLink';
import {Emitter, type Unsubscribe} from '../../../src/utils/Emitter';
import {TimerGroup} from '../TimerGroup';

const FIRST_ADVERTISEMENT_DELAY_MS = 100;
const ADVERTISING_INTERVAL_MS = 500;
const CONNECT_DURATION_MS = 90;
const CONNECT_TIMEOUT_MS = 10_000;

export interface Peripheral {
  readonly bluetoothId: string;
  readonly isConnectable: boolean;
  /** Null while the device does not advertise. */
  getAdvertisement(): Advertisement | null;
  acceptConnection(listener: ConnectionListener): LinkConnection;
  dropConnection(): void;
}

/** The phone's Bluetooth adapter. */
export class SimulatedDeviceLink implements DeviceLink {
  private adapterState: BluetoothAdapterState = 'on';
  private scanFailure: ScanFailure | null = null;
  private scanListener: ScanListener | null = null;
  private readonly adapterStates = new Emitter<BluetoothAdapterState>();
  private readonly scanTimers = new TimerGroup();
  private readonly connectTimers = new TimerGroup();

  constructor(private readonly peripherals: readonly Peripheral[]) {}

  get isScanning(): boolean {
    return this.scanListener !== null;
  }

  /** Adapter state listeners plus the running scan, for leak checks. */
  get subscriptionCount(): number {
    return this.adapterStates.listenerCount + Number(this.isScanning);
  }

  watchAdapterState(
    listener: (state: BluetoothAdapterState) => void,
  ): Unsubscribe {
    const unsubscribe = this.adapterStates.subscribe(listener);
    listener(this.adapterState);
    return unsubscribe;
  }

  startScan(listener: ScanListener): Unsubscribe {
    this.endScan();
    this.scanListener = listener;
    const report = () => this.reportAdvertisements(listener);
    this.scanTimers.startTimeout(report, FIRST_ADVERTISEMENT_DELAY_MS);
    this.scanTimers.startInterval(report, ADVERTISING_INTERVAL_MS);
    return () => {
      if (this.scanListener === listener) {
        this.endScan();
      }
    };
  }

  async connect(
    bluetoothId: string,
    listener: ConnectionListener,
  ): Promise<LinkConnection> {
    await this.waitForDuration(CONNECT_DURATION_MS);
    if (this.adapterState !== 'on') {
      throw new Error(`Connect while the adapter is ${this.adapterState}`);
    }
    const peripheral = this.peripherals.find(
      candidate => candidate.bluetoothId === bluetoothId,
    );
    if (!peripheral?.isConnectable) {
      await this.waitForDuration(CONNECT_TIMEOUT_MS);
      throw new Error(`Connect to ${bluetoothId} timed out`);
    }
    return peripheral.acceptConnection(listener);
  }

  setAdapterState(state: BluetoothAdapterState): void {
    this.adapterState = state;
    this.adapterStates.emit(state);
    if (state !== 'on') {
      this.peripherals.forEach(peripheral => peripheral.dropConnection());
    }
  }

  /** Fails the running scan and every later one, until it is called with null. */
  setScanFailure(failure: ScanFailure | null): void {
    this.scanFailure = failure;
  }

  /** Ends the scan, the connections and the connection attempts, as the system does when the app exits. */
  releaseResources(): void {
    this.endScan();
    this.connectTimers.clearTimers();
    this.peripherals.forEach(peripheral => peripheral.dropConnection());
  }

  private waitForDuration(durationMs: number): Promise<void> {
    return new Promise(resolve =>
      this.connectTimers.startTimeout(resolve, durationMs),
    );
  }

  private endScan(): void {
    this.scanListener = null;
    this.scanTimers.clearTimers();
  }

  private reportAdvertisements(listener: ScanListener): void {
    const failure = this.adapterState === 'on' ? this.scanFailure : 'failed';
    if (failure !== null) {
      this.endScan();
      listener.onFailure(failure);
      return;
    }
    for (const peripheral of this.peripherals) {
      const advertisement = peripheral.getAdvertisement();
      if (advertisement !== null && this.scanListener === listener) {
        listener.onAdvertisement(advertisement);
      }
    }
  }
}
