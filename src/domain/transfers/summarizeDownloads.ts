import findLast from 'lodash/findLast';
import sumBy from 'lodash/sumBy';
import {
  type Flight,
  type IncompleteFlight,
  isCompleteFlight,
} from '../flights/flight';
import {isDownloadActive} from './downloadRules';
import {estimateRemainingMs, type TransferProgress} from './transferProgress';

export interface DownloadSummary {
  /** The flight that is downloading, or else the first unfinished one. Null when all are complete. */
  currentFlight: IncompleteFlight | null;
  completeCount: number;
  flightCount: number;
  receivedByteCount: number;
  totalByteCount: number;
  /** Covers the running and queued flights. Null until a rate is known. */
  remainingMs: number | null;
}

export const summarizeDownloads = (
  flights: Flight[],
  progressById: Record<string, TransferProgress>,
): DownloadSummary => {
  const getReceivedByteCount = (flight: Flight) =>
    isCompleteFlight(flight)
      ? flight.byteCount
      : (progressById[flight.id]?.byteCount ?? 0);
  const unfinishedFlights = flights.filter(flight => !isCompleteFlight(flight));
  const activeFlights = unfinishedFlights.filter(isDownloadActive);
  // A flight that has just started has no rate yet, so the one before it stands in.
  const bytesPerS = findLast(
    flights.map(({id}) => progressById[id]?.bytesPerS),
    rate => typeof rate === 'number',
  );
  return {
    currentFlight:
      activeFlights.find(
        ({downloadState}) => downloadState === 'downloading',
      ) ??
      activeFlights[0] ??
      unfinishedFlights[0] ??
      null,
    completeCount: flights.length - unfinishedFlights.length,
    flightCount: flights.length,
    receivedByteCount: sumBy(flights, getReceivedByteCount),
    totalByteCount: sumBy(flights, 'byteCount'),
    remainingMs: estimateRemainingMs(
      sumBy(
        activeFlights,
        flight => flight.byteCount - getReceivedByteCount(flight),
      ),
      bytesPerS ?? null,
    ),
  };
};
