import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Flight, IncompleteFlight} from '../../domain/flights/flight';

interface FlightsState {
  byId: Record<string, Flight>;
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

const initialState: FlightsState = {byId: {}};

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
  },
});

export const {flightStored, flightsChanged, flightRemoved} =
  flightsSlice.actions;
