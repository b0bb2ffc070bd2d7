import type {ScreenProps} from '../../navigation/routes';
import {SavedDeviceGate} from '../shared/devices/SavedDeviceGate';
import {CalibrationGuide} from './CalibrationGuide';

export const CalibrationScreen = ({route}: ScreenProps<'Calibration'>) => (
  <SavedDeviceGate title="Calibration" deviceId={route.params.deviceId}>
    {device => <CalibrationGuide device={device} />}
  </SavedDeviceGate>
);
