import once from 'lodash/once';
import {Platform} from 'react-native';
import Geolocation, {
  type GeoCoordinates,
  type GeoPosition,
} from 'react-native-geolocation-service';
import type {PhonePosition} from '../../domain/phonePosition';
import type {LocationProvider} from '../PlatformAdapters';
import {systemClock} from './systemClock';

const RESTART_DELAY_MS = 5000;
const MAX_POSITION_AGE_MS = 10_000;

const WATCH_OPTIONS = {
  accuracy: {android: 'high', ios: 'best'},
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  showLocationDialog: false,
  // GPS alone is enough when Google's network location is switched off.
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
} as const;

/** A missing course or speed is -1 on iOS and 0 on Android. A missing altitude is 0 on both. */
const toPhonePosition = (coords: GeoCoordinates): PhonePosition => {
  const {altitude, altitudeAccuracy, heading, speed} = coords;
  const isAndroid = Platform.OS === 'android';
  const hasCourse =
    heading !== null && (isAndroid ? heading > 0 : heading >= 0);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    altitude:
      altitude !== null && (altitudeAccuracy ?? 0) > 0
        ? {valueM: altitude, datum: isAndroid ? 'ellipsoid' : 'seaLevel'}
        : null,
    courseDeg: hasCourse ? heading : null,
    speedMps: speed !== null && speed >= 0 ? speed : null,
  };
};

/**
 * iOS starts a watch with a cached position of any age, and marks an invalid one with a
 * negative accuracy. Android's timestamps can be GPS time, which a manual clock differs from.
 */
const isCurrentPosition = ({coords, timestamp}: GeoPosition): boolean =>
  Platform.OS === 'android' ||
  (coords.accuracy >= 0 &&
    systemClock.getWallTimeMs() - timestamp <= MAX_POSITION_AGE_MS);

export const locationProvider: LocationProvider = {
  watchPosition: ({onPosition, onUnavailable}) => {
    let restartTimeout: ReturnType<typeof setTimeout> | undefined;

    const handlePosition = (position: GeoPosition): void => {
      if (isCurrentPosition(position)) {
        onPosition(toPhonePosition(position.coords));
      }
    };
    const handleError = (): void => {
      // An Android watch that starts while location services are off never delivers a position.
      if (Platform.OS === 'android') {
        clearTimeout(restartTimeout);
        restartTimeout = setTimeout(() => {
          Geolocation.clearWatch(watchId);
          watchId = startWatch();
        }, RESTART_DELAY_MS);
      }
      onUnavailable();
    };
    const startWatch = (): number =>
      Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);

    let watchId = startWatch();
    // The library reuses watch ids, so a second call could clear another caller's watch.
    return once(() => {
      clearTimeout(restartTimeout);
      Geolocation.clearWatch(watchId);
    });
  },
};
