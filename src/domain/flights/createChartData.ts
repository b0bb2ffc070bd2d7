import {yieldToEventLoop} from '../../utils/yieldToEventLoop';
import type {ChartData, TiltSeries, TimeRange} from './chartData';
import type {Recording} from './recording';
import {
  findBucketBoundaries,
  findExtremeIndexes,
  findSpacedIndexes,
  getTimeRange,
  pickSamples,
} from './reduceSamples';
import {
  mapQuantities,
  QUANTITIES,
  roundMeasurement,
  type SampleColumns,
} from './samples';

/** Up to this many samples are reduced without yielding, which would delay the first chart. */
const MAX_SYNCHRONOUS_SAMPLE_COUNT = 10_000;
const MAX_OVERVIEW_FIX_COUNT = 500;

const findChartIndexes = async (samples: SampleColumns, range: TimeRange) => {
  const boundaries = findBucketBoundaries(samples.timeMs, range);
  const indexes = mapQuantities((): number[] => []);
  for (const quantity of QUANTITIES) {
    if (samples.timeMs.length > MAX_SYNCHRONOUS_SAMPLE_COUNT) {
      await yieldToEventLoop();
    }
    indexes[quantity] = findExtremeIndexes(samples[quantity], boundaries);
  }
  return indexes;
};

export const createChartData = async (
  samples: SampleColumns,
  range: TimeRange = getTimeRange(samples),
): Promise<ChartData> => {
  const indexes = await findChartIndexes(samples, range);
  return {
    startMs: range.startMs,
    endMs: range.endMs,
    series: mapQuantities(quantity =>
      indexes[quantity].map(index => ({
        timeMs: samples.timeMs[index] ?? 0,
        value: roundMeasurement(samples[quantity][index] ?? 0, 2),
      })),
    ),
  };
};

export const createTiltSeries = ({
  timeMs,
  tiltDeg,
}: SampleColumns): TiltSeries => {
  const indexes = findSpacedIndexes(timeMs, tiltDeg).filter(
    (index, position, all) => timeMs[index] !== timeMs[all[position - 1] ?? -1],
  );
  return {
    timesMs: indexes.map(index => timeMs[index] ?? 0),
    tiltsDeg: indexes.map(index => roundMeasurement(tiltDeg[index] ?? 0, 1)),
  };
};

/** Keeps the samples and fixes that the unzoomed charts, the tilt replay and the ground track draw. */
export const createOverview = async (
  recording: Recording,
): Promise<Recording> => {
  const {samples, fixes} = recording;
  const chartIndexes = await findChartIndexes(samples, getTimeRange(samples));
  await yieldToEventLoop();
  const indexes = new Set([
    0,
    samples.timeMs.length - 1,
    ...Object.values(chartIndexes).flat(),
    ...findSpacedIndexes(samples.timeMs, samples.tiltDeg),
  ]);
  await yieldToEventLoop();
  const fixStep = Math.ceil(fixes.length / MAX_OVERVIEW_FIX_COUNT);
  return {
    ...recording,
    samples: pickSamples(samples, [...Int32Array.from(indexes).sort()]),
    fixes: fixes.filter(
      (_, index) => index % fixStep === 0 || index === fixes.length - 1,
    ),
  };
};
