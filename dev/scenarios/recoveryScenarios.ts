import {LAUNCH_SITE} from '../simulator/launchSite';
import {mapScenarios} from './mapScenarios';
import {pointerScenarios} from './pointerScenarios';
import {setUpLanded, setUpLostInAir} from './recoverySetUp';
import type {Scenario} from './Scenario';
import {trackerScenarios} from './trackerScenarios';

const COORDINATES_FIELD = 'Latitude and longitude';

export const recoveryScenarios: Scenario[] = [
  ...trackerScenarios,
  ...pointerScenarios,
  ...mapScenarios,
  {
    name: 'share-position',
    description: 'Sharing the position of a landed rocket',
    isMainScreen: true,
    setUp: async harness => {
      await setUpLanded(harness);
      return {name: 'SharePosition'};
    },
  },
  {
    name: 'share-prediction',
    description: 'Sharing the predicted landing after the link was lost',
    setUp: async harness => {
      await setUpLostInAir(harness);
      return {name: 'SharePosition'};
    },
  },
  {
    name: 'enter-target',
    description: 'A crew member enters coordinates',
    isMainScreen: true,
    setUp: ({phone}) => {
      phone.setPosition(LAUNCH_SITE);
      return {name: 'EnterTarget'};
    },
    interactions: {
      valid: app => app.fill(COORDINATES_FIELD, `35°21'13"N 117°48'02"W`),
      'far-away': app => app.fill(COORDINATES_FIELD, '35.35371, 117.80043'),
      invalid: async app => {
        await app.fill(COORDINATES_FIELD, '-117.80043, 35.35371');
        await app.press('Point to it');
      },
    },
  },
];
