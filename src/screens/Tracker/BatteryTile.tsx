import {ValueTile} from '../../components';
import {selectDevice} from '../../core/devices/devices.selectors';
import {getBatteryLevel} from '../../domain/devices/battery';
import {formatVoltage} from '../../domain/format';
import {useAppSelector} from '../../hooks/storeHooks';

interface BatteryTileProps {
  deviceId: string;
  batteryV: number | null;
  ageMs: number | null;
}

export const BatteryTile = ({deviceId, batteryV, ageMs}: BatteryTileProps) => {
  const batteryType = useAppSelector(
    state => selectDevice(state, deviceId)?.batteryType ?? null,
  );
  const isLow =
    batteryV !== null && getBatteryLevel(batteryV, batteryType) === 'low';
  return (
    <ValueTile
      label={isLow ? 'Battery low' : 'Battery'}
      quantity={formatVoltage(batteryV)}
      tone={isLow ? 'danger' : undefined}
      ageMs={ageMs}
    />
  );
};
