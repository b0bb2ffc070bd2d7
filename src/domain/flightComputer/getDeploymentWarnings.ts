import compact from 'lodash/compact';
import {formatHeight} from '../format';
import type {UnitSystem} from '../settings';
import type {ChannelDeployment, DeploymentConfig} from './deploymentConfig';
import {formatDelay} from './describeDeployment';

const MAX_USUAL_APOGEE_DELAY_S = 3;
const USUAL_THRESHOLD_M = {min: 100, max: 1000};

export interface DeploymentWarning {
  title: string;
  reason: string;
}

const NO_APOGEE_WARNING: DeploymentWarning = {
  title: 'No channel fires at apogee',
  reason:
    'Unless the motor ejects a parachute, the rocket falls at full speed, and an abort has nothing to fire.',
};

const getChannelWarning = (
  channel: ChannelDeployment,
  units: UnitSystem,
): DeploymentWarning | null => {
  const name = `Channel ${channel.index}`;
  switch (channel.trigger) {
    case 'off':
      return null;
    case 'apogee':
      return channel.delayS > MAX_USUAL_APOGEE_DELAY_S
        ? {
            title: `${name} waits ${formatDelay(channel.delayS)} after apogee`,
            reason:
              'The rocket gains speed as it falls, and a late parachute can tear.',
          }
        : null;
    case 'descentAltitude': {
      const height = formatHeight(channel.thresholdM, units).text;
      if (channel.thresholdM < USUAL_THRESHOLD_M.min) {
        return {
          title: `${name} fires low, at ${height}`,
          reason: 'The parachute may not open before the ground.',
        };
      }
      return channel.thresholdM > USUAL_THRESHOLD_M.max
        ? {
            title: `${name} fires high, at ${height}`,
            reason: 'The rocket can drift a long way under its parachute.',
          }
        : null;
    }
    case 'burnout':
    case 'timeAfterEvent':
      return {
        title: `${name} fires ${channel.trigger === 'burnout' ? 'at burnout' : 'on a timer'}`,
        reason:
          'Abort on tilt is not a tilt lockout. Do not rely on it when lighting a motor.',
      };
  }
};

/** Lists the settings that are valid but doubtful. */
export const getDeploymentWarnings = (
  {channels}: DeploymentConfig,
  units: UnitSystem,
): DeploymentWarning[] =>
  compact([
    !channels.some(({trigger}) => trigger === 'apogee') && NO_APOGEE_WARNING,
    ...channels.map(channel => getChannelWarning(channel, units)),
  ]);
