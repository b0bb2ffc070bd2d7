import {StatusPill} from '../../components';
import {selectIsConnected} from '../../core/devices/devices.selectors';
import {selectFreshSample} from '../../core/flightComputer/liveSamples.selectors';
import type {RootState} from '../../core/rootReducer';
import {useAppSelector} from '../../hooks/storeHooks';

const PILLS = {
  live: {tone: 'good', icon: 'bluetooth-connect', label: 'Live'},
  silent: {tone: 'unknown', icon: 'timer-sand-empty', label: 'No data'},
  disconnected: {tone: 'unknown', icon: 'bluetooth-off', label: 'Offline'},
} as const;

const selectPill = (state: RootState, deviceId: string) => {
  if (!selectIsConnected(state, deviceId)) {
    return PILLS.disconnected;
  }
  return selectFreshSample(state, deviceId) ? PILLS.live : PILLS.silent;
};

/** Distinguishes a connection that delivers samples from one that is only open. */
export const LiveStatusPill = ({deviceId}: {deviceId: string}) => (
  <StatusPill {...useAppSelector(state => selectPill(state, deviceId))} />
);
