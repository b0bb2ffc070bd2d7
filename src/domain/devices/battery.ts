import type {BatteryType} from './device';

const MAX_ONE_CELL_V = 4.5;

export const BATTERY_TYPES: Record<
  BatteryType,
  {label: string; minimumV: number}
> = {
  oneCell: {label: '1-cell LiPo', minimumV: 3.7},
  twoCell: {label: '2-cell LiPo', minimumV: 7.4},
  nineVolt: {label: '9 V battery', minimumV: 8.5},
};

/**
 * Returns the battery type to judge `batteryV` against, or null when the
 * voltage is above one cell's range and the user has chosen no other type.
 */
export const resolveBatteryType = (
  batteryV: number,
  chosenType: BatteryType | null,
): BatteryType | null => {
  const batteryType = chosenType ?? 'oneCell';
  return batteryType === 'oneCell' && batteryV > MAX_ONE_CELL_V
    ? null
    : batteryType;
};

export type BatteryLevel = 'sufficient' | 'low' | 'typeUnknown';

export const getBatteryLevel = (
  batteryV: number,
  chosenType: BatteryType | null,
): BatteryLevel => {
  const batteryType = resolveBatteryType(batteryV, chosenType);
  if (batteryType === null) {
    return 'typeUnknown';
  }
  return batteryV >= BATTERY_TYPES[batteryType].minimumV ? 'sufficient' : 'low';
};
