import assert from 'node:assert/strict';
import noop from 'lodash/noop';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {selectDevice} from '../../src/core/devices/devices.selectors';
import type {Services} from '../../src/services/createServices';
import {UserFacingError} from '../../src/utils/errors';

const POLL_INTERVAL_MS = 200;
const RELAUNCH_DELAY_MS = 1000;
const ACTION_TIMEOUT_MS = 180_000;
const CONNECT_TIMEOUT_MS = 120_000;
/** Long enough for a new connection's settings, status and first samples. */
const FIRST_REPORT_DELAY_MS = 2000;
const MAX_ATTEMPT_COUNT = 20;

/** Operates the app as a user does, which includes opening it again after each kill. */
export class AppDriver {
  readonly refusals: string[] = [];

  constructor(
    private readonly harness: AppHarness,
    private readonly launchApp: () => Promise<void>,
  ) {}

  /** `isDone` is called only while the app is running. */
  async waitUntil(isDone: () => boolean, timeoutMs: number): Promise<void> {
    const deadlineMs = Date.now() + timeoutMs;
    while (!this.harness.isAppRunning || !isDone()) {
      assert.ok(
        Date.now() < deadlineMs,
        `Condition still false after ${timeoutMs} ms: ${String(isDone)}`,
      );
      if (this.harness.isAppRunning) {
        await this.harness.advanceTime(POLL_INTERVAL_MS);
      } else {
        await this.harness.advanceTime(RELAUNCH_DELAY_MS);
        await this.launchApp();
      }
    }
  }

  waitForDuration(durationMs: number): Promise<void> {
    const endMs = Date.now() + durationMs;
    return this.waitUntil(() => Date.now() >= endMs, ACTION_TIMEOUT_MS);
  }

  /** Adds the devices that the app has not saved. The app must reconnect the saved ones itself. */
  async waitForDevices(): Promise<void> {
    const {devices} = this.harness.simulation;
    const areAllConnected = () =>
      devices.every(({deviceId}) =>
        this.harness.services.connections.getConnection(deviceId),
      );
    if (!this.harness.isAppRunning || !areAllConnected()) {
      await this.waitUntil(() => {
        this.addUnsavedDevices();
        return areAllConnected();
      }, CONNECT_TIMEOUT_MS);
      await this.waitForDuration(FIRST_REPORT_DELAY_MS);
    }
  }

  /**
   * Resolves null when the app is killed first or refuses with a
   * UserFacingError. Any other error, or no outcome, fails the test.
   */
  async runAction<Result>(
    action: (services: Services) => Result | Promise<Result>,
  ): Promise<Result | null> {
    await this.waitForDuration(0);
    const {process, services} = this.harness;
    let isSettled = false;
    const result = Promise.resolve(services)
      .then(action)
      .catch((error: unknown) => this.recordRefusal(error))
      .finally(() => {
        isSettled = true;
      });
    result.catch(noop);
    await this.waitUntil(
      () => isSettled || !process.isAlive,
      ACTION_TIMEOUT_MS,
    );
    return process.isAlive ? result : null;
  }

  /** Repeats `action` until it returns true. */
  async retryAction(
    action: (services: Services) => Promise<boolean>,
  ): Promise<void> {
    for (let attempt = 1; !(await this.runAction(action)); attempt++) {
      assert.ok(
        attempt < MAX_ATTEMPT_COUNT,
        `Action failed ${attempt} times: ${String(action)}`,
      );
      await this.waitForDuration(3000);
      await this.waitForDevices();
    }
  }

  private recordRefusal(error: unknown): null {
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
    this.refusals.push(error.message);
    return null;
  }

  private addUnsavedDevices(): void {
    const {simulation, services} = this.harness;
    for (const {deviceId, bluetoothId, rssiDbm} of simulation.devices) {
      if (selectDevice(this.harness.getState(), deviceId) === null) {
        services.connections
          .connectDevice({bluetoothId, rssiDbm, savedDeviceId: null})
          .catch(noop);
      }
    }
  }
}
