import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type CalibrationProgress =
  | {
      step: 'measuring';
      /** Index into CALIBRATION_FACES. */
      faceIndex: number;
      isStill: boolean;
      isOriented: boolean;
      /** 0 to 1: how much of this face's measurement is done. */
      faceFraction: number;
    }
  /** All faces are measured. `errorMessage` is set after a save that can be tried again. */
  | {step: 'measured'; errorMessage: string | null}
  | {step: 'saving'}
  | {step: 'saved'}
  /** The readings fit no working sensor, and nothing was written. */
  | {step: 'rejected'};

interface CalibrationState {
  byDeviceId: Record<string, CalibrationProgress>;
}

const initialState: CalibrationState = {byDeviceId: {}};

export const calibrationSlice = createSlice({
  name: 'calibration',
  initialState,
  reducers: {
    calibrationProgressed: (
      state,
      action: PayloadAction<{deviceId: string; progress: CalibrationProgress}>,
    ) => {
      state.byDeviceId[action.payload.deviceId] = action.payload.progress;
    },
    calibrationClosed: (state, action: PayloadAction<{deviceId: string}>) => {
      delete state.byDeviceId[action.payload.deviceId];
    },
  },
});

export const {calibrationProgressed, calibrationClosed} =
  calibrationSlice.actions;
