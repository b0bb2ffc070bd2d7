import {
  type ChannelDeployment,
  DEFAULT_DEPLOYMENT_CONFIG,
} from './deploymentConfig';
import {diffDeploymentConfigs} from './diffDeploymentConfigs';

const diffChannel = (changed: ChannelDeployment) => {
  const channels = DEFAULT_DEPLOYMENT_CONFIG.channels.map(channel =>
    channel.index === changed.index ? changed : channel,
  );
  return diffDeploymentConfigs(
    DEFAULT_DEPLOYMENT_CONFIG,
    {...DEFAULT_DEPLOYMENT_CONFIG, channels},
    'imperial',
  );
};

describe('diffDeploymentConfigs', () => {
  it('shows a difference of one centimeter', () => {
    expect(
      diffChannel({
        index: 2,
        trigger: 'descentAltitude',
        thresholdM: 200.01,
        delayS: 0,
      }),
    ).toEqual([
      {label: 'Channel 2 altitude', before: '656.17 ft', after: '656.2 ft'},
    ]);
  });

  it('lists each field of a changed trigger', () => {
    expect(
      diffChannel({
        index: 3,
        trigger: 'timeAfterEvent',
        event: 'apogee',
        delayS: 2,
      }),
    ).toEqual([
      {label: 'Channel 3 trigger', before: 'Off', after: 'Timer'},
      {label: 'Channel 3 event', before: 'Not used', after: 'Apogee'},
      {label: 'Channel 3 delay', before: 'Not used', after: '2 s'},
    ]);
  });
});
