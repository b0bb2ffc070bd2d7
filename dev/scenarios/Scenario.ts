import type {RouteParams} from '../../src/navigation/routes';
import type {AppHarness} from '../harness/AppHarness';

export type Route = {
  [Name in keyof RouteParams]: {name: Name; params?: RouteParams[Name]};
}[keyof RouteParams];

/** Operates the app in the browser. Each action is followed by 400 ms of virtual time. */
export interface AppDriver {
  /** Presses the last visible control with this accessible name. */
  press(name: string | RegExp): Promise<void>;
  fill(label: string | RegExp, text: string): Promise<void>;
  scrollTo(text: string | RegExp): Promise<void>;
  advanceTime(durationMs: number): Promise<void>;
  /** Advances time until the text is visible; fails after `timeoutMs` of virtual time. */
  waitForText(text: string | RegExp, timeoutMs?: number): Promise<void>;
  /** Runs `action` in the page. It is serialized, so it cannot use variables from outside. */
  control(action: (harness: AppHarness) => unknown): Promise<void>;
}

export interface Scenario {
  /** In kebab case; the value of `?scenario=`. */
  name: string;
  description: string;
  /** Runs on a launched app, before it is rendered. Returns the screen to open above Devices. */
  setUp: (harness: AppHarness) => Promise<Route | void> | Route | void;
  /** Also captured at 320 × 568, in imperial units, and on a tall screen that shows all of it. */
  isMainScreen?: boolean;
  /** Further screenshots, each taken after its actions on a fresh run of the scenario. */
  interactions?: Record<string, (app: AppDriver) => Promise<void>>;
}

/** A flow that `npm run test:e2e` runs. It fails by throwing, or on any console error. */
export interface EndToEndFlow {
  name: string;
  scenario: string;
  run: (app: AppDriver) => Promise<void>;
}
