import type {EndToEndFlow} from '../../scenarios/Scenario';

export const flows: EndToEndFlow[] = [
  {
    name: 'radio: an observer adds a ground station and monitors a flyer',
    scenario: 'clean-install',
    run: async app => {
      await app.control(({simulation}) => {
        simulation.addOtherFlyerTracker({
          serial: 4411,
          channel: {plan: 'hop240', channel: 3},
        });
      });
      await app.press('Scan');
      await app.waitForText('Field base');
      await app.press(/^Field base/);
      await app.waitForText('Connected');
      await app.press(/^Field base/);
      await app.press('Channel list');
      await app.press('Scan channels');
      await app.waitForText('Tracker #4411');
      await app.press(/^Monitor channel 3,/);
      await app.waitForText('Read-only. Your own tracker is not heard.');
      await app.press(/Stop monitoring/);
      await app.waitForText('Ground station · #3007 · Hop 112');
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
