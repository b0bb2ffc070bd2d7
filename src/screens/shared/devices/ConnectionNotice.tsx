import {Banner} from '../../../components';
import {
  selectBluetoothProblem,
  selectDevice,
  selectIsConnected,
} from '../../../core/devices/devices.selectors';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useServices} from '../../../hooks/useServices';
import {BLUETOOTH_PROBLEMS} from './bluetoothProblems';
import {useBluetoothRemedy} from './useBluetoothRemedy';

/** Says why a saved device is not connected, and offers the next step. */
export const ConnectionNotice = ({deviceId}: {deviceId: string}) => {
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
    return <Banner tone="caution" icon={icon} title={title} action={remedy} />;
  }
  if (device.shouldAutoConnect) {
    return (
      <Banner
        tone="unknown"
        icon="bluetooth-audio"
        title={`Looking for ${device.name}`}
        message="It is off or out of Bluetooth range, and reconnects by itself."
      />
    );
  }
  return (
    <Banner
      tone="unknown"
      icon="bluetooth-off"
      title={`${device.name} is disconnected`}
      action={{
        label: 'Connect',
        onPress: () => autoConnector.reconnectDevice(deviceId),
      }}
    />
  );
};
