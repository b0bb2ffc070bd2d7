import type {RootState} from '../../src/core/rootReducer';
import {createServices, type Services} from '../../src/services/createServices';
import {AppProcess} from '../fakes/AppProcess';
import {SimulatedPhone} from '../fakes/SimulatedPhone';
import {Simulation} from '../simulator/Simulation';

export type SimulationOptions = ConstructorParameters<typeof Simulation>[0];

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 60_000;

/** The app's real services on a simulated phone among simulated devices, in virtual time. */
export class AppHarness {
  readonly phone = new SimulatedPhone();
  readonly simulation: Simulation;

  private launch: {services: Services; process: AppProcess} | null = null;

  constructor(
    readonly advanceTime: (durationMs: number) => Promise<void>,
    simulationOptions?: SimulationOptions,
  ) {
    this.simulation = new Simulation(simulationOptions);
  }

  get services(): Services {
    return this.requireLaunch().services;
  }

  get process(): AppProcess {
    return this.requireLaunch().process;
  }

  get isAppRunning(): boolean {
    return this.launch?.process.isAlive ?? false;
  }

  getState(): RootState {
    return this.services.store.getState();
  }

  /** Kills a running app first. Resolves when the app is ready, or was killed while starting. */
  async launchApp(
    prepareProcess?: (process: AppProcess) => void,
  ): Promise<void> {
    this.killApp();
    const process = new AppProcess();
    prepareProcess?.(process);
    const services = createServices(
      this.phone.createAdapters(this.simulation.deviceLink, process),
    );
    this.launch = {services, process};
    // Stopping the services stands in for the system, which frees a killed process's timers and connections.
    const killed = new Promise<void>(resolve => {
      process.killed.subscribe(() => {
        services.stop();
        this.simulation.deviceLink.releaseResources();
        resolve();
      });
    });
    await this.waitForResult(Promise.race([services.ready, killed]));
  }

  /** Nothing that the app has not yet stored survives. */
  killApp(): void {
    this.launch?.process.kill();
  }

  /** Connects and saves the devices, as tapping them on the Scan screen does. */
  async connectDevice(...devices: {bluetoothId: string}[]): Promise<void> {
    await this.waitForResult(
      Promise.all(
        devices.map(({bluetoothId}) =>
          this.services.connections.connectDevice({
            bluetoothId,
            rssiDbm: -60,
            savedDeviceId: null,
          }),
        ),
      ),
    );
  }

  async waitUntil(
    isDone: () => boolean,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<void> {
    for (let elapsedMs = 0; !isDone(); elapsedMs += POLL_INTERVAL_MS) {
      if (elapsedMs >= timeoutMs) {
        throw new Error(
          `Condition still false after ${timeoutMs} ms: ${String(isDone)}`,
        );
      }
      await this.advanceTime(POLL_INTERVAL_MS);
    }
  }

  /** Advances time until `promise` settles, and settles the same way. */
  async waitForResult<Result>(
    promise: Promise<Result>,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<Result> {
    let isSettled = false;
    const markSettled = () => {
      isSettled = true;
    };
    promise.then(markSettled, markSettled);
    await this.advanceTime(0);
    await this.waitUntil(() => isSettled, timeoutMs);
    return promise;
  }

  stop(): void {
    this.killApp();
    this.simulation.stop();
  }

  private requireLaunch(): {services: Services; process: AppProcess} {
    if (this.launch === null) {
      throw new Error('launchApp has not been called');
    }
    return this.launch;
  }
}
