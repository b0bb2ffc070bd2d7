import {setImmediate} from 'node:timers/promises';
import {AppHarness, type SimulationOptions} from './AppHarness';
import {VirtualClock} from './VirtualClock';

/** Gives a command-line tool a launched app on a virtual clock, and cleans up afterwards. */
export const runWithHarness = async <Result>(
  run: (harness: AppHarness) => Promise<Result>,
  options: {simulation?: SimulationOptions; startTimeMs?: number} = {},
): Promise<Result> => {
  const clock = new VirtualClock(setImmediate, options.startTimeMs);
  const harness = new AppHarness(clock.advanceTime, options.simulation);
  try {
    await harness.launchApp();
    return await run(harness);
  } finally {
    harness.stop();
    clock.uninstall();
  }
};
