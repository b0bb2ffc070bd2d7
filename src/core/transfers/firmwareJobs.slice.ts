import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FirmwareJob} from '../../domain/transfers/firmwareJob';
import {deviceForgotten} from '../devices/devices.slice';

interface FirmwareJobsState {
  byDeviceId: Record<string, FirmwareJob>;
}

const initialState: FirmwareJobsState = {byDeviceId: {}};

export const firmwareJobsSlice = createSlice({
  name: 'firmwareJobs',
  initialState,
  reducers: {
    firmwareJobStarted: (state, {payload}: PayloadAction<FirmwareJob>) => {
      state.byDeviceId[payload.deviceId] = payload;
    },
    firmwareJobChanged: (
      state,
      {
        payload,
      }: PayloadAction<Pick<FirmwareJob, 'deviceId'> & Partial<FirmwareJob>>,
    ) => {
      const job = state.byDeviceId[payload.deviceId];
      if (job) {
        Object.assign(job, payload);
      }
    },
    firmwareJobDismissed: (
      state,
      {payload}: PayloadAction<{deviceId: string}>,
    ) => {
      delete state.byDeviceId[payload.deviceId];
    },
  },
  extraReducers: builder => {
    builder.addCase(deviceForgotten, (state, {payload}) => {
      delete state.byDeviceId[payload.deviceId];
    });
  },
});

export const {firmwareJobStarted, firmwareJobChanged, firmwareJobDismissed} =
  firmwareJobsSlice.actions;
