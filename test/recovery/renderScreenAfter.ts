import type {AppHarness} from '../../dev/harness/AppHarness';
import type {RouteParams} from '../../src/navigation/routes';
import {createRenderHarness, openScreen, renderApp} from '../support/renderApp';

/** Runs `setUp` on a launched app, then renders the app and opens a screen. */
export const renderScreenAfter = async <Setup, Name extends keyof RouteParams>(
  setUp: (harness: AppHarness) => Promise<Setup> | Setup,
  name: Name,
  params?: RouteParams[Name],
) => {
  const harness = createRenderHarness();
  await harness.launchApp();
  const setup = await setUp(harness);
  await renderApp(harness);
  await openScreen(name, params);
  await harness.advanceTime(300);
  return {harness, ...setup};
};
