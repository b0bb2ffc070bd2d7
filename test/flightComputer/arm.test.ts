import {
  connectFlightComputer,
  waitUntilLive,
} from '../../dev/scenarios/flightComputerSetUp';
import {
  selectArmedSummary,
  selectArmingAlerts,
} from '../../src/core/flightComputer/arming.selectors';
import {launchFlightComputer} from './launchFlightComputer';

const launchUnconfirmedArm = async () => {
  const app = await launchFlightComputer();
  app.computer.armingFault = 'oldState';
  app.arming.armChannels(app.deviceId, [1]);
  await app.harness.advanceTime(3200);
  return app;
};

describe('Arm', () => {
  it('is pending until a sample confirms it', async () => {
    const {harness, arming, deviceId, getChannelStates} =
      await launchFlightComputer();
    arming.armChannels(deviceId, [1]);
    expect(getChannelStates()).toEqual([
      'arming',
      'disarmed',
      'disarmed',
      'disarmed',
    ]);
    await harness.advanceTime(300);
    expect(getChannelStates()).toEqual([
      'armed',
      'disarmed',
      'disarmed',
      'disarmed',
    ]);
  });

  it('stays pending while samples report armed without echoing the command', async () => {
    const {harness, computer, arming, deviceId, getChannelStates} =
      await launchFlightComputer({armedIndexes: [1]});
    computer.armingFault = 'oldState';
    arming.armChannels(deviceId, [1]);
    await harness.advanceTime(2000);
    expect(getChannelStates()[0]).toBe('arming');
  });

  it('leaves out channels that are off', async () => {
    const {harness, computer, arming, deviceId} = await launchFlightComputer();
    arming.armChannels(deviceId, [1, 2, 3, 4]);
    await harness.advanceTime(300);
    expect(computer.getReceivedMessages('setArmed')).toMatchObject([
      {channelIndexes: [1, 2]},
    ]);
  });

  it('reaches the chosen device only', async () => {
    const {harness, computer, arming} = await launchFlightComputer();
    const backup = await connectFlightComputer(harness, {
      serial: 7,
      name: 'Backup',
    });
    arming.armChannels(backup.deviceId, [1]);
    await harness.advanceTime(300);
    expect(backup.isArmed).toBe(true);
    expect(computer.getReceivedMessages('setArmed')).toEqual([]);
  });

  it('is refused without a fresh sample', async () => {
    const {harness, computer, arming, deviceId} = await launchFlightComputer();
    computer.isSendingSamples = false;
    await harness.advanceTime(3200);
    expect(() => arming.armChannels(deviceId, [1])).toThrow('no live data');
  });

  it('turns unknown with an alert 3 s after its ack, and stays so', async () => {
    const {harness, getChannelStates, getAlertKinds} =
      await launchUnconfirmedArm();
    expect(getAlertKinds()).toEqual(['armUnconfirmed']);
    await harness.advanceTime(30_000);
    expect(getChannelStates()).toEqual([
      'unknown',
      'disarmed',
      'disarmed',
      'disarmed',
    ]);
  });

  it('turns unknown with an alert when it is out of retries', async () => {
    const {
      harness,
      computer,
      arming,
      deviceId,
      getChannelStates,
      getAlertKinds,
    } = await launchFlightComputer();
    computer.faults.ignoredCommandCount = Infinity;
    arming.armChannels(deviceId, [1]);
    await harness.advanceTime(7900);
    expect(getChannelStates()[0]).toBe('arming');
    await harness.advanceTime(200);
    expect([getChannelStates()[0], ...getAlertKinds()]).toEqual([
      'unknown',
      'armUnconfirmed',
    ]);
  });

  it('shows the reported state again once the alert is dismissed', async () => {
    const {arming, deviceId, getChannelStates, getAlertKinds} =
      await launchUnconfirmedArm();
    arming.dismissArmAlert(deviceId);
    expect([getChannelStates()[0], ...getAlertKinds()]).toEqual(['disarmed']);
  });

  it('clears the alert when a sample reports armed', async () => {
    const {harness, computer, getChannelStates, getAlertKinds} =
      await launchUnconfirmedArm();
    computer.armChannels();
    await harness.advanceTime(300);
    expect([getChannelStates()[0], ...getAlertKinds()]).toEqual(['armed']);
  });

  it('passes on the reason of a nack', async () => {
    const {harness, computer, arming, deviceId} = await launchFlightComputer();
    computer.faults.nackStatuses.setArmed = 'lowBattery';
    arming.armChannels(deviceId, [1]);
    await harness.advanceTime(300);
    expect(selectArmingAlerts(harness.getState())[0]?.failureMessage).toContain(
      'battery is low',
    );
  });

  it('is not sent again after a reconnect', async () => {
    const {harness, computer, arming, deviceId} = await launchFlightComputer();
    computer.faults.ignoredCommandCount = 1;
    arming.armChannels(deviceId, [1]);
    await harness.advanceTime(300);
    computer.dropConnection();
    await harness.advanceTime(100);
    await waitUntilLive(harness, computer);
    await harness.advanceTime(10_000);
    expect(computer.getReceivedMessages('setArmed')).toHaveLength(1);
  });

  it('is remembered as possibly armed when the app is killed before the confirmation', async () => {
    const {harness, computer, arming, deviceId} = await launchFlightComputer();
    computer.isSendingSamples = false;
    arming.armChannels(deviceId, [1]);
    await harness.advanceTime(300);
    computer.setInRange(false);
    await harness.launchApp();
    expect(selectArmedSummary(harness.getState(), deviceId)).toEqual({
      kind: 'mayBeArmed',
    });
  });
});
