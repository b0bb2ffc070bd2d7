import type {RootState} from '../rootReducer';
import type {CalibrationProgress} from './calibration.slice';

export const selectCalibrationProgress = (
  state: RootState,
  deviceId: string,
): CalibrationProgress | null => state.calibration.byDeviceId[deviceId] ?? null;
