import {
  formatCoordinates,
  formatDistance,
  METERS_PER_FOOT,
  METERS_PER_MILE,
} from '../format';
import type {GeoPoint} from '../geo';
import type {UnitSystem} from '../settings';
import {parseCoordinates} from './parseCoordinates';

export interface EnteredTarget extends GeoPoint {
  /** Set when the text was a shared predicted landing. */
  searchRadiusM?: number;
}

const SEARCH_RADIUS_PATTERN =
  /Search within (\d[\d,]*(?:\.\d+)?)\s(km|mi|m|ft)\b/i;
const METERS_PER_UNIT: Record<string, number> = {
  m: 1,
  km: 1000,
  ft: METERS_PER_FOOT,
  mi: METERS_PER_MILE,
};

export const formatEnteredTarget = (
  target: EnteredTarget,
  units: UnitSystem,
): string =>
  target.searchRadiusM === undefined
    ? formatCoordinates(target)
    : `${formatCoordinates(target)}\nSearch within ${formatDistance(target.searchRadiusM, units).text}`;

/** Reads any text that holds the lines of `formatEnteredTarget`. Throws as `parseCoordinates` does. */
export const parseEnteredTarget = (text: string): EnteredTarget => {
  const point = parseCoordinates(text);
  const [, value = '', unit = ''] = SEARCH_RADIUS_PATTERN.exec(text) ?? [];
  const metersPerUnit = METERS_PER_UNIT[unit.toLowerCase()];
  return metersPerUnit === undefined
    ? point
    : {
        ...point,
        searchRadiusM: Number(value.replace(/,/g, '')) * metersPerUnit,
      };
};
