import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {deviceForgotten} from '../devices/devices.slice';
import {armRequested} from '../flightComputer/arming.slice';

interface RocketState {
  /** A device without an entry is in the rocket while it is the open device or the followed tracker. */
  isInRocketByDeviceId: Record<string, boolean>;
}

const initialState: RocketState = {isInRocketByDeviceId: {}};

export const rocketSlice = createSlice({
  name: 'rocket',
  initialState,
  reducers: {
    rocketDevicesChosen: (
      state,
      action: PayloadAction<Record<string, boolean>>,
    ) => {
      Object.assign(state.isInRocketByDeviceId, action.payload);
    },
    verdictRequested: (
      state,
      {payload: {deviceId}}: PayloadAction<{deviceId: string}>,
    ) => {
      state.isInRocketByDeviceId[deviceId] ??= true;
    },
  },
  extraReducers: builder => {
    builder
      // An armed computer must still count when the verdict is asked for from another page.
      .addCase(armRequested, (state, {payload: {deviceId}}) => {
        state.isInRocketByDeviceId[deviceId] = true;
      })
      .addCase(deviceForgotten, (state, {payload: {deviceId}}) => {
        delete state.isInRocketByDeviceId[deviceId];
      });
  },
});

export const {rocketDevicesChosen, verdictRequested} = rocketSlice.actions;
