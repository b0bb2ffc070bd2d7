import {MonotonicClock} from './MonotonicClock';

const measureElapsedMs = ({uptimeChangeMs, wallTimeChangeMs}) => {
  let uptimeMs = 500;
  let wallTimeMs = 1_800_000_000_000;
  const clock = new MonotonicClock({
    getUptimeMs: () => uptimeMs,
    getWallTimeMs: () => wallTimeMs,
  });
  const startMs = clock.getMonotonicMs();
  uptimeMs += uptimeChangeMs;
  wallTimeMs += wallTimeChangeMs;
  return clock.getMonotonicMs() - startMs;
};

test('follows uptime', () => {
  expect(measureElapsedMs({uptimeChangeMs: 700, wallTimeChangeMs: 701})).toBe(
    700,
  );
});

test('counts sleep that uptime misses', () => {
  expect(measureElapsedMs({uptimeChangeMs: 10, wallTimeChangeMs: 60_010})).toBe(
    60_010,
  );
});

test('ignores a wall clock that is set back', () => {
  expect(
    measureElapsedMs({uptimeChangeMs: 10, wallTimeChangeMs: -3_600_000}),
  ).toBe(10);
});
