import {selectDevices} from '../../core/devices/devices.selectors';
import {
  trackerConnected,
  trackerFollowed,
  trackerFollowedByDefault,
  trackerReturnedToUse,
} from '../../core/tracking/trackers.slice';
import {selectIsRecovered} from '../../core/tracking/tracking.selectors';
import type {AppStore} from '../../core/createAppStore';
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

  /** A connected tracker replaces one that was only the first heard and has not flown. */
  handleConnection(serial: number): void {
    const {followedSerial, isFollowedByDefault} =
      this.store.getState().trackers;
    const isReplaceable =
      followedSerial !== null &&
      isFollowedByDefault &&
      this.getRealTrack(followedSerial).flight === null;
    this.store.dispatch(trackerConnected({serial}));
    if (isReplaceable) {
      this.store.dispatch(trackerFollowed({serial}));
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
