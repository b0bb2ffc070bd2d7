import fc from 'fast-check';
import {connectFlightComputer} from '../../dev/scenarios/flightComputerSetUp';
import {
  selectChannelStatuses,
  selectUnconfirmedDisarm,
} from '../../src/core/flightComputer/arming.selectors';
import type {DeviceMessage} from '../../src/protocol/messages';
import {UserFacingError} from '../../src/utils/errors';
import {launchTestApp} from '../support/createTestHarness';

const RUN_COUNT = Number(process.env.ARMING_MODEL_RUNS ?? 40);
const CHECK_INTERVAL_MS = 50;
/** The smallest delivery delay cannot be observed; it is at most one connection interval. */
const MAX_SAMPLE_AGE_MS = 3000 + 30;
/** A frame that the phone's Bluetooth stack already holds arrives within this time. */
const WRITE_LATENCY_MS = 60;

const channelIndexes = fc.subarray([1, 2, 3, 4], {minLength: 1});
const createStep = <Type extends string, Value>(
  type: Type,
  value: fc.Arbitrary<Value>,
  weight = 1,
) => ({
  arbitrary: fc.record({type: fc.constant(type), value}),
  weight,
});
const stepArbitrary = fc.oneof(
  createStep('arm', channelIndexes, 5),
  createStep('disarm', channelIndexes, 4),
  createStep('wait', fc.constantFrom(10, 40, 150, 600, 2100, 3200, 9000), 10),
  createStep('loseCommands', fc.nat(5)),
  createStep('loseAcks', fc.nat(5)),
  createStep('delayAcks', fc.constantFrom(0, 1900, 2500, 7000)),
  createStep('ignoreArming', fc.boolean()),
  createStep('sendSamples', fc.boolean()),
  createStep('stall', fc.integer({min: 200, max: 6000})),
  createStep('setContinuity', fc.boolean()),
  createStep('dropLink', fc.constant(null)),
  createStep('reboot', fc.constant(null)),
  createStep('restartApp', fc.constant(null)),
  createStep('dismissAlert', fc.constant(null)),
);
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A Disarm that overtakes the samples from before an Arm, which single steps rarely produce. */
const raceArbitrary = fc
  .tuple(channelIndexes, fc.integer({min: 300, max: 2500}), fc.nat(5))
  .map(([indexes, stallMs, lostCount]): Step[] => [
    {type: 'stall', value: stallMs},
    {type: 'wait', value: 150},
    {type: 'arm', value: indexes},
    {type: 'wait', value: 100},
    {type: 'loseCommands', value: lostCount},
    {type: 'disarm', value: indexes},
    {type: 'wait', value: stallMs},
  ]);
const stepsArbitrary = fc
  .array(
    fc.oneof(
      {arbitrary: stepArbitrary.map((step): Step[] => [step]), weight: 7},
      {arbitrary: raceArbitrary, weight: 1},
    ),
    {minLength: 10, maxLength: 30, size: 'max'},
  )
  .map(groups => groups.flat());

const coverage = {greenCount: 0, confirmedDisarmCount: 0};

/** Runs the real services, and checks them against what the simulated device holds and sent. */
const runSteps = async (steps: Step[], seed: number): Promise<void> => {
  const harness = await launchTestApp({
    seed,
    link: {duplicateProbability: 0.02, dropProbability: 0.02},
  });
  const computer = await connectFlightComputer(harness);
  const {deviceId} = computer;
  const lastArmedReportAtMs = new Map<number, number>();
  /** Channels that the user disarmed and has not armed since. */
  const disarmedIndexes = new Set<number>();
  let lastDisarmAtMs: number | null = null;
  let checkedMessageCount = 0;

  const sendMessage = computer.sendMessage.bind(computer);
  computer.sendMessage = (message: DeviceMessage) => {
    if (message.type === 'liveSample') {
      message.sample.channels
        .filter(({armed, continuity}) => armed && continuity)
        .forEach(({index}) => lastArmedReportAtMs.set(index, Date.now()));
    }
    sendMessage(message);
  };

  const checkInvariants = () => {
    const state = harness.getState();
    const unconfirmedIndexes =
      selectUnconfirmedDisarm(state, deviceId)?.channelIndexes ?? [];
    for (const {index, state: channelState} of selectChannelStatuses(
      state,
      deviceId,
    )) {
      if (channelState === 'armed') {
        coverage.greenCount += 1;
        expect(Date.now() - (lastArmedReportAtMs.get(index) ?? 0)).toBeLessThan(
          MAX_SAMPLE_AGE_MS,
        );
        expect(disarmedIndexes).not.toContain(index);
      }
      if (disarmedIndexes.has(index) && !unconfirmedIndexes.includes(index)) {
        coverage.confirmedDisarmCount += 1;
        expect(computer.channels[index - 1]?.armed).toBe(false);
      }
    }
    const newMessages = computer
      .getReceivedMessages('setArmed')
      .slice(checkedMessageCount);
    checkedMessageCount += newMessages.length;
    if (
      lastDisarmAtMs !== null &&
      Date.now() - lastDisarmAtMs > WRITE_LATENCY_MS + CHECK_INTERVAL_MS
    ) {
      expect(newMessages.filter(({isArmed}) => isArmed)).toEqual([]);
    }
  };

  const armChannels = (indexes: number[]) => {
    try {
      harness.services.flightComputer.arming.armChannels(deviceId, indexes);
      indexes.forEach(index => disarmedIndexes.delete(index));
      lastDisarmAtMs = null;
    } catch (error) {
      expect(error).toBeInstanceOf(UserFacingError);
    }
  };

  const runStep = async ({type, value}: Step): Promise<unknown> => {
    const {arming} = harness.services.flightComputer;
    switch (type) {
      case 'arm':
        return armChannels(value);
      case 'disarm':
        value.forEach(index => disarmedIndexes.add(index));
        lastDisarmAtMs = Date.now();
        return arming.disarmChannels(deviceId, value);
      case 'wait':
        for (let leftMs = value; leftMs > 0; leftMs -= CHECK_INTERVAL_MS) {
          await harness.advanceTime(Math.min(leftMs, CHECK_INTERVAL_MS));
          checkInvariants();
        }
        return;
      case 'loseCommands':
        return (computer.faults.ignoredCommandCount = value);
      case 'loseAcks':
        return (computer.faults.lostReplyCount = value);
      case 'delayAcks':
        return (computer.faults.replyDelayMs = value);
      case 'ignoreArming':
        return (computer.armingFault = value ? 'oldState' : null);
      case 'sendSamples':
        return (computer.isSendingSamples = value);
      case 'stall':
        return computer.stallNotifications(value);
      case 'setContinuity':
        return computer.setChannelState(1, {continuity: value});
      case 'dropLink':
        return computer.dropConnection();
      case 'reboot':
        return computer.reboot();
      case 'restartApp':
        await harness.advanceTime(10);
        checkInvariants();
        return harness.launchApp();
      case 'dismissAlert':
        return arming.dismissArmAlert(deviceId);
    }
  };

  try {
    for (const step of [...steps, {type: 'wait', value: 9000} as const]) {
      await runStep(step);
      checkInvariants();
    }
  } finally {
    harness.stop();
  }
};

it('keeps the arming invariants under random commands and faults', async () => {
  await fc.assert(fc.asyncProperty(stepsArbitrary, fc.nat(), runSteps), {
    seed: 20270110,
    numRuns: RUN_COUNT,
  });
  expect(coverage.greenCount).toBeGreaterThan(0);
  expect(coverage.confirmedDisarmCount).toBeGreaterThan(0);
}, 3_000_000);
