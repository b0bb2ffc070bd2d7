import minBy from 'lodash/minBy';
import {getClockMismatch} from '../../formats/import/blueRavenClock';
import type {FlightLog, HighRateLog} from '../../formats/import/flightLog';
import {mergeHighRateLog} from '../../formats/import/mergeHighRateLog';
import type {PickedFile} from '../../platform/PlatformAdapters';
import {UserFacingError} from '../../utils/errors';
import {toUserFacingError} from './flightErrors';
import {type ImportAdapters, readPickedFile} from './readPickedFile';

/** A refused file has an `error`; a high-rate log has the `lowRateFile` into which it was merged. */
export interface ReadFile {
  fileName: string;
  log?: FlightLog;
  error?: UserFacingError;
  lowRateFile?: ReadFile;
}

const mergeIntoLowRateFile = async (
  {clock, samples}: HighRateLog,
  files: ReadFile[],
): Promise<ReadFile> => {
  const lowRateFile = minBy(
    files,
    ({log}) => log?.lowRateClock && getClockMismatch(log.lowRateClock, clock),
  );
  if (!lowRateFile?.log?.recording) {
    throw new UserFacingError(
      'This is a high-rate log, which has no altitude. Pick it together with the low-rate log of the same flight.',
    );
  }
  const {log} = lowRateFile;
  log.recording = await mergeHighRateLog(lowRateFile.log.recording, samples);
  return lowRateFile;
};

/** Reads every file, and merges each Blue Raven high-rate log into its low-rate log. Never rejects. */
export const readPickedFiles = async (
  adapters: ImportAdapters,
  pickedFiles: PickedFile[],
  onProgress?: (fileIndex: number, ratio: number) => void,
): Promise<ReadFile[]> => {
  const files: ReadFile[] = [];
  for (const [fileIndex, picked] of pickedFiles.entries()) {
    const fileName = picked.name;
    onProgress?.(fileIndex, 0);
    files.push(
      await readPickedFile(adapters, picked, ratio =>
        onProgress?.(fileIndex, ratio),
      ).then(
        log => ({fileName, log}),
        (error: unknown) => ({fileName, error: toUserFacingError(error)}),
      ),
    );
  }
  for (const file of files) {
    if (file.log?.highRateLog) {
      try {
        file.lowRateFile = await mergeIntoLowRateFile(
          file.log.highRateLog,
          files,
        );
      } catch (error) {
        file.error = toUserFacingError(error);
      }
      delete file.log;
    }
  }
  return files;
};
