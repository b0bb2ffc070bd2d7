import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Card, ScreenLayout, StateMessage} from '../../../components';
import {selectDevice} from '../../../core/devices/devices.selectors';
import type {Device} from '../../../domain/devices/device';
import {useAppSelector} from '../../../hooks/storeHooks';
import type {AppNavigation} from '../../../navigation/routes';

interface Props {
  title: string;
  deviceId: string;
  children: (device: Device) => ReactNode;
}

/** Renders `children` for a saved device that can be configured, and otherwise the step that is missing. */
export const RadioDeviceScreen = ({title, deviceId, children}: Props) => {
  const navigation = useNavigation<AppNavigation>();
  const device = useAppSelector(state => selectDevice(state, deviceId));
  if (device !== null && !device.isInRecoveryMode) {
    return children(device);
  }
  return (
    <ScreenLayout title={title} subtitle={device?.name}>
      <Card>
        {device === null ? (
          <StateMessage
            icon="bluetooth-audio"
            title="Add this device first"
            message="Its radio is set over Bluetooth. Switch it on near the phone, then scan for it."
            action={{
              label: 'Scan',
              icon: 'radar',
              onPress: () => navigation.navigate('Scan'),
            }}
          />
        ) : (
          <StateMessage
            tone="caution"
            icon="update"
            title="Finish the firmware update"
            message={`${device.name} is in recovery mode, so its radio is off.`}
            action={{
              label: 'Open Firmware',
              onPress: () => navigation.navigate('Firmware', {deviceId}),
            }}
          />
        )}
      </Card>
    </ScreenLayout>
  );
};
