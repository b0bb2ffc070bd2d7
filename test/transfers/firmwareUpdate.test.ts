import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {
  BUNDLED_IMAGES,
  generateFirmwareImage,
} from '../../dev/simulator/transfers/standInFirmware';
import {selectConfigBeforeUpdate} from '../../src/core/flightComputer/deployment.selectors';
import {selectFirmwareNotice} from '../../src/core/transfers/transfers.selectors';
import {launchTestApp} from '../support/createTestHarness';
import {
  downloadAll,
  expectExactCopies,
  FLIGHT,
  startDownload,
} from './downloadSupport';
import {createUpdateDriver, setUpUpdate} from './firmwareSupport';

type Update = Awaited<ReturnType<typeof setUpUpdate>>;

const ADD_METHODS = {
  flightComputer: 'addFlightComputer',
  tracker: 'addTracker',
  groundStation: 'addGroundStation',
} as const;

describe('firmware update', () => {
  it.each(BUNDLED_IMAGES)('installs $fileName', async ({kind, generation}) => {
    const harness = await launchTestApp();
    const device = harness.simulation[ADD_METHODS[kind]]({
      generation,
      firmwareBuild: 1,
    });
    await harness.connectDevice(device);
    const update = createUpdateDriver(harness, device);
    await update.waitUntilReady();

    await update.runUpdate();

    await update.expectInstalled();
  });

  it.each([23, 517])('works at MTU %i', async mtu => {
    const update = await setUpUpdate({link: {mtu}});

    await update.runUpdate();

    await update.expectInstalled();
  });

  it('is not done until the device has verified the image', async () => {
    const update = await setUpUpdate();
    await update.runUpdateHalfway();

    await update.harness.waitUntil(() => update.getState() !== 'transferring');

    expect(update.receiver.installedImage).toBeNull();
    expect(update.getState()).toBe('verifying');
  });

  it('confirms the new build only once the device runs it', async () => {
    const update = await setUpUpdate();
    const {computer, getJob} = update;
    const oldBuild = computer.identity.firmwareBuild;
    update.receiver.needsPowerCycle = true;
    await update.runUpdate();
    expect(getJob().status).toEqual({state: 'done', reportedBuild: null});

    computer.dropConnection();
    await update.waitUntilReady();
    expect(getJob().status).toEqual({state: 'done', reportedBuild: oldBuild});

    computer.reboot();
    await update.expectInstalled();
  });

  it('marks a device with an update until it is updated', async () => {
    const update = await setUpUpdate();
    const getNotice = () =>
      selectFirmwareNotice(update.harness.getState(), update.computer.deviceId);
    expect(getNotice()).toBe('available');

    await update.runUpdate();
    await update.expectInstalled();

    expect(getNotice()).toBeNull();
  });

  it('flags deployment settings that the update changed', async () => {
    const update = await setUpUpdate();
    const {harness, computer} = update;
    const configBefore = computer.deploymentConfig;

    await update.runUpdate();
    computer.deploymentConfig = {...configBefore, abortTiltDeg: 45};
    await update.expectInstalled();
    await update.waitUntilReady();

    expect(
      selectConfigBeforeUpdate(harness.getState(), computer.deviceId),
    ).toEqual(configBefore);
  });

  it('is never forced: old firmware downloads and arms', async () => {
    const {harness, computer} = await setUpUpdate();
    const {arming} = harness.services.flightComputer;
    computer.storeFlight(FLIGHT, null);

    await downloadAll(harness);
    arming.armChannels(computer.deviceId, [1]);
    await harness.advanceTime(500);

    expectExactCopies(harness, computer);
    expect(computer.isArmed).toBe(true);
    expect(computer.getReceivedMessages('beginFirmware')).toEqual([]);
  });
});

describe('refusal before the first block', () => {
  const replaceImage = (changes: object) => (update: Update) =>
    update.harness.phone.firmwareImages.set(
      update.fileName,
      generateFirmwareImage({
        ...update.computer.identity,
        build: update.build,
        ...changes,
      }),
    );

  const CASES: [string, (update: Update) => unknown, RegExp][] = [
    ['another kind’s image', replaceImage({kind: 'tracker'}), /another kind/],
    [
      'another generation’s image',
      replaceImage({generation: 'original'}),
      /generation/,
    ],
    ['another build’s image', replaceImage({build: 3}), /is build 3/],
    [
      'a bad CRC-32',
      ({harness, fileName, image}) =>
        harness.phone.firmwareImages.set(fileName, image.fill(0, 100, 110)),
      /damaged/,
    ],
    [
      'a battery under 3.7 V',
      ({computer}) => (computer.batteryV = 3.699),
      /battery is at 3.69 V/,
    ],
    [
      'an unknown battery',
      ({computer}) => (computer.batteryV = null),
      /battery voltage is not known/,
    ],
    [
      'an old battery reading',
      ({computer}) => computer.stallNotifications(60_000),
      /battery voltage is not known/,
    ],
    [
      'a second flight computer',
      ({harness}) =>
        harness.connectDevice(
          harness.simulation.addFlightComputer({serial: 7, name: 'Backup'}),
        ),
      /Disconnect Backup first/,
    ],
    ['an armed channel', ({computer}) => computer.armChannels(), /is armed/],
    [
      'no live samples',
      ({computer}) => (computer.isSendingSamples = false),
      /no live data/,
    ],
    [
      'a nack from the device',
      ({computer}) => (computer.faults.nackStatuses.beginFirmware = 'busy'),
      /busy/,
    ],
    [
      'a full disk',
      ({harness}) => (harness.phone.storage.isFull = true),
      /storage is full/,
    ],
  ];

  it.each(CASES)('gives the reason for %s', async (_name, arrange, reason) => {
    const update = await setUpUpdate();
    await arrange(update);
    await update.harness.advanceTime(6000);

    await expect(update.runUpdate()).rejects.toThrow(reason);

    expect(update.receiver.blockByteCount).toBe(0);
    expect(update.getJob()).toBeNull();
  });

  it('does not apply at exactly 3.7 V', async () => {
    const update = await setUpUpdate();
    update.computer.batteryV = 3.7;
    await update.waitUntilReady();

    await update.runUpdate();

    expect(update.getState()).toBe('done');
  });

  it('applies during a download from the device', async () => {
    const update = await setUpUpdate();
    update.computer.storeFlight(FLIGHT, null);
    await startDownload(update.harness);

    await expect(update.runUpdate()).rejects.toThrow(/download/);
  });

  it('applies to a second update of the same device', async () => {
    const update = await setUpUpdate();
    await update.runUpdateHalfway();

    await expect(update.runUpdate()).rejects.toThrow(/already being updated/);

    await update.expectInstalled();
  });

  it('applies to a device with a newer build', async () => {
    const harness = await launchTestApp();
    const tracker = harness.simulation.addTracker({firmwareBuild: 9999});
    await harness.connectDevice(tracker);

    await expect(
      createUpdateDriver(harness, tracker).runUpdate(),
    ).rejects.toThrow(/up to date/);
  });

  it('applies to a ground station that is tracking a flight', async () => {
    const harness = await launchTestApp();
    const station = harness.simulation.addGroundStation({firmwareBuild: 1});
    harness.simulation.addTracker();
    await harness.connectDevice(station);
    await harness.advanceTime(6000);
    harness.simulation.launchRocket(SHORT_FLIGHT_OPTIONS);
    await harness.advanceTime(15_000);

    await expect(
      createUpdateDriver(harness, station).runUpdate(),
    ).rejects.toThrow(/in the air/);
  });
});
