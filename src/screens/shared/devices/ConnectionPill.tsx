import {StatusPill} from '../../../components';
import {selectConnectionState} from '../../../core/devices/devices.selectors';
import {useAppSelector} from '../../../hooks/storeHooks';

export const CONNECTION_PILLS = {
  connected: {tone: 'good', icon: 'bluetooth-connect', label: 'Connected'},
  connecting: {tone: 'caution', icon: 'bluetooth-audio', label: 'Connecting'},
  disconnected: {
    tone: 'unknown',
    icon: 'bluetooth-off',
    label: 'Not connected',
  },
} as const;

export const ConnectionPill = ({deviceId}: {deviceId: string}) => {
  const connectionState = useAppSelector(state =>
    selectConnectionState(state, deviceId),
  );
  return <StatusPill {...CONNECTION_PILLS[connectionState]} />;
};
