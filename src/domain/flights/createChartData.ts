import {yieldToEventLoop} from '../../utils/yieldToEventLoop';
import type {ChartData, TiltSeries, TimeRange} from './chartData';
import {
  findBucketBoundaries,
  findExtremeIndexes,
  findSpacedIndexes,
  getTimeRange,
} from './reduceSamples';
import {
  mapQuantities,
  QUANTITIES,
  roundMeasurement,
  type SampleColumns,
} from './samples';

/** Up to this many samples are reduced without yielding, which would delay the first chart. */
const MAX_SYNCHRONOUS_SAMPLE_COUNT = 10_000;

export const findChartIndexes = async (
  samples: SampleColumns,
  range: TimeRange,
) => {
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
    (index, position, spacedIndexes) =>
      timeMs[index] !== timeMs[spacedIndexes[position - 1] ?? -1],
  );
  return {
    timesMs: indexes.map(index => timeMs[index] ?? 0),
    tiltsDeg: indexes.map(index => roundMeasurement(tiltDeg[index] ?? 0, 1)),
  };
};
