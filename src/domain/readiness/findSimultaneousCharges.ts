import type {
  ChannelDeployment,
  DeploymentConfig,
} from '../flightComputer/deploymentConfig';

export interface NamedConfig {
  name: string;
  config: DeploymentConfig;
}

export interface Charge {
  deviceName: string;
  channel: ChannelDeployment;
}

const MIN_DELAY_SEPARATION_S = 0.5;
/** About half a second of descent under a drogue. */
const MIN_HEIGHT_SEPARATION_M = 15;

/** A timer from apogee or burnout starts at the same moment as that event's own trigger. */
const getStartEvent = (channel: ChannelDeployment): string =>
  channel.trigger === 'timeAfterEvent' ? channel.event : channel.trigger;

const getThresholdM = (channel: ChannelDeployment): number =>
  channel.trigger === 'descentAltitude' ? channel.thresholdM : 0;

const areSimultaneous = (
  first: ChannelDeployment,
  second: ChannelDeployment,
): boolean =>
  first.trigger !== 'off' &&
  second.trigger !== 'off' &&
  getStartEvent(first) === getStartEvent(second) &&
  Math.abs(first.delayS - second.delayS) < MIN_DELAY_SEPARATION_S &&
  Math.abs(getThresholdM(first) - getThresholdM(second)) <
    MIN_HEIGHT_SEPARATION_M;

const listCharges = ({name, config}: NamedConfig): Charge[] =>
  config.channels.map(channel => ({deviceName: name, channel}));

/** Pairs of charges on different flight computers that are set to fire at the same moment. */
export const findSimultaneousCharges = (
  computers: NamedConfig[],
): [Charge, Charge][] =>
  computers.flatMap((computer, computerIndex) => {
    const laterCharges = computers
      .slice(computerIndex + 1)
      .flatMap(listCharges);
    return listCharges(computer).flatMap(first =>
      laterCharges
        .filter(second => areSimultaneous(first.channel, second.channel))
        .map((second): [Charge, Charge] => [first, second]),
    );
  });

export const describeSimultaneousCharges = ([first, second]: [
  Charge,
  Charge,
]): string =>
  `${first.deviceName} channel ${first.channel.index} and ${second.deviceName} channel ${second.channel.index} fire at the same moment`;
