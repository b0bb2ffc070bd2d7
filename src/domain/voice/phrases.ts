import {
  ARMING_ALERT_TITLES,
  type ArmingAlert,
} from '../flightComputer/armingAlerts';
import {isAirborne} from '../flightPhase';
import {
  convertFromMeters,
  formatDistance,
  formatHeight,
  formatQuantity,
  getSpeedUnit,
  spellAge,
  spellBearing,
  spellQuantity,
} from '../format';
import type {GeoPoint} from '../geo';
import {
  type LaunchReadiness,
  VERDICT_LABELS,
} from '../readiness/evaluateLaunchReadiness';
import type {SightLine} from '../recovery/sightLine';
import type {UnitSystem} from '../settings';
import {LINK_LOST_AFTER_MS} from '../tracking/radioLink';
import {getHeightM, type Track, type TrackFix} from '../tracking/track';
import {
  getFixAgeMs,
  isPacketFresh,
  isPositionFresh,
  type TrackerState,
} from '../tracking/trackerState';

/** What is needed to speak about one tracker at one instant. */
export interface TrackerSituation {
  tracker: TrackerState;
  nowMs: number;
  units: UnitSystem;
  /** Returns null when there is no position to measure from. */
  getSightLine: (target: GeoPoint) => SightLine | null;
}

/** Vertical speeds below this are GPS noise. */
const MIN_VERTICAL_SPEED_MPS = 1;

/** Skips missing sentences, and ends each other one with a full stop. */
export const joinSentences = (sentences: (string | null | false)[]): string =>
  sentences
    .filter(sentence => sentence)
    .map(sentence => `${sentence}.`)
    .join(' ');

/** A whole number without a sign, which is quicker to say. */
export const spellSpeed = (speedMps: number, units: UnitSystem): string =>
  spellQuantity(
    formatQuantity(
      convertFromMeters(Math.abs(speedMps), units),
      getSpeedUnit(units),
    ),
  );

export const spellHeight = (
  track: Track,
  fix: TrackFix,
  units: UnitSystem,
): string => {
  const heightM = getHeightM(track, fix);
  const height = spellQuantity(formatHeight(heightM ?? fix.altitudeM, units));
  if (heightM === null) {
    return `${height} above sea level`;
  }
  return track.heightReference?.source === 'groundStation'
    ? `${height} above the ground station`
    : height;
};

/** For example "1.06 kilometers away, bearing 47 degrees, northeast". */
export const spellLocation = (
  {getSightLine, units}: TrackerSituation,
  target: GeoPoint,
): string | null => {
  const sightLine = getSightLine(target);
  if (sightLine === null) {
    return null;
  }
  const distance = spellQuantity(formatDistance(sightLine.distanceM, units));
  const origin =
    sightLine.originKind === 'phone' ? 'away' : 'from the ground station';
  return `${distance} ${origin}, bearing ${spellBearing(sightLine.bearingDeg)}`;
};

const describeSpeed = (
  {verticalSpeedMps, horizontalSpeedMps}: TrackFix,
  units: UnitSystem,
): string => {
  if (Math.abs(verticalSpeedMps) < MIN_VERTICAL_SPEED_MPS) {
    return `Speed ${spellSpeed(horizontalSpeedMps, units)}`;
  }
  const direction = verticalSpeedMps > 0 ? 'Climbing' : 'Descending';
  return `${direction} at ${spellSpeed(verticalSpeedMps, units)}`;
};

/** Like the radio link's state, but packets sent directly over Bluetooth count too. */
export const getContactState = ({
  tracker,
  nowMs,
}: TrackerSituation): 'connected' | 'stale' | 'lost' => {
  if (isPacketFresh(tracker, nowMs)) {
    return 'connected';
  }
  return nowMs - tracker.lastPacketAtMs > LINK_LOST_AFTER_MS ? 'lost' : 'stale';
};

/** Gives the age of the last position, and the distance and bearing to it or to the predicted landing. */
export const describeOldPosition = (situation: TrackerSituation): string => {
  const {tracker, nowMs} = situation;
  const {lastFix, prediction, phase} = tracker.track;
  const contactState = getContactState(situation);
  const ageMs = getFixAgeMs(tracker, nowMs);
  const cause =
    contactState === 'connected' ? 'No GPS fix' : `Link ${contactState}`;
  if (lastFix === null || ageMs === null) {
    return joinSentences([cause, 'No position yet']);
  }
  const lastPosition = `Last position ${spellAge(ageMs)}`;
  if (prediction && contactState === 'lost') {
    const location = spellLocation(situation, prediction);
    return joinSentences([
      `${cause} in the air`,
      lastPosition,
      `Walk to the predicted landing${location ? `, ${location}` : ''}`,
    ]);
  }
  const location = isAirborne(phase) ? null : spellLocation(situation, lastFix);
  return joinSentences([
    cause,
    location ? `${lastPosition}, ${location}` : lastPosition,
  ]);
};

/** The periodic readout: altitude, speed, distance and bearing, or the age of the last position. */
export const describeTracker = (situation: TrackerSituation): string => {
  const {tracker, nowMs, units} = situation;
  const {track} = tracker;
  if (track.lastFix === null || !isPositionFresh(tracker, nowMs)) {
    return describeOldPosition(situation);
  }
  return joinSentences([
    tracker.lastPacket.isRelayed && 'Relayed',
    track.phase === 'landed'
      ? 'On the ground'
      : `Altitude ${spellHeight(track, track.lastFix, units)}`,
    track.phase !== 'landed' && describeSpeed(track.lastFix, units),
    spellLocation(situation, track.lastFix),
  ]);
};

export const describeReadiness = ({
  verdict,
  problems,
  passes,
  missingKinds,
}: LaunchReadiness): string =>
  joinSentences([
    VERDICT_LABELS[verdict],
    ...problems,
    ...passes,
    ...missingKinds,
  ]);

export const describeArmingAlerts = (alerts: ArmingAlert[]): string =>
  joinSentences(
    alerts.flatMap(({kind, deviceName}) => [
      `Warning: ${deviceName}`,
      ARMING_ALERT_TITLES[kind],
    ]),
  );

/** A readout with example values, for trying the voice. */
export const describeSample = (units: UnitSystem): string =>
  joinSentences([
    'This is a sample',
    `Altitude ${spellQuantity(formatHeight(412, units))}`,
    `Descending at ${spellSpeed(6, units)}`,
  ]);
