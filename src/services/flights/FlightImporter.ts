import {
  importFinished,
  importProgressed,
} from '../../core/flights/imports.slice';
import {createRecordingFromTrack} from '../../domain/flights/createRecordingFromTrack';
import {normalizeFlightName} from '../../domain/flights/flight';
import type {ImportResult} from '../../domain/flights/importResult';
import type {Recording} from '../../domain/flights/recording';
import type {FlightLog} from '../../formats/import/flightLog';
import {splitLogIntoFlights} from '../../formats/tracks/splitLogIntoFlights';
import type {PickedFile} from '../../platform/PlatformAdapters';
import {UserFacingError} from '../../utils/errors';
import type {ServiceContext} from '../ServiceContext';
import {toUserFacingError} from './flightErrors';
import {createSamplesPath} from './FlightFiles';
import type {FlightIndex} from './FlightIndex';
import {type ReadFile, readPickedFiles} from './readPickedFiles';
import {storeUniqueFlight} from './storeUniqueFlight';

/** The share of the progress bar that reading takes; storing takes the rest. */
const READING_SHARE = 0.85;
const PROGRESS_STEP_COUNT = 100;

const listRecordings = async (log: FlightLog): Promise<Recording[]> => {
  if (log.recording) {
    return [log.recording];
  }
  const recordings: Recording[] = [];
  for (const trackerLog of log.trackerLogs) {
    const deviceName = normalizeFlightName(trackerLog.trackerName);
    for (const track of await splitLogIntoFlights(trackerLog)) {
      const recording = createRecordingFromTrack(track, {
        deviceSerial: null,
        deviceName,
      });
      if (recording) {
        recordings.push(recording);
      }
    }
  }
  if (recordings.length === 0) {
    throw new UserFacingError(
      'This log holds no flight: no tracker in it lifts off.',
    );
  }
  return recordings;
};

const getFlightName = (fileName: string): string =>
  normalizeFlightName(fileName.replace(/\.(csv|tsv|txt|zip)$/i, '')) ||
  'Imported flight';

/** Imports flight logs, and publishes the progress and the results in the `imports` slice. */
export class FlightImporter {
  private lastImport: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: ServiceContext,
    private readonly index: FlightIndex,
  ) {}

  /** Resolves with no results when the user cancels. Never rejects. */
  async pickAndImportFiles(): Promise<ImportResult[]> {
    try {
      const files = await this.context.adapters.filePicker.pickFiles();
      return files.length === 0 ? [] : await this.importFiles(files);
    } catch {
      return this.publishResults([
        {
          fileName: 'Files',
          outcome: 'refused',
          message: 'The file picker could not be opened. Try again.',
        },
      ]);
    }
  }

  /** Resolves with one result per file, after any import that is still running. Never rejects. */
  importFiles(files: PickedFile[]): Promise<ImportResult[]> {
    const results = this.lastImport.then(() => this.runImport(files));
    this.lastImport = results;
    return results;
  }

  private async runImport(pickedFiles: PickedFile[]): Promise<ImportResult[]> {
    const fileCount = pickedFiles.length;
    const files = await readPickedFiles(
      this.context.adapters,
      pickedFiles,
      (fileIndex, ratio) =>
        this.publishProgress(
          pickedFiles,
          fileIndex,
          (READING_SHARE * (fileIndex + ratio)) / fileCount,
        ),
    );

    const results = new Map<ReadFile, ImportResult>();
    for (const [fileIndex, file] of files.entries()) {
      this.publishProgress(
        pickedFiles,
        fileIndex,
        READING_SHARE + ((1 - READING_SHARE) * fileIndex) / fileCount,
      );
      const {fileName, log, error} = file;
      if (log) {
        results.set(file, await this.storeLog(fileName, log));
      } else if (error) {
        results.set(file, {
          fileName,
          outcome: 'refused',
          message: error.message,
        });
      }
    }
    return this.publishResults(
      files.flatMap(file => {
        const result = results.get(file.lowRateFile ?? file);
        return result ? [{...result, fileName: file.fileName}] : [];
      }),
    );
  }

  private async storeLog(
    fileName: string,
    log: FlightLog,
  ): Promise<ImportResult> {
    try {
      const stored = [];
      for (const recording of await listRecordings(log)) {
        stored.push(
          await this.storeRecording(
            recording,
            log.flightName ?? getFlightName(fileName),
          ),
        );
      }
      return {
        fileName,
        outcome: stored.every(({isDuplicate}) => isDuplicate)
          ? 'duplicate'
          : 'imported',
        flightIds: stored.map(({flightId}) => flightId),
      };
    } catch (error) {
      return {
        fileName,
        outcome: 'refused',
        message: toUserFacingError(error).message,
      };
    }
  }

  private storeRecording(recording: Recording, name: string) {
    const {index} = this;
    return index.runExclusively(async () => {
      const identity = index.createIdentity(name, {type: 'import'});
      return storeUniqueFlight(
        index,
        await index.writeFlight(identity, recording, createSamplesPath()),
      );
    });
  }

  private publishProgress(
    files: PickedFile[],
    fileIndex: number,
    ratio: number,
  ): void {
    const {store} = this.context;
    const completedRatio =
      Math.floor(ratio * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
    const {progress} = store.getState().imports;
    if (
      progress?.completedRatio !== completedRatio ||
      progress.fileIndex !== fileIndex
    ) {
      store.dispatch(
        importProgressed({
          fileName: files[fileIndex]?.name ?? '',
          fileIndex,
          fileCount: files.length,
          completedRatio,
        }),
      );
    }
  }

  private publishResults(results: ImportResult[]): ImportResult[] {
    this.context.store.dispatch(importFinished(results));
    return results;
  }
}
