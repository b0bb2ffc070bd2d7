import {
  selectArmedSummary,
  selectChannelStatuses,
  selectLastSeenAgeMs,
  selectLastSeenArming,
} from '../../src/core/flightComputer/arming.selectors';
import {
  selectLatestSample,
  selectSampleAgeMs,
} from '../../src/core/flightComputer/liveSamples.selectors';
import {launchFlightComputer} from './launchFlightComputer';

const ALL_UNKNOWN = ['unknown', 'unknown', 'unknown', 'unknown'];

describe('channel states', () => {
  it('tells armed, armed without continuity, fired and disarmed apart', async () => {
    const {harness, computer, getChannelStates} = await launchFlightComputer({
      armedIndexes: [1, 2],
      continuityIndexes: [1],
    });
    computer.setChannelState(3, {fired: true});
    await harness.advanceTime(200);
    expect(getChannelStates()).toEqual([
      'armed',
      'armedWithoutContinuity',
      'fired',
      'disarmed',
    ]);
  });

  it('turns unknown, continuity included, exactly 3 s after the last sample', async () => {
    const {harness, computer, deviceId, getChannelStates} =
      await launchFlightComputer({armedIndexes: [1]});
    computer.isSendingSamples = false;
    await harness.advanceTime(500);
    const ageMs = selectSampleAgeMs(
      harness.getState(),
      deviceId,
      harness.services.clock.getMonotonicMs(),
    );
    await harness.advanceTime(2999 - Number(ageMs));
    expect(getChannelStates()[0]).toBe('armed');

    let notifiedState = harness.getState();
    harness.services.store.subscribe(
      () => (notifiedState = harness.getState()),
    );
    await harness.advanceTime(1);
    expect(selectChannelStatuses(notifiedState, deviceId)[0]).toEqual({
      index: 1,
      state: 'unknown',
      continuity: null,
    });
  });

  it('turns unknown at once when the link drops', async () => {
    const {harness, computer, getChannelStates} = await launchFlightComputer({
      armedIndexes: [1],
    });
    computer.setInRange(false);
    await harness.advanceTime(50);
    expect(getChannelStates()).toEqual(ALL_UNKNOWN);
  });

  it('does not take samples that were buffered during a stall as fresh', async () => {
    const {harness, computer, getChannelStates} = await launchFlightComputer({
      armedIndexes: [1],
    });
    computer.stallNotifications(6000);
    await harness.advanceTime(2000);
    computer.isSendingSamples = false;
    await harness.advanceTime(4100);
    expect(getChannelStates()).toEqual(ALL_UNKNOWN);
  });

  it.each([1000, 60_000])(
    'is unknown in the frame that the phone shows after %i ms in the background',
    async durationMs => {
      const {harness, getChannelStates} = await launchFlightComputer({
        armedIndexes: [1],
      });
      harness.phone.isForeground.setValue(false);
      await harness.advanceTime(durationMs);
      expect(getChannelStates()).toEqual(ALL_UNKNOWN);
    },
  );

  it('stays unknown while every sample arrives 5 s late', async () => {
    const {harness, computer, getChannelStates} = await launchFlightComputer({
      armedIndexes: [1],
    });
    const sendMessage = computer.sendMessage.bind(computer);
    computer.sendMessage = message =>
      void setTimeout(() => sendMessage(message), 5000);
    await harness.advanceTime(60_000);
    expect(getChannelStates()).toEqual(ALL_UNKNOWN);
  });

  it("is live again after the phone's clock jumps forward", async () => {
    const {harness, getChannelStates} = await launchFlightComputer({
      armedIndexes: [1],
    });
    harness.phone.clock.wallClockErrorMs += 3_600_000;
    await harness.advanceTime(11_000);
    expect(getChannelStates()[0]).toBe('armed');
  });

  it('counts a sleep during which no timer ran', async () => {
    const {harness, getChannelStates} = await launchFlightComputer({
      armedIndexes: [1],
    });
    harness.phone.isForeground.setValue(false);
    harness.phone.clock.wallClockErrorMs += 60_000;
    harness.phone.isForeground.setValue(true);
    expect(getChannelStates()).toEqual(ALL_UNKNOWN);
  });
});

describe('publishing', () => {
  it('coalesces 50 Hz readings to about 10 store updates per second', async () => {
    const {harness, deviceId} = await launchFlightComputer({sampleRateHz: 50});
    const publishedSamples = new Set();
    harness.services.connections.messages.subscribe(() =>
      publishedSamples.add(selectLatestSample(harness.getState(), deviceId)),
    );
    await harness.advanceTime(5000);
    expect(publishedSamples.size).toBeGreaterThan(35);
    expect(publishedSamples.size).toBeLessThan(55);
  });

  it('publishes a lost continuity with the sample that reports it', async () => {
    const {harness, computer, getChannelStates} = await launchFlightComputer({
      sampleRateHz: 50,
      armedIndexes: [1],
    });
    const shownStates = new Set();
    harness.services.connections.messages.subscribe(({message}) => {
      if (
        message.type === 'liveSample' &&
        !message.sample.channels[0]?.continuity
      ) {
        shownStates.add(getChannelStates()[0]);
      }
    });
    computer.setChannelState(1, {continuity: false});
    await harness.advanceTime(300);
    expect([...shownStates]).toEqual(['armedWithoutContinuity']);
  });
});

describe('last-seen arming state', () => {
  it('survives an app kill, and is never shown as live', async () => {
    const {harness, computer, deviceId, getChannelStates} =
      await launchFlightComputer({armedIndexes: [1, 2]});
    await harness.advanceTime(10_000);
    computer.setInRange(false);
    const lostAt = Date.now();
    await harness.advanceTime(60_000);
    await harness.launchApp();

    expect(selectArmedSummary(harness.getState(), deviceId)?.kind).toBe(
      'lastSeenArmed',
    );
    expect(selectLastSeenAgeMs(harness.getState(), deviceId)).toBeCloseTo(
      Date.now() - lostAt,
      -3,
    );
    expect(getChannelStates()).toEqual(ALL_UNKNOWN);
  });

  it('does not change per sample while a contact is intermittent', async () => {
    const {harness, computer, deviceId} = await launchFlightComputer({
      sampleRateHz: 50,
    });
    const records = new Set();
    for (let step = 0; step < 100; step += 1) {
      computer.setChannelState(1, {continuity: step % 2 === 0});
      await harness.advanceTime(30);
      records.add(selectLastSeenArming(harness.getState(), deviceId));
    }
    expect(records.size).toBeLessThanOrEqual(4);
  });
});
