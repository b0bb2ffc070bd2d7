import noop from 'lodash/noop';
import type {ReceivedPacket} from '../../domain/tracking/track';
import type {TrackState} from '../../domain/tracking/updateTrack';
import {encodeTrackCheckpoint} from '../../formats/tracks/trackCheckpoint';
import {
  countRecords,
  encodeTrackRecord,
  getRecordOffset,
  TRACK_FILE_HEADER,
} from '../../formats/tracks/trackFile';
import type {FileStore} from '../../platform/FileStore';
import {concatBytes} from '../../utils/binary/concatBytes';
import {getCheckpointPath, getTrackPath} from './trackPaths';

export const RECORDS_PER_CHECKPOINT = 300;
const MAX_RECORDS_PER_WRITE = 256;
/** Eight hours at one packet a second. */
const MAX_UNSAVED_PACKET_COUNT = 30_000;

export interface TrackFilePosition {
  recordCount: number;
  checkpointRecordCount: number;
}

/** Appends packets to one track file in order, and keeps those that could not be written. */
export class TrackFileWriter {
  readonly unsavedPackets: ReceivedPacket[] = [];
  recordCount: number;
  /** True from a failed write until a write succeeds. */
  hasFailed = false;

  private checkpointRecordCount: number;
  private track: TrackState | null = null;
  private runningWrite: Promise<void> | null = null;

  constructor(
    private readonly fileStore: FileStore,
    private readonly trackId: string,
    position: TrackFilePosition,
  ) {
    this.recordCount = position.recordCount;
    this.checkpointRecordCount = position.checkpointRecordCount;
  }

  /** `track` is the state after `packets`. A full queue keeps its oldest packets and the newest. */
  queuePackets(packets: ReceivedPacket[], track: TrackState): void {
    this.unsavedPackets.splice(MAX_UNSAVED_PACKET_COUNT, Infinity, ...packets);
    this.track = track;
  }

  /** Resolves when the queue is empty or a write has failed. Never rejects. */
  flush(): Promise<void> {
    this.runningWrite ??= this.writeQueue();
    return this.runningWrite;
  }

  private async writeQueue(): Promise<void> {
    // Packets of the same notification share one write.
    await Promise.resolve();
    try {
      while (this.unsavedPackets.length > 0) {
        await this.writeRecords();
        await this.writeCheckpointIfDue();
      }
      this.hasFailed = false;
    } catch {
      this.hasFailed = true;
    }
    this.runningWrite = null;
  }

  private async writeRecords(): Promise<void> {
    const path = getTrackPath(this.trackId);
    if (this.hasFailed) {
      // The cause can be a file that was shortened or deleted.
      const byteCount = (await this.fileStore.getFileSize(path)) ?? 0;
      this.recordCount = Math.min(this.recordCount, countRecords(byteCount));
    }
    const records = this.unsavedPackets
      .slice(0, MAX_RECORDS_PER_WRITE)
      .map(encodeTrackRecord);
    await (this.recordCount === 0
      ? this.fileStore.writeBytes(
          path,
          concatBytes([TRACK_FILE_HEADER, ...records]),
        )
      : this.fileStore.writeBytesAt(
          path,
          getRecordOffset(this.recordCount),
          concatBytes(records),
        ));
    this.recordCount += records.length;
    this.unsavedPackets.splice(0, records.length);
  }

  private async writeCheckpointIfDue(): Promise<void> {
    const {recordCount, track} = this;
    const isDue =
      recordCount - this.checkpointRecordCount >= RECORDS_PER_CHECKPOINT;
    if (isDue && track && this.unsavedPackets.length === 0) {
      this.checkpointRecordCount = recordCount;
      // Without a checkpoint the next start-up is slower, and nothing is lost.
      await this.fileStore
        .writeBytes(
          getCheckpointPath(this.trackId),
          encodeTrackCheckpoint({recordCount, track}),
        )
        .catch(noop);
    }
  }
}
