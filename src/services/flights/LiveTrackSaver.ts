import {
  selectFlownTracks,
  selectTrackerName,
} from '../../core/tracking/tracking.selectors';
import {trackIndexed} from '../../core/tracking/trackers.slice';
import {createRecordingFromTrack} from '../../domain/flights/createRecordingFromTrack';
import {isCompleteFlight} from '../../domain/flights/flight';
import type {TrackSummary} from '../../domain/tracking/track';
import {StorageFullError} from '../../platform/FileStore';
import type {Unsubscribe} from '../../utils/Emitter';
import type {ServiceContext, Startable} from '../ServiceContext';
import type {TrackingServices} from '../tracking/createTrackingServices';
import {createSamplesPath, TRACK_COPY_EXTENSION} from './FlightFiles';
import type {FlightIndex} from './FlightIndex';

const RETRY_DELAY_MS = 10_000;

const isFinalTrack = ({isOpen, phase}: TrackSummary): boolean =>
  !isOpen || phase === 'landed';

/** Keeps one flight for each live track that has a liftoff. */
export class LiveTrackSaver implements Startable {
  private stopListening: Unsubscribe | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: ServiceContext,
    private readonly index: FlightIndex,
    private readonly tracking: Pick<TrackingServices, 'readTrack'>,
  ) {}

  start(): void {
    this.stopListening = this.context.startListening({
      actionCreator: trackIndexed,
      effect: () => this.saveTracks(),
    });
    this.saveTracks();
  }

  stop(): void {
    this.stopListening?.();
    this.stopListening = null;
    clearTimeout(this.retryTimer);
  }

  private findFlight(trackId: string) {
    return this.index.flights.find(
      ({source}) => source.type === 'liveTrack' && source.trackId === trackId,
    );
  }

  private findUnsavedTracks(): TrackSummary[] {
    const finalTrackIds = new Set(
      this.index.flights.flatMap(({source}) =>
        source.type === 'liveTrack' && source.isFinal ? [source.trackId] : [],
      ),
    );
    return selectFlownTracks(this.context.store.getState()).filter(
      track => !(isFinalTrack(track) && finalTrackIds.has(track.trackId)),
    );
  }

  /** A failed save loses nothing: the track file stays, and the next call tries again. */
  private saveTracks(): void {
    for (const {trackId} of this.findUnsavedTracks()) {
      void this.index.runExclusively(() =>
        this.saveTrack(trackId).catch((error: unknown) =>
          this.retryWhenStorageFull(error),
        ),
      );
    }
  }

  private retryWhenStorageFull(error: unknown): void {
    if (error instanceof StorageFullError && this.stopListening !== null) {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.saveTracks(), RETRY_DELAY_MS);
    }
  }

  private async saveTrack(trackId: string): Promise<void> {
    // The track can have been saved or deleted while this task was queued.
    const summary = this.findUnsavedTracks().find(
      track => track.trackId === trackId,
    );
    if (summary === undefined) {
      return;
    }
    const {trackerSerial, isSimulated} = summary;
    const recording = createRecordingFromTrack(
      await this.tracking.readTrack(trackId),
      {
        deviceSerial: trackerSerial,
        deviceName: selectTrackerName(
          this.context.store.getState(),
          trackerSerial,
        ),
        isSimulated,
      },
    );
    const isFinal = isFinalTrack(summary);
    const stored = this.findFlight(trackId);
    const isUnchanged =
      !isFinal &&
      stored &&
      isCompleteFlight(stored) &&
      stored.sampleCount === recording?.fixes.length;
    if (recording === null || isUnchanged) {
      return;
    }
    const source = {type: 'liveTrack', trackId, isFinal} as const;
    const name = isSimulated ? 'Simulated flight' : 'Live track';
    const identity = stored
      ? {...stored, source}
      : this.index.createIdentity(name, source);
    const samplesFile = createSamplesPath(TRACK_COPY_EXTENSION);
    await this.index.storeFlight(
      await this.index.writeFlight(identity, recording, samplesFile),
    );
  }
}
