import {magvar} from 'magvar';
import {type GeoPoint, normalizeDegrees} from '../geo';
import type {PhonePosition} from '../phonePosition';

const STRAIGHT_AHEAD_TOLERANCE_DEG = 8;
const TURN_AROUND_MIN_DEG = 160;
/** Below this speed, a GPS course is noise. */
const MIN_WALKING_SPEED_MPS = 0.5;

/** Positive where magnetic north lies east of true north. */
export const getDeclinationDeg = (
  {lat, lon}: GeoPoint,
  wallTimeMs: number,
): number => magvar(lat, lon, 0, new Date(wallTimeMs));

export const getTrueHeadingDeg = (
  magneticHeadingDeg: number,
  declinationDeg: number,
): number => normalizeDegrees(magneticHeadingDeg + declinationDeg);

/** The shorter rotation from one direction to another: −180° to 180°, positive clockwise. */
export const getTurnDeg = (fromDeg: number, toDeg: number): number =>
  normalizeDegrees(toDeg - fromDeg + 180) - 180;

/** The angle equivalent to `angleDeg` that an animation from `previousDeg` reaches the short way. */
export const unwrapAngleDeg = (previousDeg: number, angleDeg: number): number =>
  previousDeg + getTurnDeg(previousDeg, angleDeg);

export const formatTurn = (turnDeg: number): string => {
  const magnitudeDeg = Math.round(Math.abs(turnDeg));
  if (magnitudeDeg <= STRAIGHT_AHEAD_TOLERANCE_DEG) {
    return 'Straight ahead';
  }
  if (magnitudeDeg >= TURN_AROUND_MIN_DEG) {
    return 'Turn around';
  }
  return `Turn ${magnitudeDeg}° ${turnDeg > 0 ? 'right' : 'left'}`;
};

/** Clockwise from true north; null while the user stands still. */
export const getWalkingDirectionDeg = ({
  courseDeg,
  speedMps,
}: PhonePosition): number | null =>
  speedMps !== null && speedMps >= MIN_WALKING_SPEED_MPS ? courseDeg : null;
