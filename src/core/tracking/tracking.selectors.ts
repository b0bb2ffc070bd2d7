import {createSelector} from '@reduxjs/toolkit';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import {DEVICE_KIND_LABELS, getTrackerId} from '../../domain/devices/device';
import {isSameChannel} from '../../domain/radio/channelPlans';
import {
  getLinkState,
  LINK_LOST_AFTER_MS,
} from '../../domain/tracking/radioLink';
import type {TrackSummary} from '../../domain/tracking/track';
import type {TrackerState} from '../../domain/tracking/trackerState';
import {selectDisplayTimeMs} from '../clock.selectors';
import {selectDevice} from '../devices/devices.selectors';
import type {RootState} from '../rootReducer';

const selectRealTrackersBySerial = (state: RootState) => state.tracks.real;
const selectOwnSerials = (state: RootState) => state.trackers.ownSerials;

export const selectFollowedSerial = (state: RootState): number | null =>
  state.trackers.followedSerial;

export const selectIsRecovered = (state: RootState, serial: number): boolean =>
  serial in state.trackers.recoveredAtBySerial;

export const selectTrackerName = (state: RootState, serial: number): string =>
  selectDevice(state, getTrackerId(serial))?.name ??
  `${DEVICE_KIND_LABELS.tracker} ${serial}`;

/** The simulated state while the tracker is sending a simulated flight, otherwise the real one. */
export const selectTracker = (
  state: RootState,
  serial: number,
): TrackerState | null => {
  const real = state.tracks.real[serial];
  const simulated = state.tracks.simulated[serial];
  if (!real || !simulated) {
    return real ?? simulated ?? null;
  }
  const isSimulating =
    simulated.lastPacketAtMs >= real.lastPacketAtMs &&
    selectDisplayTimeMs(state) - simulated.lastPacketAtMs <= LINK_LOST_AFTER_MS;
  return isSimulating ? simulated : real;
};

/** Never a monitored tracker. Null also while the followed tracker has not been heard. */
export const selectFollowedTracker = (
  state: RootState,
): TrackerState | null => {
  const serial = selectFollowedSerial(state);
  return serial === null ? null : selectTracker(state, serial);
};

/** The first tracker heard on the monitored channel. */
export const selectMonitoredTracker = ({
  tracks: {monitored, monitoredChannel},
}: RootState): TrackerState | null =>
  minBy(
    Object.values(monitored).filter(
      ({link}) =>
        link &&
        monitoredChannel &&
        isSameChannel(link.reception, monitoredChannel),
    ),
    ({link}) => link?.firstHeardAtMs,
  ) ?? null;

/** Without `serial`: the monitored tracker while monitoring, otherwise the followed one. */
export const selectDisplayedTracker = (
  state: RootState,
  serial?: number,
): TrackerState | null => {
  if (serial !== undefined) {
    return (
      selectTracker(state, serial) ?? state.tracks.monitored[serial] ?? null
    );
  }
  return state.tracks.monitoredChannel
    ? selectMonitoredTracker(state)
    : selectFollowedTracker(state);
};

/** The real states of the user's trackers, by serial. */
export const selectOwnTrackers = createSelector(
  [selectRealTrackersBySerial, selectOwnSerials],
  (bySerial, ownSerials): TrackerState[] =>
    Object.values(bySerial).filter(({serial}) => ownSerials.includes(serial)),
);

/** The user's trackers that have a real last known position and are not marked as recovered. */
export const selectUnrecoveredTrackers = createSelector(
  [selectOwnTrackers, (state: RootState) => state.trackers.recoveredAtBySerial],
  (trackers, recoveredAtBySerial): TrackerState[] =>
    trackers.filter(
      ({serial, track}) => track.lastFix && !(serial in recoveredAtBySerial),
    ),
);

/** Trackers heard on the user's own channel that the user has never followed or connected to. */
export const selectUnownedTrackers = createSelector(
  [selectRealTrackersBySerial, selectOwnSerials],
  (bySerial, ownSerials): TrackerState[] =>
    Object.values(bySerial).filter(({serial}) => !ownSerials.includes(serial)),
);

/** True while the user has not chosen the followed tracker, and another one is being heard. */
export const selectIsFollowedTrackerAmbiguous = (state: RootState): boolean =>
  state.trackers.isFollowedByDefault &&
  Object.values(state.tracks.real).some(
    ({serial, link}) =>
      serial !== selectFollowedSerial(state) &&
      link !== null &&
      getLinkState(link, selectDisplayTimeMs(state)) !== 'lost',
  );

/** Stored tracks with a liftoff, oldest first. */
export const selectFlownTracks = createSelector(
  [(state: RootState) => state.trackers.summariesByTrackId],
  (summaries): TrackSummary[] =>
    sortBy(
      Object.values(summaries).filter(
        ({flight, isDeleted}) => flight && !isDeleted,
      ),
      'createdAt',
    ),
);

export const selectHasUnsavedPackets = (state: RootState): boolean =>
  state.tracks.hasUnsavedPackets;
