import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PhonePosition} from '../../domain/phonePosition';
import type {PermissionStatus} from '../../platform/PlatformAdapters';

export interface ReceivedPhonePosition extends PhonePosition {
  /** Monotonic time. */
  receivedAtMs: number;
}

interface PhoneState {
  locationPermission: PermissionStatus;
  /** True while location services are off or give no position. */
  isLocationUnavailable: boolean;
  position: ReceivedPhonePosition | null;
}

const initialState: PhoneState = {
  locationPermission: 'undetermined',
  isLocationUnavailable: false,
  position: null,
};

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    locationPermissionChanged: (
      state,
      action: PayloadAction<PermissionStatus>,
    ) => {
      state.locationPermission = action.payload;
      if (action.payload !== 'granted') {
        state.position = null;
      }
    },
    phonePositionReceived: (
      state,
      action: PayloadAction<ReceivedPhonePosition>,
    ) => {
      state.position = action.payload;
      state.isLocationUnavailable = false;
    },
    locationBecameUnavailable: state => {
      state.isLocationUnavailable = true;
    },
  },
});

export const {
  locationPermissionChanged,
  phonePositionReceived,
  locationBecameUnavailable,
} = phoneSlice.actions;
