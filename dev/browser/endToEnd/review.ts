import type {EndToEndFlow} from '../../scenarios/Scenario';

export const flows: EndToEndFlow[] = [
  {
    name: 'review: replay, rename and compare a flight',
    scenario: 'review',
    run: async app => {
      await app.press('Play replay');
      await app.waitForText(/Tilt at (?!0\.0)/);
      await app.press('Pause replay');
      await app.press('Acceleration');
      await app.press('Zoom in');
      await app.waitForText('Lateral');
      await app.press('Rename');
      await app.fill('Flight name', 'First flight');
      await app.press('Save');
      await app.waitForText('First flight');
      await app.press('Compare');
      await app.waitForText('Apogee above pad');
    },
  },
];
