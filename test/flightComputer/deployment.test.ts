import {waitUntilLive} from '../../dev/scenarios/flightComputerSetUp';
import {selectConfigurationBlockReason} from '../../src/core/flightComputer/arming.selectors';
import {
  selectConfigBeforeUpdate,
  selectDeploymentConfig,
  selectIsDeploymentConfigCurrent,
} from '../../src/core/flightComputer/deployment.selectors';
import {
  DEFAULT_DEPLOYMENT_CONFIG,
  type DeploymentConfig,
} from '../../src/domain/flightComputer/deploymentConfig';
import {launchFlightComputer} from './launchFlightComputer';

type App = Awaited<ReturnType<typeof launchFlightComputer>>;

const CHANGED_CONFIG = {...DEFAULT_DEPLOYMENT_CONFIG, abortTiltDeg: 45};

const writeConfig = (
  {harness, deployment, deviceId}: App,
  config: DeploymentConfig = CHANGED_CONFIG,
) => harness.waitForResult(deployment.writeConfig(deviceId, config));

describe('writing deployment settings', () => {
  it('does not take rounding to the wire format as a mismatch', async () => {
    const app = await launchFlightComputer();
    const result = await writeConfig(app, {
      ...CHANGED_CONFIG,
      abortWindowS: 1.2345,
    });
    expect(result).toMatchObject({
      isMatch: true,
      deviceConfig: {abortWindowS: 1.23},
    });
  });

  it('caches what the device holds after a mismatch', async () => {
    const app = await launchFlightComputer();
    app.computer.alterWrittenDeployment = config => ({
      ...config,
      abortTiltDeg: 80,
    });
    expect((await writeConfig(app)).isMatch).toBe(false);
    expect(
      selectDeploymentConfig(app.harness.getState(), app.deviceId)
        ?.abortTiltDeg,
    ).toBe(80);
  });

  it('reads the settings again after a write whose acks were lost', async () => {
    const app = await launchFlightComputer();
    app.computer.faults.lostReplyCount = 9;
    await expect(writeConfig(app)).rejects.toThrow('did not answer');
    expect(
      selectIsDeploymentConfigCurrent(app.harness.getState(), app.deviceId),
    ).toBe(false);
    await waitUntilLive(app.harness, app.computer);
    expect(
      selectDeploymentConfig(app.harness.getState(), app.deviceId),
    ).toEqual(CHANGED_CONFIG);
  });

  it('blocks Arm until the write is read back, also when an earlier read answers first', async () => {
    const {harness, computer, deployment, arming, deviceId} =
      await launchFlightComputer();
    computer.faults.replyDelayMs = 500;
    const commands = Promise.all([
      deployment.readConfig(deviceId),
      deployment.writeConfig(deviceId, CHANGED_CONFIG),
    ]);
    await harness.advanceTime(800);
    expect(() => arming.armChannels(deviceId, [1])).toThrow(
      'have not been read',
    );
    await harness.waitForResult(commands);
  });

  it('makes an abort fire the apogee channel, keep the descent channel and inhibit the others', async () => {
    const app = await launchFlightComputer({continuityIndexes: [1, 2, 3, 4]});
    const {harness, computer, arming, deviceId, getChannelStates} = app;
    await writeConfig(app, {
      ...DEFAULT_DEPLOYMENT_CONFIG,
      channels: [
        {index: 1, trigger: 'apogee', delayS: 10},
        {index: 2, trigger: 'descentAltitude', thresholdM: 30, delayS: 0},
        {index: 3, trigger: 'timeAfterEvent', event: 'liftoff', delayS: 3},
        {index: 4, trigger: 'burnout', delayS: 2},
      ],
    });
    arming.armChannels(deviceId, [1, 2, 3, 4]);
    await harness.advanceTime(500);
    const rocket = harness.simulation.launchRocket({isUnstable: true});
    await harness.advanceTime(2000);
    expect(getChannelStates()).toEqual(['fired', 'armed', 'armed', 'armed']);
    await harness.waitUntil(() => rocket.hasLanded);
    expect(computer.channels.map(({fired}) => fired)).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });
});

describe('the block on edits, calibration and firmware updates', () => {
  it.each<[string, string, (app: App) => unknown]>([
    [
      'a channel is armed',
      'Disarm channels 1 and 2 first',
      ({computer}) => computer.armChannels(),
    ],
    [
      'the samples are old',
      'no live data',
      ({computer}) => (computer.isSendingSamples = false),
    ],
    [
      'the link is down',
      'not connected',
      ({computer}) => computer.setInRange(false),
    ],
    [
      'an Arm is pending',
      'Arming is still pending',
      ({arming, deviceId}) => arming.armChannels(deviceId, [1]),
    ],
    [
      'a Disarm is pending',
      'Disarm has not been confirmed',
      ({arming, deviceId}) => arming.disarmChannels(deviceId, [1]),
    ],
  ])('refuses a write while %s', async (_condition, reason, causeCondition) => {
    const app = await launchFlightComputer();
    app.computer.faults.ignoredCommandCount = Infinity;
    causeCondition(app);
    await app.harness.advanceTime(3200);
    await expect(writeConfig(app)).rejects.toThrow(reason);
    expect(app.computer.getReceivedMessages('writeConfig')).toEqual([]);
  });

  it('does not apply in recovery mode', async () => {
    const {harness, deviceId} = await launchFlightComputer({
      isInRecoveryMode: true,
    });
    expect(
      selectConfigurationBlockReason(harness.getState(), deviceId),
    ).toBeNull();
  });

  it('does not apply to a tracker', async () => {
    const {harness} = await launchFlightComputer();
    const tracker = harness.simulation.addTracker();
    await harness.connectDevice(tracker);
    expect(
      selectConfigurationBlockReason(harness.getState(), tracker.deviceId),
    ).toBeNull();
  });
});

describe('settings after a firmware update', () => {
  const updateFirmware = async (
    {harness, computer, deployment, deviceId}: App,
    config: DeploymentConfig,
  ) => {
    await harness.waitForResult(deployment.saveConfigBeforeUpdate(deviceId));
    harness.killApp();
    computer.identity.firmwareBuild += 1;
    computer.deploymentConfig = config;
    await harness.launchApp();
    await waitUntilLive(harness, computer);
  };
  const getConfigBeforeUpdate = ({harness, deviceId}: App) =>
    selectConfigBeforeUpdate(harness.getState(), deviceId);

  it('needs no review when they are unchanged', async () => {
    const app = await launchFlightComputer();
    await updateFirmware(app, DEFAULT_DEPLOYMENT_CONFIG);
    expect(getConfigBeforeUpdate(app)).toBeNull();
  });

  it('keeps a difference across restarts until it is reviewed', async () => {
    const app = await launchFlightComputer();
    await updateFirmware(app, CHANGED_CONFIG);
    await app.harness.advanceTime(100);
    await app.harness.launchApp();
    await waitUntilLive(app.harness, app.computer);
    expect(getConfigBeforeUpdate(app)).toEqual(DEFAULT_DEPLOYMENT_CONFIG);
    app.harness.services.flightComputer.deployment.markChangesReviewed(
      app.deviceId,
    );
    expect(getConfigBeforeUpdate(app)).toBeNull();
  });

  it('notices a difference that appears only after the power cycle', async () => {
    const app = await launchFlightComputer();
    await updateFirmware(app, DEFAULT_DEPLOYMENT_CONFIG);
    app.computer.deploymentConfig = CHANGED_CONFIG;
    app.computer.reboot();
    await app.harness.advanceTime(100);
    await waitUntilLive(app.harness, app.computer);
    expect(getConfigBeforeUpdate(app)).toEqual(DEFAULT_DEPLOYMENT_CONFIG);
  });
});
