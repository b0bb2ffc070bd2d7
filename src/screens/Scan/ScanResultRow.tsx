import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Icon,
  IconAvatar,
  type IconName,
  ListRow,
  StatusPill,
} from '../../components';
import {selectConnectedDevices} from '../../core/devices/devices.selectors';
import {type Device, describeDevice} from '../../domain/devices/device';
import type {ScanResult} from '../../domain/devices/nearbyDevice';
import {formatQuantity} from '../../domain/format';
import {useAppSelector} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {COMPACT_MAX_FONT_SCALE} from '../../theme';
import {getUserMessage} from '../../utils/errors';
import {DEVICE_KIND_ICONS} from '../shared/devices/deviceIcons';

interface Props {
  result: ScanResult;
  onOpen: (device: Device) => void;
}

const STATUS_PILLS = {
  connected: {tone: 'good', icon: 'check-circle', label: 'Connected'},
  connecting: {tone: 'caution', icon: 'bluetooth-audio', label: 'Connecting'},
  failed: {tone: 'danger', icon: 'alert-circle', label: 'Failed. Tap to retry'},
  outOfRange: {tone: 'unknown', icon: 'bluetooth-off', label: 'Out of range'},
  unsaved: {tone: 'info', icon: 'plus-circle-outline', label: 'Tap to add'},
  saved: {tone: 'info', icon: 'star', label: 'Yours. Tap to connect'},
} as const;

const getSignalIcon = (rssiDbm: number): IconName => {
  if (rssiDbm >= -65) {
    return 'signal-cellular-3';
  }
  return rssiDbm >= -80 ? 'signal-cellular-2' : 'signal-cellular-1';
};

const SignalStrength = ({rssiDbm}: {rssiDbm: number}) => (
  <View style={styles.signal}>
    <Icon name={getSignalIcon(rssiDbm)} color="action" />
    <AppText
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
      {formatQuantity(rssiDbm, 'dBm').text}
    </AppText>
  </View>
);

export const ScanResultRow = ({result, onOpen}: Props) => {
  const {connections} = useServices();
  const [isConnecting, setIsConnecting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const connectedDevice = useAppSelector(state =>
    selectConnectedDevices(state).find(
      ({bluetoothId}) => bluetoothId === result.bluetoothId,
    ),
  );

  const connectDevice = async () => {
    setIsConnecting(true);
    setFailureMessage(null);
    try {
      await connections.connectDevice(result);
    } catch (error) {
      setFailureMessage(getUserMessage(error, 'Move closer and try again.'));
    }
    setIsConnecting(false);
  };

  const getStatus = (): keyof typeof STATUS_PILLS => {
    if (connectedDevice) {
      return 'connected';
    }
    if (isConnecting) {
      return 'connecting';
    }
    if (failureMessage !== null) {
      return 'failed';
    }
    if (!result.isAdvertising) {
      return 'outOfRange';
    }
    return result.savedDeviceId === null ? 'unsaved' : 'saved';
  };
  const status = getStatus();
  const pill = STATUS_PILLS[status];

  const shownDevice = connectedDevice ?? result;
  return (
    <ListRow
      title={shownDevice.name}
      subtitle={describeDevice(shownDevice)}
      left={<IconAvatar icon={DEVICE_KIND_ICONS[result.kind]} />}
      right={
        connectedDevice ? (
          <Icon name="chevron-right" color="textSecondary" />
        ) : (
          result.isAdvertising && <SignalStrength rssiDbm={result.rssiDbm} />
        )
      }
      onPress={() =>
        connectedDevice ? onOpen(connectedDevice) : void connectDevice()
      }>
      <StatusPill
        {...pill}
        plain
        announcement={`${shownDevice.name}, ${pill.label}`}
        isSilent={status === 'outOfRange' || status === 'unsaved'}
      />
      {failureMessage !== null && !connectedDevice && (
        <AppText variant="caption" color="danger">
          {failureMessage}
        </AppText>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  signal: {alignItems: 'center', minWidth: 60},
});
