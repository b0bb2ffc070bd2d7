import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {BluetoothAvailability} from '../../domain/devices/bluetoothAvailability';
import type {DeviceStatus} from '../../domain/devices/deviceStatus';
import {deviceForgotten} from './devices.slice';

export type ConnectionState = 'disconnected' | 'connecting' | 'connected';

export interface ReceivedStatus extends DeviceStatus {
  /** Monotonic time: arrival minus delivery delay. */
  sentAtMs: number;
}

interface ConnectionsState {
  bluetooth: BluetoothAvailability;
  stateByDeviceId: Record<string, ConnectionState>;
  /** Kept after a disconnect, so that screens can show it with its age. */
  statusByDeviceId: Record<string, ReceivedStatus>;
}

const initialState: ConnectionsState = {
  bluetooth: 'unknown',
  stateByDeviceId: {},
  statusByDeviceId: {},
};

export const connectionsSlice = createSlice({
  name: 'connections',
  initialState,
  reducers: {
    bluetoothAvailabilityChanged: (
      state,
      action: PayloadAction<BluetoothAvailability>,
    ) => {
      state.bluetooth = action.payload;
    },
    connectionStateChanged: (
      state,
      action: PayloadAction<{deviceId: string; state: ConnectionState}>,
    ) => {
      state.stateByDeviceId[action.payload.deviceId] = action.payload.state;
    },
    statusReceived: (
      state,
      action: PayloadAction<{deviceId: string; status: ReceivedStatus}>,
    ) => {
      state.statusByDeviceId[action.payload.deviceId] = action.payload.status;
    },
  },
  extraReducers: builder => {
    builder.addCase(deviceForgotten, (state, {payload: {deviceId}}) => {
      delete state.stateByDeviceId[deviceId];
      delete state.statusByDeviceId[deviceId];
    });
  },
});

export const {
  bluetoothAvailabilityChanged,
  connectionStateChanged,
  statusReceived,
} = connectionsSlice.actions;
