import {selectDevices} from '../../core/devices/devices.selectors';
import {
  trackerConnected,
  trackerFollowed,
  trackerFollowedByDefault,
  trackerReturnedToUse,
} from '../../core/tracking/trackers.slice';
import {
  selectFollowedTracker,
  selectIsRecovered,
} from '../../core/tracking/tracking.selectors';
import type {AppStore} from '../../core/createAppStore';
import {isAirborne} from '../../domain/flightPhase';
import {isPacketFresh} from '../../domain/tracking/trackerState';
import type {TrackState} from '../../domain/tracking/updateTrack';

/** A recovered tracker that was silent this long has been switched off and on again. */
const RETURN_TO_USE_SILENCE_MS = 10 * 60 * 1000;

/** Decides which trackers are the user's, which one is followed, and when a recovered one is in use again. */
export class TrackerOwnership {
  constructor(
    private readonly store: AppStore,
    private readonly getRealTrack: (serial: number) => TrackState,
  ) {}

  /** Saved trackers are the user's, also when the stored list was unreadable. */
  addSavedTrackers(): void {
    const state = this.store.getState();
    selectDevices(state)
      .filter(
        ({kind, serial}) =>
          kind === 'tracker' && !state.trackers.ownSerials.includes(serial),
      )
      .forEach(({serial}) => this.store.dispatch(trackerConnected({serial})));
  }

  followByDefault(serial: number): void {
    if (this.store.getState().trackers.followedSerial === null) {
      this.store.dispatch(trackerFollowedByDefault({serial}));
    }
  }

  /** A connected tracker replaces one that the user has not chosen, unless that one is in the air. */
  handleConnection(serial: number): void {
    const {followedSerial, isFollowedByDefault} =
      this.store.getState().trackers;
    const isReplaceable =
      followedSerial !== null &&
      isFollowedByDefault &&
      !isAirborne(this.getRealTrack(followedSerial).phase);
    this.store.dispatch(trackerConnected({serial}));
    if (isReplaceable) {
      this.store.dispatch(trackerFollowed({serial}));
    }
  }

  /** A recovered tracker that is on while the user prepares a launch is about to fly again. */
  handleLaunchPreparation(nowMs: number): void {
    const tracker = selectFollowedTracker(this.store.getState());
    if (tracker !== null && isPacketFresh(tracker, nowMs)) {
      this.store.dispatch(trackerReturnedToUse({serial: tracker.serial}));
    }
  }

  /** `previous` is the tracker's real track before its latest packet. */
  checkReturnToUse(serial: number, previous: TrackState): void {
    const state = this.store.getState();
    if (!selectIsRecovered(state, serial)) {
      return;
    }
    const {flight, lastPacket} = this.getRealTrack(serial);
    const silentSince =
      previous.lastPacket?.receivedAt ??
      state.trackers.recoveredAtBySerial[serial];
    const silenceMs = (lastPacket?.receivedAt ?? 0) - (silentSince ?? 0);
    if (flight !== null || silenceMs > RETURN_TO_USE_SILENCE_MS) {
      this.store.dispatch(trackerReturnedToUse({serial}));
    }
  }
}
