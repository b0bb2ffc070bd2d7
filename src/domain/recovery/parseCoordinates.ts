import {UserFacingError} from '../../utils/errors';
import type {GeoPoint} from '../geo';
import {findLinkCoordinates, hasLink} from './mapLinks';

/** Longer text is no plain pair, and the limit bounds regular expression backtracking. */
const MAX_PAIR_LENGTH = 120;

const DECIMAL = String.raw`\d+(?:\.\d+)?`;
/** Degrees; degrees and minutes; degrees, minutes and seconds. */
const ANGLE_FORMS = [
  `${DECIMAL} ?°?`,
  String.raw`\d+[° :]+${DECIMAL} ?'?`,
  String.raw`\d+[° :]+\d+[' :]+${DECIMAL} ?"?`,
];
const ANY_ANGLE = `[+-]?(?:${ANGLE_FORMS.join('|')})`;

/** Each captures the two coordinates. Separated by a space only, both need the same form. */
const PAIR_PATTERNS = [
  `([NSEW] ?${ANY_ANGLE})[ ,;/]*([NSEW] ?${ANY_ANGLE})`,
  `(${ANY_ANGLE} ?[NSEW])[ ,;/]*(${ANY_ANGLE} ?[NSEW])`,
  `(${ANY_ANGLE}) ?[,;/] ?(${ANY_ANGLE})`,
  ...ANGLE_FORMS.map(form => `([+-]?${form}) ([+-]?${form})`),
].map(pattern => new RegExp(`^${pattern}$`));

const normalizePair = (text: string): string => {
  const normalized = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/^\s*LAT(?:ITUDE)?([^L]+)L(?:ONGITUDE|ONG|ON|NG)/, '$1 ')
    .replace(/(^|\s)[:=]|[()]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const hasDecimalPoint = normalized.includes('.');
  return hasDecimalPoint ? normalized : normalized.replace(/,(?=\d)/g, '.');
};

const splitPair = (text: string): [string, string] | null => {
  if (text.length > MAX_PAIR_LENGTH) {
    return null;
  }
  const normalized = normalizePair(text);
  for (const pattern of PAIR_PATTERNS) {
    const [, first, second] = pattern.exec(normalized) ?? [];
    if (first !== undefined && second !== undefined) {
      return [first, second];
    }
  }
  return null;
};

const parseAngleDeg = (text: string): number => {
  const [degrees = 0, minutes = 0, seconds = 0] = (
    text.match(new RegExp(DECIMAL, 'g')) ?? []
  ).map(Number);
  if (minutes >= 60 || seconds >= 60) {
    throw new UserFacingError('Minutes and seconds must be under 60.');
  }
  const hasMinus = text.includes('-');
  if (hasMinus && /[NSEW]/.test(text)) {
    throw new UserFacingError(
      'Use either a minus sign or N, S, E and W, not both.',
    );
  }
  const sign = hasMinus || /[SW]/.test(text) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
};

const parsePair = ([first, second]: [string, string]): GeoPoint => {
  const [latitude, longitude] = /[EW]/.test(first)
    ? [second, first]
    : [first, second];
  if (/[EW]/.test(latitude) || /[NS]/.test(longitude)) {
    throw new UserFacingError(
      'One value needs N or S, and the other needs E or W.',
    );
  }
  return {lat: parseAngleDeg(latitude), lon: parseAngleDeg(longitude)};
};

const findPoint = (text: string): GeoPoint => {
  const linkedPoint = findLinkCoordinates(text);
  if (linkedPoint !== null) {
    return linkedPoint;
  }
  const [pair, otherPair] = [text, ...text.split('\n')]
    .map(splitPair)
    .filter(candidate => candidate !== null);
  if (pair === undefined) {
    throw new UserFacingError(
      hasLink(text)
        ? 'This link has no coordinates in it. Open it and copy the coordinates instead.'
        : 'Enter a latitude and a longitude, such as 35.35371, -117.80043.',
    );
  }
  if (splitPair(text) === null && otherPair !== undefined) {
    throw new UserFacingError('This has several positions. Keep only one.');
  }
  return parsePair(pair);
};

/**
 * Reads decimal degrees, degrees and minutes, degrees-minutes-seconds, a map
 * link or a shared position. Throws a UserFacingError for any other text.
 */
export const parseCoordinates = (text: string): GeoPoint => {
  const point = findPoint(text.trim());
  if (Math.abs(point.lat) > 90) {
    throw new UserFacingError(
      'Latitude must be between −90 and 90, and it comes first.',
    );
  }
  if (Math.abs(point.lon) > 180) {
    throw new UserFacingError('Longitude must be between −180 and 180.');
  }
  if (point.lat === 0 && point.lon === 0) {
    throw new UserFacingError(
      '0, 0 is what a GPS reports before it has a fix.',
    );
  }
  return point;
};
