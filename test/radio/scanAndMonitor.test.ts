import {
  addOtherFlyers,
  connectRadioPair,
  OTHER_FLYER,
  scanAllChannels,
} from '../../dev/scenarios/radioSetUps';
import {
  selectChannelScan,
  selectIsRocketAirborne,
  selectMonitoring,
  selectOwnChannel,
} from '../../src/core/radio/radio.selectors';
import {
  selectFollowedSerial,
  selectMonitoredTracker,
  selectUnownedTrackers,
  selectTracker,
} from '../../src/core/tracking/tracking.selectors';
import {getChannelUse, getScanTotals} from '../../src/domain/radio/channelScan';
import {launchTestApp} from '../support/createTestHarness';

const setUp = async () => {
  const harness = await launchTestApp();
  const otherTracker = addOtherFlyers(harness);
  const pair = await connectRadioPair(harness);
  const {monitor, scanner} = harness.services.radio;
  const startMonitoring = (channel = OTHER_FLYER.channel) =>
    harness.waitForResult(
      monitor.startMonitoring(pair.station.deviceId, channel),
    );
  return {harness, ...pair, otherTracker, monitor, scanner, startMonitoring};
};

describe('a scan', () => {
  test('reports the serial and signal strength on an active channel', async () => {
    const {harness, station} = await setUp();
    await scanAllChannels(harness, station);
    expect(
      getChannelUse(selectChannelScan(harness.getState()), OTHER_FLYER.channel),
    ).toEqual({
      type: 'active',
      activity: {channel: 3, lastHeardSerial: OTHER_FLYER.serial, rssiDbm: -74},
    });
  });

  test('restores the own channel', async () => {
    const {harness, station, ownChannel} = await setUp();
    await scanAllChannels(harness, station);
    expect(station.channel).toEqual(ownChannel);
  });

  test('keeps its results and restores the own channel when it is cancelled', async () => {
    const {harness, station, scanner, ownChannel} = await setUp();
    const completion = scanner.scanChannels(station.deviceId);
    await harness.advanceTime(1500);
    scanner.cancelScan();
    await harness.waitForResult(completion, 1000);
    const scan = selectChannelScan(harness.getState());
    expect(scan.status).toBe('cancelled');
    expect(getScanTotals(scan).activeCount).toBeGreaterThan(0);
    expect(station.channel).toEqual(ownChannel);
  });

  test('fails with the reason when the connection drops', async () => {
    const {harness, station, scanner} = await setUp();
    const completion = scanner.scanChannels(station.deviceId);
    await harness.advanceTime(1500);
    station.setInRange(false);
    await harness.waitForResult(completion);
    expect(selectChannelScan(harness.getState())).toMatchObject({
      status: 'failed',
      failureMessage: 'The device is not connected.',
    });
  });

  test('starts no track for a tracker that it passes', async () => {
    const {harness, station} = await setUp();
    const channel = {plan: 'planB', channel: 8};
    harness.simulation.addOtherFlyerTracker({
      serial: 77,
      channel,
      transmitIntervalMs: 20,
    });
    await scanAllChannels(harness, station);
    expect(selectUnownedTrackers(harness.getState())).toEqual([]);
  });

  test('ends monitoring that is still starting', async () => {
    const {harness, station, monitor, ownChannel} = await setUp();
    void monitor.startMonitoring(station.deviceId, OTHER_FLYER.channel);
    await scanAllChannels(harness, station);
    expect(selectMonitoring(harness.getState())).toBeNull();
    expect(station.channel).toEqual(ownChannel);
  });
});

describe('monitoring', () => {
  test('follows the other flyer’s flight', async () => {
    const {harness, otherTracker, startMonitoring} = await setUp();
    await startMonitoring();
    await harness.advanceTime(5000);
    harness.simulation.launchRocket({devices: [otherTracker]});
    await harness.advanceTime(30_000);
    expect(selectMonitoredTracker(harness.getState())).toMatchObject({
      serial: OTHER_FLYER.serial,
      track: {phase: 'descent'},
    });
  });

  test('leaves the user’s track, followed tracker and files unchanged', async () => {
    const {harness, tracker, startMonitoring} = await setUp();
    tracker.setInRange(false);
    await startMonitoring();
    await harness.advanceTime(5000);
    const takeSnapshot = () => ({
      track: selectTracker(harness.getState(), tracker.serial).track,
      followedSerial: selectFollowedSerial(harness.getState()),
      ownSerials: Object.keys(harness.getState().tracks.real),
      filePaths: harness.phone.storage.listFilePaths('documents'),
    });
    const before = takeSnapshot();
    await harness.advanceTime(30_000);
    expect(takeSnapshot()).toEqual({
      ...before,
      ownSerials: [String(tracker.serial)],
    });
  });

  test('does not change the own channel', async () => {
    const {harness, station, ownChannel, startMonitoring} = await setUp();
    await startMonitoring();
    await harness.advanceTime(10_000);
    expect(station.channel).toEqual(OTHER_FLYER.channel);
    expect(selectOwnChannel(harness.getState(), station.deviceId)).toEqual(
      ownChannel,
    );
  });

  test('restores the own channel on exit, also after a second monitored channel', async () => {
    const {harness, station, monitor, ownChannel, startMonitoring} =
      await setUp();
    await startMonitoring();
    await startMonitoring({plan: 'planB', channel: 21});
    await harness.waitForResult(monitor.stopMonitoring());
    expect(station.channel).toEqual(ownChannel);
  });

  test('starts no track from a packet that arrives after the exit', async () => {
    const {harness, station, monitor, startMonitoring} = await setUp();
    await startMonitoring();
    await harness.advanceTime(2000);
    const packet = selectMonitoredTracker(harness.getState()).lastPacket;
    await harness.waitForResult(monitor.stopMonitoring());
    station.sendMessage({type: 'trackerPacket', packet});
    await harness.advanceTime(500);
    expect(selectUnownedTrackers(harness.getState())).toEqual([]);
  });

  test('refuses the own channel', async () => {
    const {ownChannel, startMonitoring} = await setUp();
    await expect(startMonitoring(ownChannel)).rejects.toThrow(
      'This is your own channel.',
    );
  });

  test('does not start when the ground station reads back another channel', async () => {
    const {harness, station, ownChannel, startMonitoring} = await setUp();
    station.alterWrittenChannel = () => ownChannel;
    await expect(startMonitoring()).rejects.toThrow(
      'Field base did not tune to Hop 3.',
    );
    expect(selectMonitoring(harness.getState())).toBeNull();
  });
});

test('a rocket whose link was lost in the air still counts as airborne', async () => {
  const {harness, tracker} = await setUp();
  await harness.advanceTime(5000);
  harness.simulation.launchRocket();
  await harness.advanceTime(20_000);
  tracker.stopPackets();
  await harness.advanceTime(60_000);
  expect(selectIsRocketAirborne(harness.getState())).toBe(true);
});
