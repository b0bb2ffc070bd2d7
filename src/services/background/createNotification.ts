import {selectSightLine} from '../../core/recovery/origin.selectors';
import type {RootState} from '../../core/rootReducer';
import {selectTrackerName} from '../../core/tracking/tracking.selectors';
import {
  formatAge,
  formatBearing,
  formatCoordinates,
  formatDistance,
} from '../../domain/format';
import {ORIGIN_LABELS} from '../../domain/recovery/origin';
import {
  getFixAgeMs,
  isPositionFresh,
  type TrackerState,
} from '../../domain/tracking/trackerState';
import type {BackgroundNotification} from '../../platform/PlatformAdapters';
import type {BackgroundActivity} from './backgroundActivity';

const describePosition = (
  state: RootState,
  tracker: TrackerState,
  nowMs: number,
): string => {
  const {lastFix} = tracker.track;
  if (lastFix === null) {
    return 'Waiting for a GPS fix';
  }
  const sightLine = selectSightLine(state, lastFix, nowMs);
  const position = sightLine
    ? `${formatDistance(sightLine.distanceM, state.settings.units).text} ${ORIGIN_LABELS[sightLine.originKind]}, bearing ${formatBearing(sightLine.bearingDeg).text}`
    : formatCoordinates(lastFix);
  // The age comes first, because Android truncates the text.
  return isPositionFresh(tracker, nowMs)
    ? position
    : `Last seen ${formatAge(getFixAgeMs(tracker, nowMs) ?? 0)}: ${position}`;
};

/** It never states an arming state, which could be out of date by the time it is read. */
export const createNotification = (
  state: RootState,
  activity: BackgroundActivity | null,
  nowMs: number,
): BackgroundNotification => {
  switch (activity?.type) {
    case 'tracking': {
      const {tracker} = activity;
      const name = selectTrackerName(state, tracker.serial);
      return {
        title: tracker.source === 'simulated' ? `Simulated: ${name}` : name,
        text: describePosition(state, tracker, nowMs),
      };
    }
    case 'transfer':
      return {
        title: 'Transfer in progress',
        text: 'Keep your device switched on and close to the phone.',
      };
    case 'arming':
      return {
        title: `Watching ${activity.deviceName}`,
        text: 'Open Downrange to see which channels are armed.',
      };
    case undefined:
      return {title: 'Downrange', text: 'Nothing left to follow or transfer.'};
  }
};
