import {selectDisplayedTracker} from '../../core/tracking/tracking.selectors';
import {useAppSelector} from '../storeHooks';
import {type TrackerView, useTrackerView} from './useTrackerView';

/** Without `trackerSerial`: the monitored or followed tracker. */
export const useDisplayedTracker = (
  trackerSerial?: number,
): TrackerView | null =>
  useTrackerView(
    useAppSelector(state => selectDisplayedTracker(state, trackerSerial)),
  );
