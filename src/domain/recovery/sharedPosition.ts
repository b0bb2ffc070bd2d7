import {formatAge, formatDateTime} from '../format';
import type {GeoPoint} from '../geo';
import type {UnitSystem} from '../settings';
import type {TrackerState} from '../tracking/trackerState';
import {formatEnteredTarget} from './enteredTarget';
import {createMapLink} from './mapLinks';
import type {PointerTarget} from './pointerTargets';
import {describePhase, getTrackerReadout} from './trackerReadout';

export interface SharedPosition {
  trackerName: string;
  /** What the position is, such as "landed" or "predicted landing". */
  description: string;
  position: GeoPoint;
  searchRadiusM: number | null;
  ageMs: number;
}

export const createSharedPosition = (
  tracker: TrackerState,
  trackerName: string,
  {position, searchRadiusM}: Pick<PointerTarget, 'position' | 'searchRadiusM'>,
  nowMs: number,
): SharedPosition => {
  const readout = getTrackerReadout(tracker, nowMs);
  const description =
    searchRadiusM === null ? describePhase(readout) : 'predicted landing';
  return {
    trackerName,
    description:
      tracker.source === 'simulated'
        ? `${description} (simulated)`
        : description,
    position,
    searchRadiusM,
    ageMs: readout.fixAgeMs ?? 0,
  };
};

/** Gives the time as well as the age, because the message can be read much later. */
export const formatSharedPosition = (
  {trackerName, description, position, searchRadiusM, ageMs}: SharedPosition,
  wallTimeMs: number,
  units: UnitSystem,
): string =>
  [
    `${trackerName.replace(/\s+/g, ' ')}: ${description}`,
    formatEnteredTarget(
      {...position, searchRadiusM: searchRadiusM ?? undefined},
      units,
    ),
    `Last fix ${formatAge(ageMs)} (${formatDateTime(wallTimeMs - ageMs)})`,
    createMapLink(position),
  ].join('\n');
