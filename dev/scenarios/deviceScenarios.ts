import {deviceChanged} from '../../src/core/devices/devices.slice';
import {DEVICE_KINDS} from '../../src/domain/devices/device';
import type {AppHarness} from '../harness/AppHarness';
import {SHORT_FLIGHT_OPTIONS} from '../simulator/flight/FlightOptions';
import {getPositionFromSite} from '../simulator/launchSite';
import type {Scenario} from './Scenario';

const DAY_MS = 86_400_000;
const CLUB_DEVICE_COUNT = 20;
const LONG_NAME = 'Sustainer avionics bay, backup altimeter (rebuilt)';

const addFlyerEquipment = ({simulation, phone}: AppHarness) => {
  phone.setPosition(getPositionFromSite(12, 220));
  return {
    computer: simulation.addFlightComputer({rssiDbm: -58}),
    tracker: simulation.addTracker({rssiDbm: -71}),
    station: simulation.addGroundStation({rssiDbm: -49}),
  };
};

const addClubDevices = ({simulation}: AppHarness): void => {
  for (let index = 0; index < CLUB_DEVICE_COUNT; index++) {
    const serial = 4100 + 37 * index;
    const options = {serial, name: `Unit ${serial}`, rssiDbm: -55 - 2 * index};
    const kind = DEVICE_KINDS[index % DEVICE_KINDS.length];
    if (kind === 'flightComputer') {
      simulation.addFlightComputer(options);
    } else if (kind === 'tracker') {
      simulation.addTracker(options);
    } else {
      simulation.addGroundStation(options);
    }
  }
};

const setUpAfterFlight = async (harness: AppHarness): Promise<void> => {
  const {computer, tracker, station} = addFlyerEquipment(harness);
  const spare = harness.simulation.addTracker({
    name: 'Spare tracker',
    serial: 418,
    generation: 'original',
  });
  await harness.connectDevice(computer, tracker, station);
  await harness.connectDevice(spare);
  spare.powerOff();
  await harness.advanceTime(10_000);
  harness.services.store.dispatch(
    deviceChanged({
      deviceId: spare.deviceId,
      changes: {lastSeenAt: Date.now() - 12 * DAY_MS},
    }),
  );
  tracker.setInRange(false);
  const rocket = harness.simulation.launchRocket({
    ...SHORT_FLIGHT_OPTIONS,
    devices: [tracker],
  });
  await harness.waitUntil(() => rocket.hasLanded);
  await harness.advanceTime(15_000);
};

export const deviceScenarios: Scenario[] = [
  {
    name: 'clean-install',
    description: 'A new install, with three devices advertising',
    isMainScreen: true,
    setUp: async harness => {
      addFlyerEquipment(harness);
      const {statuses} = harness.phone.permissions;
      statuses.bluetooth = 'undetermined';
      statuses.location = 'undetermined';
      await harness.launchApp();
    },
    interactions: {
      scanning: app => app.press('Scan'),
      'first-device-added': async app => {
        await app.press('Scan');
        await app.waitForText('Field base');
        await app.press(/^Field base|Field base Ground/);
        await app.waitForText('Connected');
      },
    },
  },
  {
    name: 'my-devices',
    description: 'Saved devices with their names and serials, after a flight',
    isMainScreen: true,
    setUp: setUpAfterFlight,
    interactions: {
      menu: app => app.press('Options for Field base'),
      forget: async app => {
        await app.press('Options for Field base');
        await app.press('Forget');
      },
    },
  },
  {
    name: 'my-devices-warnings',
    description:
      'A long name, an armed device, a low battery and a battery question',
    isMainScreen: true,
    setUp: async harness => {
      const {simulation} = harness;
      await harness.connectDevice(
        simulation.addFlightComputer({name: LONG_NAME, armedIndexes: [1, 2]}),
        simulation.addFlightComputer({
          name: 'Backup',
          serial: 1043,
          batteryV: 8.21,
        }),
        simulation.addGroundStation({batteryV: 3.52}),
      );
      await harness.advanceTime(3000);
    },
    interactions: {
      'forget-armed': async app => {
        await app.press(`Options for ${LONG_NAME}`);
        await app.press('Forget');
      },
      'battery-type': async app => {
        await app.press('9 V battery');
        await app.press('Options for Backup');
        await app.press('Battery type');
      },
    },
  },
  {
    name: 'scan-club-launch',
    description: 'A scan among twenty devices',
    isMainScreen: true,
    setUp: async harness => {
      addClubDevices(harness);
      await harness.connectDevice(addFlyerEquipment(harness).station);
      return {name: 'Scan'};
    },
    interactions: {results: app => app.waitForText('Nearby devices')},
  },
  {
    name: 'scan-nothing-found',
    description: 'A scan with no device around',
    setUp: () => ({name: 'Scan'}),
    interactions: {hint: app => app.waitForText('Nothing found yet')},
  },
  {
    name: 'scan-serial-zero',
    description: 'A device that always reports serial 0',
    setUp: ({simulation}) => {
      simulation.addTracker().faults.serialZeroReadCount = Infinity;
      return {name: 'Scan'};
    },
    interactions: {
      refused: async app => {
        await app.waitForText('Nose cone');
        await app.press(/Nose cone/);
        await app.waitForText('Failed');
      },
    },
  },
  {
    name: 'bluetooth-off',
    description: 'Bluetooth switched off after a flight',
    setUp: async harness => {
      await setUpAfterFlight(harness);
      harness.simulation.setAdapterState('off');
      await harness.advanceTime(240_000);
    },
  },
  {
    name: 'bluetooth-denied',
    description: 'The Bluetooth permission is denied',
    setUp: async harness => {
      harness.phone.permissions.statuses.bluetooth = 'denied';
      await harness.launchApp();
    },
  },
  {
    name: 'bluetooth-unsupported',
    description: 'A phone without Bluetooth Low Energy',
    setUp: ({simulation}) => simulation.setAdapterState('unsupported'),
  },
  {
    name: 'bluetooth-location-off',
    description: 'Location is off on Android 11 or lower',
    setUp: ({simulation}) => {
      simulation.deviceLink.setScanFailure('locationOff');
      return {name: 'Scan'};
    },
  },
  {
    name: 'storage-problems',
    description: 'Unreadable saved settings on a phone that is out of space',
    setUp: async harness => {
      harness.killApp();
      const {storage} = harness.phone;
      storage.keyValues.set('downrange:settings', '{"units');
      storage.isFull = true;
      await harness.launchApp();
    },
  },
  {
    name: 'settings',
    description: 'Units, voice and map style',
    isMainScreen: true,
    setUp: () => ({name: 'Settings'}),
  },
];
