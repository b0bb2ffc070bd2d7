import isEqual from 'lodash/isEqual';
import type {AppStore} from '../../core/createAppStore';
import {trackIndexed, trackRemoved} from '../../core/tracking/trackers.slice';
import {
  getFlightDurationS,
  getGpsApogeeM,
  type TrackSummary,
} from '../../domain/tracking/track';
import type {TrackState} from '../../domain/tracking/updateTrack';
import {formatTrackId, getCreationTime} from './trackPaths';

/** The persisted list of track files. */
export class TrackIndex {
  constructor(private readonly store: AppStore) {}

  getSummary(trackId: string): TrackSummary | null {
    return this.store.getState().trackers.summariesByTrackId[trackId] ?? null;
  }

  getSummaries(): TrackSummary[] {
    return Object.values(this.store.getState().trackers.summariesByTrackId);
  }

  /** The id sorts after the tracker's open tracks, even when the phone's clock was set back. */
  createTrackId(serial: number, now: number): string {
    let createdAt = Math.max(
      Math.round(now),
      ...this.getSummaries()
        .filter(({isOpen, trackerSerial}) => isOpen && trackerSerial === serial)
        .map(summary => summary.createdAt + 1),
    );
    while (this.getSummary(formatTrackId(createdAt, serial))) {
      createdAt++;
    }
    return formatTrackId(createdAt, serial);
  }

  /** Adds an open track, or brings its entry up to date. */
  indexTrack(trackId: string, track: TrackState): void {
    if (track.lastPacket === null) {
      return;
    }
    const {trackerSerial, isSimulated} = track.lastPacket.packet;
    const previous = this.getSummary(trackId);
    this.storeSummary({
      trackId,
      trackerSerial,
      isSimulated,
      createdAt: getCreationTime(trackId),
      isOpen: previous?.isOpen ?? true,
      isDeleted: previous?.isDeleted ?? false,
      phase: track.phase,
      flight: track.flight,
      gpsApogeeM: getGpsApogeeM(track),
      durationS: getFlightDurationS(track),
    });
  }

  changeSummary(
    trackId: string,
    changes: Partial<Pick<TrackSummary, 'isOpen' | 'isDeleted'>>,
  ): void {
    const summary = this.getSummary(trackId);
    if (summary) {
      this.storeSummary({...summary, ...changes});
    }
  }

  removeSummary(trackId: string): void {
    this.store.dispatch(trackRemoved({trackId}));
  }

  private storeSummary(summary: TrackSummary): void {
    if (!isEqual(summary, this.getSummary(summary.trackId))) {
      this.store.dispatch(trackIndexed(summary));
    }
  }
}
