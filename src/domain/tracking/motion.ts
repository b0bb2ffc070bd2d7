import {isSamePosition} from './fixFilter';
import type {TrackFix} from './track';

/** Faster than any road, lift or thermal. */
const MIN_CLIMB_SPEED_MPS = 10;
/** Slower than the largest parachutes, and faster than GPS noise at rest. */
const MIN_DESCENT_SPEED_MPS = 2;
/** Steeper than a road. */
const MIN_DESCENT_SLOPE = 0.2;
/** Several times the noise of GPS altitude. */
const MIN_ALTITUDE_CHANGE_M = 20;
const MAX_LEVEL_ALTITUDE_CHANGE_M = 8;

type MotionKind = 'climbing' | 'descending' | 'level' | 'other';

/** An unbroken series of fixes with one kind of vertical motion. */
export interface Motion {
  kind: MotionKind;
  firstFix: TrackFix;
  lastFix: TrackFix;
}

export const classifyMotion = ({
  verticalSpeedMps,
  horizontalSpeedMps,
}: TrackFix): MotionKind => {
  if (Math.abs(verticalSpeedMps) < MIN_DESCENT_SPEED_MPS) {
    return 'level';
  }
  if (verticalSpeedMps >= MIN_CLIMB_SPEED_MPS) {
    return 'climbing';
  }
  return -verticalSpeedMps >= MIN_DESCENT_SLOPE * horizontalSpeedMps
    ? 'descending'
    : 'other';
};

export const isWellAbove = (fix: TrackFix, lowerFix: TrackFix): boolean =>
  fix.altitudeM - lowerFix.altitudeM >= MIN_ALTITUDE_CHANGE_M;

export const updateMotion = (motion: Motion | null, fix: TrackFix): Motion => {
  // A position that freezes in boost can report zero speed. It is not a rest.
  const isFrozenClimb =
    motion?.kind === 'climbing' && isSamePosition(motion.lastFix, fix);
  const kind = isFrozenClimb ? 'climbing' : classifyMotion(fix);
  const isContinued =
    motion?.kind === kind &&
    fix.timeMs > motion.lastFix.timeMs &&
    (kind !== 'descending' || !isWellAbove(fix, motion.lastFix)) &&
    (kind !== 'level' ||
      Math.abs(fix.altitudeM - motion.firstFix.altitudeM) <=
        MAX_LEVEL_ALTITUDE_CHANGE_M);
  return {kind, firstFix: isContinued ? motion.firstFix : fix, lastFix: fix};
};

/** The reported speed and the altitude must agree, so that neither alone makes a flight. */
export const isSustainedClimb = ({kind, firstFix, lastFix}: Motion): boolean =>
  kind === 'climbing' && isWellAbove(lastFix, firstFix);

export const isSustainedDescent = ({
  kind,
  firstFix,
  lastFix,
}: Motion): boolean => kind === 'descending' && isWellAbove(firstFix, lastFix);

export const getLevelDurationMs = ({
  kind,
  firstFix,
  lastFix,
}: Motion): number => (kind === 'level' ? lastFix.timeMs - firstFix.timeMs : 0);
