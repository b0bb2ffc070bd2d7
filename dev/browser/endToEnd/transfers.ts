import type {EndToEndFlow} from '../../scenarios/Scenario';

export const flows: EndToEndFlow[] = [
  {
    name: 'download all and open a review',
    scenario: 'recordings-on-devices',
    run: async app => {
      await app.waitForText('3 flights to download');
      await app.press('Download all');
      await app.waitForText('Nothing left to download', 30_000);
      await app.waitForText('Launch · 2 recordings');
      await app.press(/^Flight 2, Booster bay/);
      await app.waitForText('Top speed');
    },
  },
  {
    name: 'finish an update from recovery mode',
    scenario: 'firmware-recovery-mode',
    run: async app => {
      await app.waitForText('Update interrupted');
      await app.press('Retry');
      await app.waitForText(/now runs build/, 30_000);
      await app.press('Done');
      await app.waitForText('My devices');
    },
  },
];
