import clamp from 'lodash/clamp';
import type {TimeRange} from './chartData';
import {mapQuantities, type SampleColumns} from './samples';
import {findTimeIndex} from './timeSeries';

/** A chart series has at most two points per bucket, plus its two ends. */
const CHART_BUCKET_COUNT = 200;
const MIN_STEP_MS = 100;
/** From 100 s after liftoff the step grows with the time, so that hours on the ground add few points. */
const STEP_PER_ELAPSED_TIME = 0.001;

export const getStepMs = (timeMs: number): number =>
  Math.max(MIN_STEP_MS, Math.abs(timeMs) * STEP_PER_ELAPSED_TIME);

/** Returns the indexes of measured values that are at least one step apart, and of the last one. */
export const findSpacedIndexes = (
  timesMs: Int32Array,
  values: Float32Array,
): number[] => {
  const indexes: number[] = [];
  let nextTimeMs = -Infinity;
  let lastMeasuredIndex = -1;
  for (let index = 0; index < timesMs.length; index++) {
    if ((values[index] ?? NaN) < Infinity) {
      lastMeasuredIndex = index;
      const timeMs = timesMs[index] ?? 0;
      if (timeMs >= nextTimeMs) {
        indexes.push(index);
        nextTimeMs = timeMs + getStepMs(timeMs);
      }
    }
  }
  return lastMeasuredIndex > (indexes.at(-1) ?? -1)
    ? [...indexes, lastMeasuredIndex]
    : indexes;
};

export const getTimeRange = ({timeMs}: SampleColumns): TimeRange => ({
  startMs: timeMs[0] ?? 0,
  endMs: timeMs[timeMs.length - 1] ?? 0,
});

/**
 * Returns the sample index at which each bucket of `range` starts, then the
 * sample count. The first and last samples have buckets of their own, so that
 * a line spans the whole range.
 */
export const findBucketBoundaries = (
  timesMs: Int32Array,
  {startMs, endMs}: TimeRange,
): number[] => {
  const sampleCount = timesMs.length;
  const bucketWidthMs = (endMs - startMs) / CHART_BUCKET_COUNT;
  const lastIndex = Math.max(sampleCount - 1, 1);
  const innerBoundaries = Array.from({length: CHART_BUCKET_COUNT}, (_, index) =>
    clamp(
      findTimeIndex(timesMs, startMs + index * bucketWidthMs),
      1,
      lastIndex,
    ),
  );
  return [0, ...innerBoundaries, lastIndex, sampleCount];
};

/** Returns, in order, the indexes of the minimum and maximum of each bucket. */
export const findExtremeIndexes = (
  values: Float32Array,
  boundaries: number[],
): number[] => {
  const indexes: number[] = [];
  let index = 0;
  for (const endIndex of boundaries) {
    let minIndex = -1;
    let maxIndex = -1;
    let minValue = Infinity;
    let maxValue = -Infinity;
    for (; index < endIndex; index++) {
      const value = values[index] ?? NaN;
      if (value < minValue) {
        minValue = value;
        minIndex = index;
      }
      if (value > maxValue) {
        maxValue = value;
        maxIndex = index;
      }
    }
    if (minIndex !== maxIndex) {
      indexes.push(Math.min(minIndex, maxIndex), Math.max(minIndex, maxIndex));
    } else if (minIndex >= 0) {
      indexes.push(minIndex);
    }
  }
  return indexes;
};

export const pickSamples = (
  samples: SampleColumns,
  indexes: number[],
): SampleColumns => ({
  timeMs: new Int32Array(indexes.map(index => samples.timeMs[index] ?? 0)),
  ...mapQuantities(quantity => {
    const values = samples[quantity];
    return new Float32Array(indexes.map(index => values[index] ?? NaN));
  }),
});
