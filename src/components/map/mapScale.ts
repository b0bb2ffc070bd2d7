import range from 'lodash/range';
import {
  formatQuantity,
  getNiceStep,
  getTicks,
  METERS_PER_FOOT,
  METERS_PER_MILE,
} from '../../domain/format';
import {
  type GeoPoint,
  getBearingDeg,
  getDestination,
  getDistanceM,
  RADIANS_PER_DEGREE,
} from '../../domain/geo';
import type {UnitSystem} from '../../domain/settings';
import type {MapRegion} from './MapViewProps';

const RING_SEGMENT_COUNT = 60;
const MAX_RING_RADIUS_M = 5_000_000;

interface RoundLength {
  lengthM: number;
  /** Formats a multiple of this length without rounding it. */
  formatMultiple: (multipleM: number) => string;
}

const getRoundMetricLength = (minLengthM: number): RoundLength => ({
  lengthM: getNiceStep(minLengthM),
  formatMultiple: multipleM =>
    multipleM < 1000
      ? formatQuantity(multipleM, 'm').text
      : `${Number((multipleM / 1000).toFixed(3))} km`,
});

const getRoundImperialLength = (minLengthM: number): RoundLength => {
  const lengthFt = getNiceStep(minLengthM / METERS_PER_FOOT);
  return lengthFt <= 2000
    ? {
        lengthM: lengthFt * METERS_PER_FOOT,
        formatMultiple: multipleM =>
          formatQuantity(multipleM / METERS_PER_FOOT, 'ft').text,
      }
    : {
        lengthM: getNiceStep(minLengthM / METERS_PER_MILE) * METERS_PER_MILE,
        formatMultiple: multipleM =>
          `${Number((multipleM / METERS_PER_MILE).toFixed(1))} mi`,
      };
};

/** The shortest length of at least `minLengthM` that is a round number in the user's units. */
export const getRoundLength = (
  minLengthM: number,
  units: UnitSystem,
): RoundLength =>
  units === 'metric'
    ? getRoundMetricLength(minLengthM)
    : getRoundImperialLength(minLengthM);

interface RangeRing {
  label: string;
  /** The part of the ring that can be in view. */
  arc: GeoPoint[];
}

/**
 * The rings around `origin` that pass within `viewRadiusM` of the region's
 * center. They are geodesic, so they stay true far from the origin.
 */
export const getRangeRings = (
  origin: GeoPoint,
  {center}: MapRegion,
  viewRadiusM: number,
  spacing: RoundLength,
): RangeRing[] => {
  const distanceM = getDistanceM(origin, center);
  const isOriginInView = distanceM <= viewRadiusM;
  const middleDeg = isOriginInView ? 180 : getBearingDeg(origin, center);
  const halfSpanDeg = isOriginInView
    ? 180
    : Math.asin(viewRadiusM / distanceM) / RADIANS_PER_DEGREE;
  const bearingsDeg = range(RING_SEGMENT_COUNT + 1).map(
    index => middleDeg + halfSpanDeg * ((2 * index) / RING_SEGMENT_COUNT - 1),
  );
  return getTicks(
    Math.max(distanceM - viewRadiusM, spacing.lengthM),
    Math.min(distanceM + viewRadiusM, MAX_RING_RADIUS_M),
    spacing.lengthM,
  ).map(radiusM => ({
    label: spacing.formatMultiple(radiusM),
    arc: bearingsDeg.map(bearingDeg =>
      getDestination(origin, radiusM, bearingDeg),
    ),
  }));
};
