import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RadioChannel} from '../../domain/radio/channelPlans';
import type {
  TrackerSource,
  TrackerState,
} from '../../domain/tracking/trackerState';

interface TracksState extends Record<
  TrackerSource,
  Record<number, TrackerState>
> {
  monitoredChannel: RadioChannel | null;
  /** True while packets wait in memory because a write to a track file failed. */
  hasUnsavedPackets: boolean;
}

const initialState: TracksState = {
  real: {},
  simulated: {},
  monitored: {},
  monitoredChannel: null,
  hasUnsavedPackets: false,
};

/** The latest state of each tracker, by source and serial. The track files restore it. */
export const tracksSlice = createSlice({
  name: 'tracks',
  initialState,
  reducers: {
    trackersUpdated: (state, action: PayloadAction<TrackerState[]>) => {
      for (const tracker of action.payload) {
        state[tracker.source][tracker.serial] = tracker;
      }
    },
    monitoredChannelChanged: (
      state,
      action: PayloadAction<RadioChannel | null>,
    ) => {
      state.monitoredChannel = action.payload;
      state.monitored = {};
    },
    trackWriteStatusChanged: (
      state,
      action: PayloadAction<{hasUnsavedPackets: boolean}>,
    ) => {
      state.hasUnsavedPackets = action.payload.hasUnsavedPackets;
    },
  },
});

export const {
  trackersUpdated,
  monitoredChannelChanged,
  trackWriteStatusChanged,
} = tracksSlice.actions;
