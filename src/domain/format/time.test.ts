import {formatAge, formatDateTime, formatDuration} from './time';

test.each([
  [-500, '0 s ago'],
  [59_999, '59 s ago'],
  [240_000, '4 min ago'],
  [3_600_000, '1 h ago'],
  [86_400_000, '1 day ago'],
  [12 * 86_400_000, '12 days ago'],
])('an age of %d ms is %s', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

test.each([
  [66_000, '1:06'],
  [59_600, '1:00'],
  [3_723_000, '1:02:03'],
])('a duration of %d ms is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('a date is shown in local time', () => {
  const wallTimeMs = new Date(2026, 8, 12, 10, 42).getTime();
  expect(formatDateTime(wallTimeMs)).toBe('12 Sep 2026, 10:42');
});
