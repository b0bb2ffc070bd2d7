import {getSpanMs, MIN_RANGE_MS, zoomTimeRange} from './timeRange';

const BOUNDS = {startMs: 0, endMs: 100_000};

test('zooming keeps the anchor at its fraction', () => {
  expect(zoomTimeRange(BOUNDS, BOUNDS, 5, 50_000, 0.25)).toEqual({
    startMs: 45_000,
    endMs: 65_000,
  });
});

test('zooming near an end stays within the bounds', () => {
  expect(zoomTimeRange(BOUNDS, BOUNDS, 2, 99_000)).toEqual({
    startMs: 50_000,
    endMs: 100_000,
  });
});

test('zooming out stops at the bounds', () => {
  const range = {startMs: 10_000, endMs: 60_000};
  expect(zoomTimeRange(range, BOUNDS, 0.1, 20_000)).toEqual(BOUNDS);
});

test('zooming in stops at the minimum span', () => {
  expect(getSpanMs(zoomTimeRange(BOUNDS, BOUNDS, 1e6, 0))).toBe(MIN_RANGE_MS);
});
