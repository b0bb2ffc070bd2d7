import minBy from 'lodash/minBy';
import {type GeoPoint, getDistanceM} from '../../src/domain/geo';
import type {ReplayedFlight} from './replayAltimeterLog';
import type {ReplayedTrack} from './replayTrackerLogs';

export const POSITION_TOLERANCE_M = 25;
const TIME_TOLERANCE_S = 2;
const DEFAULT_TOLERANCE_RATIO = 0.01;

interface ExpectedTrack {
  trackerName?: string;
  gpsApogeeM: number;
  pad: GeoPoint;
  landing: GeoPoint;
}

/** An entry of expected.json. A time of null means that the event must be absent. */
export interface ExpectedLog {
  file: string;
  apogeeM?: number;
  apogeeToleranceRatio?: number;
  maxVelMps?: number;
  apogeeTimeS?: number | null;
  landingTimeS?: number | null;
  track?: ExpectedTrack;
}

export interface CheckResult {
  isPassed: boolean;
  description: string;
}

const compareNumber = (
  name: string,
  actual: number | null,
  expected: number | null | undefined,
  tolerance: number,
): CheckResult[] => {
  if (expected === undefined) {
    return [];
  }
  const isPassed =
    actual === null || expected === null
      ? actual === expected
      : Math.abs(actual - expected) <= tolerance;
  return [
    {
      isPassed,
      description: `${name} ${actual?.toFixed(1) ?? null} (expected ${expected})`,
    },
  ];
};

const comparePosition = (
  name: string,
  actual: GeoPoint | null,
  expected: GeoPoint,
): CheckResult => {
  const errorM = actual ? getDistanceM(actual, expected) : Infinity;
  return {
    isPassed: errorM <= POSITION_TOLERANCE_M,
    description: actual
      ? `${name} ${errorM.toFixed(0)} m off`
      : `${name} missing`,
  };
};

export const compareFlight = (
  flight: ReplayedFlight | undefined,
  expected: ExpectedLog,
): CheckResult[] => {
  const {
    apogeeM,
    maxVelMps,
    apogeeToleranceRatio = DEFAULT_TOLERANCE_RATIO,
  } = expected;
  const getEventTimeS = (eventName: string) => {
    const event = flight?.events.find(({name}) => name === eventName);
    return event ? event.timeMs / 1000 : null;
  };
  return [
    compareNumber(
      'apogeeM',
      flight?.apogeeM ?? null,
      apogeeM,
      (apogeeM ?? 0) * apogeeToleranceRatio,
    ),
    compareNumber(
      'maxVelMps',
      flight?.maxVelMps ?? null,
      maxVelMps,
      (maxVelMps ?? 0) * DEFAULT_TOLERANCE_RATIO,
    ),
    compareNumber(
      'apogeeTimeS',
      getEventTimeS('apogee'),
      expected.apogeeTimeS,
      TIME_TOLERANCE_S,
    ),
    compareNumber(
      'landingTimeS',
      getEventTimeS('landing'),
      expected.landingTimeS,
      TIME_TOLERANCE_S,
    ),
  ].flat();
};

/** Among several flights of the named tracker, the one with the nearest apogee. */
export const findTrack = (
  tracks: ReplayedTrack[],
  expected: ExpectedTrack,
): ReplayedTrack | undefined =>
  minBy(
    tracks.filter(
      ({trackerName}) => trackerName === (expected.trackerName ?? trackerName),
    ),
    ({gpsApogeeM}) => Math.abs((gpsApogeeM ?? 0) - expected.gpsApogeeM),
  );

/** An on-board log can stop before the landing is confirmed; its last fix then stands for the landing. */
export const compareTrack = (
  track: ReplayedTrack | undefined,
  expected: ExpectedTrack,
): CheckResult[] => [
  ...compareNumber(
    'gpsApogeeM',
    track?.gpsApogeeM ?? null,
    expected.gpsApogeeM,
    expected.gpsApogeeM * DEFAULT_TOLERANCE_RATIO,
  ),
  comparePosition('pad', track?.pad ?? null, expected.pad),
  comparePosition(
    'landing',
    track?.landing ?? track?.lastFix ?? null,
    expected.landing,
  ),
];
