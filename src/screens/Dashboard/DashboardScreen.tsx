import type {ScreenProps} from '../../navigation/routes';
import {SavedDeviceGate} from '../shared/devices/SavedDeviceGate';
import {Dashboard} from './Dashboard';

export const DashboardScreen = ({route}: ScreenProps<'Dashboard'>) => (
  <SavedDeviceGate
    title="Flight computer"
    deviceId={route.params.deviceId}
    allowsRecoveryMode>
    {device => <Dashboard device={device} />}
  </SavedDeviceGate>
);
