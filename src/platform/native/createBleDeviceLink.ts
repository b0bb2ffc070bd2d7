import {toByteArray} from 'base64-js';
import noop from 'lodash/noop';
import once from 'lodash/once';
import {
  type BleError,
  BleErrorCode,
  BleManager,
  type Device,
  ScanMode,
  State,
} from 'react-native-ble-plx';
import {SERVICE_UUID} from '../../protocol/gatt';
import type {
  Advertisement,
  BluetoothAdapterState,
  DeviceLink,
  ScanFailure,
} from '../DeviceLink';
import {openBleConnection} from './openBleConnection';

const WEAKEST_RSSI_DBM = -127;

const ADAPTER_STATES: Record<State, BluetoothAdapterState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

const SCAN_FAILURES: Partial<Record<BleErrorCode, ScanFailure>> = {
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.ScanStartFailed]: 'throttled',
};

const toAdvertisement = (device: Device): Advertisement => ({
  bluetoothId: device.id,
  // `name` is cached by the system and can be out of date.
  name: device.localName ?? device.name,
  // Core Bluetooth reports 127 when it has no reading.
  rssiDbm:
    device.rssi !== null && device.rssi < 0 ? device.rssi : WEAKEST_RSSI_DBM,
  manufacturerData: device.manufacturerData
    ? toByteArray(device.manufacturerData)
    : null,
});

export const createBleDeviceLink = (): DeviceLink => {
  // Constructing the manager shows the iOS permission prompt.
  const getManager = once(() => new BleManager());

  return {
    watchAdapterState: listener => {
      const subscription = getManager().onStateChange(
        state => listener(ADAPTER_STATES[state]),
        true,
      );
      return () => subscription.remove();
    },

    startScan: listener => {
      let isScanning = true;
      const stopScan = (): void => {
        if (isScanning) {
          isScanning = false;
          getManager().stopDeviceScan().catch(noop);
        }
      };
      const handleError = (error: BleError): void => {
        if (isScanning) {
          stopScan();
          listener.onFailure(SCAN_FAILURES[error.errorCode] ?? 'failed');
        }
      };
      getManager()
        .startDeviceScan(
          [SERVICE_UUID],
          {allowDuplicates: true, scanMode: ScanMode.LowLatency},
          (error, device) => {
            if (error) {
              handleError(error);
            } else if (device) {
              listener.onAdvertisement(toAdvertisement(device));
            }
          },
        )
        .catch(handleError);
      return stopScan;
    },

    connect: (bluetoothId, listener) =>
      openBleConnection(getManager(), bluetoothId, listener),
  };
};
