import intersection from 'lodash/intersection';
import upperFirst from 'lodash/upperFirst';
import type {BatteryType} from '../devices/device';
import type {LastSeenArming} from '../flightComputer/armingState';
import type {
  ChannelState,
  ChannelStatus,
} from '../flightComputer/channelStatus';
import {
  type DeploymentConfig,
  getUsedChannelIndexes,
} from '../flightComputer/deploymentConfig';
import {formatChannelList} from '../flightComputer/formatChannelList';
import {
  type LiveFlightSample,
  MAX_UPRIGHT_TILT_DEG,
} from '../flightComputer/liveSample';
import {formatAngle, spellAge, spellQuantity} from '../format';
import {
  checkBattery,
  type CheckKind,
  type CheckResult,
  type Finding,
  reportMissingData,
} from './finding';

export interface FlightComputerFacts {
  name: string;
  batteryType: BatteryType | null;
  /** Null without a fresh sample. */
  sample: LiveFlightSample | null;
  channels: ChannelStatus[];
  /** The settings last read, possibly on an earlier connection. */
  config: DeploymentConfig | null;
  isConfigCurrent: boolean;
  hasUnreviewedSettings: boolean;
  isInRecoveryMode: boolean;
  lastSeen: (LastSeenArming & {ageMs: number | null}) | null;
}

type Outcome = [result: CheckResult, reason: string];

const getIndexes = (
  channels: ChannelStatus[],
  matches: (channel: ChannelStatus) => boolean,
): number[] => channels.filter(matches).map(({index}) => index);

/** For example "channel 2 is" or "channels 1 and 2 are". */
const formatSubject = (
  indexes: number[],
  singularVerb: string,
  pluralVerb: string,
): string =>
  `${formatChannelList(indexes)} ${indexes.length === 1 ? singularVerb : pluralVerb}`;

const checkContinuity = (
  channels: ChannelStatus[],
  usedIndexes: number[],
): Outcome => {
  const isUsed = ({index}: ChannelStatus) => usedIndexes.includes(index);
  const open = getIndexes(
    channels,
    channel => isUsed(channel) && channel.continuity === false,
  );
  const stray = getIndexes(
    channels,
    channel => !isUsed(channel) && channel.continuity === true,
  );
  const unknown = getIndexes(channels, ({continuity}) => continuity === null);
  if (open.length > 0) {
    return ['fail', `${formatSubject(open, 'has', 'have')} no continuity`];
  }
  if (stray.length > 0) {
    return [
      'fail',
      `${formatSubject(stray, 'is', 'are')} wired but set to off`,
    ];
  }
  if (unknown.length > 0) {
    return [
      'unconfirmed',
      `continuity unknown on ${formatChannelList(unknown)}`,
    ];
  }
  return ['pass', `continuity on ${formatChannelList(usedIndexes)}`];
};

const checkArming = (
  channels: ChannelStatus[],
  usedIndexes: number[],
): Outcome => {
  const getIndexesIn = (...states: ChannelState[]) =>
    getIndexes(channels, ({state}) => states.includes(state));
  const disarming = getIndexesIn('disarming');
  const unconfirmed = getIndexesIn('arming', 'unknown');
  const fired = intersection(getIndexesIn('fired'), usedIndexes);
  const disarmed = intersection(getIndexesIn('disarmed'), usedIndexes);
  // A channel with an unconfirmed command can be live, so it is never called unarmed.
  if (disarming.length > 0) {
    return [
      'fail',
      `disarm is not confirmed on ${formatChannelList(disarming)}`,
    ];
  }
  if (unconfirmed.length > 0) {
    return [
      'fail',
      `arming is not confirmed on ${formatChannelList(unconfirmed)}`,
    ];
  }
  if (fired.length > 0) {
    return ['fail', `${formatSubject(fired, 'has', 'have')} already fired`];
  }
  if (disarmed.length > 0) {
    return ['fail', `${formatSubject(disarmed, 'is', 'are')} not armed yet`];
  }
  return ['pass', `${formatChannelList(usedIndexes)} armed`];
};

const checkPad = ({phase, tiltDeg}: LiveFlightSample): Outcome => {
  const tilt = spellQuantity(formatAngle(tiltDeg));
  if (phase !== 'pad') {
    return ['fail', `not on the pad: the flight computer reports ${phase}`];
  }
  return tiltDeg < MAX_UPRIGHT_TILT_DEG
    ? ['pass', `upright, tilt ${tilt}`]
    : ['fail', `not upright: tilt ${tilt}`];
};

const checkChannels = ({
  channels,
  config,
  isConfigCurrent,
}: FlightComputerFacts): Record<'continuity' | 'arming', Outcome> => {
  if (config === null || !isConfigCurrent) {
    const outcome: Outcome = [
      'unconfirmed',
      'deployment settings not read yet',
    ];
    return {continuity: outcome, arming: outcome};
  }
  const usedIndexes = getUsedChannelIndexes(config);
  if (usedIndexes.length === 0) {
    const outcome: Outcome = ['fail', 'no channel is set to fire'];
    return {continuity: outcome, arming: outcome};
  }
  return {
    continuity: checkContinuity(channels, usedIndexes),
    arming: checkArming(channels, usedIndexes),
  };
};

const describeLastSeenState = (
  lastSeen: LastSeenArming,
  config: DeploymentConfig | null,
): string => {
  const usedIndexes = config ? getUsedChannelIndexes(config) : [];
  const armedChannels = lastSeen.channels.filter(
    ({armed, fired}) => armed && !fired,
  );
  if (lastSeen.phase !== 'pad') {
    return 'after liftoff';
  }
  if (lastSeen.hasUnconfirmedArm) {
    return 'with arming unconfirmed';
  }
  if (armedChannels.length === 0) {
    return 'disarmed';
  }
  if (
    usedIndexes.some(
      index => !armedChannels.some(channel => channel.index === index),
    )
  ) {
    return 'only partly armed';
  }
  return armedChannels.every(({continuity}) => continuity)
    ? 'armed with continuity'
    : 'armed without continuity';
};

const describeSilence = ({
  name,
  channels,
  lastSeen,
  config,
  isInRecoveryMode,
}: FlightComputerFacts): Outcome => {
  if (isInRecoveryMode) {
    return ['fail', `${name} is in recovery mode, with its outputs off`];
  }
  if (channels.some(({state}) => state === 'disarming')) {
    return ['fail', `${name} has not confirmed Disarm`];
  }
  if (lastSeen === null) {
    return ['unconfirmed', `${name} has sent no data`];
  }
  const age = lastSeen.ageMs === null ? '' : ` ${spellAge(lastSeen.ageMs)}`;
  return [
    'unconfirmed',
    `${name} last seen ${describeLastSeenState(lastSeen, config)}${age}`,
  ];
};

/** `isNamed` prefixes each channel's reason with the device name, for a rocket with several computers. */
export const checkFlightComputer = (
  facts: FlightComputerFacts,
  isNamed: boolean,
): Finding[] => {
  const {name, sample, batteryType, hasUnreviewedSettings} = facts;
  const reviewFindings: Finding[] = hasUnreviewedSettings
    ? [
        {
          kind: 'arming',
          result: 'fail',
          reason: `A firmware update changed the settings of ${name}: review them`,
        },
      ]
    : [];
  if (sample === null) {
    const [result, reason] = describeSilence(facts);
    return [
      ...reviewFindings,
      {kind: 'continuity', result, reason},
      {kind: 'arming', result, reason},
      ...reportMissingData(name, ['battery', 'pad']),
    ];
  }

  const createFinding = (
    kind: CheckKind,
    [result, reason]: Outcome,
  ): Finding => ({
    kind,
    result,
    reason: isNamed ? `${name}: ${reason}` : upperFirst(reason),
  });
  const {continuity, arming} = checkChannels(facts);
  return [
    ...reviewFindings,
    createFinding('continuity', continuity),
    createFinding('arming', arming),
    checkBattery(name, sample.batteryV, batteryType),
    createFinding('pad', checkPad(sample)),
  ];
};
