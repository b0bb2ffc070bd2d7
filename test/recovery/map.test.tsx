import {act, fireEvent, screen} from '@testing-library/react-native';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {setUpDescent, setUpOnPad} from '../../dev/scenarios/recoverySetUp';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {
  getPositionFromSite,
  LAUNCH_PAD,
  LAUNCH_SITE,
} from '../../dev/simulator/launchSite';
import {enteredTargetChanged} from '../../src/core/recovery/recovery.slice';
import {getBearingDeg, getDistanceM} from '../../src/domain/geo';
import {TelemetryStrip} from '../../src/screens/Map/TelemetryStrip';
import {TILE_TIMEOUT_MS} from '../../src/screens/Map/useTileStatus';
import {
  getMapProps,
  isTiledMapMounted,
  reportTileFailure,
  reportTilesLoaded,
} from '../support/FakeMapView';
import {pressControl} from '../support/renderApp';
import {renderScreenAfter} from './renderScreenAfter';

const BANNER = 'Map tiles unavailable';

const renderOnlineMap = () =>
  renderScreenAfter(({phone}: AppHarness) => {
    phone.setPosition(LAUNCH_SITE);
    phone.isOnline.setValue(true);
  }, 'Map');

const getMarkerLabels = () => getMapProps().markers.map(({label}) => label);

const expectGridWithBanner = () => {
  expect(isTiledMapMounted()).toBe(false);
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(screen.getByLabelText('Map marker: You')).toBeOnTheScreen();
};

describe('fallback to the grid', () => {
  it('keeps the tiled map once its tiles have loaded', async () => {
    const {harness} = await renderOnlineMap();
    reportTilesLoaded();
    await harness.advanceTime(TILE_TIMEOUT_MS);
    expect(isTiledMapMounted()).toBe(true);
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  it('falls back when the map reports a failure, as without a key', async () => {
    await renderOnlineMap();
    reportTileFailure();
    expectGridWithBanner();
  });

  it('falls back when the tiles time out', async () => {
    const {harness} = await renderOnlineMap();
    await harness.advanceTime(TILE_TIMEOUT_MS);
    expectGridWithBanner();
  });

  it('falls back while offline, and returns with the network', async () => {
    const {harness} = await renderOnlineMap();
    act(() => harness.phone.isOnline.setValue(false));
    expectGridWithBanner();
    act(() => harness.phone.isOnline.setValue(true));
    expect(isTiledMapMounted()).toBe(true);
  });

  it('tries the tiles again on request', async () => {
    await renderOnlineMap();
    reportTileFailure();
    await pressControl('Retry map tiles');
    expect(isTiledMapMounted()).toBe(true);
  });

  it('shows the chosen grid without the banner', async () => {
    await renderOnlineMap();
    await pressControl('Map options');
    await pressControl('Show offline grid', 'menuitem');
    expect(isTiledMapMounted()).toBe(false);
    expect(screen.queryByText(BANNER)).toBeNull();
  });
});

describe('camera', () => {
  /** Fires one responder event per set of finger positions. */
  const moveFingers = (...steps: [number, number][][]) =>
    steps.forEach((fingers, index) => {
      const touches = fingers.map(([x, y]) => ({
        pageX: x,
        pageY: y,
        locationX: x,
        locationY: y,
      }));
      fireEvent(
        screen.getByLabelText('Grid map'),
        index === 0 ? 'responderGrant' : 'responderMove',
        {
          nativeEvent: {...touches[0], touches},
        },
      );
    });

  it('pans with one finger', async () => {
    await renderOnlineMap();
    moveFingers([[200, 300]], [[150, 300]], [[100, 300]]);
    const {center, metersPerPoint} = getMapProps().region;
    expect(getBearingDeg(LAUNCH_SITE, center)).toBeCloseTo(90, 0);
    expect(getDistanceM(LAUNCH_SITE, center)).toBeCloseTo(
      100 * metersPerPoint,
      0,
    );
  });

  it('does not render the telemetry strip during a pan', async () => {
    await renderOnlineMap();
    const {props} = screen.UNSAFE_getByType(TelemetryStrip);
    moveFingers([[200, 300]], [[150, 300]], [[100, 300]]);
    expect(screen.UNSAFE_getByType(TelemetryStrip).props).toBe(props);
  });

  it('zooms with a pinch', async () => {
    await renderOnlineMap();
    const {metersPerPoint} = getMapProps().region;
    moveFingers(
      [[100, 300]],
      [
        [100, 300],
        [200, 300],
      ],
      [
        [50, 300],
        [250, 300],
      ],
    );
    expect(getMapProps().region.metersPerPoint).toBeCloseTo(metersPerPoint / 2);
  });

  it('returns to the fitted region after a zoom', async () => {
    await renderOnlineMap();
    const {region} = getMapProps();
    await pressControl('Zoom out');
    expect(getMapProps().region.metersPerPoint).toBeCloseTo(
      region.metersPerPoint * 2,
    );
    await pressControl('Fit everything');
    expect(getMapProps().region).toEqual(region);
  });

  it('centers on the rocket without a gesture', async () => {
    await renderScreenAfter(setUpOnPad, 'Map');
    await pressControl('Zoom to the rocket');
    expect(getDistanceM(getMapProps().region.center, LAUNCH_PAD)).toBeLessThan(
      10,
    );
  });

  it('leaves a target at another launch site out of the fit', async () => {
    await renderScreenAfter(async harness => {
      await setUpOnPad(harness);
      harness.services.store.dispatch(
        enteredTargetChanged(getPositionFromSite(80_000, 0)),
      );
    }, 'Map');
    expect(getDistanceM(getMapProps().region.center, LAUNCH_PAD)).toBeLessThan(
      200,
    );
  });
});

describe('content', () => {
  const renderDescent = () =>
    renderScreenAfter(
      harness => setUpDescent(harness, 120, {}, SHORT_FLIGHT_OPTIONS),
      'Map',
    );

  it('draws the prediction apart from the fix, with its search circle', async () => {
    await renderDescent();
    const {markers, trail, predictedPath} = getMapProps();
    expect(markers.map(({kind}) => kind)).toEqual([
      'tracker',
      'prediction',
      'pad',
      'phone',
      'groundStation',
    ]);
    expect(markers[1].radiusM).toBeGreaterThan(0);
    expect(trail.length).toBeGreaterThan(5);
    expect(predictedPath).toHaveLength(2);
  });

  it('exports the track while the flight is live', async () => {
    const {harness} = await renderDescent();
    await pressControl('Map options');
    await pressControl('Export track as KML', 'menuitem');
    await harness.waitUntil(() => harness.phone.sharedFiles.length > 0);
    expect(harness.phone.sharedFiles[0].mimeType).toBe(
      'application/vnd.google-earth.kml+xml',
    );
  });

  it('neither plots nor measures from a ground station’s old position', async () => {
    await renderScreenAfter(async harness => {
      harness.simulation.addTracker();
      const station = harness.simulation.addGroundStation({
        position: getPositionFromSite(65_000, 0),
        fixAgeMs: 3_600_000,
      });
      await harness.connectDevice(station);
      await harness.advanceTime(5000);
    }, 'Map');
    expect(getMarkerLabels()).toEqual(['Tracker 2210']);
    expect(screen.queryByText(/^From /)).toBeNull();
  });

  it('shows each of the user’s trackers, and no other flyer’s', async () => {
    await renderScreenAfter(async harness => {
      const {station} = await setUpOnPad(harness);
      harness.simulation.addOtherFlyerTracker({
        serial: 5871,
        channel: station.channel,
      });
      await harness.connectDevice(
        harness.simulation.addTracker({name: 'Booster', serial: 2304}),
      );
      await harness.advanceTime(3000);
    }, 'Map');
    expect(getMarkerLabels()).toEqual([
      'Nose cone',
      'Booster',
      'You',
      'Field base',
    ]);
  });
});
