import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {AppHarness, SimulationOptions} from '../../dev/harness/AppHarness';
import {App} from '../../src/App';
import {navigationRef} from '../../src/navigation/navigationRef';
import type {RouteParams} from '../../src/navigation/routes';
import {createTestHarness} from './createTestHarness';
import {FakeMapView} from './FakeMapView';

/** Covers the store's notification interval and a dialog's animation. */
const RENDER_DELAY_MS = 300;

const advanceTime = (durationMs: number): Promise<void> =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Returns a harness whose time advances inside `act`. Its app is not launched yet. */
export const createRenderHarness = (
  simulationOptions?: SimulationOptions,
): AppHarness => createTestHarness(simulationOptions, advanceTime);

/** Renders the harness's app, and launches it first when it is not running. */
export const renderApp = async (harness: AppHarness): Promise<void> => {
  if (!harness.isAppRunning) {
    await harness.launchApp();
  }
  render(<App services={harness.services} MapView={FakeMapView} />);
  await advanceTime(0);
  await advanceTime(RENDER_DELAY_MS);
};

export const openScreen = async <Name extends keyof RouteParams>(
  name: Name,
  params?: RouteParams[Name],
): Promise<void> => {
  act(() =>
    navigationRef.dispatch({type: 'NAVIGATE', payload: {name, params}}),
  );
  await advanceTime(RENDER_DELAY_MS);
};

/** Presses the last matching control, which is the one in an open dialog if there is one. */
export const pressControl = async (
  name: string | RegExp,
  role = 'button',
): Promise<void> => {
  fireEvent.press(screen.getAllByRole(role, {name}).at(-1));
  await advanceTime(RENDER_DELAY_MS);
};
