import noop from 'lodash/noop';
import type {FileStore} from '../../platform/FileStore';
import {
  DELETION_MARKER_EXTENSION,
  FLIGHTS_DIRECTORY,
  OVERVIEW_EXTENSION,
  RECORDING_EXTENSION,
} from './FlightFiles';
import type {FlightIndex} from './FlightIndex';
import {storeUniqueFlight} from './storeUniqueFlight';

const RECOVERED_FLIGHT_NAME = 'Recovered flight';

/** True for a truncated file or an invalid header, and false after a read error. */
const isIncompleteRecording = (index: FlightIndex, path: string) =>
  index.files.openRecording(path).then(
    () => false,
    (error: unknown) => error instanceof RangeError,
  );

/** Finishes the deletions that an app kill interrupted. */
export const finishDeletions = async (
  index: FlightIndex,
  fileStore: FileStore,
): Promise<void> => {
  for (const name of await fileStore.listDirectory(FLIGHTS_DIRECTORY)) {
    if (name.endsWith(DELETION_MARKER_EXTENSION)) {
      await index.removeFlight(
        `${FLIGHTS_DIRECTORY}/${name.slice(0, -DELETION_MARKER_EXTENSION.length)}`,
      );
    }
  }
};

/** Deletes the files that no flight refers to, except complete recordings, whose paths it returns. */
export const deleteOrphanedFiles = async (
  index: FlightIndex,
  fileStore: FileStore,
): Promise<string[]> => {
  const knownPaths = new Set(
    index.flights.flatMap(({samplesFile}) => [
      samplesFile,
      samplesFile + OVERVIEW_EXTENSION,
    ]),
  );
  const recordingPaths: string[] = [];
  for (const name of await fileStore.listDirectory(FLIGHTS_DIRECTORY)) {
    const path = `${FLIGHTS_DIRECTORY}/${name}`;
    // A marker that is still there belongs to a deletion that could not be saved.
    if (knownPaths.has(path) || path.endsWith(DELETION_MARKER_EXTENSION)) {
      continue;
    }
    if (
      path.endsWith(RECORDING_EXTENSION) &&
      !(await isIncompleteRecording(index, path))
    ) {
      recordingPaths.push(path);
    } else {
      await fileStore.deletePath(path);
    }
  }
  return recordingPaths;
};

const recoverRecording = async (index: FlightIndex, path: string) => {
  const identity = index.createIdentity(RECOVERED_FLIGHT_NAME, {
    type: 'recovered',
  });
  const flight = await index.buildFlightFromFile(identity, path);
  await storeUniqueFlight(index, flight);
};

/** Lists complete recordings that have no metadata. One that cannot be read is kept for a later release. */
export const recoverRecordings = async (
  index: FlightIndex,
  paths: string[],
): Promise<void> => {
  for (const path of paths) {
    await recoverRecording(index, path).catch(noop);
  }
};
