import {StatusPill} from '../../components';
import {
  selectDevice,
  selectIsConnected,
} from '../../core/devices/devices.selectors';
import {selectFreshSample} from '../../core/flightComputer/liveSamples.selectors';
import {useAppSelector} from '../../hooks/storeHooks';
import {ConnectionPill} from '../shared/devices/ConnectionPill';

/** Tells a connection that delivers samples from one that is merely open. */
export const LiveStatusPill = ({deviceId}: {deviceId: string}) => {
  const expectsSamples = useAppSelector(
    state =>
      selectIsConnected(state, deviceId) &&
      !selectDevice(state, deviceId)?.isInRecoveryMode,
  );
  const isLive = useAppSelector(
    state => selectFreshSample(state, deviceId) !== null,
  );
  if (!expectsSamples) {
    return <ConnectionPill deviceId={deviceId} />;
  }
  return isLive ? (
    <StatusPill tone="good" icon="bluetooth-connect" label="Live" />
  ) : (
    <StatusPill tone="unknown" icon="timer-sand-empty" label="No data" />
  );
};
