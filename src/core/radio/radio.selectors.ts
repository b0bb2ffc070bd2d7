import {isAirborne} from '../../domain/flightPhase';
import {
  isSameChannel,
  type RadioChannel,
  type RadioState,
} from '../../domain/radio/channelPlans';
import type {ChannelScan} from '../../domain/radio/channelScan';
import type {ClockSync} from '../../domain/radio/clockSync';
import type {TrackerOptions} from '../../domain/radio/trackerOptions';
import type {RootState} from '../rootReducer';
import {selectUnrecoveredTrackers} from '../tracking/tracking.selectors';
import type {Monitoring} from './radio.slice';

/** The remembered channel. A scan or monitoring does not change it. */
export const selectOwnChannel = (
  state: RootState,
  deviceId: string,
): RadioChannel | null => state.ownChannels.byDeviceId[deviceId] ?? null;

/** Whether `channel` is the device's remembered channel. */
export const selectIsOnChannel = (
  state: RootState,
  deviceId: string,
  channel: RadioChannel | null,
): boolean => {
  const ownChannel = selectOwnChannel(state, deviceId);
  return (
    ownChannel !== null &&
    channel !== null &&
    isSameChannel(ownChannel, channel)
  );
};

/** The channel that the device reported on its current connection. */
export const selectTunedChannel = (
  state: RootState,
  deviceId: string,
): RadioState | null => state.radio.byDeviceId[deviceId]?.tuned ?? null;

export const selectNeedsRestore = (
  state: RootState,
  deviceId: string,
): boolean => deviceId in state.ownChannels.needsRestoreByDeviceId;

export const selectChannelScan = (state: RootState): ChannelScan | null =>
  state.radio.scan;

export const selectMonitoring = (state: RootState): Monitoring | null =>
  state.radio.monitoring;

export const selectClockSync = (
  state: RootState,
  deviceId: string,
): ClockSync | null => state.radio.byDeviceId[deviceId]?.clockSync ?? null;

export const selectTrackerOptions = (
  state: RootState,
  deviceId: string,
): TrackerOptions | null =>
  state.radio.byDeviceId[deviceId]?.trackerOptions ?? null;

/** Also true while the link is lost, because a lost link is not a landing. */
export const selectIsRocketAirborne = (state: RootState): boolean =>
  selectUnrecoveredTrackers(state).some(({track}) => isAirborne(track.phase));
