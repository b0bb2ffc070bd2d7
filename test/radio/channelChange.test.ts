import {
  addOtherFlyers,
  connectRadioPair,
  OTHER_FLYER,
  scanAllChannels,
} from '../../dev/scenarios/radioSetUps';
import {
  selectChannelMismatch,
  selectSuggestedChannel,
  selectTrackersLeftUnheard,
} from '../../src/core/radio/channelChoice.selectors';
import {selectDevice} from '../../src/core/devices/devices.selectors';
import {
  selectOwnChannel,
  selectTunedChannel,
} from '../../src/core/radio/radio.selectors';
import {selectTracker} from '../../src/core/tracking/tracking.selectors';
import {getChangeOutcome} from '../../src/domain/radio/channelChange';
import {launchTestApp} from '../support/createTestHarness';

const NEW_CHANNEL = {plan: 'planB', channel: 9} as const;

const setUp = async () => {
  const harness = await launchTestApp();
  const pair = await connectRadioPair(harness);
  const changeChannel = (channel = NEW_CHANNEL, device = pair.tracker) =>
    harness.waitForResult(
      harness.services.radio.changer.changeChannel(device.deviceId, channel),
    );
  return {harness, ...pair, changeChannel};
};

describe('changing a tracker’s channel', () => {
  test('retunes the connected ground station too', async () => {
    const {tracker, station, changeChannel} = await setUp();
    await changeChannel();
    expect([tracker.channel, station.channel]).toEqual([
      NEW_CHANNEL,
      NEW_CHANNEL,
    ]);
  });

  test('reports what each device read back', async () => {
    const {changeChannel} = await setUp();
    expect((await changeChannel()).readBacks).toMatchObject([
      {name: 'Nose cone', state: NEW_CHANNEL},
      {name: 'Field base', state: NEW_CHANNEL},
    ]);
  });

  test('reports a split when the ground station reads back another channel', async () => {
    const {station, ownChannel, changeChannel} = await setUp();
    station.alterWrittenChannel = () => ownChannel;
    expect(getChangeOutcome(await changeChannel())).toBe('split');
  });

  test('moves the ground station to the channel that the tracker actually took', async () => {
    const {tracker, station, changeChannel} = await setUp();
    tracker.alterWrittenChannel = ({plan}) => ({plan, channel: 10});
    expect(getChangeOutcome(await changeChannel())).toBe('otherChannel');
    expect(station.channel).toEqual({plan: 'planB', channel: 10});
  });

  test('leaves the ground station alone when the tracker refuses', async () => {
    const {tracker, station, ownChannel, changeChannel} = await setUp();
    tracker.faults.nackStatuses.writeConfig = 'busy';
    expect(getChangeOutcome(await changeChannel())).toBe('unconfirmed');
    expect(station.channel).toEqual(ownChannel);
  });

  test('learns the new channel later when every ack of the write is lost', async () => {
    const {harness, tracker, changeChannel} = await setUp();
    tracker.alterWrittenChannel = channel => {
      tracker.faults.lostReplyCount = 1;
      return channel;
    };
    await changeChannel();
    await harness.advanceTime(5000);
    expect(selectOwnChannel(harness.getState(), tracker.deviceId)).toEqual(
      NEW_CHANNEL,
    );
  });

  test('ends monitoring, and makes the new channel the own one', async () => {
    const {harness, station, changeChannel} = await setUp();
    await harness.waitForResult(
      harness.services.radio.monitor.startMonitoring(
        station.deviceId,
        OTHER_FLYER.channel,
      ),
    );
    await changeChannel();
    await harness.advanceTime(10_000);
    expect(harness.getState().radio.monitoring).toBeNull();
    expect(station.channel).toEqual(NEW_CHANNEL);
  });

  test('works on a full disk', async () => {
    const {harness, changeChannel} = await setUp();
    harness.phone.storage.isFull = true;
    expect(getChangeOutcome(await changeChannel())).toBe('changed');
  });

  test('names another of the user’s trackers that will go unheard', async () => {
    const {harness, tracker} = await setUp();
    await harness.connectDevice(
      harness.simulation.addTracker({
        name: 'Sustainer',
        serial: 2284,
        channel: tracker.channel,
      }),
    );
    await harness.advanceTime(1000);
    expect(
      selectTrackersLeftUnheard(
        harness.getState(),
        tracker.deviceId,
        NEW_CHANNEL,
      ),
    ).toMatchObject([{name: 'Sustainer'}]);
  });
});

describe('a tracker’s remembered channel', () => {
  test('survives an app kill', async () => {
    const {harness, tracker, changeChannel} = await setUp();
    await changeChannel();
    tracker.powerOff();
    await harness.launchApp();
    expect(selectOwnChannel(harness.getState(), tracker.deviceId)).toEqual(
      NEW_CHANNEL,
    );
  });

  test('is offered when the ground station is on another one', async () => {
    const {harness, tracker, station, ownChannel, changeChannel} =
      await setUp();
    tracker.setInRange(false);
    await changeChannel(NEW_CHANNEL, station);
    expect(
      selectChannelMismatch(harness.getState(), tracker.serial),
    ).toMatchObject({
      trackerChannel: ownChannel,
      groundStationChannel: NEW_CHANNEL,
    });
  });

  test('comes from its packets when only a ground station hears it', async () => {
    const harness = await launchTestApp();
    const tracker = harness.simulation.addTracker({isInRange: false});
    await harness.connectDevice(harness.simulation.addGroundStation());
    await harness.advanceTime(3000);
    expect(selectOwnChannel(harness.getState(), tracker.deviceId)).toEqual(
      tracker.channel,
    );
  });
});

describe('a late packet after retuning', () => {
  const receiveLatePacket = async () => {
    const {harness, tracker, station, ownChannel, changeChannel} =
      await setUp();
    const {lastPacket} = selectTracker(harness.getState(), tracker.serial);
    await changeChannel();
    tracker.powerOff();
    await harness.advanceTime(200);
    const radio = {...ownChannel, rssiDbm: -91, snrDb: 5};
    const packet = {...lastPacket, sequence: 500, fixTimeMs: Date.now(), radio};
    station.sendMessage({type: 'trackerPacket', packet});
    await harness.advanceTime(200);
    return {state: harness.getState(), tracker, radio};
  };

  test('is credited to the channel that it was heard on', async () => {
    const {state, tracker, radio} = await receiveLatePacket();
    expect(selectTracker(state, tracker.serial).link.reception).toEqual(radio);
  });

  test('does not change the remembered channel', async () => {
    const {state, tracker} = await receiveLatePacket();
    expect(selectOwnChannel(state, tracker.deviceId)).toEqual(NEW_CHANNEL);
  });
});

describe('a new tracker on a busy channel', () => {
  const setUpWaiting = async () => {
    const context = await setUp();
    const {harness, tracker, station, changeChannel} = context;
    const otherTracker = addOtherFlyers(harness);
    await scanAllChannels(harness, station);
    await changeChannel(OTHER_FLYER.channel);
    const isWaiting = () =>
      selectTunedChannel(harness.getState(), tracker.deviceId)
        ?.isWaitingForOpenChannel;
    return {...context, otherTracker, isWaiting};
  };

  test('is reported as waiting', async () => {
    expect((await setUpWaiting()).isWaiting()).toBe(true);
  });

  test('stops waiting when the other tracker is switched off', async () => {
    const {harness, otherTracker, isWaiting} = await setUpWaiting();
    otherTracker.powerOff();
    await harness.advanceTime(4000);
    expect(isWaiting()).toBe(false);
  });

  test('stops waiting on the suggested channel', async () => {
    const {harness, tracker, changeChannel, isWaiting} = await setUpWaiting();
    const state = harness.getState();
    await changeChannel(
      selectSuggestedChannel(
        state,
        selectDevice(state, tracker.deviceId),
        'hop240',
      ),
    );
    expect(isWaiting()).toBe(false);
  });
});
