import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {EnteredTarget} from '../../domain/recovery/enteredTarget';

interface RecoveryState {
  /** Coordinates that the user typed or pasted. */
  enteredTarget: EnteredTarget | null;
  /** Per tracker serial, the track for which the user dismissed the live-charges warning. */
  warnedTrackIdBySerial: Record<number, string>;
}

const initialState: RecoveryState = {
  enteredTarget: null,
  warnedTrackIdBySerial: {},
};

export const recoverySlice = createSlice({
  name: 'recovery',
  initialState,
  reducers: {
    enteredTargetChanged: (
      state,
      action: PayloadAction<EnteredTarget | null>,
    ) => {
      state.enteredTarget = action.payload;
    },
    chargeWarningDismissed: (
      state,
      action: PayloadAction<{trackerSerial: number; trackId: string}>,
    ) => {
      const {trackerSerial, trackId} = action.payload;
      state.warnedTrackIdBySerial[trackerSerial] = trackId;
    },
  },
});

export const {enteredTargetChanged, chargeWarningDismissed} =
  recoverySlice.actions;
