import {type FlightPhase, isAirborne} from '../flightPhase';
import {isAfterAscent, MAX_BOOST_MS} from './flightProgress';
import {
  classifyMotion,
  isSustainedClimb,
  isSustainedDescent,
  isWellAbove,
  type Motion,
} from './motion';
import type {TrackFix, TrackFlight} from './track';

/** Shorter than any preparation of a rocket for its next flight. */
const MIN_RELAUNCH_MS = 60_000;

/** What the liftoff rule reads from a track. */
interface LiftoffContext {
  phase: FlightPhase;
  flight: TrackFlight | null;
  /** The last position at rest. */
  restingFix: TrackFix | null;
  /** The latest fixes of the descent phase, also after the landing. */
  driftFixes: TrackFix[];
}

/** Under thrust, a receiver can report a fall from the pad until it loses lock. */
const canBeBoostError = (
  {firstFix, lastFix}: Motion,
  restingFix: TrackFix | null,
): boolean =>
  restingFix !== null &&
  !isWellAbove(firstFix, restingFix) &&
  lastFix.timeMs - firstFix.timeMs < MAX_BOOST_MS;

/** After a hard touchdown, a receiver can report a climb of hundreds of meters, and then the descent from there. */
const canBeTouchdownError = (
  {firstFix}: Motion,
  driftFixes: TrackFix[],
): boolean =>
  driftFixes.some(
    fix =>
      classifyMotion(fix) === 'descending' &&
      firstFix.timeMs - fix.timeMs < MIN_RELAUNCH_MS,
  );

/** Whether `motion` shows a liftoff. A descent shows one when the whole climb was missed. */
export const isLiftoff = (
  {phase, flight, restingFix, driftFixes}: LiftoffContext,
  motion: Motion,
): boolean => {
  if (flight === null) {
    return (
      isSustainedClimb(motion) ||
      (isSustainedDescent(motion) && !canBeBoostError(motion, restingFix))
    );
  }
  const isAscentOver = isAfterAscent(flight, motion.firstFix);
  const isFlightMotion = isAirborne(phase)
    ? isSustainedClimb(motion) && isAscentOver
    : isSustainedClimb(motion) ||
      (isSustainedDescent(motion) &&
        restingFix !== null &&
        isWellAbove(motion.firstFix, restingFix));
  return (
    isFlightMotion && !(isAscentOver && canBeTouchdownError(motion, driftFixes))
  );
};
