import {selectLaunchReadiness} from '../../src/core/readiness/readiness.selectors';
import {
  createRenderHarness,
  openScreen,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {WARM_UP_MS} from './readinessSetup';

test('the user can confirm the first tracker heard, which settles the verdict', async () => {
  const harness = createRenderHarness();
  await harness.launchApp();
  const {serial} = harness.simulation.addTracker();
  const station = harness.simulation.addGroundStation();
  await harness.connectDevice(station);
  await harness.advanceTime(WARM_UP_MS);
  harness.simulation.addOtherFlyerTracker({serial: 77});
  await harness.advanceTime(2000);
  await renderApp(harness);
  await openScreen('Tracker', {deviceId: station.deviceId});

  await pressControl(`Follow Tracker ${serial}`);

  expect(
    selectLaunchReadiness(harness.getState(), station.deviceId).verdict,
  ).toBe('go');
});
