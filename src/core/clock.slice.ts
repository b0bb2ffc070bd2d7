import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface ClockState {
  monotonicMs: number;
  wallTimeMs: number;
  isForeground: boolean;
}

const initialState: ClockState = {
  monotonicMs: 0,
  wallTimeMs: 0,
  isForeground: true,
};

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockTicked: (_state, action: PayloadAction<ClockState>) => action.payload,
  },
});

export const {clockTicked} = clockSlice.actions;
