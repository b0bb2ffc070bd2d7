import type {EndToEndFlow} from '../../scenarios/Scenario';

export const flows: EndToEndFlow[] = [
  {
    name: 'configure, arm and disarm a flight computer',
    scenario: 'dashboard',
    run: async app => {
      await app.press('Deployment');
      await app.waitForText('Fires at 200 m on the way down');
      await app.fill('Channel 2 altitude above pad', '300');
      await app.press('Save');
      await app.waitForText('The device read back the same settings.');
      await app.advanceTime(6000);
      await app.press('Back');
      await app.waitForText('At 300 m');

      await app.press('Arm');
      await app.advanceTime(1000);
      await app.press('Arm 2 channels');
      await app.waitForText(/^Armed$/);
      await app.press('Deployment');
      await app.waitForText('Settings are locked');
      await app.press('Back');

      await app.press('Disarm');
      await app.press('Disarm all');
      await app.press('Calibration');
      await app.press('Start calibration');
      await app.waitForText('1 of 6');
    },
  },
];
