import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const voiceSlice = createSlice({
  name: 'voice',
  initialState: {isEngineWorking: true},
  reducers: {
    speechEngineChecked: (
      state,
      action: PayloadAction<{isWorking: boolean}>,
    ) => {
      state.isEngineWorking = action.payload.isWorking;
    },
  },
});

export const {speechEngineChecked} = voiceSlice.actions;
