import sortedIndex from 'lodash/sortedIndex';

/** Parallel arrays in time order. */
export interface TimeSeries {
  timesMs: ArrayLike<number>;
  values: ArrayLike<number>;
}

/** Returns the index of the first time at or after `timeMs`, or the length when there is none. */
export const findTimeIndex = (
  timesMs: ArrayLike<number>,
  timeMs: number,
): number => sortedIndex(timesMs, timeMs);

/** Interpolates linearly, and holds the first and last values beyond the ends. */
export const getValueAt = (
  {timesMs, values}: TimeSeries,
  timeMs: number,
): number => {
  const nextIndex = Math.min(
    findTimeIndex(timesMs, timeMs),
    timesMs.length - 1,
  );
  const nextTimeMs = timesMs[nextIndex] ?? NaN;
  const nextValue = values[nextIndex] ?? NaN;
  if (nextIndex === 0 || timeMs >= nextTimeMs) {
    return nextValue;
  }
  const previousTimeMs = timesMs[nextIndex - 1] ?? NaN;
  const previousValue = values[nextIndex - 1] ?? NaN;
  const ratio = (timeMs - previousTimeMs) / (nextTimeMs - previousTimeMs);
  return previousValue + ratio * (nextValue - previousValue);
};

/** Returns the mean change per second from `startMs` to `endMs`. */
export const getRatePerS = (
  series: TimeSeries,
  startMs: number,
  endMs: number,
): number =>
  ((getValueAt(series, endMs) - getValueAt(series, startMs)) * 1000) /
  (endMs - startMs);

/** Returns the highest value from `startMs` to `endMs`; null when every value there is NaN. */
export const findPeak = (
  {timesMs, values}: TimeSeries,
  endMs: number,
  startMs = -Infinity,
): {timeMs: number; value: number} | null => {
  const endIndex = findTimeIndex(timesMs, endMs + 1);
  let peakIndex = -1;
  let peakValue = -Infinity;
  for (let index = findTimeIndex(timesMs, startMs); index < endIndex; index++) {
    const value = values[index] ?? NaN;
    if (value > peakValue) {
      peakIndex = index;
      peakValue = value;
    }
  }
  const timeMs = timesMs[peakIndex];
  return timeMs === undefined ? null : {timeMs, value: peakValue};
};
