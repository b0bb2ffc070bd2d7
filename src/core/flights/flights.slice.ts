import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Flight, IncompleteFlight} from '../../domain/flights/flight';

interface FlightsState {
  byId: Record<string, Flight>;
  /** Live tracks whose flight the user deleted, so that they are not saved again. */
  dismissedTrackIds: string[];
}

export type FlightChanges = Partial<
  Pick<
    IncompleteFlight,
    | 'name'
    | 'launchGroupId'
    | 'isLaunchGroupManual'
    | 'downloadState'
    | 'failureMessage'
  >
>;

const initialState: FlightsState = {byId: {}, dismissedTrackIds: []};

export const flightsSlice = createSlice({
  name: 'flights',
  initialState,
  reducers: {
    flightStored: (state, {payload}: PayloadAction<Flight>) => {
      state.byId[payload.id] = payload;
    },
    /** The payload holds the changes by flight id. */
    flightsChanged: (
      state,
      {payload}: PayloadAction<Record<string, FlightChanges>>,
    ) => {
      for (const [flightId, changes] of Object.entries(payload)) {
        Object.assign(state.byId[flightId] ?? {}, changes);
      }
    },
    flightRemoved: (state, {payload: flightId}: PayloadAction<string>) => {
      delete state.byId[flightId];
    },
    trackDismissed: (state, {payload: trackId}: PayloadAction<string>) => {
      state.dismissedTrackIds.push(trackId);
    },
  },
});

export const {flightStored, flightsChanged, flightRemoved, trackDismissed} =
  flightsSlice.actions;
