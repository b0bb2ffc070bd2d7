import {screen} from '@testing-library/react-native';
import {getDeclinationDeg} from '../../src/domain/recovery/pointer';
import {setUpOnPad} from '../../dev/scenarios/recoverySetUp';
import {getPositionFromSite, LAUNCH_SITE} from '../../dev/simulator/launchSite';
import {getArrowAngleDeg} from '../recovery/getArrowAngleDeg';
import {getMapProps} from '../support/FakeMapView';
import {
  createRenderHarness,
  openScreen,
  pressControl,
  renderApp,
} from '../support/renderApp';

test('acceptance check 7: with a fix 1 km north and heading 0, the pointer points up and reads 1.00 km', async () => {
  const harness = createRenderHarness();
  await harness.launchApp();
  const {station} = await setUpOnPad(harness, {
    position: getPositionFromSite(1000, 0),
  });
  harness.phone.setPosition(LAUNCH_SITE);
  // The phone faces true north; its compass reports magnetic headings.
  harness.phone.magneticHeadingDeg.setValue(
    360 - getDeclinationDeg(LAUNCH_SITE, Date.now()),
  );
  await renderApp(harness);
  await openScreen('Tracker', {deviceId: station.deviceId});

  await pressControl('Pointer');
  await harness.advanceTime(500);

  expect(screen.getByText('1.00 km')).toBeOnTheScreen();
  expect(screen.getByText('Straight ahead')).toBeOnTheScreen();
  expect(getArrowAngleDeg()).toBeCloseTo(0, 0);
});

test('acceptance check 8: when packets stop the link is stale after 5 s and lost after 30 s, and the map keeps the last point', async () => {
  const harness = createRenderHarness();
  await harness.launchApp();
  const {tracker} = await setUpOnPad(harness);
  await renderApp(harness);
  await openScreen('Map');
  const getTrackerMarker = () =>
    getMapProps().markers.find(({kind}) => kind === 'tracker');

  tracker.transmitPacket();
  tracker.stopPackets();
  await harness.advanceTime(4500);
  expect(screen.getByText('Connected')).toBeOnTheScreen();
  const lastPosition = getTrackerMarker()?.position;

  await harness.advanceTime(1100);
  expect(screen.getByText('Stale 5 s')).toBeOnTheScreen();

  await harness.advanceTime(23_900);
  expect(screen.getByText('Stale 29 s')).toBeOnTheScreen();

  await harness.advanceTime(1100);
  expect(screen.getByText('Lost 30 s')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Map marker: Nose cone · 30 s ago'),
  ).toBeOnTheScreen();
  expect(getTrackerMarker()).toMatchObject({
    position: lastPosition,
    isStale: true,
  });
});
