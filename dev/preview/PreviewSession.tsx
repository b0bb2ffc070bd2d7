import type {Root} from 'react-dom/client';
import {App} from '../../src/App';
import {GridMap} from '../../src/components/map/GridMap';
import {settingsChanged} from '../../src/core/settings.slice';
import {navigationRef} from '../../src/navigation/navigationRef';
import {getUserMessage} from '../../src/utils/errors';
import {AppHarness} from '../harness/AppHarness';
import {VirtualClock} from '../harness/VirtualClock';
import {playLogFile} from '../replay/playLogFile';
import {DEFAULT_SCENARIO_NAME, SCENARIOS} from '../scenarios/allScenarios';
import type {Route} from '../scenarios/Scenario';
import {chooseFiles, downloadFile, readBrowserFile} from './browserFiles';

declare global {
  interface Window {
    previewSession?: PreviewSession;
  }
}

const FRAME_INTERVAL_MS = 16;
/** A hidden tab's timers are throttled; the simulation does not catch up on that time. */
const MAX_STEP_MS = 250;
const setRealTimeout = window.setTimeout.bind(window);

const waitRealTime = (durationMs: number): Promise<void> =>
  new Promise(resolve => setRealTimeout(resolve, durationMs));

/** A message is a macrotask without the 4 ms minimum delay of nested timers. */
const createMicrotaskFlush = (): (() => Promise<void>) => {
  const {port1, port2} = new MessageChannel();
  const resolvers: (() => void)[] = [];
  port1.onmessage = () => resolvers.shift()?.();
  return () =>
    new Promise(resolve => {
      resolvers.push(resolve);
      port2.postMessage(null);
    });
};

/** The app in the browser: one scenario on a virtual clock that follows real time at `speed`. */
export class PreviewSession {
  readonly harness = new AppHarness(
    new VirtualClock(createMicrotaskFlush()).advanceTime,
  );
  /** Virtual seconds per real second. */
  speed = 1;

  private launchCount = 0;

  constructor(private readonly root: Root) {}

  /** Query parameters: `scenario`, `speed` and `units`. */
  async start(query: URLSearchParams): Promise<void> {
    const name = query.get('scenario') ?? DEFAULT_SCENARIO_NAME;
    const scenario = SCENARIOS.find(candidate => candidate.name === name);
    if (scenario === undefined) {
      this.root.render(<p>There is no scenario named “{name}”.</p>);
      throw new Error(`Unknown scenario ${name}`);
    }
    const {harness} = this;
    harness.phone.chooseFiles = chooseFiles;
    harness.phone.fileShares.subscribe(downloadFile);
    await harness.launchApp();
    if (query.get('units') === 'imperial') {
      harness.services.store.dispatch(settingsChanged({units: 'imperial'}));
    }
    await this.renderApp((await scenario.setUp(harness)) ?? null);
    this.speed = Number(query.get('speed') ?? 1);
    void this.followRealTime();
  }

  /** Kills the app and opens it again, on the same storage. */
  async restartApp(): Promise<void> {
    await this.harness.launchApp();
    await this.renderApp(null);
  }

  /** Plays a tracker log through a simulated ground station. Returns a message for the panel. */
  async playLog(file: File): Promise<string> {
    try {
      const {bytes} = await readBrowserFile(file);
      const {trackerName, groundStationId} = await playLogFile(
        this.harness,
        bytes,
      );
      navigationRef.navigate('Tracker', {deviceId: groundStationId});
      return `Playing ${trackerName}. Liftoff in 10 s.`;
    } catch (error) {
      return getUserMessage(error, String(error));
    }
  }

  private async renderApp(route: Route | null): Promise<void> {
    this.launchCount += 1;
    this.root.render(
      <App
        key={this.launchCount}
        services={this.harness.services}
        MapView={GridMap}
      />,
    );
    while (!navigationRef.isReady()) {
      await waitRealTime(FRAME_INTERVAL_MS);
    }
    if (route !== null) {
      navigationRef.dispatch({type: 'NAVIGATE', payload: route});
    }
  }

  private async followRealTime(): Promise<never> {
    let lastFrameMs = performance.now();
    for (;;) {
      await waitRealTime(FRAME_INTERVAL_MS);
      const elapsedMs = Math.min(performance.now() - lastFrameMs, MAX_STEP_MS);
      lastFrameMs = performance.now();
      if (this.speed > 0) {
        await this.harness.advanceTime(Math.round(elapsedMs * this.speed));
      }
    }
  }
}
