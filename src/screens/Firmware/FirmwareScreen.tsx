import type {ScreenProps} from '../../navigation/routes';
import {SavedDeviceGate} from '../shared/devices/SavedDeviceGate';
import {FirmwareUpdate} from './FirmwareUpdate';

export const FirmwareScreen = ({route}: ScreenProps<'Firmware'>) => (
  <SavedDeviceGate
    title="Firmware"
    deviceId={route.params.deviceId}
    allowsRecoveryMode>
    {device => <FirmwareUpdate device={device} />}
  </SavedDeviceGate>
);
