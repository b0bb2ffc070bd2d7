import {render, screen} from '@testing-library/react-native';
import noop from 'lodash/noop';
import {setUpDescent} from '../../dev/scenarios/recoverySetUp';
import {App} from '../../src/App';
import type {MapViewProps} from '../../src/components/map/MapViewProps';
import {TRACKS_DIRECTORY} from '../../src/services/tracking/trackPaths';
import {countRecords} from '../../src/formats/tracks/trackFile';
import {FakeMapView, isTiledMapMounted} from '../support/FakeMapView';
import {
  createRenderHarness,
  openScreen,
  pressControl,
} from '../support/renderApp';

const CRASH_TITLE = 'This screen stopped working';
const DESCENT_DURATION_MS = 12_000;

/** Opens the Map during a descent, with a map component that throws while `map.isBroken`. */
const openCrashingMap = async () => {
  const map = {isBroken: true};
  const CrashingMapView = (props: MapViewProps) => {
    if (map.isBroken) {
      throw new Error('MapView failed to render');
    }
    return <FakeMapView {...props} />;
  };
  const harness = createRenderHarness();
  harness.phone.isOnline.setValue(true);
  await harness.launchApp();
  await setUpDescent(harness, 1000);
  render(<App services={harness.services} MapView={CrashingMapView} />);
  await harness.advanceTime(0);
  await openScreen('Map');
  expect(screen.getByText(CRASH_TITLE)).toBeOnTheScreen();
  return {harness, map};
};

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(noop));
afterEach(() => jest.restoreAllMocks());

describe('a screen that throws', () => {
  it('leaves every packet being written to the track file', async () => {
    const {harness} = await openCrashingMap();
    const {storage} = harness.phone;
    const [path] = storage.listFilePaths(TRACKS_DIRECTORY);
    const countPackets = () => countRecords(storage.requireFile(path).length);
    const packetCount = countPackets();

    await harness.advanceTime(3000);

    expect(countPackets()).toBe(packetCount + 3);
  });

  it('leaves the voice reading out the descent', async () => {
    const {harness} = await openCrashingMap();
    harness.phone.speech.spokenTexts.length = 0;

    await harness.advanceTime(DESCENT_DURATION_MS);

    expect(harness.phone.speech.spokenTexts).toContainEqual(
      expect.stringContaining('Descending at'),
    );
  });

  it('renders again after Try again', async () => {
    const {map} = await openCrashingMap();
    map.isBroken = false;

    await pressControl('Try again');

    expect(screen.queryByText(CRASH_TITLE)).toBeNull();
    expect(isTiledMapMounted()).toBe(true);
  });

  it('leads back to the previous screen', async () => {
    await openCrashingMap();

    await pressControl('Back');

    expect(screen.queryByText(CRASH_TITLE)).toBeNull();
    expect(screen.getByText('Field base')).toBeOnTheScreen();
  });
});
