import {AppHarness, type SimulationOptions} from '../../dev/harness/AppHarness';
import {VIRTUAL_START_TIME_MS} from '../../dev/harness/VirtualClock';

const harnesses: AppHarness[] = [];

afterEach(() => {
  harnesses.splice(0).forEach(harness => harness.stop());
  jest.useRealTimers();
});

/** Returns a harness on Jest's fake timers whose app is not launched yet. */
export const createTestHarness = (
  simulationOptions?: SimulationOptions,
  advanceTime = (durationMs: number) =>
    jest.advanceTimersByTimeAsync(durationMs),
): AppHarness => {
  jest.useFakeTimers({
    now: VIRTUAL_START_TIME_MS,
    doNotFake: ['hrtime', 'nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const harness = new AppHarness(advanceTime, simulationOptions);
  harnesses.push(harness);
  return harness;
};

export const launchTestApp = async (
  simulationOptions?: SimulationOptions,
): Promise<AppHarness> => {
  const harness = createTestHarness(simulationOptions);
  await harness.launchApp();
  return harness;
};
