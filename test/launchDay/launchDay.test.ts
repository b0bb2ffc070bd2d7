import range from 'lodash/range';
import {selectStoredFlights} from '../../src/core/flights/flights.selectors';
import {createTestHarness} from '../support/createTestHarness';
import {createFaultPlan} from './createFaultPlan';
import {LAUNCH_DAY_STEPS} from './launchDaySteps';
import {runLaunchDay} from './runLaunchDay';

/** LAUNCH_DAY_SEEDS is one seed (`17`) or an inclusive range (`1-1000`). */
const parseSeeds = (text: string): number[] => {
  const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(text) ?? [];
  if (first === undefined) {
    throw new Error(`LAUNCH_DAY_SEEDS is "${text}", expected N or FIRST-LAST`);
  }
  return range(Number(first), Number(last) + 1, 1);
};

test('a launch day without faults completes every step', async () => {
  // With this seed the deleted flight is a download, which the retry restores.
  const plan = {seed: 5, mtu: 185, storageLatencyMs: 0, faults: []};

  const {driver, harness} = await runLaunchDay(
    createTestHarness(),
    plan,
    jest.getTimerCount,
  );

  expect(driver.refusals).toEqual([]);
  expect(harness.phone.sharedFiles).toHaveLength(1);
  expect(
    selectStoredFlights(harness.getState())
      .map(({source, kind}) => `${source.type} ${kind}`)
      .sort(),
  ).toEqual([
    'download altimeter',
    'download altimeter',
    'download tracker',
    'import altimeter',
    'liveTrack tracker',
  ]);
});

test.each(parseSeeds(process.env.LAUNCH_DAY_SEEDS ?? '1-5'))(
  'a launch day with the faults of seed %i keeps every invariant',
  async seed => {
    const plan = createFaultPlan(seed, LAUNCH_DAY_STEPS);

    await expect(
      runLaunchDay(createTestHarness({seed}), plan, jest.getTimerCount),
    ).resolves.toBeDefined();
  },
);
