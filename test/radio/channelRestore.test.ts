import noop from 'lodash/noop';
import range from 'lodash/range';
import {
  addOtherFlyers,
  connectRadioPair,
  OTHER_FLYER,
} from '../../dev/scenarios/radioSetUps';
import {
  selectMonitoring,
  selectNeedsRestore,
} from '../../src/core/radio/radio.selectors';
import {selectUnownedTrackers} from '../../src/core/tracking/tracking.selectors';
import {isSameChannel} from '../../src/domain/radio/channelPlans';
import {launchTestApp} from '../support/createTestHarness';

const RECONNECT_TIME_MS = 20_000;

const startScan = ({services}, stationId) =>
  services.radio.scanner.scanChannels(stationId);
const startMonitoring = ({services}, stationId) =>
  services.radio.monitor.startMonitoring(stationId, OTHER_FLYER.channel);

const setUp = async () => {
  const harness = await launchTestApp();
  addOtherFlyers(harness);
  const pair = await connectRadioPair(harness);
  // Without the tracker, every storage operation belongs to the radio services.
  pair.tracker.powerOff();
  await harness.advanceTime(5000);
  return {harness, ...pair};
};

const FAULTS = {
  'an app kill': harness => harness.launchApp(),
  'a disconnect': (_harness, station) => station.dropConnection(),
  'a reboot of the ground station': (_harness, station) => station.reboot(),
  'Bluetooth being switched off': ({simulation}) => {
    simulation.setAdapterState('off');
    simulation.setAdapterState('on');
  },
  'a full disk and an app kill': harness => {
    harness.phone.storage.isFull = true;
    return harness.launchApp();
  },
  'Forget and a new connect': async (harness, station) => {
    await harness.waitForResult(
      harness.services.connections.forgetDevice(station.deviceId),
    );
    await harness.connectDevice(station);
  },
};

describe.each([
  ['a scan', startScan],
  ['monitoring', startMonitoring],
])('during %s', (_name, leaveChannel) => {
  test.each(Object.keys(FAULTS))(
    'the own channel is restored after %s',
    async faultName => {
      const {harness, station, ownChannel} = await setUp();
      leaveChannel(harness, station.deviceId).catch(noop);
      await harness.advanceTime(2000);
      expect(station.channel).not.toEqual(ownChannel);
      await FAULTS[faultName](harness, station);
      await harness.advanceTime(RECONNECT_TIME_MS);
      expect(station.channel).toEqual(ownChannel);
      expect(selectMonitoring(harness.getState())).toBeNull();
      expect(selectUnownedTrackers(harness.getState())).toEqual([]);
    },
  );

  test.each(range(3))(
    'the own channel is restored after a kill inside storage operation %i',
    async count => {
      const {harness, station, ownChannel} = await setUp();
      harness.process.killAfterStorageOperations(count);
      leaveChannel(harness, station.deviceId).catch(noop);
      await harness.advanceTime(15_000);
      await harness.launchApp();
      await harness.advanceTime(RECONNECT_TIME_MS);
      expect(station.channel).toEqual(ownChannel);
    },
  );

  test('the ground station stays on the own channel when that cannot be stored', async () => {
    const {harness, station, ownChannel} = await setUp();
    harness.phone.storage.isFull = true;
    await harness.waitForResult(
      leaveChannel(harness, station.deviceId).catch(noop),
    );
    expect(
      station.receivedMessages.filter(
        ({section, value}) =>
          section === 'channelActivity' ||
          (value && !isSameChannel(value, ownChannel)),
      ),
    ).toEqual([]);
  });
});

test('a refused restore is repeated until it succeeds', async () => {
  const {harness, station, ownChannel} = await setUp();
  await harness.waitForResult(startMonitoring(harness, station.deviceId));
  station.faults.nackStatuses.writeConfig = 'busy';
  await harness.waitForResult(harness.services.radio.monitor.stopMonitoring());
  await harness.advanceTime(10_000);
  expect(selectNeedsRestore(harness.getState(), station.deviceId)).toBe(true);
  station.faults.nackStatuses = {};
  await harness.advanceTime(4000);
  expect(station.channel).toEqual(ownChannel);
});

test('a restore that is stuck in storage cannot undo a later channel change', async () => {
  const {harness, station, ownChannel} = await setUp();
  await harness.waitForResult(startMonitoring(harness, station.deviceId));
  harness.phone.storage.isFull = true;
  const {readBacks} = await harness.waitForResult(
    harness.services.radio.changer.changeChannel(station.deviceId, {
      plan: 'planB',
      channel: 9,
    }),
  );
  expect(readBacks[0].failureMessage).toMatch(/Free some storage/);
  expect(station.channel).toEqual(ownChannel);
});

test('a channel that was changed from another phone becomes the own one', async () => {
  const {harness, station} = await setUp();
  station.setInRange(false);
  station.tuneChannel({plan: 'planB', channel: 9});
  station.setInRange(true);
  await harness.advanceTime(RECONNECT_TIME_MS);
  expect(harness.getState().ownChannels.byDeviceId[station.deviceId]).toEqual({
    plan: 'planB',
    channel: 9,
  });
});
