import round from 'lodash/round';
import upperFirst from 'lodash/upperFirst';
import {convertFromMeters, getLengthUnit} from '../format';
import type {UnitSystem} from '../settings';
import type {ChannelDeployment, DeploymentConfig} from './deploymentConfig';
import {formatDelay, TRIGGER_LABELS} from './describeDeployment';

export interface ConfigDifference {
  label: string;
  before: string;
  after: string;
}

/** A label and its formatted value; null when the field does not apply to the channel's trigger. */
type Field = [label: string, value: string | null];

const NOT_APPLICABLE = 'Not used';

/** Two decimals tell apart any two thresholds that differ on the wire. */
const formatThreshold = (thresholdM: number, units: UnitSystem): string =>
  `${round(convertFromMeters(thresholdM, units), 2)} ${getLengthUnit(units)}`;

const listChannelFields = (
  channel: ChannelDeployment,
  units: UnitSystem,
): Field[] => {
  const name = `Channel ${channel.index}`;
  return [
    [`${name} trigger`, TRIGGER_LABELS[channel.trigger]],
    [`${name} event`, 'event' in channel ? upperFirst(channel.event) : null],
    [
      `${name} altitude`,
      'thresholdM' in channel
        ? formatThreshold(channel.thresholdM, units)
        : null,
    ],
    [`${name} delay`, 'delayS' in channel ? formatDelay(channel.delayS) : null],
  ];
};

const listFields = (config: DeploymentConfig, units: UnitSystem): Field[] => [
  ...config.channels.flatMap(channel => listChannelFields(channel, units)),
  ['Abort on tilt', config.isAbortOnTiltEnabled ? 'On' : 'Off'],
  ['Abort tilt', `${config.abortTiltDeg}°`],
  ['Abort window', formatDelay(config.abortWindowS)],
];

/** Both configs are expected at wire precision. */
export const diffDeploymentConfigs = (
  before: DeploymentConfig,
  after: DeploymentConfig,
  units: UnitSystem,
): ConfigDifference[] => {
  const afterValues = new Map(listFields(after, units));
  return listFields(before, units)
    .map(([label, value]) => ({
      label,
      before: value ?? NOT_APPLICABLE,
      after: afterValues.get(label) ?? NOT_APPLICABLE,
    }))
    .filter(difference => difference.before !== difference.after);
};
