import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {AppText, Icon, StatusPill} from '../../components';
import {selectFirmwareNotice} from '../../core/transfers/transfers.selectors';
import {getBatteryLevel} from '../../domain/devices/battery';
import type {Device} from '../../domain/devices/device';
import {formatVoltage} from '../../domain/format';
import {useAppSelector} from '../../hooks/storeHooks';
import {COMPACT_MAX_FONT_SCALE, SPACING} from '../../theme';
import {CONNECTION_PILLS} from '../shared/devices/ConnectionPill';
import {ArmedStatusPill} from '../shared/flightComputer/ArmedStatusPill';
import {selectDeviceContact} from './selectDeviceContact';

const CONTACT_PILLS = {
  ...CONNECTION_PILLS,
  radio: {tone: 'good', icon: 'access-point', label: 'Via ground station'},
} as const;

const FIRMWARE_PILLS = {
  available: {tone: 'info', icon: 'update', label: 'Update available'},
  updating: {tone: 'caution', icon: 'update', label: 'Updating'},
  interrupted: {tone: 'danger', icon: 'alert', label: 'Update interrupted'},
} as const;

const BatteryVoltage = ({
  device,
  batteryV,
}: {
  device: Device;
  batteryV: number;
}) => {
  const {text} = formatVoltage(batteryV);
  if (getBatteryLevel(batteryV, device.batteryType) === 'low') {
    return (
      <StatusPill
        tone="caution"
        icon="battery-alert"
        label={`Low ${text}`}
        announcement={`${device.name} battery low`}
      />
    );
  }
  return (
    <View style={styles.battery}>
      <Icon name="battery" size={16} color="textSecondary" />
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        aria-label={`Battery ${text}`}>
        {text}
      </AppText>
    </View>
  );
};

export const DeviceStatusLine = ({device}: {device: Device}) => {
  const {status, batteryV, lastSeenText} = useAppSelector(
    state => selectDeviceContact(state, device),
    shallowEqual,
  );
  const firmwareNotice = useAppSelector(state =>
    selectFirmwareNotice(state, device.id),
  );
  const pill = CONTACT_PILLS[status];

  return (
    <View style={styles.line}>
      <StatusPill
        {...pill}
        label={status === 'disconnected' ? lastSeenText : pill.label}
        announcement={`${device.name}, ${pill.label}`}
      />
      {batteryV !== null && (
        <BatteryVoltage device={device} batteryV={batteryV} />
      )}
      {device.kind === 'flightComputer' && (
        <ArmedStatusPill deviceId={device.id} />
      )}
      {firmwareNotice !== null && (
        <StatusPill {...FIRMWARE_PILLS[firmwareNotice]} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  battery: {flexDirection: 'row', alignItems: 'center'},
});
