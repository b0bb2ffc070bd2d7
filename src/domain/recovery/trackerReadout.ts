import {type FlightPhase, isAirborne} from '../flightPhase';
import {LINK_LOST_AFTER_MS} from '../tracking/radioLink';
import {getHeightM} from '../tracking/track';
import {
  getFixAgeMs,
  isPositionFresh,
  type TrackerState,
} from '../tracking/trackerState';
import type {SightTarget} from './sightLine';

const HEIGHT_LABELS = {
  pad: 'Above pad',
  groundStation: 'Above station',
  seaLevel: 'Above sea level',
};

/** A tracker's position at one moment, as every recovery screen shows it. */
export interface TrackerReadout {
  phase: FlightPhase;
  position: SightTarget | null;
  fixAgeMs: number | null;
  /** The fix's age once it is old; null while it is fresh or absent. */
  staleAgeMs: number | null;
  heightM: number | null;
  /** Says what `heightM` is measured from. */
  heightLabel: string;
  /** Null without a prediction, and while the fix is old. */
  timeToLandingMs: number | null;
  /** True when the last fix was in the air and no other has followed it. */
  isLostInAir: boolean;
}

export const getTrackerReadout = (
  tracker: TrackerState,
  nowMs: number,
): TrackerReadout => {
  const {track} = tracker;
  const {phase, lastFix, prediction, heightReference} = track;
  const fixAgeMs = getFixAgeMs(tracker, nowMs);
  const isFresh = isPositionFresh(tracker, nowMs);
  const heightM = getHeightM(track, lastFix);
  const remainingMs =
    prediction && prediction.timeToLandingS * 1000 - (fixAgeMs ?? 0);
  return {
    phase,
    position: lastFix && {
      lat: lastFix.lat,
      lon: lastFix.lon,
      altitudeM: lastFix.altitudeM,
      airborneHeightM: isAirborne(phase) ? heightM : null,
    },
    fixAgeMs,
    staleAgeMs: isFresh ? null : fixAgeMs,
    heightM: heightM ?? lastFix?.altitudeM ?? null,
    heightLabel: HEIGHT_LABELS[heightReference?.source ?? 'seaLevel'],
    timeToLandingMs:
      remainingMs !== null && isFresh ? Math.max(remainingMs, 0) : null,
    isLostInAir:
      isAirborne(phase) &&
      (tracker.isFixRestored || (fixAgeMs ?? 0) > LINK_LOST_AFTER_MS),
  };
};

export const isFlightOver = ({phase, isLostInAir}: TrackerReadout): boolean =>
  phase === 'landed' || isLostInAir;

const PHASE_DESCRIPTIONS: Record<FlightPhase, string> = {
  pad: 'on the ground',
  ascent: 'climbing',
  descent: 'descending',
  landed: 'landed',
};

/** Lower case, to follow a tracker's name. An old fix is never described as still moving. */
export const describePhase = ({phase, staleAgeMs}: TrackerReadout): string =>
  isAirborne(phase) && staleAgeMs !== null
    ? 'last seen in the air'
    : PHASE_DESCRIPTIONS[phase];
