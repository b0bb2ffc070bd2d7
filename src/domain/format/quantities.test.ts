import {formatList, formatNumber} from './numbers';
import {
  formatAcceleration,
  formatAngle,
  formatBearing,
  formatByteCount,
  formatCoordinates,
  formatDistance,
  formatHeight,
  formatPressure,
  formatSpeed,
  MISSING_QUANTITY,
} from './quantities';
import {convertToMeters} from './units';

test.each([
  [1234567.891, 2, '1,234,567.89'],
  [-6.24, 1, '−6.2'],
  [-0.04, 1, '0.0'],
  [999.6, 0, '1,000'],
])('formatNumber(%d, %d) is %s', (value, decimalCount, expected) => {
  expect(formatNumber(value, decimalCount)).toBe(expected);
});

test.each([
  [[], ''],
  [[1], '1'],
  [[1, 2, 4], '1, 2 and 4'],
])('formatList(%j) is "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test.each([
  [999.4, 'metric', '999 m'],
  [999.6, 'metric', '1.00 km'],
  [9999, 'metric', '10.0 km'],
  [120_000, 'metric', '120 km'],
  [213.36, 'imperial', '700 ft'],
  [1609.344, 'imperial', '1.00 mi'],
] as const)('a distance of %d m in %s is %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units).text).toBe(expected);
});

test('a height keeps its small unit and returns it separately', () => {
  expect(formatHeight(30_000, 'imperial')).toEqual({
    value: '98,425',
    unit: 'ft',
    text: '98,425 ft',
  });
});

test.each([null, NaN, Infinity])('%s is shown as missing', value => {
  expect(formatHeight(value, 'metric')).toBe(MISSING_QUANTITY);
});

test('700 ft converts to 213.36 m', () => {
  expect(convertToMeters(700, 'imperial')).toBeCloseTo(213.36, 9);
});

test.each([
  [formatSpeed(-6.2, 'metric'), '−6.2 m/s'],
  [formatSpeed(100, 'imperial'), '328 ft/s'],
  [formatAcceleration(1), '1.00 g'],
  [formatAcceleration(14.23), '14.2 g'],
  [formatPressure(101_325, 'metric'), '1013 hPa'],
  [formatPressure(101_325, 'imperial'), '29.92 inHg'],
  [formatAngle(2.14, 1), '2.1°'],
])('%j reads %s', ({text}, expected) => {
  expect(text).toBe(expected);
});

test.each([
  [47, '047° NE'],
  [359.7, '000° N'],
  [-90, '270° W'],
])('a bearing of %d° is %s', (bearingDeg, expected) => {
  expect(formatBearing(bearingDeg).text).toBe(expected);
});

test.each([
  [999, '999 B'],
  [256_000, '256 KB'],
  [999_600, '1.0 MB'],
])('%d bytes are %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test('coordinates use an ASCII minus', () => {
  expect(formatCoordinates({lat: 35.353712, lon: -117.8})).toBe(
    '35.35371, -117.80000',
  );
});
