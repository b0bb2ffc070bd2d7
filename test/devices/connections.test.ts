import {
  selectDevice,
  selectDevices,
} from '../../src/core/devices/devices.selectors';
import {selectUnrecoveredTrackers} from '../../src/core/tracking/tracking.selectors';
import {launchTestApp} from '../support/createTestHarness';

const connectStation = async () => {
  const harness = await launchTestApp();
  const station = harness.simulation.addGroundStation();
  await harness.connectDevice(station);
  await harness.advanceTime(1000);
  return {harness, station};
};

const waitForReconnect = (harness, device) =>
  harness.waitUntil(
    () =>
      device.connectionCount === 2 &&
      harness.services.connections.getConnection(device.deviceId) !== null,
  );

test('several devices stay connected at once', async () => {
  const harness = await launchTestApp();
  const {simulation} = harness;

  await harness.connectDevice(
    simulation.addFlightComputer(),
    simulation.addTracker(),
    simulation.addGroundStation(),
  );

  expect(harness.services.connections.getConnections()).toHaveLength(3);
});

test('a device connects at MTU 23', async () => {
  const harness = await launchTestApp({link: {mtu: 23}});

  await harness.connectDevice(
    harness.simulation.addTracker({name: 'Nose cone of the sustainer'}),
  );

  expect(selectDevices(harness.getState())).toMatchObject([
    {name: 'Nose cone of the sustainer'},
  ]);
});

test('a device under a new Bluetooth id stays one saved device', async () => {
  const {harness, station} = await connectStation();

  station.powerOff();
  station.changeBluetoothId('new-id');
  station.powerOn();
  await waitForReconnect(harness, station);

  expect(selectDevices(harness.getState())).toMatchObject([
    {bluetoothId: 'new-id'},
  ]);
});

test('serial 0 on every read fails after three re-reads and saves nothing', async () => {
  const harness = await launchTestApp();
  const tracker = harness.simulation.addTracker();
  tracker.faults.serialZeroReadCount = Infinity;

  await expect(harness.connectDevice(tracker)).rejects.toThrow(
    'did not report its serial number',
  );

  expect(tracker.getReceivedMessages('readConfig')).toHaveLength(4);
  expect(selectDevices(harness.getState())).toEqual([]);
});

test('a dropped link reconnects and reads the identity again', async () => {
  const {harness, station} = await connectStation();

  station.identity.name = 'Renamed base';
  station.dropConnection();
  await waitForReconnect(harness, station);

  expect(selectDevice(harness.getState(), station.deviceId).name).toBe(
    'Renamed base',
  );
});

test('a saved device connects when it comes into range after a restart', async () => {
  const {harness, station} = await connectStation();
  station.setInRange(false);
  await harness.launchApp();
  await harness.advanceTime(120_000);

  station.setInRange(true);
  await harness.advanceTime(12_000);

  expect(station.isConnected).toBe(true);
});

test('devices reconnect when Bluetooth is switched on again', async () => {
  const {harness, station} = await connectStation();
  harness.simulation.setAdapterState('off');
  await harness.advanceTime(5000);

  harness.simulation.setAdapterState('on');
  await harness.advanceTime(3000);

  expect(station.isConnected).toBe(true);
});

test('the search for an absent device backs off', async () => {
  const {harness, station} = await connectStation();
  const {deviceLink} = harness.simulation;
  const startScan = deviceLink.startScan.bind(deviceLink);
  const startTimesMs = [];
  deviceLink.startScan = listener => {
    startTimesMs.push(Date.now());
    return startScan(listener);
  };

  station.powerOff();
  await harness.advanceTime(60_000);

  const intervalsMs = startTimesMs
    .slice(1)
    .map((timeMs, index) => timeMs - startTimesMs[index]);
  expect(intervalsMs).toEqual([7000, 8000, 10_000, 14_000, 14_000]);
});

test('no scan runs while every saved device is connected', async () => {
  const {harness} = await connectStation();

  expect(harness.simulation.deviceLink.isScanning).toBe(false);
});

test.each(['disconnectDevice', 'forgetDevice'])(
  '%s stops reconnecting',
  async action => {
    const {harness, station} = await connectStation();

    await harness.waitForResult(
      harness.services.connections[action](station.deviceId),
    );
    await harness.advanceTime(60_000);

    expect(station.isConnected).toBe(false);
  },
);

test('Forget during a reconnect does not save the device again', async () => {
  const {harness, station} = await connectStation();
  station.faults.replyDelayMs = 1000;
  station.dropConnection();
  await harness.waitUntil(() => station.connectionCount === 2);

  await harness.waitForResult(
    harness.services.connections.forgetDevice(station.deviceId),
  );
  await harness.advanceTime(10_000);

  expect(selectDevices(harness.getState())).toEqual([]);
});

test('Forget keeps the last known position', async () => {
  const harness = await launchTestApp();
  const tracker = harness.simulation.addTracker();
  await harness.connectDevice(tracker);
  await harness.advanceTime(5000);

  await harness.waitForResult(
    harness.services.connections.forgetDevice(tracker.deviceId),
  );

  expect(selectUnrecoveredTrackers(harness.getState())).toMatchObject([
    {serial: tracker.serial},
  ]);
});

test('the ground station stays connected through 60 s without tracker packets', async () => {
  const {harness, station} = await connectStation();

  await harness.advanceTime(60_000);

  expect([station.isConnected, station.connectionCount]).toEqual([true, 1]);
});

test('a live sample with another serial is dropped', async () => {
  const harness = await launchTestApp();
  const computer = harness.simulation.addFlightComputer();
  await harness.connectDevice(computer);
  computer.sampleOverrides = {serial: computer.serial + 1};
  await harness.advanceTime(500);
  const messageTypes = new Set();
  harness.services.connections.messages.subscribe(({message}) =>
    messageTypes.add(message.type),
  );

  await harness.advanceTime(3000);

  expect(messageTypes).toEqual(new Set(['config']));
});

test('a tracker packet that arrives before the identity is delivered', async () => {
  const harness = await launchTestApp();
  const station = harness.simulation.addGroundStation();
  const tracker = harness.simulation.addTracker();
  tracker.stopPackets();
  station.faults.replyDelayMs = 1500;
  const messageTypes = [];
  harness.services.connections.messages.subscribe(({message}) =>
    messageTypes.push(message.type),
  );
  const connecting = harness.services.connections.connectDevice({
    bluetoothId: station.bluetoothId,
    rssiDbm: -60,
    savedDeviceId: null,
  });
  await harness.waitUntil(() => station.receivedMessages.length > 0);

  tracker.transmitPacket();
  await harness.waitForResult(connecting);

  expect(messageTypes).toContain('trackerPacket');
});
