import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  LastSeenArming,
  UnconfirmedDisarm,
} from '../../domain/flightComputer/armingState';
import {deviceForgotten, deviceIdentified} from '../devices/devices.slice';
import {getDeviceId} from '../../domain/devices/device';
import {
  armRequested,
  disarmConfirmed,
  disarmFailed,
  disarmRequested,
  removeChannels,
  reportChanged,
} from './arming.slice';

/** The arming state that survives an app kill. */
interface ArmingHistoryState {
  lastSeenByDeviceId: Record<string, LastSeenArming>;
  disarmByDeviceId: Record<string, UnconfirmedDisarm>;
}

const initialState: ArmingHistoryState = {
  lastSeenByDeviceId: {},
  disarmByDeviceId: {},
};

const updateDisarm = (
  state: ArmingHistoryState,
  deviceId: string,
  changes: Partial<UnconfirmedDisarm>,
): void => {
  const disarm = state.disarmByDeviceId[deviceId];
  if (disarm) {
    Object.assign(disarm, changes);
  }
};

export const armingHistorySlice = createSlice({
  name: 'armingHistory',
  initialState,
  reducers: {
    lastSeenRecorded: (
      state,
      {payload}: PayloadAction<{deviceId: string; lastSeen: LastSeenArming}>,
    ) => {
      state.lastSeenByDeviceId[payload.deviceId] = payload.lastSeen;
    },
    switchOffAcknowledged: (
      state,
      {payload}: PayloadAction<{deviceId: string}>,
    ) => updateDisarm(state, payload.deviceId, {isSwitchedOff: true}),
  },
  extraReducers: builder => {
    builder
      .addCase(armRequested, (state, {payload: {deviceId}}) => {
        const lastSeen = state.lastSeenByDeviceId[deviceId];
        if (lastSeen) {
          lastSeen.hasUnconfirmedArm = true;
        }
      })
      .addCase(disarmRequested, (state, {payload: {deviceId, ...disarm}}) => {
        state.disarmByDeviceId[deviceId] = {
          ...disarm,
          failureMessage: null,
          isSwitchedOff: false,
        };
      })
      .addCase(disarmConfirmed, (state, {payload}) =>
        removeChannels(state.disarmByDeviceId, payload),
      )
      .addCase(disarmFailed, (state, {payload: {deviceId, failureMessage}}) =>
        updateDisarm(state, deviceId, {failureMessage}),
      )
      .addCase(reportChanged, (state, {payload: {deviceId}}) =>
        updateDisarm(state, deviceId, {isSwitchedOff: false}),
      )
      .addCase(deviceIdentified, (state, {payload: identity}) => {
        const deviceId = getDeviceId(identity);
        // Recovery mode switches the outputs off and sends no sample to say so.
        if (identity.isInRecoveryMode) {
          delete state.lastSeenByDeviceId[deviceId];
          delete state.disarmByDeviceId[deviceId];
        } else {
          updateDisarm(state, deviceId, {isSwitchedOff: false});
        }
      })
      .addCase(deviceForgotten, (state, {payload: {deviceId}}) => {
        delete state.lastSeenByDeviceId[deviceId];
      });
  },
});

export const {lastSeenRecorded, switchOffAcknowledged} =
  armingHistorySlice.actions;
