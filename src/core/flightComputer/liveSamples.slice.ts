import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TimedSample} from '../../domain/flightComputer/liveSample';
import {deviceForgotten} from '../devices/devices.slice';

interface LiveSamplesState {
  byDeviceId: Record<string, TimedSample>;
}

const initialState: LiveSamplesState = {byDeviceId: {}};

export const liveSamplesSlice = createSlice({
  name: 'liveSamples',
  initialState,
  reducers: {
    samplesReceived: (
      state,
      action: PayloadAction<Record<string, TimedSample>>,
    ) => {
      Object.assign(state.byDeviceId, action.payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(deviceForgotten, (state, {payload: {deviceId}}) => {
      delete state.byDeviceId[deviceId];
    });
  },
});

export const {samplesReceived} = liveSamplesSlice.actions;
