import type {EndToEndFlow} from '../../scenarios/Scenario';

export const flows: EndToEndFlow[] = [
  {
    name: 'adds a device on a clean install, and forgets it',
    scenario: 'clean-install',
    run: async app => {
      await app.waitForText('No devices yet');
      await app.press('Scan');
      await app.waitForText('Booster bay');
      await app.press(/Booster bay/);
      await app.waitForText('Connected');
      await app.press('Done');
      await app.waitForText('#1042');
      await app.press('Options for Booster bay');
      await app.press('Forget');
      await app.press('Forget');
      await app.waitForText('No devices yet');
    },
  },
];
