import {findSpacedIndexes, getStepMs} from './reduceSamples';
import type {Recording} from './recording';
import type {TimeSeries} from './timeSeries';

/** Half of the median window, which is 500 ms in flight. It removes every spike shorter than itself. */
const HALF_WINDOW_STEP_COUNT = 5;

/** The altitude about every 100 ms. `values` is the rolling median. */
export interface AltitudeProfile extends TimeSeries {
  timesMs: number[];
  values: number[];
  /** The upper quartile of each point's window, which reveals a spike that shifts the median. */
  upperQuartiles: number[];
}

/** GPS has no pressure spikes, so a tracker's profile is not smoothed. */
export const createAltitudeProfile = ({
  kind,
  samples,
}: Pick<Recording, 'kind' | 'samples'>): AltitudeProfile => {
  const indexes = findSpacedIndexes(samples.timeMs, samples.altitudeM);
  const timesMs = indexes.map(index => samples.timeMs[index] ?? 0);
  const rawValues = indexes.map(index => samples.altitudeM[index] ?? 0);
  if (kind === 'tracker') {
    return {timesMs, values: rawValues, upperQuartiles: rawValues};
  }

  const rawAltitudesM = new Float32Array(rawValues);
  const values: number[] = [];
  const upperQuartiles: number[] = [];
  timesMs.forEach((timeMs, index) => {
    const halfWindowMs = HALF_WINDOW_STEP_COUNT * getStepMs(timeMs);
    // A window with equal counts on both sides leaves a steady climb or descent unchanged.
    let radius = 0;
    while (
      timeMs - (timesMs[index - radius - 1] ?? -Infinity) <= halfWindowMs &&
      (timesMs[index + radius + 1] ?? Infinity) - timeMs <= halfWindowMs
    ) {
      radius++;
    }
    const window = rawAltitudesM
      .slice(index - radius, index + radius + 1)
      .sort();
    values.push(window[radius] ?? 0);
    upperQuartiles.push(window[radius + Math.ceil(radius / 2)] ?? 0);
  });
  return {timesMs, values, upperQuartiles};
};
