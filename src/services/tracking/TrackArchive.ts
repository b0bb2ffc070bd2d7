import noop from 'lodash/noop';
import {selectHasUnsavedPackets} from '../../core/tracking/tracking.selectors';
import {trackWriteStatusChanged} from '../../core/tracking/tracks.slice';
import type {FullTrack, ReceivedPacket} from '../../domain/tracking/track';
import {TrackBuilder} from '../../domain/tracking/TrackBuilder';
import type {TrackState} from '../../domain/tracking/updateTrack';
import {getRecordOffset, readTrackFile} from '../../formats/tracks/trackFile';
import {UserFacingError} from '../../utils/errors';
import type {ServiceContext} from '../ServiceContext';
import {openFileSource} from './openFileSource';
import {type TrackFilePosition, TrackFileWriter} from './TrackFileWriter';
import type {TrackIndex} from './TrackIndex';
import {getCheckpointPath, getTrackPath} from './trackPaths';

const WRITE_RETRY_DELAY_MS = 5000;
const START_OF_FILE: TrackFilePosition = {
  recordCount: 0,
  checkpointRecordCount: 0,
};

/** Writes, reads, closes and deletes track files. */
export class TrackArchive {
  private readonly writers = new Map<string, TrackFileWriter>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly index: TrackIndex,
  ) {}

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  openTrack(trackId: string, position = START_OF_FILE): void {
    const {fileStore} = this.context.adapters;
    this.writers.set(
      trackId,
      new TrackFileWriter(fileStore, trackId, position),
    );
  }

  /** Resolves true when the packets are in the file. Otherwise they are written again later. */
  async appendPackets(
    trackId: string,
    packets: ReceivedPacket[],
    track: TrackState,
  ): Promise<boolean> {
    const writer = this.writers.get(trackId);
    writer?.queuePackets(packets, track);
    if (writer && !writer.hasFailed) {
      await this.flushWriter(writer);
    }
    return writer?.hasFailed === false;
  }

  /** A closed track without a flight is deleted. Never rejects. */
  async closeTrack(trackId: string): Promise<void> {
    this.index.changeSummary(trackId, {isOpen: false});
    await this.cleanUpTrack(trackId);
  }

  /** The file of an open track stays, because it holds the last known position. Never rejects. */
  async deleteTrack(trackId: string): Promise<void> {
    this.index.changeSummary(trackId, {isDeleted: true});
    await this.cleanUpTrack(trackId);
  }

  /** Includes the packets that are not in the file yet. */
  async readTrack(trackId: string): Promise<FullTrack> {
    const writer = this.writers.get(trackId);
    const unsavedPackets = [...(writer?.unsavedPackets ?? [])];
    const recordCount = writer?.recordCount ?? Infinity;
    const builder = new TrackBuilder();
    if (recordCount > 0) {
      const source = await openFileSource(
        this.context.adapters.fileStore,
        getTrackPath(trackId),
      );
      if (source === null) {
        throw new UserFacingError('The file of this track is missing.');
      }
      const byteCount = Math.min(
        source.byteCount,
        getRecordOffset(recordCount),
      );
      await readTrackFile({...source, byteCount}, 0, received =>
        builder.addPacket(received),
      );
    }
    unsavedPackets.forEach(received => builder.addPacket(received));
    return builder.getFullTrack();
  }

  /** Saves the index, then deletes what a closed track no longer needs. The next start-up repeats a step that failed. */
  async cleanUpTrack(trackId: string): Promise<void> {
    const {fileStore} = this.context.adapters;
    await this.context.saveState().catch(noop);
    const summary = this.index.getSummary(trackId);
    if (summary === null || summary.isOpen) {
      return;
    }
    const isKept = summary.flight !== null && !summary.isDeleted;
    const writer = this.writers.get(trackId);
    await writer?.flush();
    if (!isKept || !writer?.hasFailed) {
      this.writers.delete(trackId);
    }
    this.handleWriteResults();
    try {
      await fileStore.deletePath(getCheckpointPath(trackId));
      if (!isKept) {
        await fileStore.deletePath(getTrackPath(trackId));
        this.index.removeSummary(trackId);
      }
    } catch {
      // The index entry stays, so the next start-up deletes the files.
    }
  }

  private async flushWriter(writer: TrackFileWriter): Promise<void> {
    await writer.flush();
    this.handleWriteResults();
  }

  private handleWriteResults(): void {
    const {store} = this.context;
    const hasUnsavedPackets = [...this.writers.values()].some(
      ({hasFailed}) => hasFailed,
    );
    if (this.isStopped) {
      return;
    }
    if (hasUnsavedPackets !== selectHasUnsavedPackets(store.getState())) {
      store.dispatch(trackWriteStatusChanged({hasUnsavedPackets}));
    }
    if (hasUnsavedPackets) {
      this.retryTimer ??= setTimeout(
        () => this.retryWrites(),
        WRITE_RETRY_DELAY_MS,
      );
    }
  }

  private retryWrites(): void {
    this.retryTimer = undefined;
    for (const [trackId, writer] of this.writers) {
      if (writer.hasFailed) {
        void this.flushWriter(writer).then(() => this.cleanUpTrack(trackId));
      }
    }
  }
}
