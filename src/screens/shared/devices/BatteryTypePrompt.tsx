import {AppText, Card} from '../../../components';
import {
  selectDevice,
  selectDeviceStatus,
  selectIsConnected,
} from '../../../core/devices/devices.selectors';
import type {RootState} from '../../../core/rootReducer';
import {selectTracker} from '../../../core/tracking/tracking.selectors';
import {resolveBatteryType} from '../../../domain/devices/battery';
import type {Device} from '../../../domain/devices/device';
import {formatVoltage} from '../../../domain/format';
import {useAppSelector} from '../../../hooks/storeHooks';
import {BatteryTypeOptions} from './BatteryTypeOptions';

/** A tracker without a Bluetooth connection reports its voltage by radio. */
const selectBatteryV = (
  state: RootState,
  {id, kind, serial}: Device,
): number | null => {
  const tracker =
    kind === 'tracker' && !selectIsConnected(state, id)
      ? selectTracker(state, serial)
      : null;
  return (
    (tracker?.lastPacket ?? selectDeviceStatus(state, id))?.batteryV ?? null
  );
};

/** Asks which battery a device has, while its voltage alone cannot tell. */
export const BatteryTypePrompt = ({deviceId}: {deviceId: string}) => {
  const device = useAppSelector(state => selectDevice(state, deviceId));
  const voltageV = useAppSelector(
    state => device && selectBatteryV(state, device),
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
