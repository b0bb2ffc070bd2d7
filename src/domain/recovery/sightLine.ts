import {
  type GeoPoint,
  getBearingDeg,
  getDistanceM,
  RADIANS_PER_DEGREE,
} from '../geo';
import {DEVICE_GPS_ERROR_M, type Origin, type OriginKind} from './origin';

export interface SightTarget extends GeoPoint {
  /** Above mean sea level. */
  altitudeM?: number | null;
  /** Height of an airborne target above the pad. It applies when the origin has no altitude. */
  airborneHeightM?: number | null;
}

/** Where a target lies as seen from the origin. */
export interface SightLine {
  originKind: OriginKind;
  /** Along the ground. */
  distanceM: number;
  /** Clockwise from true north. */
  bearingDeg: number;
  /** Positive upward; null when the two altitudes share no datum. */
  elevationDeg: number | null;
  /** The GPS error of the origin and of a tracker together. */
  combinedErrorM: number;
}

const getHeightDifferenceM = (
  origin: Origin,
  {altitudeM = null, airborneHeightM = null}: SightTarget,
): number | null =>
  altitudeM !== null && origin.altitudeM !== null
    ? altitudeM - origin.altitudeM
    : airborneHeightM;

export const getSightLine = (
  origin: Origin,
  target: SightTarget,
): SightLine => {
  const distanceM = getDistanceM(origin, target);
  const heightDifferenceM = getHeightDifferenceM(origin, target);
  return {
    originKind: origin.kind,
    distanceM,
    bearingDeg: getBearingDeg(origin, target),
    elevationDeg:
      heightDifferenceM === null
        ? null
        : Math.atan2(heightDifferenceM, distanceM) / RADIANS_PER_DEGREE,
    combinedErrorM: origin.accuracyM + DEVICE_GPS_ERROR_M,
  };
};
