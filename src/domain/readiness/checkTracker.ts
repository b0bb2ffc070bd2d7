import type {BatteryType} from '../devices/device';
import {isAirborne} from '../flightPhase';
import {formatCount, spellAge} from '../format';
import {getLinkState} from '../tracking/radioLink';
import {
  isPacketFresh,
  isPositionFresh,
  type TrackerState,
} from '../tracking/trackerState';
import {checkBattery, type Finding, reportMissingData} from './finding';

export interface TrackerFacts {
  name: string;
  batteryType: BatteryType | null;
  /** Null when the tracker has never been heard. */
  tracker: TrackerState | null;
  /** True when it counts only because it was heard first, and other trackers share its channel. */
  isOwnershipUnconfirmed: boolean;
}

const MIN_SATELLITE_COUNT = 4;
const MIN_GOOD_FIX_COUNT = 5;

const checkGps = (
  name: string,
  tracker: TrackerState,
  nowMs: number,
): Finding => {
  const {fix, satelliteCount} = tracker.lastPacket;
  const satellites = formatCount(satelliteCount, 'satellite');
  const fail = (problem: string): Finding => ({
    kind: 'gps',
    result: 'fail',
    reason: `${name} ${problem}`,
  });
  if (tracker.source === 'simulated') {
    return fail('is sending a simulated flight');
  }
  if (fix !== '3d') {
    return fail('has no 3D GPS fix');
  }
  if (satelliteCount < MIN_SATELLITE_COUNT) {
    return fail(`has only ${satellites}`);
  }
  if (!isPositionFresh(tracker, nowMs)) {
    return fail('is repeating an old GPS position');
  }
  if (tracker.goodFixCount < MIN_GOOD_FIX_COUNT) {
    return fail('needs a few more seconds of GPS fix');
  }
  return {
    kind: 'gps',
    result: 'pass',
    reason: `${name} GPS fix 3D, ${satellites}`,
  };
};

const checkLink = (
  {name, tracker, isOwnershipUnconfirmed}: TrackerFacts,
  hasGroundStation: boolean,
  nowMs: number,
): Finding => {
  const link = tracker?.link ?? null;
  const linkState = getLinkState(link, nowMs);
  if (!hasGroundStation) {
    return {
      kind: 'link',
      result: 'unconfirmed',
      reason: 'No ground station is connected',
    };
  }
  if (isOwnershipUnconfirmed) {
    return {
      kind: 'link',
      result: 'unconfirmed',
      reason:
        'Several trackers are on this channel: follow yours on the ground station page',
    };
  }
  if (linkState === 'connected') {
    return {
      kind: 'link',
      result: 'pass',
      reason: `${name} radio link connected`,
    };
  }
  return {
    kind: 'link',
    result: 'fail',
    reason: link
      ? `${name} radio link ${linkState}, last heard ${spellAge(nowMs - link.lastHeardAtMs)}`
      : `The ground station has not heard ${name}`,
  };
};

export const checkTracker = (
  facts: TrackerFacts,
  hasGroundStation: boolean,
  nowMs: number,
): Finding[] => {
  const {name, tracker, batteryType} = facts;
  const link = checkLink(facts, hasGroundStation, nowMs);
  if (tracker === null || !isPacketFresh(tracker, nowMs)) {
    return [...reportMissingData(name, ['battery', 'gps']), link];
  }
  const padFindings: Finding[] = isAirborne(tracker.track.phase)
    ? [{kind: 'pad', result: 'fail', reason: `${name} is in the air`}]
    : [];
  return [
    checkBattery(name, tracker.lastPacket.batteryV, batteryType),
    checkGps(name, tracker, nowMs),
    link,
    ...padFindings,
  ];
};
