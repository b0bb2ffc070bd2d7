import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import type {TransferProgress} from '../../domain/transfers/transferProgress';
import type {FlightListEntry} from '../../protocol/messages';

export type DeviceFlightList =
  | {state: 'loaded'; entries: FlightListEntry[]}
  | {state: 'failed'; errorMessage: string};

interface DownloadsState {
  /** A connected device has no entry while its list is first being read. */
  listByDeviceId: Record<string, DeviceFlightList>;
  /** The flights queued since the queue was last idle, in download order. */
  batchFlightIds: string[];
  /** By flight id for a download, and by device id for a firmware update. */
  progressById: Record<string, TransferProgress>;
}

const initialState: DownloadsState = {
  listByDeviceId: {},
  batchFlightIds: [],
  progressById: {},
};

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    flightListRead: (
      state,
      {payload}: PayloadAction<{deviceId: string; list: DeviceFlightList}>,
    ) => {
      state.listByDeviceId[payload.deviceId] = payload.list;
    },
    flightListCleared: (
      state,
      {payload}: PayloadAction<{deviceId: string}>,
    ) => {
      delete state.listByDeviceId[payload.deviceId];
    },
    downloadsQueued: (
      state,
      {payload}: PayloadAction<{flightIds: string[]; isNewBatch: boolean}>,
    ) => {
      const {flightIds, isNewBatch} = payload;
      const earlierIds = isNewBatch ? [] : state.batchFlightIds;
      state.batchFlightIds = [
        ...difference(earlierIds, flightIds),
        ...flightIds,
      ];
    },
    transferProgressed: (
      state,
      {payload}: PayloadAction<{id: string; progress: TransferProgress}>,
    ) => {
      state.progressById[payload.id] = payload.progress;
    },
  },
});

export const {
  flightListRead,
  flightListCleared,
  downloadsQueued,
  transferProgressed,
} = downloadsSlice.actions;
