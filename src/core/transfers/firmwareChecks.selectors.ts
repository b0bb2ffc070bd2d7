import {type Device, DEVICE_KIND_LABELS} from '../../domain/devices/device';
import {STATUS_STALE_AFTER_MS} from '../../domain/devices/deviceStatus';
import {isAirborne} from '../../domain/flightPhase';
import {formatList, formatVoltage} from '../../domain/format';
import {getLinkState} from '../../domain/tracking/radioLink';
import {isDownloadActive} from '../../domain/transfers/downloadRules';
import {MIN_UPDATE_BATTERY_V} from '../../domain/transfers/firmwareJob';
import {
  selectConnectedDevices,
  selectDevice,
  selectDeviceStatus,
  selectIsConnected,
} from '../devices/devices.selectors';
import {selectConfigurationBlockReason} from '../flightComputer/arming.selectors';
import type {RootState} from '../rootReducer';
import {selectOwnTrackers} from '../tracking/tracking.selectors';
import {selectBatchFlights} from './transfers.selectors';

export interface FirmwareCheck {
  label: string;
  result: 'passed' | 'failed' | 'unknown';
  /** For a check that has not passed, the reason and the next step. */
  detail: string;
}

/** Returns null when the check is not worth listing for this device. */
type CheckSelector = (
  state: RootState,
  device: Device,
  nowMs: number,
) => FirmwareCheck | null;

const selectConnectionCheck: CheckSelector = (state, {id, kind, name}) => {
  const label = `One ${DEVICE_KIND_LABELS[kind].toLowerCase()} connected`;
  if (!selectIsConnected(state, id)) {
    return {label, result: 'failed', detail: `${name} is not connected.`};
  }
  const otherNames = selectConnectedDevices(state)
    .filter(other => other.kind === kind && other.id !== id)
    .map(other => other.name);
  return otherNames.length === 0
    ? {label, result: 'passed', detail: `Only ${name}`}
    : {
        label,
        result: 'failed',
        detail: `Disconnect ${formatList(otherNames)} first.`,
      };
};

const selectBatteryCheck: CheckSelector = (state, {id}, nowMs) => {
  const label = `Battery at ${MIN_UPDATE_BATTERY_V} V or more`;
  const status = selectDeviceStatus(state, id);
  if (
    status === null ||
    status.batteryV === null ||
    !selectIsConnected(state, id) ||
    nowMs - status.sentAtMs > STATUS_STALE_AFTER_MS
  ) {
    const detail = 'The battery voltage is not known.';
    return {label, result: 'unknown', detail};
  }
  const {text} = formatVoltage(status.batteryV);
  return status.batteryV >= MIN_UPDATE_BATTERY_V
    ? {label, result: 'passed', detail: text}
    : {
        label,
        result: 'failed',
        detail: `The battery is at ${text}. Charge or replace it first.`,
      };
};

const selectArmingCheck: CheckSelector = (state, device, nowMs) => {
  if (device.kind !== 'flightComputer') {
    return null;
  }
  const label = 'All channels disarmed';
  const reason = selectConfigurationBlockReason(state, device.id, nowMs);
  if (reason !== null) {
    const result = selectIsConnected(state, device.id) ? 'failed' : 'unknown';
    return {label, result, detail: reason};
  }
  const detail = device.isInRecoveryMode
    ? 'Outputs are off in recovery mode'
    : 'Confirmed by live data';
  return {label, result: 'passed', detail};
};

const selectDownloadCheck: CheckSelector = (state, {id}) =>
  selectBatchFlights(state).some(
    flight => flight.deviceId === id && isDownloadActive(flight),
  )
    ? {
        label: 'No download running',
        result: 'failed',
        detail: 'Let the download from this device finish, or cancel it.',
      }
    : null;

const selectFlightCheck: CheckSelector = (state, {kind}, nowMs) =>
  kind !== 'flightComputer' &&
  selectOwnTrackers(state).some(
    ({track, link}) =>
      isAirborne(track.phase) &&
      ['connected', 'stale'].includes(getLinkState(link, nowMs)),
  )
    ? {
        label: 'Rocket on the ground',
        result: 'failed',
        detail: 'Your rocket is in the air, and an update interrupts tracking.',
      }
    : null;

const CHECK_SELECTORS = [
  selectConnectionCheck,
  selectBatteryCheck,
  selectArmingCheck,
  selectDownloadCheck,
  selectFlightCheck,
];

/** The preconditions of an update. `nowMs` is monotonic. Returns a new array on each call. */
export const selectFirmwareChecks = (
  state: RootState,
  deviceId: string,
  nowMs: number,
): FirmwareCheck[] => {
  const device = selectDevice(state, deviceId);
  return device === null
    ? []
    : CHECK_SELECTORS.flatMap(select => select(state, device, nowMs) ?? []);
};
