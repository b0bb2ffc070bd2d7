import type {ComponentProps} from 'react';
import type {Banner} from '../../../components';
import {
  selectBluetoothProblem,
  selectDevice,
  selectIsConnected,
} from '../../../core/devices/devices.selectors';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useServices} from '../../../hooks/useServices';
import {BLUETOOTH_PROBLEMS} from './bluetoothProblems';
import {useBluetoothRemedy} from './useBluetoothRemedy';

/** Why a saved device is not connected, and the next step. Null while it is connected. */
export const useConnectionNotice = (
  deviceId: string,
): ComponentProps<typeof Banner> | null => {
  const {autoConnector} = useServices();
  const device = useAppSelector(state => selectDevice(state, deviceId));
  const isConnected = useAppSelector(state =>
    selectIsConnected(state, deviceId),
  );
  const problem = useAppSelector(selectBluetoothProblem);
  const remedy = useBluetoothRemedy(problem);

  if (device === null || isConnected) {
    return null;
  }
  if (problem !== null) {
    const {icon, title} = BLUETOOTH_PROBLEMS[problem];
    return {tone: 'caution', icon, title, action: remedy};
  }
  if (device.shouldAutoConnect) {
    return {
      tone: 'unknown',
      icon: 'bluetooth-audio',
      title: `Looking for ${device.name}`,
      message: 'Off or out of range. It reconnects by itself.',
    };
  }
  return {
    tone: 'unknown',
    icon: 'bluetooth-off',
    title: `${device.name} is disconnected`,
    action: {
      label: 'Connect',
      onPress: () => autoConnector.reconnectDevice(deviceId),
    },
  };
};
