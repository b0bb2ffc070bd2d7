import type {PhonePosition} from '../phonePosition';
import {chooseOrigin, getCurrentStationFix} from './origin';

const GPS_TIME_MS = Date.UTC(2026, 8, 12, 10);
const stationFix = {
  lat: 35.347,
  lon: -117.808,
  altitudeM: 630,
  fixTimeMs: GPS_TIME_MS,
};
const status = {batteryV: 4, gpsTimeMs: GPS_TIME_MS, fix: stationFix};
const phonePosition: PhonePosition = {
  lat: 35.35,
  lon: -117.8,
  accuracyM: 5,
  altitude: {valueM: 640, datum: 'seaLevel'},
  courseDeg: null,
  speedMps: null,
};
const ellipsoidPosition: PhonePosition = {
  ...phonePosition,
  altitude: {valueM: 598, datum: 'ellipsoid'},
};
const sources = {isLocationDenied: false, phonePosition, stationFix};

describe('getCurrentStationFix', () => {
  it('returns a fix taken at the current GPS time', () => {
    expect(getCurrentStationFix(status, 1000)).toBe(stationFix);
  });

  it.each([
    ['an old fix', {...status, gpsTimeMs: GPS_TIME_MS + 3_600_000}, 0],
    [
      'a fix from the future',
      {...status, gpsTimeMs: GPS_TIME_MS - 3_600_000},
      0,
    ],
    ['a fix without a GPS time to compare', {...status, gpsTimeMs: null}, 0],
    ['a fix in an old status', status, 20_000],
    ['a fix at 0, 0', {...status, fix: {...stationFix, lat: 0, lon: 0}}, 0],
  ])('rejects %s', (_name, rejectedStatus, statusAgeMs) => {
    expect(getCurrentStationFix(rejectedStatus, statusAgeMs)).toBeNull();
  });
});

describe('chooseOrigin', () => {
  it('prefers the phone', () => {
    expect(chooseOrigin(sources)).toMatchObject({
      kind: 'phone',
      lat: 35.35,
      altitudeM: 640,
    });
  });

  it('uses the ground station while the phone has no position', () => {
    expect(chooseOrigin({...sources, phonePosition: null})).toMatchObject({
      kind: 'groundStation',
      lat: 35.347,
    });
  });

  it('has no origin when location is denied', () => {
    expect(
      chooseOrigin({...sources, isLocationDenied: true, phonePosition: null}),
    ).toBeNull();
  });

  it('replaces an ellipsoid height with the ground station altitude', () => {
    expect(
      chooseOrigin({...sources, phonePosition: ellipsoidPosition}),
    ).toMatchObject({kind: 'phone', altitudeM: 630});
  });

  it('drops an ellipsoid height without a ground station', () => {
    const origin = chooseOrigin({
      ...sources,
      phonePosition: ellipsoidPosition,
      stationFix: null,
    });
    expect(origin?.altitudeM).toBeNull();
  });
});
