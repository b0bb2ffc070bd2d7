import {
  formatAge,
  formatCoordinates,
  formatDateTime,
  formatDistance,
} from '../format';
import type {GeoPoint} from '../geo';
import type {UnitSystem} from '../settings';
import {createMapLink} from './mapLinks';

export interface SharedPosition {
  trackerName: string;
  /** What the position is, such as "landed here" or "predicted landing". */
  description: string;
  position: GeoPoint;
  searchRadiusM: number | null;
  ageMs: number;
}

/** Gives the time as well as the age, because the message can be read much later. */
export const formatSharedPosition = (
  {trackerName, description, position, searchRadiusM, ageMs}: SharedPosition,
  wallTimeMs: number,
  units: UnitSystem,
): string =>
  [
    `${trackerName.replace(/\s+/g, ' ')}: ${description}`,
    formatCoordinates(position),
    ...(searchRadiusM === null
      ? []
      : [`Search within ${formatDistance(searchRadiusM, units).text}`]),
    `As of ${formatAge(ageMs)} (${formatDateTime(wallTimeMs - ageMs)})`,
    createMapLink(position),
  ].join('\n');
