import {isApproaching} from '../../domain/recovery/approach';
import {
  getTrackerReadout,
  isFlightOver,
} from '../../domain/recovery/trackerReadout';
import type {TrackerState} from '../../domain/tracking/trackerState';
import {selectDisplayTimeMs} from '../clock.selectors';
import type {RootState} from '../rootReducer';
import {selectIsRecovered} from '../tracking/tracking.selectors';
import {selectSightLine} from './origin.selectors';

/** True on the approach to a rocket that has flown, until the user dismisses the warning. */
export const selectIsChargeWarningDue = (
  state: RootState,
  tracker: TrackerState,
  nowMs = selectDisplayTimeMs(state),
): boolean => {
  const {serial, source, trackId, track} = tracker;
  const sightLine = selectSightLine(
    state,
    track.prediction ?? track.lastFix,
    nowMs,
  );
  return (
    source === 'real' &&
    isFlightOver(getTrackerReadout(tracker, nowMs)) &&
    !selectIsRecovered(state, serial) &&
    state.recovery.warnedTrackIdBySerial[serial] !== trackId &&
    sightLine !== null &&
    isApproaching(sightLine, track.prediction?.radiusM)
  );
};
