import {selectLaunchReadiness} from '../../src/core/readiness/readiness.selectors';
import {startTracking} from '../tracking/trackingSetup';
import {setUpRocket, WARM_UP_MS} from './readinessSetup';

const connectBackup = async (harness, options) => {
  const backup = harness.simulation.addFlightComputer({
    name: 'Backup',
    serial: 1043,
    ...options,
  });
  await harness.connectDevice(backup);
  await harness.advanceTime(2000);
  return backup;
};

describe('scope', () => {
  test('an unticked device never blocks Go', async () => {
    const {harness, getReadiness} = await setUpRocket();

    await connectBackup(harness, {armedIndexes: []});

    expect(getReadiness().verdict).toBe('go');
  });

  test('a missing kind is named', async () => {
    const {tracker, getReadiness, chooseDevices} = await setUpRocket();

    chooseDevices({[tracker.deviceId]: false});

    expect(getReadiness()).toMatchObject({
      verdict: 'go',
      missingKinds: ['No tracker'],
    });
  });

  test('a rocket with no ticked device is never Go', async () => {
    const {computer, tracker, getReadiness, chooseDevices} =
      await setUpRocket();

    chooseDevices({[computer.deviceId]: false, [tracker.deviceId]: false});

    expect(getReadiness().verdict).toBe('unconfirmed');
  });

  test('a ticked device out of range gives its last seen state', async () => {
    const {harness, getReadiness, chooseDevices} = await setUpRocket();
    const backup = await connectBackup(harness, {armedIndexes: [1, 2]});
    chooseDevices({[backup.deviceId]: true});

    backup.setInRange(false);
    await harness.advanceTime(365_000);

    expect(getReadiness().verdict).toBe('unconfirmed');
    expect(getReadiness().problems[0]).toBe(
      'Backup last seen armed with continuity 6 minutes ago',
    );
  });

  test('the choice is remembered across a restart', async () => {
    const {harness, tracker, getReadiness, chooseDevices} = await setUpRocket();
    chooseDevices({[tracker.deviceId]: false});
    await harness.advanceTime(100);

    await harness.launchApp();

    expect(getReadiness().missingKinds).toEqual(['No tracker']);
  });

  test("a computer that the user armed counts on the tracker's page too", async () => {
    const {harness, computer, tracker, getReadiness} = await setUpRocket({
      armedIndexes: [],
    });

    harness.services.flightComputer.arming.armChannels(computer.deviceId, [1]);
    await harness.advanceTime(1000);

    expect(getReadiness(tracker).problems).toEqual([
      'Channel 2 is not armed yet',
    ]);
  });

  test("another flyer's tracker does not affect the verdict", async () => {
    const {harness, getReadiness} = await setUpRocket();

    harness.simulation.addOtherFlyerTracker({serial: 77, batteryV: 3.1});
    await harness.advanceTime(WARM_UP_MS);

    expect(getReadiness().verdict).toBe('go');
  });
});

describe('the age of a last seen state', () => {
  const leaveRange = async () => {
    const rocket = await setUpRocket();
    rocket.computer.setInRange(false);
    await rocket.harness.advanceTime(125_000);
    return rocket;
  };

  test("is unchanged when the phone's clock is set back", async () => {
    const {harness, getReadiness} = await leaveRange();

    harness.phone.clock.wallClockErrorMs = -100_000;
    await harness.advanceTime(500);

    expect(getReadiness().problems[0]).toBe(
      'Booster bay last seen armed with continuity 2 minutes ago',
    );
  });

  test('is left out when the clock was set back across a restart', async () => {
    const {harness, getReadiness} = await leaveRange();

    harness.phone.clock.wallClockErrorMs = -3_600_000;
    await harness.launchApp();

    expect(getReadiness().problems[0]).toBe(
      'Booster bay last seen armed with continuity',
    );
  });
});

describe('a tracker that is followed only because it was heard first', () => {
  const hearTrackers = async (otherSerials: number[]) => {
    const setup = await startTracking();
    const {harness, station} = setup;
    otherSerials.forEach(serial =>
      harness.simulation.addOtherFlyerTracker({serial}),
    );
    await harness.advanceTime(WARM_UP_MS);
    const getVerdict = () =>
      selectLaunchReadiness(harness.getState(), station.deviceId).verdict;
    return {...setup, getVerdict};
  };

  test('gives Go while it is alone on the channel', async () => {
    const {getVerdict} = await hearTrackers([]);

    expect(getVerdict()).toBe('go');
  });

  test('gives Unconfirmed while another tracker is on the channel', async () => {
    const {getVerdict} = await hearTrackers([77]);

    expect(getVerdict()).toBe('unconfirmed');
  });

  test('gives Go once the user has picked it', async () => {
    const {harness, tracker, getVerdict} = await hearTrackers([77]);

    harness.services.tracking.followTracker(tracker.serial);

    expect(getVerdict()).toBe('go');
  });
});
