import {bearing} from '@turf/bearing';
import {destination} from '@turf/destination';
import {distance} from '@turf/distance';

export interface GeoPoint {
  lat: number;
  lon: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

const toTurfPosition = ({lat, lon}: GeoPoint): [number, number] => [lon, lat];

/** Maps any angle to the range from 0° (inclusive) to 360° (exclusive). */
export const normalizeDegrees = (angleDeg: number): number =>
  ((angleDeg % 360) + 360) % 360;

/** Haversine distance. */
export const getDistanceM = (from: GeoPoint, to: GeoPoint): number =>
  distance(toTurfPosition(from), toTurfPosition(to), {units: 'meters'});

/** Initial bearing, clockwise from true north. */
export const getBearingDeg = (from: GeoPoint, to: GeoPoint): number =>
  normalizeDegrees(bearing(toTurfPosition(from), toTurfPosition(to)));

export const getDestination = (
  from: GeoPoint,
  distanceM: number,
  bearingDeg: number,
): GeoPoint => {
  const [lon = from.lon, lat = from.lat] = destination(
    toTurfPosition(from),
    distanceM,
    bearingDeg,
    {units: 'meters'},
  ).geometry.coordinates;
  return {lat, lon: normalizeDegrees(lon + 180) - 180};
};
