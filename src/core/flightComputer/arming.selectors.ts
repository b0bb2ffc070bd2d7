import {createSelector} from '@reduxjs/toolkit';
import {
  type ArmingAlert,
  getDisarmAlert,
} from '../../domain/flightComputer/armingAlerts';
import type {
  ArmingState,
  ArmRequest,
  LastSeenArming,
  UnconfirmedDisarm,
} from '../../domain/flightComputer/armingState';
import {
  getArmBlockReason,
  getConfigurationBlockReason,
} from '../../domain/flightComputer/blockReasons';
import {
  type ChannelStatus,
  getChannelStatus,
} from '../../domain/flightComputer/channelStatus';
import {getUsedChannelIndexes} from '../../domain/flightComputer/deploymentConfig';
import {getArmedSummary} from '../../domain/flightComputer/getArmedSummary';
import {
  type ArmingReport,
  PYRO_CHANNEL_INDEXES,
} from '../../domain/flightComputer/liveSample';
import {selectWallTimeMs} from '../clock.selectors';
import {selectDevice, selectIsConnected} from '../devices/devices.selectors';
import type {RootState} from '../rootReducer';
import {
  selectDeploymentConfig,
  selectIsDeploymentConfigCurrent,
} from './deployment.selectors';
import {selectFreshSample, selectSampleAgeMs} from './liveSamples.selectors';

const NOT_CONNECTED_REASON = 'The flight computer is not connected.';

export const selectArmRequest = (
  state: RootState,
  deviceId: string,
): ArmRequest | null => state.arming.armRequestByDeviceId[deviceId] ?? null;

export const selectUnconfirmedDisarm = (
  state: RootState,
  deviceId: string,
): UnconfirmedDisarm | null =>
  state.armingHistory.disarmByDeviceId[deviceId] ?? null;

export const selectLastSeenArming = (
  state: RootState,
  deviceId: string,
): LastSeenArming | null =>
  state.armingHistory.lastSeenByDeviceId[deviceId] ?? null;

/** Null when unknown, as after the phone's clock was set back between two runs of the app. */
export const selectLastSeenAgeMs = (
  state: RootState,
  deviceId: string,
): number | null => {
  const seenAt = selectLastSeenArming(state, deviceId)?.seenAt ?? Infinity;
  const ageMs =
    selectSampleAgeMs(state, deviceId) ?? selectWallTimeMs(state) - seenAt;
  return ageMs >= 0 ? ageMs : null;
};

/** `nowMs` defaults to the display time, here and below. */
const selectFreshReport = (
  state: RootState,
  deviceId: string,
  nowMs?: number,
): ArmingReport | null =>
  selectFreshSample(state, deviceId, nowMs) &&
  (state.arming.reportByDeviceId[deviceId] ?? null);

const selectArmingState = createSelector(
  [selectFreshReport, selectArmRequest, selectUnconfirmedDisarm],
  (report, armRequest, disarm): ArmingState => ({report, armRequest, disarm}),
);

export const selectChannelStatuses = createSelector(
  [selectArmingState],
  (arming): ChannelStatus[] =>
    PYRO_CHANNEL_INDEXES.map(index => getChannelStatus(index, arming)),
);

export const selectArmedSummary = createSelector(
  [selectArmingState, selectLastSeenArming],
  getArmedSummary,
);

const selectDisarmAlerts = (state: RootState, nowMs?: number): ArmingAlert[] =>
  Object.entries(state.armingHistory.disarmByDeviceId)
    .filter(
      ([deviceId, {isSwitchedOff}]) =>
        !isSwitchedOff && !(deviceId in state.arming.awaitedDisarmByDeviceId),
    )
    .map(([deviceId, disarm]) =>
      getDisarmAlert(
        deviceId,
        disarm,
        selectFreshReport(state, deviceId, nowMs),
      ),
    );

const selectArmAlerts = (state: RootState): ArmingAlert[] =>
  Object.entries(state.arming.armRequestByDeviceId)
    .filter(([, {status}]) => status === 'unconfirmed')
    .map(([deviceId, {channelIndexes, failureMessage}]) => ({
      deviceId,
      deviceName: selectDevice(state, deviceId)?.name ?? deviceId,
      kind: 'armUnconfirmed',
      channelIndexes,
      failureMessage,
    }));

/** The alerts of every device, Disarm alerts first. Returns a new array on each call. */
export const selectArmingAlerts = (
  state: RootState,
  nowMs?: number,
): ArmingAlert[] => [
  ...selectDisarmAlerts(state, nowMs),
  ...selectArmAlerts(state),
];

/** Why deployment edits, calibration and firmware updates are blocked; null when they are allowed. */
export const selectConfigurationBlockReason = (
  state: RootState,
  deviceId: string,
  nowMs?: number,
): string | null => {
  const device = selectDevice(state, deviceId);
  if (device !== null && device.kind !== 'flightComputer') {
    return null;
  }
  if (!selectIsConnected(state, deviceId)) {
    return NOT_CONNECTED_REASON;
  }
  return device?.isInRecoveryMode
    ? null
    : getConfigurationBlockReason(selectArmingState(state, deviceId, nowMs));
};

/** The channels that have a trigger; null until the settings are read on this connection. */
export const selectArmableIndexes = (
  state: RootState,
  deviceId: string,
): number[] | null => {
  const config = selectDeploymentConfig(state, deviceId);
  return config && selectIsDeploymentConfigCurrent(state, deviceId)
    ? getUsedChannelIndexes(config)
    : null;
};

export const selectArmBlockReason = (
  state: RootState,
  deviceId: string,
  nowMs?: number,
): string | null =>
  selectIsConnected(state, deviceId)
    ? getArmBlockReason(
        selectArmingState(state, deviceId, nowMs),
        selectArmableIndexes(state, deviceId),
      )
    : NOT_CONNECTED_REASON;
