import {enteredTargetChanged} from '../../src/core/recovery/recovery.slice';
import {settingsChanged} from '../../src/core/settings.slice';
import {getPositionFromSite, LAUNCH_SITE} from '../simulator/launchSite';
import {
  denyLocation,
  setUpDescent,
  setUpExtremeValues,
  setUpLanded,
  setUpLostInAir,
} from './recoverySetUp';
import type {Route, Scenario} from './Scenario';

const MAP: Route = {name: 'Map'};

export const mapScenarios: Scenario[] = [
  {
    name: 'map-descending',
    description: 'The offline grid during the descent',
    isMainScreen: true,
    setUp: async harness => {
      await setUpDescent(harness, 420);
      return MAP;
    },
    interactions: {
      zoomed: app => app.press('Zoom to the rocket'),
      menu: app => app.press('Map options'),
    },
  },
  {
    name: 'map-lost-in-air',
    description: 'The link was lost at 150 m, and the tiles time out',
    setUp: async harness => {
      await setUpLostInAir(harness);
      harness.phone.isOnline.setValue(true);
      return MAP;
    },
    interactions: {timeout: app => app.waitForText('Map tiles unavailable')},
  },
  {
    name: 'map-two-trackers',
    description: 'Two of the user’s trackers and a target, on the chosen grid',
    setUp: async harness => {
      await setUpLanded(harness);
      const booster = harness.simulation.addTracker({
        name: 'Booster',
        serial: 2304,
        position: getPositionFromSite(210, 320),
      });
      await harness.connectDevice(booster);
      await harness.advanceTime(3000);
      const {dispatch} = harness.services.store;
      dispatch(enteredTargetChanged(getPositionFromSite(180, 130)));
      dispatch(settingsChanged({mapStyle: 'grid'}));
      return MAP;
    },
  },
  {
    name: 'map-location-denied',
    description: 'Tracker-only data, without the location permission',
    setUp: async harness => {
      await denyLocation(harness);
      await setUpLanded(harness);
      return MAP;
    },
  },
  {
    name: 'map-no-tracker',
    description: 'Only the phone’s position is known',
    setUp: ({phone}) => {
      phone.setPosition(LAUNCH_SITE);
      return MAP;
    },
  },
  {
    name: 'map-extreme-values',
    description: 'A long name, 30,000 m up and 120 km away',
    isMainScreen: true,
    setUp: async harness => {
      await setUpExtremeValues(harness);
      return MAP;
    },
  },
];
