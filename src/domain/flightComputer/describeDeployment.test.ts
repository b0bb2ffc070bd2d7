import type {ChannelDeployment} from './deploymentConfig';
import {describeChannel} from './describeDeployment';

describe('describeChannel', () => {
  it.each<[string, ChannelDeployment]>([
    ['Off: never fires', {index: 1, trigger: 'off'}],
    ['Fires at apogee', {index: 1, trigger: 'apogee', delayS: 0}],
    ['Fires 1.5 s after burnout', {index: 1, trigger: 'burnout', delayS: 1.5}],
    [
      'Fires 8 s after liftoff',
      {index: 1, trigger: 'timeAfterEvent', event: 'liftoff', delayS: 8},
    ],
    [
      'Fires at 200 m on the way down',
      {index: 1, trigger: 'descentAltitude', thresholdM: 200, delayS: 0},
    ],
    [
      'Fires 2 s after 200 m on the way down',
      {index: 1, trigger: 'descentAltitude', thresholdM: 200, delayS: 2},
    ],
  ])('reads "%s"', (sentence, channel) => {
    expect(describeChannel(channel, 'metric')).toBe(sentence);
  });

  it("uses the user's units", () => {
    expect(
      describeChannel(
        {index: 1, trigger: 'descentAltitude', thresholdM: 213.36, delayS: 0},
        'imperial',
      ),
    ).toBe('Fires at 700 ft on the way down');
  });
});
