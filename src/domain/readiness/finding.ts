import {
  BATTERY_TYPES,
  resolveBatteryType,
  getBatteryLevel,
} from '../devices/battery';
import type {BatteryType} from '../devices/device';
import {formatVoltage, spellQuantity} from '../format';

/** In the order in which they are shown and spoken. */
export const CHECK_KINDS = [
  'continuity',
  'arming',
  'battery',
  'gps',
  'link',
  'pad',
] as const;
export type CheckKind = (typeof CHECK_KINDS)[number];

/** From worst to best. A warning does not block Go. */
export const CHECK_RESULTS = [
  'fail',
  'unconfirmed',
  'warning',
  'pass',
] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

/** The outcome of one check on one device. */
export interface Finding {
  kind: CheckKind;
  result: CheckResult;
  /** A sentence without a full stop. It is both shown and spoken, so units are words. */
  reason: string;
}

export const reportMissingData = (
  deviceName: string,
  kinds: CheckKind[],
): Finding[] =>
  kinds.map(kind => ({
    kind,
    result: 'unconfirmed',
    reason: `No current data from ${deviceName}`,
  }));

export const checkBattery = (
  deviceName: string,
  batteryV: number,
  chosenType: BatteryType | null,
): Finding => {
  const spellVoltage = (voltageV: number) =>
    spellQuantity(formatVoltage(voltageV));
  const reading = `${deviceName} battery ${spellVoltage(batteryV)}`;
  const batteryType = resolveBatteryType(batteryV, chosenType);
  if (batteryType === null) {
    return {
      kind: 'battery',
      result: 'unconfirmed',
      reason: `${reading}: choose its battery type`,
    };
  }
  if (getBatteryLevel(batteryV, batteryType) === 'low') {
    const minimum = spellVoltage(BATTERY_TYPES[batteryType].minimumV);
    return {
      kind: 'battery',
      result: 'fail',
      reason: `${reading}, below ${minimum}`,
    };
  }
  return {kind: 'battery', result: 'pass', reason: reading};
};
