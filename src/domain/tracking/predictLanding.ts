import {getBearingDeg, getDestination, getDistanceM} from '../geo';
import type {LandingPrediction, TrackFix} from './track';

/** Long enough to average out gusts and the swing under the canopy. */
const DRIFT_WINDOW_MS = 20_000;
/** Short enough to follow the opening of the main parachute. */
const DESCENT_RATE_WINDOW_MS = 5000;
const MIN_WINDOW_MS = 2000;
/** In the standard 1/7 power-law wind profile, the mean wind below a height is 7/8 of the wind there. */
const MEAN_WIND_RATIO = 7 / 8;
/** Faster drift is speed left over from the climb, or a jet stream that ends far above the ground. */
const MAX_DRIFT_SPEED_MPS = 20;
/** Keeps the time finite while a canopy opens or a thermal lifts it. */
const MIN_DESCENT_RATE_MPS = 3;

/** The wind below differs from the measured drift by up to half of it plus a light breeze. */
const WIND_ERROR_RATIO = 0.5;
const WIND_ERROR_MPS = 2;
const GPS_ERROR_M = 15;
/** Main parachutes are sized for under 10 m/s. A faster rocket is under its drogue, and a main can still add drift. */
const MAX_MAIN_DESCENT_RATE_MPS = 12;
/** The time that a main parachute at 150 m adds to the descent. */
const TYPICAL_MAIN_DELAY_S = 20;

/** The last fix before the window is kept when it is the only one, so that a gap still gives a drift. */
const selectWindow = (
  fixes: TrackFix[],
  endTimeMs: number,
  windowMs: number,
): TrackFix[] => {
  const earlierFixes = fixes.filter(({timeMs}) => timeMs < endTimeMs);
  const windowFixes = earlierFixes.filter(
    ({timeMs}) => endTimeMs - timeMs <= windowMs,
  );
  return windowFixes.length > 0 ? windowFixes : earlierFixes.slice(-1);
};

export const updateDriftWindow = (
  fixes: TrackFix[],
  fix: TrackFix,
): TrackFix[] => [...selectWindow(fixes, fix.timeMs, DRIFT_WINDOW_MS), fix];

/** Extends the drift of `driftFixes` to the ground. Returns null until they span 2 s. See docs/landing-prediction.md. */
export const predictLanding = (
  driftFixes: TrackFix[],
  heightM: number,
): LandingPrediction | null => {
  const [first] = driftFixes;
  const last = driftFixes.at(-1);
  if (!first || !last || last.timeMs - first.timeMs < MIN_WINDOW_MS) {
    return null;
  }
  const getElapsedS = (fix: TrackFix) => (last.timeMs - fix.timeMs) / 1000;
  const [recent = first] = selectWindow(
    driftFixes,
    last.timeMs,
    DESCENT_RATE_WINDOW_MS,
  );
  const descentRateMps = Math.max(
    (recent.altitudeM - last.altitudeM) / getElapsedS(recent),
    MIN_DESCENT_RATE_MPS,
  );
  const driftSpeedMps =
    MEAN_WIND_RATIO *
    Math.min(
      getDistanceM(first, last) / getElapsedS(first),
      MAX_DRIFT_SPEED_MPS,
    );
  const timeToLandingS = Math.max(heightM, 0) / descentRateMps;
  const mainDelayS =
    descentRateMps > MAX_MAIN_DESCENT_RATE_MPS ? TYPICAL_MAIN_DELAY_S : 0;
  const windErrorMps = WIND_ERROR_RATIO * driftSpeedMps + WIND_ERROR_MPS;
  return {
    ...getDestination(
      last,
      driftSpeedMps * timeToLandingS,
      getBearingDeg(first, last),
    ),
    radiusM: GPS_ERROR_M + windErrorMps * (timeToLandingS + mainDelayS),
    timeToLandingS,
  };
};
