import {type FlightPhase, isAirborne} from '../flightPhase';
import {
  getLevelDurationMs,
  isSustainedClimb,
  isSustainedDescent,
  isWellAbove,
  type Motion,
} from './motion';
import type {TrackFix, TrackFlight} from './track';

/** Longer than the plateau while a canopy opens. */
const LANDED_AFTER_MS = 5000;
/** Far above the pad, a level tracker is on a hill, in a thermal, or has a frozen fix. */
const LANDED_HIGH_AFTER_MS = 30_000;
const MAX_FIELD_HEIGHT_M = 100;
/** Longer than the climb to 100 km. */
const MAX_ASCENT_MS = 180_000;
/** More than the noise of GPS altitude. */
const MIN_APOGEE_DROP_M = 10;

export interface FlightProgress {
  phase: FlightPhase;
  flight: TrackFlight;
}

/**
 * Whether `motion` shows a liftoff. `restingFix` is the last position at rest.
 * A descent shows one when the whole climb was missed.
 */
export const isLiftoff = (
  phase: FlightPhase,
  flight: TrackFlight | null,
  motion: Motion,
  restingFix: TrackFix | null,
): boolean => {
  if (flight === null) {
    return isSustainedClimb(motion) || isSustainedDescent(motion);
  }
  if (isAirborne(phase)) {
    const sinceLiftoffMs = motion.firstFix.timeMs - flight.liftoffTimeMs;
    return isSustainedClimb(motion) && sinceLiftoffMs > MAX_ASCENT_MS;
  }
  return (
    isSustainedClimb(motion) ||
    (isSustainedDescent(motion) &&
      restingFix !== null &&
      isWellAbove(motion.firstFix, restingFix))
  );
};

export const startFlight = (
  {kind, firstFix}: Motion,
  restingFix: TrackFix | null,
): FlightProgress => {
  // A rest at the altitude where a descent begins was the apogee.
  const pad =
    restingFix && (kind === 'climbing' || isWellAbove(firstFix, restingFix))
      ? restingFix
      : null;
  // After a long silence on the pad, the flight time is at most that of a slow climb.
  const climbMs = pad
    ? Math.min(firstFix.timeMs - pad.timeMs, MAX_ASCENT_MS)
    : 0;
  return {
    phase: kind === 'climbing' ? 'ascent' : 'descent',
    flight: {
      liftoffTimeMs: firstFix.timeMs - Math.max(climbMs, 0),
      pad,
      apogee: firstFix,
      landing: null,
    },
  };
};

const getNextPhase = (
  {phase, flight}: FlightProgress,
  motion: Motion,
  heightM: number | null,
): FlightPhase => {
  if (phase === 'landed') {
    return isSustainedDescent(motion) ? 'descent' : 'landed';
  }
  const isNearGround =
    phase === 'descent' && (heightM ?? 0) <= MAX_FIELD_HEIGHT_M;
  if (
    getLevelDurationMs(motion) >=
    (isNearGround ? LANDED_AFTER_MS : LANDED_HIGH_AFTER_MS)
  ) {
    return 'landed';
  }
  if (motion.kind === 'climbing') {
    return isSustainedClimb(motion) ? 'ascent' : phase;
  }
  const dropM = flight.apogee.altitudeM - motion.lastFix.altitudeM;
  return dropM >= MIN_APOGEE_DROP_M ? 'descent' : phase;
};

/** Only a fix changes the phase, so a lost link never counts as a landing. */
export const advanceFlight = (
  progress: FlightProgress,
  motion: Motion,
  heightM: number | null,
): FlightProgress => {
  const {flight} = progress;
  const phase = getNextPhase(progress, motion, heightM);
  if (phase === 'landed') {
    return {
      phase,
      flight: {...flight, landing: flight.landing ?? motion.firstFix},
    };
  }
  const {lastFix} = motion;
  const apogee =
    lastFix.altitudeM > flight.apogee.altitudeM ? lastFix : flight.apogee;
  return {phase, flight: {...flight, apogee, landing: null}};
};
