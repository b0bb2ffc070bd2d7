import {findSpacedIndexes} from './reduceSamples';
import type {Recording} from './recording';
import type {TimeSeries} from './timeSeries';

/** Half of the median window. It removes every spike shorter than itself. */
const HALF_WINDOW_MS = 500;

/** The altitude about every 100 ms. `values` is the rolling median. */
export interface AltitudeProfile extends TimeSeries {
  timesMs: number[];
  values: number[];
  /** The highest raw altitude in each point's median window. */
  windowMaximums: number[];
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
    return {timesMs, values: rawValues, windowMaximums: rawValues};
  }

  const rawAltitudesM = new Float32Array(rawValues);
  const values: number[] = [];
  const windowMaximums: number[] = [];
  timesMs.forEach((timeMs, index) => {
    // A window with equal counts on both sides leaves a steady climb or descent unchanged.
    let radius = 0;
    while (
      timeMs - (timesMs[index - radius - 1] ?? -Infinity) <= HALF_WINDOW_MS &&
      (timesMs[index + radius + 1] ?? Infinity) - timeMs <= HALF_WINDOW_MS
    ) {
      radius++;
    }
    const window = rawAltitudesM
      .slice(index - radius, index + radius + 1)
      .sort();
    values.push(window[radius] ?? 0);
    windowMaximums.push(window[2 * radius] ?? 0);
  });
  return {timesMs, values, windowMaximums};
};
