import type {EndToEndFlow} from '../../scenarios/Scenario';

export const flows: EndToEndFlow[] = [
  {
    name: 'radio: scan, monitor another flyer and stop',
    scenario: 'channel-list-not-scanned',
    run: async app => {
      await app.press('Scan channels');
      await app.waitForText('Tracker #4411');
      await app.press(/^Monitor channel 3,/);
      await app.waitForText('Read-only. Your own tracker is not heard.');
      await app.press(/Stop monitoring/);
      await app.waitForText('Nose cone');
    },
  },
  {
    name: 'radio: change the channel of a tracker and its ground station',
    scenario: 'change-channel',
    run: async app => {
      await app.fill(/^Channel, /, '77');
      await app.press('Change to Hop 77');
      await app.waitForText('Nose cone and Field base confirmed it.');
    },
  },
];
