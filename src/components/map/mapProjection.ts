import clamp from 'lodash/clamp';
import {
  type GeoPoint,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
} from '../../domain/geo';
import type {MapRegion} from './MapViewProps';

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

const EARTH_RADIUS_M = 6_371_009;
const MAX_MERCATOR_LATITUDE_DEG = 85;
const MIN_METERS_PER_POINT = 0.1;
const MAX_METERS_PER_POINT = 20_000;
/** Fitting never zooms in further, so that a single marker keeps its surroundings. */
const MIN_FIT_METERS_PER_POINT = 0.4;

const clampLatitude = (lat: number): number =>
  clamp(lat, -MAX_MERCATOR_LATITUDE_DEG, MAX_MERCATOR_LATITUDE_DEG);

const wrapLongitude = (lon: number): number =>
  normalizeDegrees(lon + 180) - 180;

const toMercatorY = (lat: number): number =>
  Math.asinh(Math.tan(clampLatitude(lat) * RADIANS_PER_DEGREE));

const getPointsPerRadian = ({center, metersPerPoint}: MapRegion): number =>
  (EARTH_RADIUS_M * Math.cos(clampLatitude(center.lat) * RADIANS_PER_DEGREE)) /
  metersPerPoint;

export type Projection = (point: GeoPoint) => ScreenPoint;

/** Web Mercator, like the tiled map. `centerPoint` is where the region's center is drawn. */
export const createProjection = (
  region: MapRegion,
  centerPoint: ScreenPoint = {x: 0, y: 0},
): Projection => {
  const pointsPerRadian = getPointsPerRadian(region);
  const pointsPerDegree = pointsPerRadian * RADIANS_PER_DEGREE;
  const centerY = toMercatorY(region.center.lat);
  return ({lat, lon}) => ({
    x: centerPoint.x + wrapLongitude(lon - region.center.lon) * pointsPerDegree,
    y: centerPoint.y - (toMercatorY(lat) - centerY) * pointsPerRadian,
  });
};

/** The position drawn at `offset` from the region's center. */
const unprojectOffset = (region: MapRegion, offset: ScreenPoint): GeoPoint => {
  const pointsPerRadian = getPointsPerRadian(region);
  const mercatorY = toMercatorY(region.center.lat) - offset.y / pointsPerRadian;
  return {
    lat: clampLatitude(Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE),
    lon: wrapLongitude(
      region.center.lon + offset.x / pointsPerRadian / RADIANS_PER_DEGREE,
    ),
  };
};

/** A `zoomFactor` above 1 zooms in. */
export const zoomRegion = (
  {center, metersPerPoint}: MapRegion,
  zoomFactor: number,
): MapRegion => ({
  center,
  metersPerPoint: clamp(
    metersPerPoint / zoomFactor,
    MIN_METERS_PER_POINT,
    MAX_METERS_PER_POINT,
  ),
});

/** Zooms, and moves the position at `fromOffset` to `toOffset`. Offsets are from the center. */
export const dragRegion = (
  region: MapRegion,
  fromOffset: ScreenPoint,
  toOffset: ScreenPoint,
  zoomFactor: number,
): MapRegion => {
  const anchored = zoomRegion(
    {...region, center: unprojectOffset(region, fromOffset)},
    zoomFactor,
  );
  const center = unprojectOffset(anchored, {x: -toOffset.x, y: -toOffset.y});
  return {...anchored, center};
};

/** The region that shows every point within `size`; null without points. */
export const fitRegion = (
  points: readonly GeoPoint[],
  size: Size,
): MapRegion | null => {
  const [firstPoint] = points;
  if (firstPoint === undefined) {
    return null;
  }
  const unitRegion = {center: firstPoint, metersPerPoint: 1};
  const min = {x: 0, y: 0};
  const max = {x: 0, y: 0};
  for (const {x, y} of points.map(createProjection(unitRegion))) {
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const center = unprojectOffset(unitRegion, {
    x: (min.x + max.x) / 2,
    y: (min.y + max.y) / 2,
  });
  const scaleAtCenter =
    getPointsPerRadian({center, metersPerPoint: 1}) /
    getPointsPerRadian(unitRegion);
  const metersPerPoint =
    scaleAtCenter *
    Math.max(
      (max.x - min.x) / Math.max(size.width, 1),
      (max.y - min.y) / Math.max(size.height, 1),
    );
  return {
    center,
    metersPerPoint: clamp(
      metersPerPoint,
      MIN_FIT_METERS_PER_POINT,
      MAX_METERS_PER_POINT,
    ),
  };
};
