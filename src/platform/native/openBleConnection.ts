import {fromByteArray, toByteArray} from 'base64-js';
import noop from 'lodash/noop';
import {
  type BleManager,
  ConnectionPriority,
  type Subscription,
} from 'react-native-ble-plx';
import {
  NOTIFY_CHARACTERISTIC_UUID,
  SERVICE_UUID,
  WRITE_CHARACTERISTIC_UUID,
} from '../../protocol/gatt';
import type {ConnectionListener, LinkConnection} from '../DeviceLink';

const CONNECT_TIMEOUT_MS = 10_000;
const SETUP_TIMEOUT_MS = 10_000;
const REQUESTED_MTU = 247;
const DEFAULT_MTU = 23;

/** Connects, discovers the service, subscribes to notifications and negotiates the MTU. */
export const openBleConnection = async (
  manager: BleManager,
  bluetoothId: string,
  listener: ConnectionListener,
): Promise<LinkConnection> => {
  await manager.connectToDevice(bluetoothId, {
    timeout: CONNECT_TIMEOUT_MS,
    // A firmware update can invalidate Android's cached attribute handles.
    refreshGatt: 'OnConnected',
  });

  let isEstablished = false;
  let isClosed = false;
  const subscriptions: Subscription[] = [];

  const disconnect = async (): Promise<void> => {
    if (!isClosed) {
      isClosed = true;
      subscriptions.forEach(subscription => subscription.remove());
      await manager.cancelDeviceConnection(bluetoothId).catch(noop);
    }
  };
  const handleDrop = (): void => {
    const shouldReport = isEstablished && !isClosed;
    void disconnect();
    if (shouldReport) {
      listener.onDisconnect();
    }
  };
  const subscribeToNotifications = (): Subscription =>
    manager.monitorCharacteristicForDevice(
      bluetoothId,
      SERVICE_UUID,
      NOTIFY_CHARACTERISTIC_UUID,
      (error, characteristic) => {
        if (error) {
          handleDrop();
        } else if (characteristic?.value && !isClosed) {
          listener.onNotification(toByteArray(characteristic.value));
        }
      },
    );

  // Subscribed only now, because this event also fires for a failed connect.
  subscriptions.push(manager.onDeviceDisconnected(bluetoothId, handleDrop));
  // Discovery has no timeout on iOS. Disconnecting makes it reject.
  const setupTimeout = setTimeout(handleDrop, SETUP_TIMEOUT_MS);
  let mtu: number;
  try {
    await manager.discoverAllServicesAndCharacteristicsForDevice(bluetoothId);
    subscriptions.push(subscribeToNotifications());
    // iOS negotiates by itself and reports the final value only after discovery.
    mtu = await manager.requestMTUForDevice(bluetoothId, REQUESTED_MTU).then(
      device => device.mtu,
      () => DEFAULT_MTU,
    );
    if (isClosed) {
      throw new Error(`Device ${bluetoothId} disconnected during setup`);
    }
  } catch (error) {
    await disconnect();
    throw error;
  } finally {
    clearTimeout(setupTimeout);
  }
  isEstablished = true;

  return {
    mtu,
    disconnect,
    write: async (bytes, mode) => {
      const method =
        mode === 'withResponse'
          ? 'writeCharacteristicWithResponseForDevice'
          : 'writeCharacteristicWithoutResponseForDevice';
      await manager[method](
        bluetoothId,
        SERVICE_UUID,
        WRITE_CHARACTERISTIC_UUID,
        fromByteArray(bytes),
      );
    },
    setHighThroughput: isEnabled =>
      manager
        .requestConnectionPriorityForDevice(
          bluetoothId,
          isEnabled ? ConnectionPriority.High : ConnectionPriority.Balanced,
        )
        .then(noop, noop),
  };
};
