import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import type {ArmRequest} from '../../domain/flightComputer/armingState';
import type {ArmingReport} from '../../domain/flightComputer/liveSample';
import {deviceForgotten} from '../devices/devices.slice';

/** Every change of this slice reaches the screen at once. */
interface ArmingSliceState {
  /** An entry is removed when the samples expire or the link drops. */
  reportByDeviceId: Record<string, ArmingReport>;
  armRequestByDeviceId: Record<string, ArmRequest>;
  /** The channels of a Disarm command that is not overdue yet, and so raises no alert. */
  awaitedDisarmByDeviceId: Record<string, {channelIndexes: number[]}>;
}

const initialState: ArmingSliceState = {
  reportByDeviceId: {},
  armRequestByDeviceId: {},
  awaitedDisarmByDeviceId: {},
};

type DeviceAction<Fields = unknown> = PayloadAction<
  {deviceId: string} & Fields
>;
type ChannelsAction<Fields = unknown> = DeviceAction<
  {channelIndexes: number[]} & Fields
>;
type FailureAction = DeviceAction<{failureMessage: string | null}>;

/** Removes `channelIndexes` from a device's entry, and the entry once it has none left. */
export const removeChannels = (
  entries: Record<string, {channelIndexes: number[]}>,
  {deviceId, channelIndexes}: {deviceId: string; channelIndexes: number[]},
): void => {
  const entry = entries[deviceId];
  if (entry) {
    entry.channelIndexes = difference(entry.channelIndexes, channelIndexes);
    if (entry.channelIndexes.length === 0) {
      delete entries[deviceId];
    }
  }
};

export const armingSlice = createSlice({
  name: 'arming',
  initialState,
  reducers: {
    reportChanged: (state, {payload}: DeviceAction<{report: ArmingReport}>) => {
      state.reportByDeviceId[payload.deviceId] = payload.report;
    },
    reportExpired: (state, {payload}: DeviceAction) => {
      delete state.reportByDeviceId[payload.deviceId];
    },
    armRequested: (state, {payload}: ChannelsAction) => {
      state.armRequestByDeviceId[payload.deviceId] = {
        channelIndexes: payload.channelIndexes,
        status: 'pending',
        failureMessage: null,
      };
    },
    armConfirmed: (state, {payload}: ChannelsAction) => {
      removeChannels(state.armRequestByDeviceId, payload);
    },
    armFailed: (state, {payload}: FailureAction) => {
      const request = state.armRequestByDeviceId[payload.deviceId];
      if (request) {
        request.status = 'unconfirmed';
        request.failureMessage ??= payload.failureMessage;
      }
    },
    armAlertDismissed: (state, {payload: {deviceId}}: DeviceAction) => {
      if (state.armRequestByDeviceId[deviceId]?.status === 'unconfirmed') {
        delete state.armRequestByDeviceId[deviceId];
      }
    },
    disarmRequested: (
      state,
      {payload}: ChannelsAction<{deviceName: string}>,
    ) => {
      removeChannels(state.armRequestByDeviceId, payload);
      state.awaitedDisarmByDeviceId[payload.deviceId] = {
        channelIndexes: payload.channelIndexes,
      };
    },
    disarmConfirmed: (state, {payload}: ChannelsAction) => {
      removeChannels(state.awaitedDisarmByDeviceId, payload);
    },
    disarmFailed: (state, {payload}: FailureAction) => {
      delete state.awaitedDisarmByDeviceId[payload.deviceId];
    },
  },
  extraReducers: builder => {
    builder.addCase(deviceForgotten, (state, {payload: {deviceId}}) => {
      delete state.armRequestByDeviceId[deviceId];
    });
  },
});

export const {
  reportChanged,
  reportExpired,
  armRequested,
  armConfirmed,
  armFailed,
  armAlertDismissed,
  disarmRequested,
  disarmConfirmed,
  disarmFailed,
} = armingSlice.actions;
