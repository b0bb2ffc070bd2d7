import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {MapMarker, MapViewProps} from '../../components/map/MapViewProps';
import {GoogleMapView, HasMapsApiKeyContext} from './GoogleMapView';

jest.mock('react-native-maps', () => {
  const {Component, createElement} = jest.requireActual('react');
  const {View} = jest.requireActual('react-native');
  const createView = (testID: string) => (props: object) =>
    createElement(View, {...props, testID});
  class MapView extends Component {
    getCamera = async () => ({center: {latitude: 60, longitude: 5}, zoom: 15});
    render = () => createView('map')(this.props);
  }
  return {
    __esModule: true,
    default: MapView,
    PROVIDER_GOOGLE: 'google',
    Marker: createView('marker'),
    Circle: createView('circle'),
    Polyline: createView('polyline'),
  };
});

const POSITION = {lat: 60, lon: 4};
/** Google's scale at zoom 15 and latitude 60°. */
const METERS_PER_POINT = 2.3887;
const TRACKER: MapMarker = {
  id: 'tracker',
  kind: 'tracker',
  position: POSITION,
  label: 'Nose cone',
  isStale: false,
};

const props: MapViewProps = {
  markers: [TRACKER],
  trail: [],
  predictedPath: [],
  region: {center: POSITION, metersPerPoint: METERS_PER_POINT},
  padding: {top: 20, bottom: 150},
  mapType: 'standard',
  units: 'metric',
  onRegionChange: jest.fn(),
  onTilesLoaded: jest.fn(),
  onTilesUnavailable: jest.fn(),
};

const createMap = (changes: Partial<MapViewProps> = {}, hasKey = true) => (
  <HasMapsApiKeyContext value={hasKey}>
    <GoogleMapView {...props} {...changes} />
  </HasMapsApiKeyContext>
);

const endCameraMove = (isGesture: boolean) =>
  act(async () =>
    fireEvent(
      screen.getByTestId('map'),
      'regionChangeComplete',
      {},
      {isGesture},
    ),
  );

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('never mounts the map without an API key, and reports the tiles as unavailable', () => {
  render(createMap({}, false));

  expect(screen.queryByTestId('map')).toBeNull();
  expect(props.onTilesUnavailable).toHaveBeenCalledTimes(1);
});

test("shows the region at Google's zoom level", () => {
  render(createMap());

  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    camera: {center: {latitude: 60, longitude: 4}, zoom: expect.closeTo(15)},
  });
});

test('reports loaded tiles', () => {
  render(createMap());

  fireEvent(screen.getByTestId('map'), 'mapLoaded');

  expect(props.onTilesLoaded).toHaveBeenCalled();
});

test('reports the region after a gesture', async () => {
  render(createMap());

  await endCameraMove(true);

  expect(props.onRegionChange).toHaveBeenCalledWith({
    center: {lat: 60, lon: 5},
    metersPerPoint: expect.closeTo(METERS_PER_POINT),
  });
});

test('does not report a camera move that the screen requested', async () => {
  render(createMap());

  await endCameraMove(false);

  expect(props.onRegionChange).not.toHaveBeenCalled();
});

test('draws a prediction with its search circle and a dashed path', () => {
  render(
    createMap({
      markers: [{...TRACKER, kind: 'prediction', radiusM: 85}],
      predictedPath: [{lat: 60.01, lon: 4}, POSITION],
    }),
  );

  expect(screen.getByTestId('circle').props).toMatchObject({
    radius: 85,
    strokeColor: '#AE1C8B',
  });
  expect(screen.getByTestId('polyline').props.lineDashPattern).toHaveLength(2);
});

test('draws a stale marker in grey', () => {
  render(createMap({markers: [{...TRACKER, isStale: true}]}));

  expect(screen.getByText('Nose cone')).toHaveStyle({color: '#5B6470'});
});

test('rasterizes a marker again only when its appearance changes', () => {
  const isTracking = () => screen.getByTestId('marker').props.tracksViewChanges;
  render(createMap());
  act(() => jest.advanceTimersByTime(1000));

  screen.rerender(
    createMap({markers: [{...TRACKER, position: {lat: 61, lon: 4}}]}),
  );
  expect(isTracking()).toBe(false);

  screen.rerender(createMap({markers: [{...TRACKER, isStale: true}]}));
  expect(isTracking()).toBe(true);
});
