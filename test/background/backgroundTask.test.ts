import type {AppHarness} from '../../dev/harness/AppHarness';
import {generateFlight} from '../../dev/simulator/flight/generateFlight';
import {getPositionFromSite, LAUNCH_SITE} from '../../dev/simulator/launchSite';
import {settingsChanged} from '../../src/core/settings.slice';
import {
  BACKGROUND_STOP_DELAY_MS,
  RECONNECT_WINDOW_MS,
} from '../../src/services/background/BackgroundRunner';
import {createTestHarness} from '../support/createTestHarness';

const SETTLE_TIME_MS = 5000;

let harness: AppHarness;

const isRunning = () => harness.phone.backgroundTask.isRunning;
const getNotification = () => harness.phone.backgroundTask.notification;
const lockScreen = () => harness.phone.isForeground.setValue(false);

/** A tracker 1 km north of the phone, heard through a ground station. */
const followTracker = async () => {
  const tracker = harness.simulation.addTracker({
    position: getPositionFromSite(1000, 0),
    isInRange: false,
  });
  const groundStation = harness.simulation.addGroundStation();
  harness.phone.setPosition(LAUNCH_SITE);
  await harness.launchApp();
  await harness.connectDevice(groundStation);
  await harness.advanceTime(SETTLE_TIME_MS);
  return {tracker, groundStation};
};

beforeEach(() => {
  harness = createTestHarness();
});

describe('with a tracker', () => {
  test('shows its distance and bearing', async () => {
    await followTracker();

    expect(getNotification()).toEqual({
      title: 'Tracker 2210',
      text: expect.stringMatching(
        /^(1\.00 km|99\d m) from you, bearing (000|359)° N$/,
      ),
    });
  });

  test("uses the user's units", async () => {
    await followTracker();

    harness.services.store.dispatch(settingsChanged({units: 'imperial'}));
    await harness.advanceTime(SETTLE_TIME_MS);

    expect(getNotification()?.text).toMatch(/^[\d.,]+ (ft|mi) from you/);
  });

  test('keeps the distance current with the screen locked', async () => {
    await followTracker();
    lockScreen();

    harness.phone.setPosition(getPositionFromSite(550, 0));
    await harness.advanceTime(SETTLE_TIME_MS);

    expect(getNotification()?.text).toMatch(/^4[45]\d m from you/);
  });

  test('states the age of an old position first', async () => {
    const {tracker} = await followTracker();
    lockScreen();

    tracker.stopPackets();
    await harness.advanceTime(130_000);

    expect(getNotification()?.text).toMatch(/^Last seen 2 min ago: /);
  });

  test('shows coordinates and uses no location when location is denied', async () => {
    harness.phone.permissions.statuses.location = 'denied';

    await followTracker();

    expect(getNotification()?.text).toMatch(/^35\.35/);
    expect(harness.phone.backgroundTask.usesLocation).toBe(false);
  });

  test('restarts with location once it is granted', async () => {
    harness.phone.permissions.statuses.location = 'undetermined';
    await followTracker();

    await harness.services.recovery.phoneLocator.requestPermissionOnce();
    await harness.advanceTime(SETTLE_TIME_MS);

    expect(isRunning()).toBe(true);
    expect(harness.phone.backgroundTask.usesLocation).toBe(true);
  });

  test('asks for the notification permission', async () => {
    harness.phone.permissions.statuses.notifications = 'undetermined';

    await followTracker();

    expect(harness.phone.permissions.statuses.notifications).toBe('granted');
  });

  test('runs without the notification permission', async () => {
    harness.phone.permissions.statuses.notifications = 'denied';

    await followTracker();

    expect(isRunning()).toBe(true);
  });

  test('keeps running through a Bluetooth drop with the screen locked', async () => {
    const {groundStation} = await followTracker();
    lockScreen();

    groundStation.setInRange(false);
    await harness.advanceTime(120_000);
    groundStation.setInRange(true);
    await harness.waitUntil(() => groundStation.isConnected);

    expect(isRunning()).toBe(true);
  });

  test('stops when the ground station stays out of range', async () => {
    const {groundStation, tracker} = await followTracker();
    lockScreen();

    tracker.stopPackets();
    groundStation.powerOff();
    await harness.advanceTime(
      RECONNECT_WINDOW_MS + BACKGROUND_STOP_DELAY_MS + 2 * SETTLE_TIME_MS,
    );

    expect(isRunning()).toBe(false);
  });

  test('stops when the user disconnects the ground station', async () => {
    const {groundStation} = await followTracker();

    await harness.waitForResult(
      harness.services.connections.disconnectDevice(groundStation.deviceId),
    );
    await harness.advanceTime(1000);

    expect(isRunning()).toBe(false);
  });

  test('stops and releases the location once the rocket is recovered', async () => {
    const {tracker} = await followTracker();
    expect(harness.phone.position.watcherCount).toBe(1);

    await harness.waitForResult(
      harness.services.tracking.markAsRecovered(tracker.serial),
    );
    await harness.advanceTime(SETTLE_TIME_MS);

    expect(isRunning()).toBe(false);
    expect(harness.phone.position.watcherCount).toBe(0);
  });

  test('never uses the compass', async () => {
    await followTracker();

    expect(harness.phone.magneticHeadingDeg.watcherCount).toBe(0);
  });

  test('does not run for a saved position without a device in range', async () => {
    const {groundStation} = await followTracker();
    groundStation.powerOff();

    await harness.launchApp();
    await harness.advanceTime(SETTLE_TIME_MS);

    expect(isRunning()).toBe(false);
  });

  test('waits for the foreground before it starts', async () => {
    await followTracker();
    harness.killApp();
    lockScreen();
    const start = jest.spyOn(harness.phone.backgroundTask, 'start');

    await harness.launchApp();
    await harness.advanceTime(SETTLE_TIME_MS);
    expect(start).not.toHaveBeenCalled();

    harness.phone.isForeground.setValue(true);
    await harness.advanceTime(SETTLE_TIME_MS);
    expect(isRunning()).toBe(true);
  });

  test('retries a failed start after a delay', async () => {
    const start = jest
      .spyOn(harness.phone.backgroundTask, 'start')
      .mockRejectedValueOnce(new Error('Service refused'));

    await followTracker();
    expect(start).toHaveBeenCalledTimes(1);

    await harness.advanceTime(10_000);
    expect(isRunning()).toBe(true);
  });
});

describe('with a flight computer', () => {
  const connectComputer = async () => {
    const computer = harness.simulation.addFlightComputer();
    await harness.launchApp();
    await harness.connectDevice(computer);
    await harness.advanceTime(SETTLE_TIME_MS);
    return computer;
  };

  test('does not run while it is disarmed', async () => {
    await connectComputer();

    expect(isRunning()).toBe(false);
  });

  test('runs from arming until disarming', async () => {
    const computer = await connectComputer();

    computer.setChannelState(1, {armed: true});
    await harness.advanceTime(1000);
    expect(getNotification()?.title).toBe('Watching Booster bay');

    computer.setChannelState(1, {armed: false});
    await harness.advanceTime(1000);
    expect(isRunning()).toBe(false);
  });

  test('runs during a download, and stops after it with the screen locked', async () => {
    const computer = await connectComputer();
    computer.storeFlight(generateFlight(), null);
    harness.simulation.setLinkOptions({packetsPerEvent: 1});

    const download = harness.services.transfers.downloader.downloadAll();
    await harness.waitUntil(isRunning, SETTLE_TIME_MS);
    expect(getNotification()?.title).toBe('Transfer in progress');

    lockScreen();
    await harness.waitForResult(download);
    expect(isRunning()).toBe(true);

    await harness.advanceTime(BACKGROUND_STOP_DELAY_MS + SETTLE_TIME_MS);
    expect(isRunning()).toBe(false);
  });
});
