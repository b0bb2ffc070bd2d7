import {type GeoPoint, getDestination} from '../../src/domain/geo';

export interface Position extends GeoPoint {
  /** Above mean sea level. */
  altitudeM: number;
}

/** The flight line, where the ground station stands. */
export const LAUNCH_SITE: Position = {
  lat: 35.347,
  lon: -117.808,
  altitudeM: 630,
};

export const getPositionFromSite = (
  distanceM: number,
  bearingDeg: number,
): Position => ({
  ...getDestination(LAUNCH_SITE, distanceM, bearingDeg),
  altitudeM: LAUNCH_SITE.altitudeM,
});

export const LAUNCH_PAD = getPositionFromSite(90, 20);
