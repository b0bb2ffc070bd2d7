import type {Unsubscribe} from '../utils/Emitter';

export type BluetoothAdapterState =
  'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

export interface Advertisement {
  bluetoothId: string;
  name: string | null;
  rssiDbm: number;
  /** The manufacturer-specific data, including its two-byte company identifier. */
  manufacturerData: Uint8Array | null;
}

/** `locationOff` occurs on Android 11 and lower, where scanning needs location services. */
export type ScanFailure = 'locationOff' | 'throttled' | 'failed';

export interface ScanListener {
  onAdvertisement: (advertisement: Advertisement) => void;
  /** The scan has stopped. */
  onFailure: (failure: ScanFailure) => void;
}

export interface ConnectionListener {
  /** Receives one notification, which can hold part of a frame or several frames. */
  onNotification: (bytes: Uint8Array) => void;
  /** Called at most once, when an established connection drops. Not called after `disconnect`. */
  onDisconnect: () => void;
}

export type WriteMode = 'withResponse' | 'withoutResponse';

export interface LinkConnection {
  readonly mtu: number;
  /** Writes at most `mtu - 3` bytes. The caller awaits each write before the next. */
  write(bytes: Uint8Array, mode: WriteMode): Promise<void>;
  /** Requests the shortest connection interval for a transfer, or the default one. Never rejects. */
  setHighThroughput(isEnabled: boolean): Promise<void>;
  /** Never rejects. */
  disconnect(): Promise<void>;
}

/** Bluetooth Low Energy access, limited to the Downrange GATT service. */
export interface DeviceLink {
  /** Reports the current state and every change. The first call can show the iOS permission prompt. */
  watchAdapterState(
    listener: (state: BluetoothAdapterState) => void,
  ): Unsubscribe;
  /** Reports every advertisement, repeats included. Only one scan runs at a time. */
  startScan(listener: ScanListener): Unsubscribe;
  /** Resolves once notifications are subscribed; rejects after a timeout. */
  connect(
    bluetoothId: string,
    listener: ConnectionListener,
  ): Promise<LinkConnection>;
}
