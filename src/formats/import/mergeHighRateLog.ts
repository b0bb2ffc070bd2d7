import type {Recording} from '../../domain/flights/recording';
import {
  allocateSamples,
  QUANTITIES,
  type Quantity,
  type SampleColumns,
} from '../../domain/flights/samples';
import {forEachBlock} from '../../utils/forEachBlock';
import {assertImportableSampleCount} from './importLimits';

const HIGH_RATE_QUANTITIES: Quantity[] = ['accelAxialG', 'accelLateralG'];
const BLOCK_SAMPLE_COUNT = 32_768;

/** Returns every low-rate time, and the high-rate times that lie between them. */
const mergeTimes = async (
  lowRateTimesMs: Int32Array,
  highRateTimesMs: Int32Array,
): Promise<Int32Array> => {
  const timesMs = new Int32Array(
    lowRateTimesMs.length + highRateTimesMs.length,
  );
  let timeCount = 0;
  let highRateIndex = 0;
  await forEachBlock(
    lowRateTimesMs.length,
    BLOCK_SAMPLE_COUNT / 8,
    (start, end) => {
      for (let index = start; index < end; index++) {
        const lowRateTimeMs = lowRateTimesMs[index] ?? 0;
        while ((highRateTimesMs[highRateIndex] ?? Infinity) <= lowRateTimeMs) {
          const timeMs = highRateTimesMs[highRateIndex++] ?? 0;
          if (index > 0 && timeMs < lowRateTimeMs) {
            timesMs[timeCount++] = timeMs;
          }
        }
        timesMs[timeCount++] = lowRateTimeMs;
      }
    },
  );
  return timesMs.subarray(0, timeCount);
};

/** Interpolates linearly. Times outside `source` stay absent. */
const resampleQuantity = (
  quantity: Quantity,
  source: SampleColumns,
  target: SampleColumns,
): Promise<void> => {
  const sourceValues = source[quantity];
  const targetValues = target[quantity];
  let nextIndex = 0;
  return forEachBlock(targetValues.length, BLOCK_SAMPLE_COUNT, (start, end) => {
    for (let index = start; index < end; index++) {
      const timeMs = target.timeMs[index] ?? 0;
      while ((source.timeMs[nextIndex] ?? Infinity) < timeMs) {
        nextIndex++;
      }
      const nextTimeMs = source.timeMs[nextIndex] ?? NaN;
      const nextValue = sourceValues[nextIndex] ?? NaN;
      if (nextTimeMs === timeMs) {
        targetValues[index] = nextValue;
      } else {
        const previousTimeMs = source.timeMs[nextIndex - 1] ?? NaN;
        const previousValue = sourceValues[nextIndex - 1] ?? NaN;
        targetValues[index] =
          previousValue +
          ((nextValue - previousValue) * (timeMs - previousTimeMs)) /
            (nextTimeMs - previousTimeMs);
      }
    }
  });
};

/** Adds a high-rate log's accelerations, over the time that the low-rate recording covers. */
export const mergeHighRateLog = async (
  lowRate: Recording,
  highRateSamples: SampleColumns,
): Promise<Recording> => {
  const timesMs = await mergeTimes(
    lowRate.samples.timeMs,
    highRateSamples.timeMs,
  );
  assertImportableSampleCount(timesMs.length);
  const samples = allocateSamples(timesMs.length);
  samples.timeMs.set(timesMs);
  for (const quantity of QUANTITIES) {
    const source = HIGH_RATE_QUANTITIES.includes(quantity)
      ? highRateSamples
      : lowRate.samples;
    await resampleQuantity(quantity, source, samples);
  }
  return {...lowRate, samples};
};
