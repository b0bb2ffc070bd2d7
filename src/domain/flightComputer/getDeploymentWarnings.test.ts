import {
  type ChannelDeployment,
  DEFAULT_DEPLOYMENT_CONFIG,
} from './deploymentConfig';
import {getDeploymentWarnings} from './getDeploymentWarnings';

const getWarningTitles = (changed: ChannelDeployment): string[] => {
  const channels = DEFAULT_DEPLOYMENT_CONFIG.channels.map(channel =>
    channel.index === changed.index ? changed : channel,
  );
  return getDeploymentWarnings(
    {...DEFAULT_DEPLOYMENT_CONFIG, channels},
    'metric',
  ).map(({title}) => title);
};

describe('getDeploymentWarnings', () => {
  it.each<[string, ChannelDeployment]>([
    ['No channel fires at apogee', {index: 1, trigger: 'off'}],
    [
      'Channel 1 waits 3.1 s after apogee',
      {index: 1, trigger: 'apogee', delayS: 3.1},
    ],
    [
      'Channel 2 fires low, at 99 m',
      {index: 2, trigger: 'descentAltitude', thresholdM: 99, delayS: 0},
    ],
    [
      'Channel 2 fires high, at 1,001 m',
      {index: 2, trigger: 'descentAltitude', thresholdM: 1001, delayS: 0},
    ],
    ['Channel 3 fires at burnout', {index: 3, trigger: 'burnout', delayS: 0}],
    [
      'Channel 3 fires on a timer',
      {index: 3, trigger: 'timeAfterEvent', event: 'liftoff', delayS: 4},
    ],
  ])('warns "%s"', (title, channel) => {
    expect(getWarningTitles(channel)).toEqual([title]);
  });

  it.each<ChannelDeployment>([
    {index: 1, trigger: 'apogee', delayS: 3},
    {index: 2, trigger: 'descentAltitude', thresholdM: 100, delayS: 0},
    {index: 2, trigger: 'descentAltitude', thresholdM: 1000, delayS: 0},
  ])('accepts the boundary %j', channel => {
    expect(getWarningTitles(channel)).toEqual([]);
  });
});
