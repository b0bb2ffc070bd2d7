import type {AppHarness} from '../../dev/harness/AppHarness';
import type {SimulatedTrackerOptions} from '../../dev/simulator/devices/SimulatedTracker';
import {LAUNCH_SITE} from '../../dev/simulator/launchSite';
import type {Simulation} from '../../dev/simulator/Simulation';
import {settingsChanged} from '../../src/core/settings.slice';
import type {AppSettings} from '../../src/domain/settings';
import {launchTestApp} from '../support/createTestHarness';

export const startListening = async (
  settings: Partial<AppSettings> = {},
  trackerOptions: SimulatedTrackerOptions = {},
) => {
  const harness = await launchTestApp();
  const tracker = harness.simulation.addTracker(trackerOptions);
  harness.phone.setPosition(LAUNCH_SITE);
  harness.services.store.dispatch(settingsChanged(settings));
  await harness.connectDevice(harness.simulation.addGroundStation());
  await harness.advanceTime(4000);
  const {spokenTexts} = harness.phone.speech;
  const findSpoken = (pattern: RegExp) =>
    spokenTexts.filter(text => pattern.test(text));
  return {harness, tracker, spokenTexts, findSpoken};
};

export const flyRocket = async (
  harness: AppHarness,
  options: Parameters<Simulation['launchRocket']>[0] = {},
) => {
  const rocket = harness.simulation.launchRocket(options);
  await harness.waitUntil(() => rocket.hasLanded, 300_000);
  await harness.advanceTime(45_000);
};
