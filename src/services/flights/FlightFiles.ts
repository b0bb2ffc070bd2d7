import noop from 'lodash/noop';
import {v4 as createUuid} from 'uuid';
import {createOverview} from '../../domain/flights/createOverview';
import type {Flight} from '../../domain/flights/flight';
import type {Recording} from '../../domain/flights/recording';
import type {ByteSource} from '../../formats/ByteSource';
import {
  decodeRecording,
  encodeRecording,
} from '../../formats/recording/recordingCodec';
import {
  RecordingFile,
  writeRecording,
} from '../../formats/recording/RecordingFile';
import {DOCUMENTS_DIRECTORY, type FileStore} from '../../platform/FileStore';
import {computeCrc32} from '../../utils/binary/computeCrc32';
import {UserFacingError} from '../../utils/errors';
import {forEachBlock} from '../../utils/forEachBlock';
import {yieldToEventLoop} from '../../utils/yieldToEventLoop';
import {openFileSource} from '../tracking/openFileSource';
import {ChecksumMismatchError} from './flightErrors';

export const FLIGHTS_DIRECTORY = `${DOCUMENTS_DIRECTORY}/flights`;
export const RECORDING_EXTENSION = '.recording';
/** A recording made from a track file, which remains the original. */
export const TRACK_COPY_EXTENSION = '.trackcopy';
export const OVERVIEW_EXTENSION = '.overview';
/** An empty file beside a recording whose deletion has begun. */
export const DELETION_MARKER_EXTENSION = '.deleted';

const CRC_BLOCK_BYTE_COUNT = 64 * 1024;

export type StoredRecording = Pick<
  Flight,
  'samplesFile' | 'byteCount' | 'crc32'
>;

export const createSamplesPath = (extension = RECORDING_EXTENSION): string =>
  `${FLIGHTS_DIRECTORY}/${createUuid()}${extension}`;

/** A flight's two files: the recording, and its overview, which can always be rebuilt. */
export class FlightFiles {
  constructor(private readonly fileStore: FileStore) {}

  async openRecording(samplesFile: string): Promise<RecordingFile> {
    return RecordingFile.open(await this.openSource(samplesFile));
  }

  /** Rejects with ChecksumMismatchError unless the file has the expected size and CRC-32. */
  async openVerifiedRecording(
    expected: StoredRecording,
  ): Promise<RecordingFile> {
    const {byteCount, crc32} = await this.measureRecording(
      expected.samplesFile,
    );
    if (byteCount !== expected.byteCount || crc32 !== expected.crc32) {
      throw new ChecksumMismatchError();
    }
    return this.openRecording(expected.samplesFile);
  }

  async measureRecording(samplesFile: string): Promise<StoredRecording> {
    const source = await this.openSource(samplesFile);
    let crc32 = 0;
    await forEachBlock(
      source.byteCount,
      CRC_BLOCK_BYTE_COUNT,
      async (start, end) => {
        crc32 = computeCrc32(await source.readBytes(start, end - start), crc32);
      },
    );
    return {samplesFile, byteCount: source.byteCount, crc32};
  }

  writeRecording(samplesFile: string, recording: Recording): Promise<void> {
    return writeRecording(recording, bytes =>
      this.fileStore.appendBytes(samplesFile, bytes),
    );
  }

  /** A failed write is ignored, because `readOverview` rebuilds the file. */
  async storeOverview(
    samplesFile: string,
    recording: Recording,
  ): Promise<Recording> {
    const overview = await createOverview(recording);
    await yieldToEventLoop();
    await this.fileStore
      .writeBytes(samplesFile + OVERVIEW_EXTENSION, encodeRecording(overview))
      .catch(noop);
    return overview;
  }

  /** Rejects when the recording is missing or damaged, even though its overview is intact. */
  async readOverview(stored: StoredRecording): Promise<Recording> {
    await this.openRecording(stored.samplesFile);
    try {
      const source = await this.openSource(
        stored.samplesFile + OVERVIEW_EXTENSION,
      );
      return decodeRecording(await source.readBytes(0, source.byteCount));
    } catch {
      const file = await this.openVerifiedRecording(stored);
      return this.storeOverview(stored.samplesFile, await file.readRecording());
    }
  }

  async deleteFiles(samplesFile: string): Promise<void> {
    await this.fileStore.deletePath(samplesFile);
    await this.fileStore.deletePath(samplesFile + OVERVIEW_EXTENSION);
  }

  /** A failed write is ignored, so that a flight can be deleted from a full disk. */
  writeDeletionMarker(samplesFile: string): Promise<void> {
    return this.fileStore
      .writeBytes(samplesFile + DELETION_MARKER_EXTENSION, new Uint8Array())
      .catch(noop);
  }

  removeDeletionMarker(samplesFile: string): Promise<void> {
    return this.fileStore.deletePath(samplesFile + DELETION_MARKER_EXTENSION);
  }

  private async openSource(path: string): Promise<ByteSource> {
    const source = await openFileSource(this.fileStore, path);
    if (source === null) {
      throw new UserFacingError(
        "This flight's data is missing from the phone. Delete the flight, then download or import it again.",
      );
    }
    return source;
  }
}
