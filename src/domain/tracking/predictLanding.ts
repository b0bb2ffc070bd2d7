import {getBearingDeg, getDestination, getDistanceM} from '../geo';
import type {LandingPrediction, TrackFix} from './track';

const DRIFT_WINDOW_MS = 15_000;

export const updateDriftWindow = (
  fixes: TrackFix[],
  fix: TrackFix,
): TrackFix[] => [
  ...fixes.filter(
    ({timeMs}) => timeMs < fix.timeMs && fix.timeMs - timeMs <= DRIFT_WINDOW_MS,
  ),
  fix,
];

export const predictLanding = (
  fixes: TrackFix[],
  heightM: number,
): LandingPrediction | null => {
  const [first] = fixes;
  const last = fixes.at(-1);
  if (!first || !last || first.altitudeM <= last.altitudeM) {
    return null;
  }
  const ratio = Math.max(heightM, 0) / (first.altitudeM - last.altitudeM);
  const driftM = getDistanceM(first, last) * ratio;
  return {
    ...getDestination(last, driftM, getBearingDeg(first, last)),
    radiusM: driftM,
    timeToLandingS: (ratio * (last.timeMs - first.timeMs)) / 1000,
  };
};
