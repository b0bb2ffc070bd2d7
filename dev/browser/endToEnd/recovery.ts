import type {EndToEndFlow} from '../../scenarios/Scenario';

const FLIGHT_TIMEOUT_MS = 120_000;

export const flows: EndToEndFlow[] = [
  {
    name: 'recovery: scan, connect, fly, pointer and map',
    scenario: 'clean-install',
    run: async app => {
      await app.press('Scan');
      await app.waitForText('Field base');
      await app.press(/Field base/);
      await app.waitForText('Connected');
      await app.press(/Field base/);
      await app.waitForText('Radio link');
      await app.advanceTime(8000);

      await app.control(({simulation}) => {
        simulation.launchRocket({burnTimeS: 1.2, mainDescentMps: 9});
      });
      await app.waitForText('Descending', FLIGHT_TIMEOUT_MS);
      await app.waitForText(/^Predicted landing/);

      await app.press('Pointer');
      await app.waitForText(/^Turn \d+° right$/);

      await app.press('Map');
      await app.waitForText('Map tiles unavailable');
      await app.waitForText(/^Lands in \d/);
      await app.waitForText('Pad');
    },
  },
  {
    name: 'recovery: a crew member pastes a predicted landing',
    scenario: 'clean-install',
    run: async app => {
      await app.control(({phone}) => {
        phone.clipboardText =
          'Nose cone: predicted landing\n35.35150, -117.80265\nSearch within 135 m';
      });
      await app.press(/^Go to coordinates/);
      await app.press('Paste');
      await app.press('Point to it');
      await app.waitForText('From you to the predicted landing');
      await app.press('Map');
      await app.waitForText('Shared prediction');
    },
  },
];
