import {trackersUpdated} from '../../core/tracking/tracks.slice';
import {isAirborne} from '../../domain/flightPhase';
import {LINK_LOST_AFTER_MS} from '../../domain/tracking/radioLink';
import type {ReceivedPacket} from '../../domain/tracking/track';
import type {
  TrackerSource,
  TrackerState,
} from '../../domain/tracking/trackerState';
import {
  continueTrack,
  EMPTY_TRACK,
  type TrackState,
  updateTrack,
} from '../../domain/tracking/updateTrack';
import {
  restoreTrackerState,
  updateTrackerState,
} from '../../domain/tracking/updateTrackerState';
import type {ServiceContext} from '../ServiceContext';
import type {OpenTrack} from './restoreTracks';
import type {TrackArchive} from './TrackArchive';
import type {TrackIndex} from './TrackIndex';

/** Packets that arrive within this time reach the store in one action. */
const PUBLISH_DELAY_MS = 50;

interface TrackerSession {
  state: TrackerState;
  track: TrackState;
  /** Null for a monitored tracker, and after the track was closed. */
  openTrackId: string | null;
}

/** Applies each packet to its tracker's track, appends it to the track file, and publishes the latest states. */
export class TrackRecorder {
  private readonly sessions: Record<
    TrackerSource,
    Map<number, TrackerSession>
  > = {
    real: new Map(),
    simulated: new Map(),
    monitored: new Map(),
  };
  private unpublishedStates = new Map<string, TrackerState>();
  private publishTimer: ReturnType<typeof setTimeout> | undefined;
  private indexTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: ServiceContext,
    private readonly index: TrackIndex,
    private readonly archive: TrackArchive,
  ) {}

  stop(): void {
    clearTimeout(this.publishTimer);
    clearTimeout(this.indexTimer);
  }

  resumeTracks(openTracks: OpenTrack[]): void {
    const nowMs = this.context.clock.getMonotonicMs();
    for (const {trackId, track} of openTracks) {
      const state = restoreTrackerState(trackId, track, nowMs);
      if (state) {
        this.storeSession({state, track, openTrackId: trackId});
      }
    }
    this.publishStates();
  }

  getRealTrack(serial: number): TrackState {
    return this.sessions.real.get(serial)?.track ?? EMPTY_TRACK;
  }

  /** `receivedAtMs` is monotonic. */
  recordPacket(
    source: TrackerSource,
    received: ReceivedPacket,
    receivedAtMs: number,
  ): void {
    const serial = received.packet.trackerSerial;
    const previous = this.sessions[source].get(serial);
    const update = updateTrack(previous?.track ?? EMPTY_TRACK, received);
    const isContinued = update.type === 'continued';
    const packets = isContinued ? [received] : update.nextPackets;
    const track = isContinued
      ? update.track
      : packets.reduce(continueTrack, EMPTY_TRACK);

    let trackId = previous?.openTrackId ?? null;
    if (source !== 'monitored') {
      if (trackId !== null && isContinued) {
        void this.archive.appendPackets(trackId, packets, track);
      } else {
        trackId = this.startTrack(previous, packets, track, received);
      }
      if (track.phase !== previous?.track.phase) {
        this.index.indexTrack(trackId, track);
      }
      if (isAirborne(track.phase)) {
        // Keeps the summary of a flight whose link is lost in the air complete.
        this.indexTimer ??= setTimeout(
          () => this.indexOpenTracks(),
          LINK_LOST_AFTER_MS,
        );
      }
    }
    const key = {serial, source, trackId};
    const state = updateTrackerState(
      previous?.state ?? null,
      key,
      track,
      received,
      receivedAtMs,
    );
    this.storeSession({state, track, openTrackId: trackId});
    this.publishTimer ??= setTimeout(
      () => this.publishStates(),
      PUBLISH_DELAY_MS,
    );
  }

  /** The state stays on screen. The tracker's next packet starts a new track. */
  async closeTracks(serial: number): Promise<void> {
    const closings = [this.sessions.real, this.sessions.simulated].map(
      async sessions => {
        const session = sessions.get(serial);
        if (session?.openTrackId) {
          const {state, track, openTrackId} = session;
          this.storeSession({
            state: {...state, trackId: track.flight && openTrackId},
            track: EMPTY_TRACK,
            openTrackId: null,
          });
          this.index.indexTrack(openTrackId, track);
          await this.archive.closeTrack(openTrackId);
        }
      },
    );
    this.publishStates();
    await Promise.all(closings);
  }

  forgetMonitoredTrackers(): void {
    this.publishStates();
    this.sessions.monitored.clear();
  }

  private startTrack(
    previous: TrackerSession | undefined,
    packets: ReceivedPacket[],
    track: TrackState,
    {packet, receivedAt}: ReceivedPacket,
  ): string {
    const trackId = this.index.createTrackId(packet.trackerSerial, receivedAt);
    this.archive.openTrack(trackId);
    const append = this.archive.appendPackets(trackId, packets, track);
    this.index.indexTrack(trackId, track);
    const previousTrackId = previous?.openTrackId;
    if (previousTrackId) {
      this.index.indexTrack(previousTrackId, previous.track);
      // Until the new file exists, the previous one holds the last known position.
      // When the write fails, the next start-up closes the older of the two.
      void append.then(async isWritten => {
        if (isWritten) {
          await this.archive.closeTrack(previousTrackId);
        }
      });
    }
    return trackId;
  }

  private indexOpenTracks(): void {
    this.indexTimer = undefined;
    for (const {openTrackId, track} of [
      ...this.sessions.real.values(),
      ...this.sessions.simulated.values(),
    ]) {
      if (openTrackId !== null) {
        this.index.indexTrack(openTrackId, track);
      }
    }
  }

  private storeSession(session: TrackerSession): void {
    const {source, serial} = session.state;
    this.sessions[source].set(serial, session);
    this.unpublishedStates.set(`${source}-${serial}`, session.state);
  }

  private publishStates(): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    const states = [...this.unpublishedStates.values()];
    this.unpublishedStates = new Map();
    if (states.length > 0) {
      this.context.store.dispatch(trackersUpdated(states));
    }
  }
}
