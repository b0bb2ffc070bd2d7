import {AppText, Card} from '../../../components';
import {
  selectDevice,
  selectDeviceStatus,
} from '../../../core/devices/devices.selectors';
import {resolveBatteryType} from '../../../domain/devices/battery';
import {formatVoltage} from '../../../domain/format';
import {useAppSelector} from '../../../hooks/storeHooks';
import {BatteryTypeOptions} from './BatteryTypeOptions';

interface Props {
  deviceId: string;
  /** Overrides the voltage of the device's status, for a tracker heard by radio. */
  batteryV?: number | null;
}

/** Asks which battery a device has, while its voltage alone cannot tell. */
export const BatteryTypePrompt = ({deviceId, batteryV}: Props) => {
  const device = useAppSelector(state => selectDevice(state, deviceId));
  const voltageV = useAppSelector(
    state => batteryV ?? selectDeviceStatus(state, deviceId)?.batteryV ?? null,
  );
  if (
    device === null ||
    voltageV === null ||
    resolveBatteryType(voltageV, device.batteryType) !== null
  ) {
    return null;
  }
  return (
    <Card title={`Which battery is in ${device.name}?`}>
      <AppText color="textSecondary">
        It reads {formatVoltage(voltageV).text}. Your answer sets the voltage
        that counts as ready.
      </AppText>
      <BatteryTypeOptions
        device={device}
        batteryTypes={['twoCell', 'nineVolt']}
      />
    </Card>
  );
};
