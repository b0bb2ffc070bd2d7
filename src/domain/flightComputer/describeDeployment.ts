import round from 'lodash/round';
import {formatHeight} from '../format';
import type {UnitSystem} from '../settings';
import type {
  ChannelDeployment,
  DeploymentConfig,
  DeploymentTrigger,
} from './deploymentConfig';

export const TRIGGER_LABELS: Record<DeploymentTrigger, string> = {
  off: 'Off',
  apogee: 'Apogee',
  descentAltitude: 'Descent',
  timeAfterEvent: 'Timer',
  burnout: 'Burnout',
};

export const formatDelay = (delayS: number): string => `${round(delayS, 2)} s`;

const describeTiming = (delayS: number, event: string): string =>
  delayS === 0 ? `at ${event}` : `${formatDelay(delayS)} after ${event}`;

/** Returns a sentence without a full stop, such as "Fires at 200 m on the way down". */
export const describeChannel = (
  channel: ChannelDeployment,
  units: UnitSystem,
): string => {
  switch (channel.trigger) {
    case 'off':
      return 'Off: never fires';
    case 'apogee':
    case 'burnout':
      return `Fires ${describeTiming(channel.delayS, channel.trigger)}`;
    case 'timeAfterEvent':
      return `Fires ${describeTiming(channel.delayS, channel.event)}`;
    case 'descentAltitude': {
      const height = formatHeight(channel.thresholdM, units).text;
      return `Fires ${describeTiming(channel.delayS, height)} on the way down`;
    }
  }
};

/** Two short lines for a list row. */
export const summarizeChannel = (
  channel: ChannelDeployment,
  units: UnitSystem,
): {title: string; detail: string} => {
  if (channel.trigger === 'off') {
    return {title: 'Not used', detail: 'Off'};
  }
  const title = TRIGGER_LABELS[channel.trigger];
  const delay = formatDelay(channel.delayS);
  const hasDelay = channel.delayS > 0;
  switch (channel.trigger) {
    case 'descentAltitude': {
      const height = formatHeight(channel.thresholdM, units).text;
      return {
        title,
        detail: hasDelay ? `${delay} after ${height}` : `At ${height}`,
      };
    }
    case 'timeAfterEvent':
      return {title, detail: `${delay} after ${channel.event}`};
    default:
      return {title, detail: hasDelay ? `${delay} delay` : 'No delay'};
  }
};

export const describeAbort = ({
  isAbortOnTiltEnabled,
  abortTiltDeg,
  abortWindowS,
}: DeploymentConfig): string =>
  isAbortOnTiltEnabled
    ? `Aborts past ${abortTiltDeg}° of tilt within ${formatDelay(abortWindowS)} of liftoff`
    : 'No abort on tilt';
