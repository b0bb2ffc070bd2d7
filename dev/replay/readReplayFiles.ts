import {readFileSync, statSync} from 'node:fs';
import {basename} from 'node:path';
import type {Recording} from '../../src/domain/flights/recording';
import type {TrackerLog} from '../../src/formats/tracks/trackerLog';
import type {PickedFile} from '../../src/platform/PlatformAdapters';
import {readPickedFiles} from '../../src/services/flights/readPickedFiles';
import {UserFacingError} from '../../src/utils/errors';
import type {AppHarness} from '../harness/AppHarness';

/** Virtual time. */
const READ_TIMEOUT_MS = 4 * 60 * 60_000;

export interface AltimeterLog {
  fileName: string;
  recording: Recording;
}

/** Reads synchronously, because virtual time would run on during a real read. */
const pickFile = (harness: AppHarness, filePath: string): PickedFile => ({
  name: filePath,
  byteCount: statSync(filePath).size,
  copyTo: path =>
    harness.services.adapters.fileStore.writeBytes(
      path,
      readFileSync(filePath),
    ),
});

/** Reads the files as the app's import does. Rejects with UserFacingError for the first refused file. */
export const readReplayFiles = async (
  harness: AppHarness,
  filePaths: string[],
): Promise<{altimeterLogs: AltimeterLog[]; trackerLogs: TrackerLog[]}> => {
  const pickedFiles = filePaths.map(filePath => pickFile(harness, filePath));
  const files = await harness.waitForResult(
    readPickedFiles(harness.services.adapters, pickedFiles),
    READ_TIMEOUT_MS,
  );
  const refused = files.find(({error}) => error);
  if (refused) {
    throw new UserFacingError(
      `${basename(refused.fileName)}: ${refused.error?.message}`,
    );
  }
  return {
    altimeterLogs: files.flatMap(({fileName, log}) =>
      log?.recording ? [{fileName, recording: log.recording}] : [],
    ),
    trackerLogs: files.flatMap(({log}) => log?.trackerLogs ?? []),
  };
};
