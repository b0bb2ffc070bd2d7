import {waitUntilLive} from '../../dev/scenarios/flightComputerSetUp';
import {selectArmingAlerts} from '../../src/core/flightComputer/arming.selectors';
import {launchFlightComputer} from './launchFlightComputer';

const launchUnconfirmedDisarm = async () => {
  const app = await launchFlightComputer({armedIndexes: [1, 2]});
  app.computer.armingFault = 'oldState';
  app.arming.disarmChannels(app.deviceId, [1, 2]);
  await app.harness.advanceTime(3000);
  return app;
};

describe('Disarm', () => {
  it('is pending until a sample confirms it, and raises no alert', async () => {
    const {harness, arming, deviceId, getChannelStates, getAlertKinds} =
      await launchFlightComputer({armedIndexes: [1, 2]});
    arming.disarmChannels(deviceId, [1]);
    expect([getChannelStates()[0], ...getAlertKinds()]).toEqual(['disarming']);
    await harness.advanceTime(5000);
    expect([...getChannelStates().slice(0, 2), ...getAlertKinds()]).toEqual([
      'disarmed',
      'armed',
    ]);
  });

  it('is sent while the channels are unknown', async () => {
    const {harness, computer, arming, deviceId} = await launchFlightComputer({
      armedIndexes: [1],
    });
    computer.isSendingSamples = false;
    await harness.advanceTime(5000);
    arming.disarmChannels(deviceId, [1]);
    await harness.advanceTime(300);
    expect(computer.isArmed).toBe(false);
  });

  it('is sent while the storage is full', async () => {
    const {harness, computer, arming, deviceId} = await launchFlightComputer({
      armedIndexes: [1],
    });
    harness.phone.storage.isFull = true;
    arming.disarmChannels(deviceId, [1]);
    await harness.advanceTime(300);
    expect(computer.isArmed).toBe(false);
  });

  it('stops the retries of an Arm', async () => {
    const {harness, computer, arming, deviceId} = await launchFlightComputer();
    computer.faults.ignoredCommandCount = 1;
    arming.armChannels(deviceId, [1]);
    await harness.advanceTime(300);
    arming.disarmChannels(deviceId, [1]);
    await harness.advanceTime(10_000);
    expect(
      computer.getReceivedMessages('setArmed').map(({isArmed}) => isArmed),
    ).toEqual([true, false]);
  });

  it('covers the channels of a Disarm that it interrupts', async () => {
    const {harness, computer, arming, deviceId} = await launchFlightComputer({
      armedIndexes: [1, 2],
    });
    computer.faults.ignoredCommandCount = 1;
    arming.disarmChannels(deviceId, [1]);
    await harness.advanceTime(300);
    arming.disarmChannels(deviceId, [2]);
    await harness.advanceTime(300);
    expect(computer.isArmed).toBe(false);
  });

  it('is not confirmed by a sample that says disarmed without echoing it', async () => {
    const {
      harness,
      computer,
      arming,
      deviceId,
      getChannelStates,
      getAlertKinds,
    } = await launchFlightComputer();
    computer.armingFault = 'oldState';
    arming.disarmChannels(deviceId, [1]);
    await harness.advanceTime(3000);
    expect([getChannelStates()[0], ...getAlertKinds()]).toEqual([
      'disarming',
      'disarmUnconfirmed',
    ]);
  });

  it('raises its alert at once when the device is not connected', async () => {
    const {harness, computer, arming, deviceId, getAlertKinds} =
      await launchFlightComputer({armedIndexes: [1]});
    computer.setInRange(false);
    await harness.advanceTime(100);
    arming.disarmChannels(deviceId, [1]);
    await harness.advanceTime(0);
    expect(getAlertKinds()).toEqual(['treatAsArmed']);
  });
});

describe('an unconfirmed Disarm', () => {
  it('stays pending with "Still armed" while samples say so', async () => {
    const {harness, getChannelStates, getAlertKinds} =
      await launchUnconfirmedDisarm();
    await harness.advanceTime(30_000);
    expect([getChannelStates()[0], ...getAlertKinds()]).toEqual([
      'disarming',
      'stillArmed',
    ]);
  });

  it('stays pending with "Treat as armed" when the samples stop', async () => {
    const {harness, computer, getChannelStates, getAlertKinds} =
      await launchUnconfirmedDisarm();
    computer.isSendingSamples = false;
    await harness.advanceTime(3100);
    expect([getChannelStates()[0], ...getAlertKinds()]).toEqual([
      'disarming',
      'treatAsArmed',
    ]);
  });

  it('blocks Arm', async () => {
    const {arming, deviceId} = await launchUnconfirmedDisarm();
    expect(() => arming.armChannels(deviceId, [1])).toThrow(
      'Disarm has not been confirmed',
    );
  });

  it('survives an app kill', async () => {
    const {harness, computer, arming, deviceId, getAlertKinds} =
      await launchFlightComputer({armedIndexes: [1]});
    computer.armingFault = 'oldState';
    arming.disarmChannels(deviceId, [1]);
    await harness.advanceTime(50);
    await harness.launchApp();
    expect(getAlertKinds()).toEqual(['treatAsArmed']);
    await waitUntilLive(harness, computer);
    expect(getAlertKinds()).toEqual(['stillArmed']);
  });

  it('survives forgetting the device', async () => {
    const {harness, deviceId} = await launchUnconfirmedDisarm();
    await harness.waitForResult(
      harness.services.connections.forgetDevice(deviceId),
    );
    expect(selectArmingAlerts(harness.getState())).toMatchObject([
      {kind: 'treatAsArmed', deviceName: 'Booster bay'},
    ]);
  });

  it('ends when the device reports disarmed after a power cycle', async () => {
    const {harness, computer, getChannelStates, getAlertKinds} =
      await launchUnconfirmedDisarm();
    computer.reboot();
    await harness.advanceTime(100);
    await waitUntilLive(harness, computer);
    expect([getChannelStates()[0], ...getAlertKinds()]).toEqual(['disarmed']);
  });

  it('cannot be acknowledged while the device sends samples', async () => {
    const {arming, deviceId, getAlertKinds} = await launchUnconfirmedDisarm();
    arming.acknowledgeSwitchOff(deviceId);
    expect(getAlertKinds()).toEqual(['stillArmed']);
  });

  it('returns after an acknowledged switch-off when the device is still armed', async () => {
    const {harness, computer, arming, deviceId, getAlertKinds} =
      await launchUnconfirmedDisarm();
    computer.setInRange(false);
    await harness.advanceTime(100);
    arming.acknowledgeSwitchOff(deviceId);
    expect(getAlertKinds()).toEqual([]);
    computer.setInRange(true);
    await waitUntilLive(harness, computer);
    expect(getAlertKinds()).toEqual(['stillArmed']);
  });
});
