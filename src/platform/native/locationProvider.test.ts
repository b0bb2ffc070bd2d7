import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {locationProvider} from './locationProvider';

jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(() => 0),
  clearWatch: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const watchPosition = jest.mocked(Geolocation.watchPosition);
const listener = {onPosition: jest.fn(), onUnavailable: jest.fn()};
let stopWatching: () => void;

const emitPosition = (coords: object, ageMs = 0) =>
  watchPosition.mock.lastCall?.[0]({
    timestamp: Date.now() - ageMs,
    coords: {
      latitude: 35.3,
      longitude: -117.8,
      accuracy: 4,
      altitude: 600,
      altitudeAccuracy: 6,
      heading: 80,
      speed: 1.2,
      ...coords,
    },
  });

const emitError = () =>
  watchPosition.mock.lastCall?.[1]?.({code: 2, message: 'No provider'});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  stopWatching = locationProvider.watchPosition(listener);
});

test("overrides the library's 100 m filter, 10 s interval and low accuracy", () => {
  expect(watchPosition.mock.lastCall?.[2]).toMatchObject({
    distanceFilter: 0,
    interval: 1000,
    accuracy: {android: 'high', ios: 'best'},
  });
});

test("reports a position with the platform's altitude datum", () => {
  emitPosition({});

  expect(listener.onPosition).toHaveBeenCalledWith({
    lat: 35.3,
    lon: -117.8,
    accuracyM: 4,
    altitude: {valueM: 600, datum: isAndroid ? 'ellipsoid' : 'seaLevel'},
    courseDeg: 80,
    speedMps: 1.2,
  });
});

test('reports a missing altitude and course as null', () => {
  const missingValue = isAndroid ? 0 : -1;

  emitPosition({
    altitude: 0,
    altitudeAccuracy: missingValue,
    heading: missingValue,
  });

  expect(listener.onPosition).toHaveBeenCalledWith(
    expect.objectContaining({altitude: null, courseDeg: null}),
  );
});

test('drops an old cached position on iOS only', () => {
  emitPosition({}, 3_600_000);

  expect(listener.onPosition).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('reports an error as unavailable', () => {
  emitError();

  expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
});

test('restarts a failed watch on Android only', () => {
  emitError();
  jest.advanceTimersByTime(5000);

  expect(watchPosition).toHaveBeenCalledTimes(isAndroid ? 2 : 1);
});

test('does not restart after the watch has ended', () => {
  emitError();
  stopWatching();
  jest.advanceTimersByTime(5000);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

test('clears its watch id only once', () => {
  stopWatching();
  stopWatching();

  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
});
