import {shallowEqual} from 'react-redux';
import {selectDisplayTimeMs} from '../../core/clock.selectors';
import {selectSightLine} from '../../core/recovery/origin.selectors';
import {
  selectIsRecovered,
  selectTrackerName,
} from '../../core/tracking/tracking.selectors';
import type {SightLine} from '../../domain/recovery/sightLine';
import {
  getTrackerReadout,
  type TrackerReadout,
} from '../../domain/recovery/trackerReadout';
import type {TrackerState} from '../../domain/tracking/trackerState';
import {useAppSelector} from '../storeHooks';

/** A tracker with everything that screens derive from it at the current time. */
export interface TrackerView {
  tracker: TrackerState;
  name: string;
  nowMs: number;
  readout: TrackerReadout;
  /** To the last fix. */
  sightLine: SightLine | null;
  /** True once the user has marked this track's rocket as recovered. */
  isRecovered: boolean;
}

export const useTrackerView = (
  tracker: TrackerState | null,
): TrackerView | null => {
  const nowMs = useAppSelector(selectDisplayTimeMs);
  const name = useAppSelector(state =>
    tracker ? selectTrackerName(state, tracker.serial) : '',
  );
  const isRecovered = useAppSelector(
    state =>
      tracker?.source === 'real' && selectIsRecovered(state, tracker.serial),
  );
  const readout = tracker && getTrackerReadout(tracker, nowMs);
  const sightLine = useAppSelector(
    state => selectSightLine(state, readout?.position ?? null),
    shallowEqual,
  );
  return (
    tracker &&
    readout && {tracker, name, nowMs, readout, sightLine, isRecovered}
  );
};
