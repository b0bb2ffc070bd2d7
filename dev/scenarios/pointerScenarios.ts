import {enteredTargetChanged} from '../../src/core/recovery/recovery.slice';
import {getPositionFromSite, LAUNCH_SITE} from '../simulator/launchSite';
import {
  denyLocation,
  setUpDescent,
  setUpExtremeValues,
  setUpLanded,
  setUpLostInAir,
  walkTo,
} from './recoverySetUp';
import type {Route, Scenario} from './Scenario';

const POINTER: Route = {name: 'Pointer'};

export const pointerScenarios: Scenario[] = [
  {
    name: 'pointer-descending',
    description: 'The pointer during the descent',
    isMainScreen: true,
    setUp: async harness => {
      await setUpDescent(harness, 420);
      harness.phone.magneticHeadingDeg.setValue(5);
      return POINTER;
    },
    interactions: {prediction: app => app.press('Predicted landing')},
  },
  {
    name: 'pointer-lost-in-air',
    description:
      'The link was lost at 150 m, and the app was reopened with no device in range',
    setUp: async harness => {
      const {station} = await setUpLostInAir(harness);
      station.powerOff();
      await harness.launchApp();
      return POINTER;
    },
  },
  {
    name: 'pointer-no-compass',
    description: 'A phone without a compass',
    setUp: async harness => {
      await setUpLanded(harness);
      harness.phone.magneticHeadingDeg.setValue(null);
      return POINTER;
    },
  },
  {
    name: 'pointer-walking',
    description: 'No compass: the arrow follows the walking direction',
    setUp: async harness => {
      const {rocket} = await setUpLanded(harness);
      harness.phone.magneticHeadingDeg.setValue(null);
      walkTo(harness, rocket.getPosition(), 160, {
        courseDeg: 80,
        speedMps: 1.3,
      });
      return POINTER;
    },
  },
  {
    name: 'pointer-near',
    description: 'Within the GPS error of the landed rocket',
    isMainScreen: true,
    setUp: async harness => {
      const {rocket} = await setUpLanded(harness);
      walkTo(harness, rocket.getPosition(), 6);
      return POINTER;
    },
    interactions: {
      warned: app => app.press('Got it'),
      confirm: async app => {
        await app.press('Got it');
        await app.press('Mark as recovered');
      },
    },
  },
  {
    name: 'pointer-from-station',
    description: 'The phone has no fix, so the ground station is the origin',
    setUp: async harness => {
      harness.services.store.dispatch(
        enteredTargetChanged(getPositionFromSite(800, 120)),
      );
      await setUpDescent(harness, 420);
      harness.phone.position.setValue(null);
      await harness.advanceTime(16_000);
      return POINTER;
    },
  },
  {
    name: 'pointer-crew',
    description:
      'A crew member without devices approaches a shared predicted landing',
    setUp: harness => {
      const target = {...getPositionFromSite(600, 40), searchRadiusM: 135};
      harness.services.store.dispatch(enteredTargetChanged(target));
      walkTo(harness, target, 180);
      return POINTER;
    },
    interactions: {map: app => app.press('Map')},
  },
  {
    name: 'pointer-approximate-location',
    description: 'Entered coordinates, with only approximate location allowed',
    setUp: ({phone, services}) => {
      phone.setPosition({...LAUNCH_SITE, accuracyM: 2000});
      services.store.dispatch(
        enteredTargetChanged(getPositionFromSite(1400, 120)),
      );
      return POINTER;
    },
  },
  {
    name: 'pointer-location-denied',
    description: 'Tracker-only data, without the location permission',
    setUp: async harness => {
      await denyLocation(harness);
      await setUpLanded(harness);
      return POINTER;
    },
  },
  {
    name: 'pointer-empty',
    description: 'No position to point to',
    setUp: () => POINTER,
  },
  {
    name: 'pointer-extreme-values',
    description: 'A long name, 30,000 m up and 120 km away',
    isMainScreen: true,
    setUp: async harness => {
      await setUpExtremeValues(harness);
      return POINTER;
    },
  },
];
