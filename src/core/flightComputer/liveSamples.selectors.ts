import {
  isSampleFresh,
  type LiveFlightSample,
  type TimedSample,
} from '../../domain/flightComputer/liveSample';
import {selectDisplayTimeMs} from '../clock.selectors';
import {selectIsConnected} from '../devices/devices.selectors';
import type {RootState} from '../rootReducer';

/** Kept after a disconnect, so that screens can show it with its age. */
export const selectLatestSample = (
  state: RootState,
  deviceId: string,
): TimedSample | null => state.liveSamples.byDeviceId[deviceId] ?? null;

export const selectSampleAgeMs = (
  state: RootState,
  deviceId: string,
  nowMs = selectDisplayTimeMs(state),
): number | null => {
  const latest = selectLatestSample(state, deviceId);
  return latest && Math.max(nowMs - latest.sampledAtMs, 0);
};

export const selectFreshSample = (
  state: RootState,
  deviceId: string,
  nowMs = selectDisplayTimeMs(state),
): LiveFlightSample | null => {
  const latest = selectLatestSample(state, deviceId);
  const isLive =
    selectIsConnected(state, deviceId) &&
    deviceId in state.arming.reportByDeviceId;
  return isLive && latest && isSampleFresh(latest, nowMs)
    ? latest.sample
    : null;
};
