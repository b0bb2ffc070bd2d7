import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Card, ScreenLayout, StateMessage} from '../../../components';
import {
  selectDevice,
  selectIsConnected,
} from '../../../core/devices/devices.selectors';
import type {Device} from '../../../domain/devices/device';
import {useAppSelector} from '../../../hooks/storeHooks';
import type {AppNavigation} from '../../../navigation/routes';
import {formatDeviceTitle} from './formatDeviceTitle';
import {RecoveryModeCard} from './RecoveryModeCard';

interface Props {
  title: string;
  deviceId: string;
  /** Set by a screen that handles recovery mode itself. */
  allowsRecoveryMode?: boolean;
  children: (device: Device) => ReactNode;
}

/** Renders `children` for a saved device that is not in recovery mode, and otherwise a screen with the missing step. */
export const SavedDeviceGate = ({
  title,
  deviceId,
  allowsRecoveryMode = false,
  children,
}: Props) => {
  const navigation = useNavigation<AppNavigation>();
  const device = useAppSelector(state => selectDevice(state, deviceId));
  const isConnected = useAppSelector(state =>
    selectIsConnected(state, deviceId),
  );

  if (device === null) {
    return (
      <ScreenLayout title={title}>
        <Card>
          <StateMessage
            icon="bluetooth-audio"
            title="Add this device first"
            message="It is set up over Bluetooth. Switch it on near the phone, then scan for it."
            action={{
              label: 'Scan',
              icon: 'radar',
              onPress: () => navigation.navigate('Scan'),
            }}
          />
        </Card>
      </ScreenLayout>
    );
  }
  if (isConnected && device.isInRecoveryMode && !allowsRecoveryMode) {
    return (
      <ScreenLayout title={title} subtitle={formatDeviceTitle(device)}>
        <RecoveryModeCard device={device} />
      </ScreenLayout>
    );
  }
  return children(device);
};
