import {act, screen} from '@testing-library/react-native';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {
  denyLocation,
  setUpLanded,
  setUpLostInAir,
  setUpOnPad,
  walkTo,
} from '../../dev/scenarios/recoverySetUp';
import {getPositionFromSite, LAUNCH_SITE} from '../../dev/simulator/launchSite';
import {enteredTargetChanged} from '../../src/core/recovery/recovery.slice';
import {getDestination, getDistanceM} from '../../src/domain/geo';
import {getDeclinationDeg} from '../../src/domain/recovery/pointer';
import {
  createRenderHarness,
  openScreen,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {getArrowAngleDeg} from './getArrowAngleDeg';
import {renderScreenAfter} from './renderScreenAfter';

const CHARGE_WARNING = 'Charges may still be live';

const setUpTargetToTheEast = ({phone, services}: AppHarness) => {
  phone.setPosition(LAUNCH_SITE);
  services.store.dispatch(enteredTargetChanged(getPositionFromSite(500, 90)));
};

const setUpWithoutCompass = (harness: AppHarness) => {
  setUpTargetToTheEast(harness);
  harness.phone.magneticHeadingDeg.setValue(null);
};

const setUpAtRocket = async (harness: AppHarness) => {
  const {rocket} = await setUpLanded(harness);
  walkTo(harness, rocket.getPosition(), 4);
};

describe('heading', () => {
  it('corrects the compass for declination', async () => {
    await renderScreenAfter(setUpTargetToTheEast, 'Pointer');
    expect(getArrowAngleDeg()).toBeCloseTo(
      90 - getDeclinationDeg(LAUNCH_SITE, Date.now()),
      0,
    );
  });

  it('turns the short way across north', async () => {
    const {harness} = await renderScreenAfter(setUpTargetToTheEast, 'Pointer');
    const startDeg = getArrowAngleDeg();
    act(() => harness.phone.magneticHeadingDeg.setValue(330));
    await harness.advanceTime(60);
    expect(getArrowAngleDeg()).toBeGreaterThan(startDeg);
    expect(getArrowAngleDeg()).toBeLessThan(startDeg + 30);
  });

  it('shows the bearing as text without a compass', async () => {
    await renderScreenAfter(setUpWithoutCompass, 'Pointer');
    expect(screen.getByText('Head east')).toBeOnTheScreen();
    expect(screen.getAllByText('090° E')).toHaveLength(2);
    expect(getArrowAngleDeg).toThrow('pointer-arrow');
  });

  it('steers by the walking direction without a compass', async () => {
    const {harness} = await renderScreenAfter(setUpWithoutCompass, 'Pointer');
    act(() =>
      harness.phone.setPosition({
        ...LAUNCH_SITE,
        courseDeg: 130,
        speedMps: 1.3,
      }),
    );
    await harness.advanceTime(200);
    await harness.advanceTime(300);
    expect(screen.getByText('Turn 40° left')).toBeOnTheScreen();
    expect(getArrowAngleDeg()).toBeCloseTo(-40, 0);
  });
});

describe('phone position', () => {
  it('shows tracker-only data when location is denied', async () => {
    await renderScreenAfter(async harness => {
      await denyLocation(harness);
      await setUpOnPad(harness);
    }, 'Pointer');
    expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();
    expect(screen.getByText(/^35\.347\d+, -117\.807\d+$/)).toBeOnTheScreen();
    expect(screen.queryByText(/^From /)).toBeNull();
  });

  it('measures from the ground station, and says so, while the phone has no fix', async () => {
    await renderScreenAfter(async harness => {
      await setUpOnPad(harness, {position: getPositionFromSite(2000, 0)});
      harness.phone.position.setValue(null);
      await harness.advanceTime(16_000);
    }, 'Pointer');
    expect(screen.getByText('2.00 km')).toBeOnTheScreen();
    expect(
      screen.getByText('From the ground station to the rocket'),
    ).toBeOnTheScreen();
  });

  it('never mixes an ellipsoid height into the elevation', async () => {
    await renderScreenAfter(async harness => {
      await setUpOnPad(harness, {position: getPositionFromSite(400, 0)});
      harness.phone.setPosition({
        ...LAUNCH_SITE,
        altitude: {valueM: 530, datum: 'ellipsoid'},
      });
    }, 'Pointer');
    expect(screen.getByLabelText(/^Elevation, −?[01]°$/)).toBeOnTheScreen();
  });
});

describe('sensors', () => {
  const getWatcherCounts = ({phone}: AppHarness) => [
    phone.position.watcherCount,
    phone.magneticHeadingDeg.watcherCount,
  ];

  it('releases location and the compass behind another screen', async () => {
    const {harness} = await renderScreenAfter(setUpTargetToTheEast, 'Pointer');
    expect(getWatcherCounts(harness)).toEqual([1, 1]);
    await openScreen('Settings');
    expect(getWatcherCounts(harness)).toEqual([0, 0]);
  });

  it('releases them in the background and resumes them on return', async () => {
    const {harness} = await renderScreenAfter(setUpTargetToTheEast, 'Pointer');
    act(() => harness.phone.isForeground.setValue(false));
    await harness.advanceTime(200);
    expect(getWatcherCounts(harness)).toEqual([0, 0]);
    act(() => harness.phone.isForeground.setValue(true));
    await harness.advanceTime(200);
    expect(getWatcherCounts(harness)).toEqual([1, 1]);
  });
});

describe('the last hundred meters', () => {
  it('replaces the arrow with the near state and the signal trend', async () => {
    await renderScreenAfter(setUpAtRocket, 'Pointer');
    await pressControl('Got it');
    expect(screen.getByText('The rocket is near')).toBeOnTheScreen();
    expect(screen.getByText('Radio signal')).toBeOnTheScreen();
    expect(getArrowAngleDeg).toThrow('pointer-arrow');
  });

  it('warns of live charges on the approach, and only once', async () => {
    const {harness, rocket} = await renderScreenAfter(setUpLanded, 'Pointer');
    const walkAndWait = async (distanceM: number) => {
      act(() => walkTo(harness, rocket.getPosition(), distanceM));
      await harness.advanceTime(500);
    };
    expect(screen.queryByText(CHARGE_WARNING)).toBeNull();

    await walkAndWait(80);
    expect(screen.getByText(CHARGE_WARNING)).toBeOnTheScreen();

    await pressControl('Got it');
    await walkAndWait(200);
    await walkAndWait(40);
    expect(screen.queryByText(CHARGE_WARNING)).toBeNull();
  });

  it('clears the home card after Mark as recovered is confirmed', async () => {
    await renderScreenAfter(setUpAtRocket, 'Pointer');
    await pressControl('Got it');
    await pressControl('Mark as recovered');
    expect(screen.getByText('Found Nose cone?')).toBeOnTheScreen();

    await pressControl('Mark as recovered');
    expect(screen.getByText('My devices')).toBeOnTheScreen();
    expect(screen.queryByText('Find it')).toBeNull();
  });
});

test('after the link is lost at 150 m and the app is killed and reopened, the pointer leads to the rocket', async () => {
  const harness = createRenderHarness();
  await harness.launchApp();
  const {rocket, station} = await setUpLostInAir(harness);
  station.powerOff();
  await harness.launchApp();
  harness.phone.setPosition(LAUNCH_SITE);
  await renderApp(harness);
  await pressControl('Find it: Nose cone · last seen in the air');
  await harness.advanceTime(300);

  const readMeters = (text: unknown) =>
    parseFloat(String(text).replace(/^\D+/, ''));
  const distanceM = readMeters(
    screen.getAllByText(/^\d+ m$/)[0].props.children,
  );
  const radiusM = readMeters(
    screen.getByLabelText(/^Search radius/).props['aria-label'],
  );
  const walkingBearingDeg =
    getArrowAngleDeg() + getDeclinationDeg(LAUNCH_SITE, Date.now());
  const arrival = getDestination(LAUNCH_SITE, distanceM, walkingBearingDeg);
  expect(getDistanceM(arrival, rocket.getPosition())).toBeLessThan(radiusM);

  act(() => harness.phone.setPosition(arrival));
  await harness.advanceTime(500);
  await pressControl('Got it');
  expect(
    screen.getByText('You are at the predicted landing'),
  ).toBeOnTheScreen();
});
