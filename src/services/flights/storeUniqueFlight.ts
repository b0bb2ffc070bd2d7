import pick from 'lodash/pick';
import {
  isMoreDetailed,
  isSameRecordedFlight,
} from '../../domain/flights/duplicateFlights';
import {
  type CompleteFlight,
  isCompleteFlight,
} from '../../domain/flights/flight';
import type {FlightIndex} from './FlightIndex';

const findStoredCopies = (index: FlightIndex, flight: CompleteFlight) =>
  index.flights
    .filter(isCompleteFlight)
    .filter(other => isSameRecordedFlight(other, flight));

/** Returns the fields that a flight takes over from the copy that it replaces. */
const pickRetainedFields = (stored: CompleteFlight) =>
  pick(stored, 'name', 'addedAt', 'launchGroupId', 'isLaunchGroupManual');

/**
 * Stores `flight` unless the phone already has it. A stored copy that is
 * damaged or less detailed is replaced, and keeps its name and launch.
 */
export const storeUniqueFlight = async (
  index: FlightIndex,
  flight: CompleteFlight,
): Promise<{flightId: string; isDuplicate: boolean}> => {
  const [stored] = findStoredCopies(index, flight);
  if (stored === undefined) {
    await index.storeFlight(flight);
    return {flightId: flight.id, isDuplicate: false};
  }

  const isDuplicate =
    !isMoreDetailed(flight, stored) &&
    (await index.files.openVerifiedRecording(stored).then(
      () => true,
      () => false,
    ));
  if (isDuplicate) {
    await index.files.deleteFiles(flight.samplesFile);
  } else {
    await index.storeFlight({
      ...flight,
      ...pickRetainedFields(stored),
      id: stored.id,
    });
  }
  return {flightId: stored.id, isDuplicate};
};

/**
 * Stores a downloaded flight. It replaces an imported or recovered copy,
 * because only the device's own bytes match the entry in its flight list.
 */
export const storeDownloadedFlight = (
  index: FlightIndex,
  flight: CompleteFlight,
): Promise<void> => {
  const copy = findStoredCopies(index, flight).find(
    ({source}) => source.type === 'import' || source.type === 'recovered',
  );
  return copy
    ? index.storeFlight({...flight, ...pickRetainedFields(copy)}, copy.id)
    : index.storeFlight(flight);
};
