import {
  formatDistance,
  formatHeight,
  formatSpeed,
  formatVoltage,
} from './quantities';
import {spellAge, spellBearing, spellQuantity} from './speech';

test.each([
  [formatSpeed(20, 'metric'), '20 meters per second'],
  [formatHeight(1200, 'metric'), '1200 meters'],
  [formatHeight(-3, 'metric'), 'minus 3 meters'],
  [formatHeight(0.3048, 'imperial'), '1 foot'],
  [formatDistance(1000, 'metric'), '1 kilometer'],
  [formatVoltage(3.9), '3.9 volts'],
  [formatVoltage(4.05), '4.05 volts'],
  [formatVoltage(null), 'unknown'],
])('%j is spoken as "%s"', (quantity, expected) => {
  expect(spellQuantity(quantity)).toBe(expected);
});

test('a bearing is spoken with its compass point', () => {
  expect(spellBearing(47.2)).toBe('47 degrees, northeast');
});

test('an age is spoken in words', () => {
  expect(spellAge(6 * 60_000)).toBe('6 minutes ago');
});
