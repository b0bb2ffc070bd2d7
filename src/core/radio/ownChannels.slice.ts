import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  isSameChannel,
  type RadioChannel,
} from '../../domain/radio/channelPlans';

interface OwnChannelsState {
  /** The channel that the user keeps each tracker and ground station on. Forget keeps it. */
  byDeviceId: Record<string, RadioChannel>;
  /** Ground stations that a scan or monitoring may have left on another channel. */
  needsRestoreByDeviceId: Record<string, true>;
}

const initialState: OwnChannelsState = {
  byDeviceId: {},
  needsRestoreByDeviceId: {},
};

type DeviceAction = PayloadAction<{deviceId: string}>;

export const ownChannelsSlice = createSlice({
  name: 'ownChannels',
  initialState,
  reducers: {
    ownChannelLearned: (
      state,
      action: PayloadAction<{deviceId: string; ownChannel: RadioChannel}>,
    ) => {
      const {deviceId, ownChannel} = action.payload;
      const knownChannel = state.byDeviceId[deviceId];
      if (!knownChannel || !isSameChannel(knownChannel, ownChannel)) {
        const {plan, channel} = ownChannel;
        state.byDeviceId[deviceId] = {plan, channel};
      }
    },
    ownChannelLeft: (state, {payload: {deviceId}}: DeviceAction) => {
      state.needsRestoreByDeviceId[deviceId] = true;
    },
    ownChannelRestored: (state, {payload: {deviceId}}: DeviceAction) => {
      delete state.needsRestoreByDeviceId[deviceId];
    },
  },
});

export const {ownChannelLearned, ownChannelLeft, ownChannelRestored} =
  ownChannelsSlice.actions;
