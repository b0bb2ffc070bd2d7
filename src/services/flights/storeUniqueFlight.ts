import noop from 'lodash/noop';
import {
  isMoreDetailed,
  isSameRecordedFlight,
} from '../../domain/flights/duplicateFlights';
import {
  type CompleteFlight,
  isCompleteFlight,
} from '../../domain/flights/flight';
import type {Recording} from '../../domain/flights/recording';
import type {FlightIdentity, FlightIndex} from './FlightIndex';

/** Writes the recording to `samplesFile` and analyzes it. A failure leaves no file behind. */
export const writeFlight = async (
  index: FlightIndex,
  identity: FlightIdentity,
  recording: Recording,
  samplesFile: string,
): Promise<CompleteFlight> => {
  try {
    await index.files.writeRecording(samplesFile, recording);
    // Analyzing the stored values gives the same figures as an export of them.
    return await index.buildFlightFromFile(identity, samplesFile);
  } catch (error) {
    await index.files.deleteFiles(samplesFile).catch(noop);
    throw error;
  }
};

/**
 * Stores `flight` unless the phone already has it. A stored copy that is
 * damaged or less detailed is replaced, and keeps its name and launch.
 */
export const storeUniqueFlight = async (
  index: FlightIndex,
  flight: CompleteFlight,
): Promise<{flightId: string; isDuplicate: boolean}> => {
  const stored = index.flights
    .filter(isCompleteFlight)
    .find(other => isSameRecordedFlight(other, flight));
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
    const {id, name, addedAt, launchGroupId, isLaunchGroupManual} = stored;
    await index.storeFlight({
      ...flight,
      id,
      name,
      addedAt,
      launchGroupId,
      isLaunchGroupManual,
    });
  }
  return {flightId: stored.id, isDuplicate};
};
