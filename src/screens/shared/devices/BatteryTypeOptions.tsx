import {RadioGroup} from '../../../components';
import {deviceChanged} from '../../../core/devices/devices.slice';
import {BATTERY_TYPES} from '../../../domain/devices/battery';
import type {BatteryType, Device} from '../../../domain/devices/device';
import {useAppDispatch} from '../../../hooks/storeHooks';

interface Props {
  device: Device;
  batteryTypes: BatteryType[];
}

const createOption = (value: BatteryType) => ({
  value,
  label: BATTERY_TYPES[value].label,
  description: `Go for launch from ${BATTERY_TYPES[value].minimumV} V`,
});

export const BatteryTypeOptions = ({device, batteryTypes}: Props) => {
  const dispatch = useAppDispatch();
  return (
    <RadioGroup
      label="Battery type"
      options={batteryTypes.map(createOption)}
      value={device.batteryType}
      onChange={batteryType =>
        dispatch(deviceChanged({deviceId: device.id, changes: {batteryType}}))
      }
    />
  );
};
