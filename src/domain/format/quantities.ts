import floor from 'lodash/floor';
import round from 'lodash/round';
import {type GeoPoint, normalizeDegrees} from '../geo';
import type {UnitSystem} from '../settings';
import {formatNumber, MISSING_VALUE} from './numbers';
import {
  convertFromMeters,
  getLengthUnit,
  getSpeedUnit,
  METERS_PER_MILE,
} from './units';

/** A formatted value. Tiles draw `value` and `unit` separately; sentences use `text`. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

const PASCALS_PER_INCH_OF_MERCURY = 3386.389;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const createQuantity = (value: string, unit = ''): Quantity => ({
  value,
  unit,
  text: /^($|°|%)/.test(unit) ? `${value}${unit}` : `${value} ${unit}`,
});

export const MISSING_QUANTITY = createQuantity(MISSING_VALUE);

/** Every formatter in this file returns MISSING_QUANTITY for a null or non-finite value. */
const formatIfPresent = (
  value: number | null,
  format: (presentValue: number) => Quantity,
): Quantity =>
  value === null || !Number.isFinite(value) ? MISSING_QUANTITY : format(value);

export const formatQuantity = (
  value: number | null,
  unit = '',
  decimalCount = 0,
): Quantity =>
  formatIfPresent(value, presentValue =>
    createQuantity(formatNumber(presentValue, decimalCount), unit),
  );

/** Decimals that give three significant digits to a value of 1 or more. */
const getDecimalCount = (value: number): number => {
  const magnitude = Math.abs(value);
  if (magnitude < 9.995) {
    return 2;
  }
  return magnitude < 99.95 ? 1 : 0;
};

export const formatHeight = (
  heightM: number | null,
  units: UnitSystem,
): Quantity =>
  formatIfPresent(heightM, valueM =>
    formatQuantity(convertFromMeters(valueM, units), getLengthUnit(units)),
  );

/** Meters or feet below 1,000; kilometers or miles from there. */
export const formatDistance = (
  distanceM: number | null,
  units: UnitSystem,
): Quantity =>
  formatIfPresent(distanceM, valueM => {
    if (Math.round(convertFromMeters(valueM, units)) < 1000) {
      return formatHeight(valueM, units);
    }
    const [value, unit] =
      units === 'metric'
        ? [valueM / 1000, 'km']
        : [valueM / METERS_PER_MILE, 'mi'];
    return formatQuantity(value, unit, getDecimalCount(value));
  });

export const formatSpeed = (
  speedMps: number | null,
  units: UnitSystem,
): Quantity =>
  formatIfPresent(speedMps, valueMps => {
    const speed = convertFromMeters(valueMps, units);
    const decimalCount = Math.min(1, getDecimalCount(speed));
    return formatQuantity(speed, getSpeedUnit(units), decimalCount);
  });

export const formatAcceleration = (accelerationG: number | null): Quantity =>
  formatIfPresent(accelerationG, valueG =>
    formatQuantity(valueG, 'g', getDecimalCount(valueG)),
  );

export const formatPressure = (
  pressurePa: number | null,
  units: UnitSystem,
): Quantity =>
  formatIfPresent(pressurePa, valuePa =>
    units === 'metric'
      ? createQuantity((valuePa / 100).toFixed(0), 'hPa')
      : formatQuantity(valuePa / PASCALS_PER_INCH_OF_MERCURY, 'inHg', 2),
  );

/** Rounds down, so that 3.699 V is not shown as a sufficient 3.70 V. */
export const formatVoltage = (voltageV: number | null): Quantity =>
  formatQuantity(voltageV && floor(round(voltageV, 3), 2), 'V', 2);

export const formatAngle = (
  angleDeg: number | null,
  decimalCount = 0,
): Quantity => formatQuantity(angleDeg, '°', decimalCount);

export const getCompassPoint = (bearingDeg: number): CompassPoint =>
  COMPASS_POINTS[
    Math.round(normalizeDegrees(bearingDeg) / 45) % COMPASS_POINTS.length
  ] ?? 'N';

/** Value "047", unit "° NE". */
export const formatBearing = (bearingDeg: number | null): Quantity =>
  formatIfPresent(bearingDeg, valueDeg =>
    createQuantity(
      String(normalizeDegrees(Math.round(valueDeg))).padStart(3, '0'),
      `° ${getCompassPoint(valueDeg)}`,
    ),
  );

/** Tenths of a second, for times within a flight. */
export const formatSeconds = (timeMs: number | null): Quantity =>
  formatIfPresent(timeMs, valueMs => formatQuantity(valueMs / 1000, 's', 1));

export const formatByteCount = (byteCount: number): string => {
  if (byteCount < 1000) {
    return formatQuantity(byteCount, 'B').text;
  }
  return Math.round(byteCount / 1000) < 1000
    ? formatQuantity(byteCount / 1000, 'KB').text
    : formatQuantity(byteCount / 1e6, 'MB', 1).text;
};

/** Decimal degrees to about 1 m, with an ASCII minus so that map apps accept them. */
export const formatCoordinates = ({lat, lon}: GeoPoint): string =>
  `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
