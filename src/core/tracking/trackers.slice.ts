import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getTrackerId} from '../../domain/devices/device';
import type {TrackSummary} from '../../domain/tracking/track';
import {deviceForgotten} from '../devices/devices.slice';

interface TrackersState {
  followedSerial: number | null;
  /** True while the followed tracker is only the first one heard, which may be another flyer's, or has been forgotten. */
  isFollowedByDefault: boolean;
  /** Trackers that the user has followed or connected to. Forget does not remove them. */
  ownSerials: number[];
  /** Unix time in milliseconds at which the user marked the tracker as recovered. */
  recoveredAtBySerial: Record<number, number>;
  summariesByTrackId: Record<string, TrackSummary>;
}

const initialState: TrackersState = {
  followedSerial: null,
  isFollowedByDefault: false,
  ownSerials: [],
  recoveredAtBySerial: {},
  summariesByTrackId: {},
};

type SerialAction = PayloadAction<{serial: number}>;

const addOwnSerial = ({ownSerials}: TrackersState, serial: number): void => {
  if (!ownSerials.includes(serial)) {
    ownSerials.push(serial);
  }
};

export const trackersSlice = createSlice({
  name: 'trackers',
  initialState,
  reducers: {
    trackerFollowed: (state, {payload: {serial}}: SerialAction) => {
      addOwnSerial(state, serial);
      state.followedSerial = serial;
      state.isFollowedByDefault = false;
    },
    trackerFollowedByDefault: (state, {payload: {serial}}: SerialAction) => {
      addOwnSerial(state, serial);
      state.followedSerial = serial;
      state.isFollowedByDefault = true;
    },
    trackerConnected: (state, {payload: {serial}}: SerialAction) => {
      addOwnSerial(state, serial);
      state.followedSerial ??= serial;
      state.isFollowedByDefault &&= state.followedSerial !== serial;
    },
    trackerRecovered: (
      state,
      action: PayloadAction<{serial: number; recoveredAt: number}>,
    ) => {
      const {serial, recoveredAt} = action.payload;
      state.recoveredAtBySerial[serial] = recoveredAt;
    },
    trackerReturnedToUse: (state, {payload: {serial}}: SerialAction) => {
      delete state.recoveredAtBySerial[serial];
    },
    trackIndexed: (state, {payload: summary}: PayloadAction<TrackSummary>) => {
      state.summariesByTrackId[summary.trackId] = summary;
    },
    trackRemoved: (state, action: PayloadAction<{trackId: string}>) => {
      delete state.summariesByTrackId[action.payload.trackId];
    },
  },
  extraReducers: builder => {
    builder.addCase(deviceForgotten, (state, {payload: {deviceId}}) => {
      const serial = state.followedSerial;
      state.isFollowedByDefault ||=
        serial !== null && deviceId === getTrackerId(serial);
    });
  },
});

export const {
  trackerFollowed,
  trackerFollowedByDefault,
  trackerConnected,
  trackerRecovered,
  trackerReturnedToUse,
  trackIndexed,
  trackRemoved,
} = trackersSlice.actions;
