import {normalizeDegrees} from '../geo';
import {formatCount, MINUS_SIGN, MISSING_VALUE} from './numbers';
import {
  type CompassPoint,
  formatAngle,
  getCompassPoint,
  type Quantity,
} from './quantities';
import {getLargestTimeUnit} from './time';

const UNIT_WORDS: Record<string, [singular: string, plural: string]> = {
  m: ['meter', 'meters'],
  km: ['kilometer', 'kilometers'],
  ft: ['foot', 'feet'],
  mi: ['mile', 'miles'],
  'm/s': ['meter per second', 'meters per second'],
  'ft/s': ['foot per second', 'feet per second'],
  g: ['G', 'G'],
  hPa: ['hectopascal', 'hectopascals'],
  inHg: ['inch of mercury', 'inches of mercury'],
  V: ['volt', 'volts'],
  '°': ['degree', 'degrees'],
  '%': ['percent', 'percent'],
  s: ['second', 'seconds'],
};

const COMPASS_WORDS: Record<CompassPoint, string> = {
  N: 'north',
  NE: 'northeast',
  E: 'east',
  SE: 'southeast',
  S: 'south',
  SW: 'southwest',
  W: 'west',
  NW: 'northwest',
};

/** "1872 meters", "20 meters per second": no separators, trailing zeros or symbols. */
export const spellQuantity = ({value, unit}: Quantity): string => {
  if (value === MISSING_VALUE) {
    return 'unknown';
  }
  const spokenValue = value
    .replace(/,/g, '')
    .replace(/(\.\d*[1-9])0+$|\.0+$/, '$1')
    .replace(MINUS_SIGN, 'minus ');
  const [singular, plural] = UNIT_WORDS[unit] ?? [unit, unit];
  return `${spokenValue} ${spokenValue === '1' ? singular : plural}`.trim();
};

/** "northeast". */
export const spellCompassPoint = (bearingDeg: number): string =>
  COMPASS_WORDS[getCompassPoint(bearingDeg)];

/** "47 degrees, northeast". */
export const spellBearing = (bearingDeg: number): string => {
  const angle = formatAngle(normalizeDegrees(Math.round(bearingDeg)));
  return `${spellQuantity(angle)}, ${spellCompassPoint(bearingDeg)}`;
};

/** "6 minutes". */
const spellElapsedTime = (durationMs: number): string => {
  const {name, count} = getLargestTimeUnit(durationMs);
  return formatCount(count, name);
};

/** "6 minutes ago". */
export const spellAge = (ageMs: number): string =>
  `${spellElapsedTime(ageMs)} ago`;
