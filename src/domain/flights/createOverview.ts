import {yieldToEventLoop} from '../../utils/yieldToEventLoop';
import {findChartIndexes} from './createChartData';
import type {Recording} from './recording';
import {findSpacedIndexes, getTimeRange, pickSamples} from './reduceSamples';

const MAX_OVERVIEW_FIX_COUNT = 500;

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
