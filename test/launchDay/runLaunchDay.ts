import assert from 'node:assert/strict';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {selectFreshSample} from '../../src/core/flightComputer/liveSamples.selectors';
import {
  selectFirmwareNotice,
  selectIsTransferActive,
} from '../../src/core/transfers/transfers.selectors';
import type {FaultPlan} from './createFaultPlan';
import {
  assertAllDownloaded,
  assertDownloadsIdentical,
  assertFlightsOpen,
  assertNoDuplicateFlights,
  assertNoOrphanedFiles,
  assertNoSubscriptions,
  assertNothingInProgress,
  assertOnOwnChannel,
  assertUpdated,
} from './invariants';
import {LaunchDay} from './LaunchDay';
import {LAUNCH_DAY_STEPS} from './launchDaySteps';

/** Longer than the delay of every retry in the app. */
const SETTLING_DURATION_MS = 12_000;
/** After a forward clock jump, samples count as delayed for up to 30 s. */
const LIVE_DATA_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 120_000;
/** Covers a storage operation or a yield that was under way at the stop. */
const STOP_DURATION_MS = 100;

const assertNothingLost = async ({harness, ledger}: LaunchDay) => {
  assertDownloadsIdentical(harness);
  assertNoDuplicateFlights(harness);
  await assertFlightsOpen(harness);
  ledger.assertFlightsKept();
  await ledger.assertFixesKept();
};

/** One attempt at each must succeed. */
const retryTransfers = async (day: LaunchDay) => {
  const {harness, driver} = day;
  const {deviceId} = day.deviceToUpdate;
  const {downloader, updater} = harness.services.transfers;
  await harness.waitForResult(downloader.downloadAll(), TRANSFER_TIMEOUT_MS);
  if (selectFirmwareNotice(harness.getState(), deviceId) !== null) {
    await harness.waitForResult(
      updater.updateFirmware(deviceId),
      TRANSFER_TIMEOUT_MS,
    );
    await driver.waitForDuration(2000);
    await driver.waitForDevices();
  }
  assertAllDownloaded(harness);
  assertUpdated(day);
};

/** Rejects at the first violated invariant. The test runner reports unhandled rejections. */
export const runLaunchDay = async (
  harness: AppHarness,
  plan: FaultPlan,
  countTimers: () => number,
): Promise<LaunchDay> => {
  const day = new LaunchDay(harness, plan);
  const {driver, injector, ledger} = day;
  await day.launchApp();
  for (const step of LAUNCH_DAY_STEPS) {
    injector.scheduleFaults(step.name);
    await step.run(day);
  }

  injector.endFaults();
  await driver.waitForDevices();
  await driver.waitForDuration(SETTLING_DURATION_MS);
  await driver.waitForDevices();
  await driver.waitUntil(
    () => selectFreshSample(harness.getState(), day.computer.deviceId) !== null,
    LIVE_DATA_TIMEOUT_MS,
  );
  await driver.waitUntil(
    () => !selectIsTransferActive(harness.getState()),
    TRANSFER_TIMEOUT_MS,
  );
  assertNothingInProgress(harness);
  assertOnOwnChannel(day);
  await assertNothingLost(day);
  await retryTransfers(day);

  await day.launchApp();
  await driver.waitForDevices();
  assertNothingInProgress(harness);
  assertOnOwnChannel(day);
  await assertNothingLost(day);
  assertAllDownloaded(harness);
  assertNoOrphanedFiles(harness);

  ledger.stop();
  harness.stop();
  await harness.advanceTime(STOP_DURATION_MS);
  assertNoSubscriptions(harness);
  assert.ok(countTimers() === 0, `Leaked timers: ${countTimers()}`);
  return day;
};
