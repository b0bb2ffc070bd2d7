import type {ScreenProps} from '../../navigation/routes';
import {SavedDeviceGate} from '../shared/devices/SavedDeviceGate';
import {DeploymentSettings} from './DeploymentSettings';

export const DeploymentScreen = ({route}: ScreenProps<'Deployment'>) => (
  <SavedDeviceGate title="Deployment" deviceId={route.params.deviceId}>
    {device => <DeploymentSettings device={device} />}
  </SavedDeviceGate>
);
