import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  type Device,
  type DeviceIdentity,
  getDeviceId,
} from '../../domain/devices/device';

interface DevicesState {
  byId: Record<string, Device>;
}

const initialState: DevicesState = {byId: {}};

type DeviceChanges = Partial<
  Pick<Device, 'lastSeenAt' | 'batteryType' | 'shouldAutoConnect'>
>;

export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    deviceIdentified: (
      state,
      action: PayloadAction<
        DeviceIdentity & Pick<Device, 'bluetoothId' | 'lastSeenAt' | 'lastRssi'>
      >,
    ) => {
      const id = getDeviceId(action.payload);
      state.byId[id] = {
        ...action.payload,
        id,
        batteryType: state.byId[id]?.batteryType ?? null,
        shouldAutoConnect: true,
      };
    },
    deviceChanged: (
      state,
      action: PayloadAction<{deviceId: string; changes: DeviceChanges}>,
    ) => {
      const device = state.byId[action.payload.deviceId];
      if (device) {
        Object.assign(device, action.payload.changes);
      }
    },
    deviceForgotten: (state, action: PayloadAction<{deviceId: string}>) => {
      delete state.byId[action.payload.deviceId];
    },
  },
});

export const {deviceIdentified, deviceChanged, deviceForgotten} =
  devicesSlice.actions;
