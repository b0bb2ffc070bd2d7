import type {AltitudeProfile} from './altitudeProfile';
import type {Apogee} from './findApogee';
import {getRatePerS, getValueAt} from './timeSeries';

/** Longer than the plateau that an opening canopy causes. */
const REST_DURATION_MS = 2000;
/** Slower than any parachute. */
const MAX_REST_RATE_MPS = 1;
/** How far the weather can move the barometer while the rocket lies on the ground. */
const GROUND_DRIFT_M = 15;
/** The rocket has touched down once it is this close to its resting height. */
const TOUCHDOWN_MARGIN_M = 2;

/** Returns the time of touchdown; null when the log does not end at rest after a descent. */
export const findLandingTimeMs = (
  profile: AltitudeProfile,
  apogee: Apogee,
): number | null => {
  const {timesMs, values} = profile;
  const endMs = timesMs.at(-1) ?? 0;
  const finalHeightM = getValueAt(profile, endMs - REST_DURATION_MS / 4);
  if (finalHeightM > apogee.heightM / 2) {
    return null;
  }

  const isAtRest = (startMs: number, stopMs: number) =>
    Math.abs(getRatePerS(profile, startMs, stopMs)) <= MAX_REST_RATE_MPS;
  const restStartMs = timesMs.find(
    (timeMs, index) =>
      timeMs > apogee.timeMs &&
      timeMs + REST_DURATION_MS <= endMs &&
      Math.abs((values[index] ?? 0) - finalHeightM) <= GROUND_DRIFT_M &&
      isAtRest(timeMs, timeMs + REST_DURATION_MS) &&
      isAtRest(timeMs, endMs),
  );
  if (restStartMs === undefined) {
    return null;
  }
  const restHeightM = getValueAt(profile, restStartMs + REST_DURATION_MS);
  return (
    timesMs.find(
      (timeMs, index) =>
        timeMs >= restStartMs - REST_DURATION_MS &&
        (values[index] ?? 0) <= restHeightM + TOUCHDOWN_MARGIN_M,
    ) ?? restStartMs
  );
};
