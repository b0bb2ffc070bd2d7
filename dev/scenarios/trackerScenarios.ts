import {getPositionFromSite} from '../simulator/launchSite';
import {
  denyLocation,
  setUpDescent,
  setUpExtremeValues,
  setUpLanded,
  setUpLostInAir,
  setUpOnPad,
} from './recoverySetUp';
import type {Route, Scenario} from './Scenario';

const getPageRoute = ({deviceId}: {deviceId: string}): Route => ({
  name: 'Tracker',
  params: {deviceId},
});

export const trackerScenarios: Scenario[] = [
  {
    name: 'tracker-on-pad',
    description: 'A tracker on the pad, heard by the ground station',
    isMainScreen: true,
    setUp: async harness => getPageRoute((await setUpOnPad(harness)).tracker),
  },
  {
    name: 'tracker-climbing',
    description: 'Eight seconds after liftoff',
    setUp: async harness => {
      const {tracker} = await setUpOnPad(harness);
      harness.simulation.launchRocket({devices: [tracker]});
      await harness.advanceTime(8000);
      return getPageRoute(tracker);
    },
  },
  {
    name: 'tracker-descending',
    description:
      'Descending, with a predicted landing and the packet success rate',
    isMainScreen: true,
    setUp: async harness => {
      const {tracker, station} = await setUpDescent(harness, 900);
      station.packetLossProbability = 0.15;
      await harness.advanceTime(20_000);
      station.packetLossProbability = 0;
      await harness.advanceTime(2000);
      return getPageRoute(tracker);
    },
  },
  {
    name: 'tracker-stale',
    description: 'Packets stopped 12 s ago during the descent',
    setUp: async harness => {
      const {tracker} = await setUpDescent(harness, 500);
      tracker.stopPackets();
      await harness.advanceTime(12_000);
      return getPageRoute(tracker);
    },
  },
  {
    name: 'tracker-lost-in-air',
    description: 'The link was lost at 150 m',
    setUp: async harness =>
      getPageRoute((await setUpLostInAir(harness)).tracker),
  },
  {
    name: 'tracker-landed',
    description: 'Landed and still heard',
    setUp: async harness => getPageRoute((await setUpLanded(harness)).tracker),
  },
  {
    name: 'tracker-recovered',
    description: 'Marked as recovered after the link was lost',
    setUp: async harness => {
      const {tracker} = await setUpLostInAir(harness);
      await harness.waitForResult(
        harness.services.tracking.markAsRecovered(tracker.serial),
      );
      return getPageRoute(tracker);
    },
  },
  {
    name: 'tracker-storage-full',
    description: 'The phone cannot save the track',
    setUp: async harness => {
      const {tracker} = await setUpDescent(harness, 900);
      harness.phone.storage.isFull = true;
      await harness.advanceTime(5000);
      return getPageRoute(tracker);
    },
  },
  {
    name: 'tracker-no-fix',
    description:
      'An original tracker with a low battery and no GPS fix, over Bluetooth only',
    setUp: async harness => {
      const tracker = harness.simulation.addTracker({
        generation: 'original',
        batteryV: 3.55,
      });
      tracker.packetOverrides = {fix: 'none', satelliteCount: 2};
      await harness.connectDevice(tracker);
      await harness.advanceTime(3000);
      return getPageRoute(tracker);
    },
  },
  {
    name: 'tracker-simulated-relayed',
    description: 'A simulated position that arrives through a relay',
    setUp: async harness => {
      const {tracker} = await setUpOnPad(harness, {generation: 'original'});
      tracker.packetOverrides = {isSimulated: true, isRelayed: true};
      await harness.advanceTime(4000);
      return getPageRoute(tracker);
    },
  },
  {
    name: 'tracker-location-denied',
    description: 'Tracker-only data, without the location permission',
    setUp: async harness => {
      await denyLocation(harness);
      return getPageRoute((await setUpDescent(harness, 600)).tracker);
    },
  },
  {
    name: 'tracker-extreme-values',
    description: 'A long name, 30,000 m up and 120 km away',
    isMainScreen: true,
    setUp: async harness =>
      getPageRoute((await setUpExtremeValues(harness)).tracker),
  },
  {
    name: 'station-listening',
    description: 'A ground station with an old fix that has heard no tracker',
    setUp: async harness => {
      const station = harness.simulation.addGroundStation({
        fixAgeMs: 3_600_000,
      });
      await harness.connectDevice(station);
      await harness.advanceTime(3000);
      return getPageRoute(station);
    },
  },
  {
    name: 'station-two-trackers',
    description:
      'A ground station that also hears another flyer, while the phone has no fix',
    isMainScreen: true,
    setUp: async harness => {
      const {station} = await setUpOnPad(harness);
      harness.phone.position.setValue(null);
      harness.simulation.addOtherFlyerTracker({
        serial: 5871,
        channel: station.channel,
        position: getPositionFromSite(140, 60),
      });
      await harness.advanceTime(20_000);
      return getPageRoute(station);
    },
  },
  {
    name: 'station-disconnected',
    description: 'The ground station was switched off after the landing',
    setUp: async harness => {
      const {station} = await setUpLanded(harness);
      station.powerOff();
      await harness.advanceTime(90_000);
      return getPageRoute(station);
    },
  },
];
