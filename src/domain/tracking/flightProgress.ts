import type {FlightPhase} from '../flightPhase';
import {STANDARD_GRAVITY_MPS2} from '../flights/samples';
import {
  getLevelDurationMs,
  isSustainedClimb,
  isSustainedDescent,
  isWellAbove,
  type Motion,
} from './motion';
import type {TrackFix, TrackFlight} from './track';

/** Longer than the plateau while a canopy opens. */
const LANDED_AFTER_MS = 3000;
/** Far above the pad, a level tracker is on a hill, in a thermal, or has a frozen fix. */
const LANDED_HIGH_AFTER_MS = 30_000;
const MAX_FIELD_HEIGHT_M = 100;
/** Longer than the climb to 100 km. */
const MAX_ASCENT_MS = 180_000;
/** Longer than a motor burns. */
export const MAX_BOOST_MS = 15_000;
/** More than the noise of GPS altitude. */
const MIN_APOGEE_DROP_M = 10;
/** The longest time from apogee until a descent is confirmed. */
const MAX_CONFIRMATION_MS = 20_000;

interface FlightProgress {
  phase: FlightPhase;
  flight: TrackFlight;
}

export const isAfterAscent = (
  flight: TrackFlight,
  {timeMs}: TrackFix,
): boolean => timeMs - flight.liftoffTimeMs > MAX_ASCENT_MS;

/**
 * The pad can have been heard long before liftoff. A climb takes no longer
 * than a fall from the same height; a fix below the pad is an error of the boost.
 */
const estimateLiftoffTimeMs = (pad: TrackFix, firstFix: TrackFix): number => {
  const heightM = Math.max(firstFix.altitudeM - pad.altitudeM, 0);
  const climbMs = isWellAbove(pad, firstFix)
    ? MAX_BOOST_MS
    : 1000 * Math.sqrt((2 * heightM) / STANDARD_GRAVITY_MPS2);
  return Math.max(pad.timeMs, Math.round(firstFix.timeMs - climbMs));
};

/** An older maximum was not reached on the flight that is about to be confirmed. */
export const updateHighestFix = (
  highestFix: TrackFix | null,
  fix: TrackFix,
): TrackFix =>
  highestFix &&
  highestFix.altitudeM > fix.altitudeM &&
  fix.timeMs - highestFix.timeMs <= MAX_CONFIRMATION_MS
    ? highestFix
    : fix;

export const startFlight = (
  {kind, firstFix}: Motion,
  restingFix: TrackFix | null,
  highestFix: TrackFix,
): FlightProgress => {
  // A rest at the altitude where a descent begins was the apogee.
  const pad =
    restingFix && (kind === 'climbing' || isWellAbove(firstFix, restingFix))
      ? restingFix
      : null;
  return {
    phase: kind === 'climbing' ? 'ascent' : 'descent',
    flight: {
      liftoffTimeMs: pad
        ? estimateLiftoffTimeMs(pad, firstFix)
        : firstFix.timeMs,
      pad,
      apogee: highestFix,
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
    return isSustainedClimb(motion) && !isAfterAscent(flight, motion.firstFix)
      ? 'ascent'
      : phase;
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
  const isNewApogee =
    lastFix.altitudeM > flight.apogee.altitudeM &&
    !isAfterAscent(flight, lastFix);
  const apogee = isNewApogee ? lastFix : flight.apogee;
  return {phase, flight: {...flight, apogee, landing: null}};
};
