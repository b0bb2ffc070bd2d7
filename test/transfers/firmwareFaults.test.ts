import range from 'lodash/range';
import {selectDevice} from '../../src/core/devices/devices.selectors';
import {selectInterruptedFirmwareDeviceId} from '../../src/core/transfers/transfers.selectors';
import {setUpUpdate} from './firmwareSupport';

const STAGES = ['start', 'transfer', 'verification'] as const;
const EFFECTS = ['dropConnection', 'reboot'] as const;
const FAULT_OFFSET = 30_000;

describe('an interrupted firmware update', () => {
  it.each(STAGES.flatMap(stage => EFFECTS.map(effect => ({stage, effect}))))(
    'resumes to an identical image after $effect at $stage',
    async interruption => {
      const update = await setUpUpdate();
      update.receiver.interruption = interruption;

      await update.runUpdate();
      expect(update.getState()).toBe('interrupted');
      await update.waitUntilReady();
      await update.runUpdate();

      await update.expectInstalled();
      expect(update.receiver.blockByteCount).toBe(update.image.length);
    },
  );

  it('resumes after a link cut that loses the ack of the installation', async () => {
    const update = await setUpUpdate();
    update.receiver.needsPowerCycle = true;
    update.receiver.interruption = {
      stage: 'installed',
      effect: 'dropConnection',
    };
    await update.runUpdate();
    await update.waitUntilReady();
    expect(update.getState()).toBe('interrupted');

    await update.runUpdate();
    update.computer.reboot();

    await update.expectInstalled();
  });

  it('is done when the device returns with the new build', async () => {
    const update = await setUpUpdate();
    update.receiver.interruption = {stage: 'installed', effect: 'reboot'};

    await update.runUpdate();

    expect(update.getState()).toBe('interrupted');
    await update.expectInstalled();
  });

  it('finishes from recovery mode, which sends no samples', async () => {
    const update = await setUpUpdate();
    const {harness, computer} = update;
    update.receiver.interruption = {stage: 'transfer', effect: 'powerOff'};
    await update.runUpdate();

    computer.powerOn();
    await update.waitUntilReady();
    expect(selectDevice(harness.getState(), computer.deviceId)).toMatchObject({
      isInRecoveryMode: true,
    });
    await update.runUpdate();

    await update.expectInstalled();
  });

  it('stays interrupted when Retry is refused', async () => {
    const update = await setUpUpdate();
    update.receiver.interruption = {stage: 'transfer', effect: 'reboot'};
    await update.runUpdate();
    const interruptedJob = update.getJob();
    await update.waitUntilReady();
    update.computer.faults.nackStatuses.beginFirmware = 'lowBattery';

    await expect(update.runUpdate()).rejects.toThrow(/battery/);

    expect(update.getJob()).toEqual(interruptedJob);
  });

  it('stays interrupted after Not now while the device is silent, but opens no screen', async () => {
    const update = await setUpUpdate();
    const {harness, computer} = update;
    update.receiver.interruption = {stage: 'transfer', effect: 'powerOff'};
    await update.runUpdate();

    harness.services.transfers.updater.closeJob(computer.deviceId);

    expect(update.getState()).toBe('interrupted');
    expect(selectInterruptedFirmwareDeviceId(harness.getState())).toBeNull();
  });

  it('is forgotten after Not now once the device runs its old build', async () => {
    const update = await setUpUpdate();
    update.receiver.interruption = {stage: 'start', effect: 'dropConnection'};
    await update.runUpdate();
    await update.waitUntilReady();

    update.harness.services.transfers.updater.closeJob(
      update.computer.deviceId,
    );

    expect(update.getJob()).toBeNull();
  });

  it('reopens as interrupted after an app kill, and resumes', async () => {
    const update = await setUpUpdate();
    const {harness, computer} = update;
    await update.runUpdateHalfway();

    await harness.launchApp();
    expect(selectInterruptedFirmwareDeviceId(harness.getState())).toBe(
      computer.deviceId,
    );
    expect(update.getJob().bytesSent).toBeGreaterThan(0);
    await update.waitUntilReady();
    await update.runUpdate();

    await update.expectInstalled();
    expect(update.receiver.blockByteCount).toBe(update.image.length);
  });
});

describe('a firmware transfer with faults', () => {
  it.each([
    ['omitBlock', 3],
    ['corruptByte', 1],
  ] as const)('recovers from %s, %i times', async (type, count) => {
    const update = await setUpUpdate();
    update.receiver.fault = {type, offset: FAULT_OFFSET, count};

    await update.runUpdate();

    await update.expectInstalled();
  });

  it.each([
    ['omitBlock', 4, 'did not answer'],
    ['corruptByte', 2, 'could not verify'],
  ] as const)(
    'fails after %s, %i times, until Retry',
    async (type, count, message) => {
      const update = await setUpUpdate();
      update.receiver.fault = {type, offset: FAULT_OFFSET, count};

      await update.runUpdate();
      expect(update.getJob().status).toEqual({
        state: 'failed',
        errorMessage: expect.stringContaining(message),
      });
      expect(update.receiver.installedImage).toBeNull();
      await update.runUpdate();

      await update.expectInstalled();
    },
  );

  it('installs nothing when a channel is armed during the transfer', async () => {
    const update = await setUpUpdate();
    await update.runUpdateHalfway();

    update.computer.armChannels();
    await update.harness.advanceTime(10_000);

    expect(update.getState()).toBe('failed');
    expect(update.receiver.installedImage).toBeNull();
  });

  it('does not ask for installation once the live samples have stopped', async () => {
    const update = await setUpUpdate({link: {mtu: 100}});
    await update.runUpdateHalfway();

    update.computer.isSendingSamples = false;
    await update.harness.advanceTime(10_000);

    expect(update.getState()).toBe('failed');
    expect(update.computer.getReceivedMessages('verifyFirmware')).toEqual([]);
  });

  it.each(range(1, 6))(
    'installs an identical image over a lossy link (seed %i)',
    async seed => {
      const update = await setUpUpdate({seed});
      update.harness.simulation.setLinkOptions({
        dropProbability: 0.02,
        duplicateProbability: 0.02,
        corruptProbability: 0.02,
        writeDropProbability: 0.01,
      });

      await update.runUpdate();

      await update.expectInstalled();
    },
  );
});
