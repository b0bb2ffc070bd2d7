import type {AppHarness} from '../harness/AppHarness';
import {
  addOtherFlyers,
  connectRadioPair,
  OTHER_FLYER,
  scanAllChannels,
} from './radioSetUps';
import type {Route, Scenario} from './Scenario';

const openChannelList = ({deviceId}: {deviceId: string}): Route => ({
  name: 'ChannelList',
  params: {deviceId},
});

const setUpClubLaunch = async (harness: AppHarness) => {
  const otherTracker = addOtherFlyers(harness);
  return {...(await connectRadioPair(harness)), otherTracker};
};

const setUpMonitoredFlight = async (harness: AppHarness) => {
  const {station, otherTracker} = await setUpClubLaunch(harness);
  await harness.waitForResult(
    harness.services.radio.monitor.startMonitoring(
      station.deviceId,
      OTHER_FLYER.channel,
    ),
  );
  await harness.advanceTime(8000);
  harness.simulation.launchRocket({devices: [otherTracker]});
  await harness.advanceTime(40_000);
  return station;
};

export const channelListScenarios: Scenario[] = [
  {
    name: 'channel-list-not-scanned',
    description:
      'A new ground station, about to sweep all three plans at a club launch',
    setUp: async harness =>
      openChannelList((await setUpClubLaunch(harness)).station),
    interactions: {
      scanning: async app => {
        await app.press('Scan channels');
        await app.advanceTime(3000);
      },
      cancelled: async app => {
        await app.press('Scan channels');
        await app.advanceTime(1000);
        await app.press('Cancel scan');
        await app.waitForText('Cancelled');
      },
      'active-only': app => app.press('Active channels only'),
    },
  },
  {
    name: 'channel-list-scanned',
    description:
      'The 240 frequency-hopping channels after a scan, with other flyers to monitor',
    isMainScreen: true,
    setUp: async harness => {
      const {station} = await setUpClubLaunch(harness);
      await scanAllChannels(harness, station);
      return openChannelList(station);
    },
    interactions: {'all-channels': app => app.press('Active channels only')},
  },
  {
    name: 'channel-list-quiet',
    description: 'A scan that heard no other flyer',
    setUp: async harness => {
      const {tracker, station} = await connectRadioPair(harness);
      tracker.powerOff();
      await scanAllChannels(harness, station);
      return openChannelList(station);
    },
  },
  {
    name: 'channel-list-original',
    description:
      'An original ground station scans its only plan, and hears a new tracker on it',
    setUp: async harness => {
      addOtherFlyers(harness);
      const {station} = await connectRadioPair(harness, {station: 'original'});
      await scanAllChannels(harness, station);
      return openChannelList(station);
    },
  },
  {
    name: 'channel-list-interrupted',
    description: 'The ground station left Bluetooth range during a scan',
    setUp: async harness => {
      const {station} = await setUpClubLaunch(harness);
      const scan = harness.services.radio.scanner.scanChannels(
        station.deviceId,
        'hop240',
      );
      await harness.advanceTime(2000);
      station.setInRange(false);
      await harness.waitForResult(scan);
      return openChannelList(station);
    },
  },
  {
    name: 'channel-list-rocket-airborne',
    description: 'Scan and Monitor ask first while your rocket is in the air',
    setUp: async harness => {
      const {station} = await setUpClubLaunch(harness);
      await harness.advanceTime(5000);
      harness.simulation.launchRocket();
      await harness.advanceTime(20_000);
      return openChannelList(station);
    },
    interactions: {dialog: app => app.press('Scan channels')},
  },
  {
    name: 'monitoring-tracker',
    description: 'Monitoring another flyer’s flight on the tracker page',
    setUp: async harness => {
      const {deviceId} = await setUpMonitoredFlight(harness);
      return {name: 'Tracker', params: {deviceId}};
    },
    interactions: {
      pointer: app => app.press('Pointer'),
      map: app => app.press('Map'),
    },
  },
  {
    name: 'monitoring-silent-channel',
    description: 'Monitoring a channel on which nobody transmits yet',
    setUp: async harness => {
      const {deviceId} = (await connectRadioPair(harness)).station;
      await harness.waitForResult(
        harness.services.radio.monitor.startMonitoring(
          deviceId,
          OTHER_FLYER.channel,
        ),
      );
      return {name: 'Tracker', params: {deviceId}};
    },
  },
  {
    name: 'monitoring-restore-pending',
    description:
      'The ground station refuses to return to your channel, and the app keeps trying',
    setUp: async harness => {
      const station = await setUpMonitoredFlight(harness);
      station.faults.nackStatuses.writeConfig = 'busy';
      await harness.waitForResult(
        harness.services.radio.monitor.stopMonitoring(),
      );
      return {name: 'Tracker', params: {deviceId: station.deviceId}};
    },
  },
];
