import {createSelector} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import min from 'lodash/min';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import {supersedesLiveFlight} from '../../domain/flights/duplicateFlights';
import {
  type CompleteFlight,
  type Flight,
  isCompleteFlight,
  type Launch,
} from '../../domain/flights/flight';
import type {RootState} from '../rootReducer';

type FlightsRoot = Pick<RootState, 'flights'>;

const selectFlightsById = (state: FlightsRoot) => state.flights.byId;

export const selectFlight = (
  state: FlightsRoot,
  flightId: string,
): Flight | null => selectFlightsById(state)[flightId] ?? null;

export const selectCompleteFlight = (
  state: FlightsRoot,
  flightId: string,
): CompleteFlight | null => {
  const flight = selectFlight(state, flightId);
  return flight && isCompleteFlight(flight) ? flight : null;
};

/** Every stored flight, including those that `selectFlights` hides. */
export const selectStoredFlights = createSelector(selectFlightsById, byId =>
  Object.values(byId),
);

/** The flights to list: a live track is hidden once its on-board recording is downloaded. */
export const selectFlights = createSelector(selectStoredFlights, flights => {
  const trackerDownloads = flights.filter(
    ({kind, source}) => kind === 'tracker' && source.type === 'download',
  );
  return flights.filter(
    flight =>
      flight.source.type !== 'liveTrack' ||
      !trackerDownloads.some(other => supersedesLiveFlight(other, flight)),
  );
});

/** Newest first. Within a launch, altimeters come before trackers. */
export const selectLaunches = createSelector(
  selectFlights,
  (flights): Launch[] =>
    orderBy(
      Object.entries(
        groupBy(flights, flight => flight.launchGroupId ?? flight.id),
      ).map(([id, members]) => ({
        id,
        startedAt: min(members.map(flight => flight.startedAt)) ?? null,
        flights: sortBy(members, ['kind', 'startedAt', 'addedAt']),
      })),
      launch => launch.startedAt ?? launch.flights[0]?.addedAt,
      'desc',
    ),
);

export const selectLaunch = (
  state: FlightsRoot,
  launchId: string,
): Launch | null =>
  selectLaunches(state).find(({id}) => id === launchId) ?? null;

/** Returns the phone's copy, complete or not, of an entry in a device's flight list. */
export const selectFlightOfDeviceEntry = (
  state: FlightsRoot,
  deviceId: string,
  entry: {flightId: number; byteCount: number; crc32: number},
): Flight | null =>
  selectStoredFlights(state).find(
    flight =>
      flight.crc32 === entry.crc32 &&
      flight.byteCount === entry.byteCount &&
      (flight.source.type === 'download'
        ? flight.deviceId === deviceId &&
          flight.source.deviceFlightId === entry.flightId
        : flight.source.type === 'recovered'),
  ) ?? null;

export const selectImportProgress = (state: RootState) =>
  state.imports.progress;

export const selectImportResults = (state: RootState) => state.imports.results;
