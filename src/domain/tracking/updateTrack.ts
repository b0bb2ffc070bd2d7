import {isAirborne} from '../flightPhase';
import {getDistanceM} from '../geo';
import {
  getPacketFix,
  isHeldFixConfirmed,
  isReachable,
  isRepeatedOrLate,
  isSamePosition,
} from './fixFilter';
import {advanceFlight, startFlight, updateHighestFix} from './flightProgress';
import {isLiftoff} from './isLiftoff';
import {
  classifyMotion,
  getLevelDurationMs,
  type Motion,
  updateMotion,
} from './motion';
import {predictLanding, updateDriftWindow} from './predictLanding';
import {
  getHeightM,
  type HeightReference,
  type ReceivedPacket,
  type Track,
  type TrackFix,
  type TrackPoint,
} from './track';
import {EMPTY_TRAIL, extendTrail, type SpacedTrail} from './trail';

/** A fix after a silence this long belongs to another launch day. */
export const MAX_TRACK_SILENCE_MS = 6 * 60 * 60 * 1000;
/** A tracker lost in the air, and heard this much later and this far from its prediction, was recovered. */
const MIN_RECOVERY_MS = 10 * 60 * 1000;
const MAX_LANDING_RADIUS_COUNT = 4;
/** A brisk walk. */
const MAX_RESTING_SPEED_MPS = 2;
/** Longer than a rocket is level at apogee. */
const MIN_REST_MS = 1000;
/** Enough for the slowest descent to be confirmed at 10 packets a second. */
const MAX_LAUNCH_PACKET_COUNT = 128;

/** A track with the working values of its rules. It is plain JSON data of bounded size. */
export interface TrackState extends Track, SpacedTrail {
  lastPacket: ReceivedPacket | null;
  /** The packet that brought `lastFix`. */
  lastFixPacket: ReceivedPacket | null;
  /** A packet with an unreachable fix. It is used when the next fix agrees with it. */
  heldPacket: ReceivedPacket | null;
  motion: Motion | null;
  restingFix: TrackFix | null;
  /** The highest recent fix since `restingFix`. It can be the apogee of a flight that is confirmed only on the way down. */
  highestFix: TrackFix | null;
  /** The packets that open a new track if `motion` turns out to be a liftoff. */
  launchPackets: ReceivedPacket[];
  driftFixes: TrackFix[];
}

export const EMPTY_TRACK: TrackState = {
  ...EMPTY_TRAIL,
  phase: 'pad',
  lastFix: null,
  flight: null,
  heightReference: null,
  prediction: null,
  lastPacket: null,
  lastFixPacket: null,
  heldPacket: null,
  motion: null,
  restingFix: null,
  highestFix: null,
  launchPackets: [],
  driftFixes: [],
};

type TrackUpdate =
  /** `points` holds the fixes that the packet added: none, its own, or a held one and its own. */
  | {type: 'continued'; track: TrackState; points: TrackPoint[]}
  /** The packet belongs to the next track, which starts from EMPTY_TRACK with `nextPackets`. */
  | {type: 'ended'; nextPackets: ReceivedPacket[]};

/** A 2D fix has no altitude of its own. */
const getUsableFix = (
  track: TrackState,
  {packet}: ReceivedPacket,
): TrackFix | null => {
  const fix = getPacketFix(packet);
  return fix && packet.fix === '2d' && track.lastFix
    ? {...fix, altitudeM: track.lastFix.altitudeM}
    : fix;
};

/** A receiver that has lost lock in flight can repeat its last position under new fix times. */
const isFrozen = ({phase, lastFix}: TrackState, fix: TrackFix): boolean =>
  isAirborne(phase) &&
  lastFix !== null &&
  isSamePosition(lastFix, fix) &&
  (phase === 'ascent' || classifyMotion(fix) !== 'level');

const isResting = (motion: Motion, restingFix: TrackFix | null): boolean =>
  motion.kind === 'level' &&
  motion.lastFix.horizontalSpeedMps <= MAX_RESTING_SPEED_MPS &&
  (restingFix === null || getLevelDurationMs(motion) >= MIN_REST_MS);

const getHeightReference = (
  pad: TrackFix | null,
  previous: HeightReference | null,
  {groundStationAltitudeM}: ReceivedPacket,
): HeightReference | null => {
  if (pad) {
    return {source: 'pad', altitudeM: pad.altitudeM};
  }
  if (previous?.source === 'groundStation') {
    return previous;
  }
  return groundStationAltitudeM === null
    ? null
    : {source: 'groundStation', altitudeM: groundStationAltitudeM};
};

/** Keeps the packet of the resting fix, then those of the current motion. */
const updateLaunchPackets = (
  {launchPackets, restingFix}: TrackState,
  motion: Motion,
  received: ReceivedPacket,
): ReceivedPacket[] => {
  const isVertical = motion.kind === 'climbing' || motion.kind === 'descending';
  const keptPackets = launchPackets.filter(
    ({packet: {fixTimeMs}}) =>
      fixTimeMs === restingFix?.timeMs ||
      (isVertical && (fixTimeMs ?? 0) >= motion.firstFix.timeMs),
  );
  return [...keptPackets.slice(0, MAX_LAUNCH_PACKET_COUNT), received];
};

/** Applies the flight rules to a 3D fix. Returns the packets of the next track at a second liftoff. */
const applyFlightRules = (
  previous: TrackState,
  fix: TrackFix,
  received: ReceivedPacket,
): TrackState | ReceivedPacket[] => {
  const motion = updateMotion(previous.motion, fix);
  const restingFix = isResting(motion, previous.restingFix)
    ? fix
    : previous.restingFix;
  const highestFix =
    restingFix === fix ? fix : updateHighestFix(previous.highestFix, fix);
  let track = {...previous, motion, restingFix, highestFix};
  track.launchPackets = updateLaunchPackets(track, motion, received);

  if (isLiftoff(track, motion)) {
    if (track.flight) {
      return track.launchPackets;
    }
    const progress = startFlight(motion, restingFix, highestFix);
    const start = extendTrail(
      EMPTY_TRAIL,
      progress.flight.pad ?? motion.firstFix,
    );
    track = {
      ...track,
      ...progress,
      ...extendTrail(start, motion.firstFix),
      restingFix: null,
    };
  }
  const {flight, phase} = track;
  const pad = flight ? flight.pad : restingFix;
  track.heightReference = getHeightReference(
    pad,
    track.heightReference,
    received,
  );
  if (flight === null) {
    return track;
  }
  const heightM = getHeightM(track, fix);
  const progress = advanceFlight({phase, flight}, motion, heightM);
  if (progress.phase !== 'descent') {
    const driftFixes = progress.phase === 'landed' ? track.driftFixes : [];
    return {...track, ...progress, driftFixes, prediction: null};
  }
  const driftFixes = updateDriftWindow(track.driftFixes, fix);
  const prediction =
    heightM === null ? null : predictLanding(driftFixes, heightM);
  return {
    ...track,
    ...progress,
    driftFixes,
    prediction: prediction ?? track.prediction,
  };
};

/** Whether `fix` follows a silence after which the tracker cannot be on the same flight. */
const isAfterTrackEnd = (
  {lastFix, lastFixPacket, prediction}: TrackState,
  fix: TrackFix,
  {receivedAt}: ReceivedPacket,
): boolean => {
  if (lastFix === null || lastFixPacket === null) {
    return false;
  }
  // Both clocks must agree, because either can jump.
  const silenceMs = Math.min(
    fix.timeMs - lastFix.timeMs,
    receivedAt - lastFixPacket.receivedAt,
  );
  const wasRecovered =
    prediction !== null &&
    silenceMs > 1000 * prediction.timeToLandingS + MIN_RECOVERY_MS &&
    getDistanceM(prediction, fix) >
      MAX_LANDING_RADIUS_COUNT * prediction.radiusM;
  return wasRecovered || silenceMs > MAX_TRACK_SILENCE_MS;
};

const acceptPackets = (
  previous: TrackState,
  packets: ReceivedPacket[],
): TrackUpdate => {
  let track = previous;
  const points: TrackPoint[] = [];
  for (const [index, received] of packets.entries()) {
    const fix = getUsableFix(track, received);
    if (fix === null) {
      continue;
    }
    if (isAfterTrackEnd(track, fix, received)) {
      return {type: 'ended', nextPackets: packets.slice(index)};
    }
    const result =
      received.packet.fix === '3d'
        ? applyFlightRules(track, fix, received)
        : track;
    if (Array.isArray(result)) {
      return {
        type: 'ended',
        nextPackets: [...result, ...packets.slice(index + 1)],
      };
    }
    track = {
      ...result,
      ...(result.phase === 'landed' ? null : extendTrail(result, fix)),
      lastFix: fix,
      lastFixPacket: received,
      heldPacket: null,
    };
    const {phase, prediction} = track;
    points.push({...fix, phase, heightM: getHeightM(track, fix), prediction});
  }
  return {type: 'continued', track, points};
};

/** The one step function behind live tracking, restore and import. */
export const updateTrack = (
  previous: TrackState,
  received: ReceivedPacket,
): TrackUpdate => {
  const track = {...previous, lastPacket: received};
  const {lastFix, heldPacket} = track;
  const fix = getUsableFix(track, received);
  if (
    fix === null ||
    (lastFix && isRepeatedOrLate(lastFix, fix)) ||
    isFrozen(track, fix)
  ) {
    return {type: 'continued', track, points: []};
  }
  const heldFix = heldPacket && getUsableFix(track, heldPacket);
  if (lastFix && heldFix && isHeldFixConfirmed(lastFix, heldFix, fix)) {
    return acceptPackets(track, [heldPacket, received]);
  }
  return lastFix === null || isReachable(lastFix, fix)
    ? acceptPackets(track, [received])
    : {type: 'continued', track: {...track, heldPacket: received}, points: []};
};

/** Adds a packet that is known to belong to this track. */
export const continueTrack = (
  track: TrackState,
  received: ReceivedPacket,
): TrackState => {
  const update = updateTrack(track, received);
  return update.type === 'continued' ? update.track : track;
};
