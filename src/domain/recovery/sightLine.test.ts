import {getDestination} from '../geo';
import type {Origin} from './origin';
import {getSightLine} from './sightLine';

const origin: Origin = {
  kind: 'phone',
  lat: 35.347,
  lon: -117.808,
  accuracyM: 5,
  altitudeM: 630,
};
const originWithoutAltitude = {...origin, altitudeM: null};
const kilometerEast = getDestination(origin, 1000, 90);

describe('getSightLine', () => {
  it('measures distance, bearing and elevation', () => {
    expect(
      getSightLine(origin, {...kilometerEast, altitudeM: 1630}),
    ).toMatchObject({
      distanceM: expect.closeTo(1000),
      bearingDeg: expect.closeTo(90),
      elevationDeg: expect.closeTo(45),
    });
  });

  it.each([
    [1000, 90],
    [630, 0],
    [600, -90],
  ])(
    'defines the elevation at zero distance and %d m as %d°',
    (altitudeM, expectedDeg) => {
      expect(getSightLine(origin, {...origin, altitudeM}).elevationDeg).toBe(
        expectedDeg,
      );
    },
  );

  it('uses the height above the pad when the origin has no sea-level altitude', () => {
    const target = {...kilometerEast, altitudeM: 5000, airborneHeightM: 1000};
    expect(
      getSightLine(originWithoutAltitude, target).elevationDeg,
    ).toBeCloseTo(45);
  });

  it('has no elevation when the altitudes share no datum', () => {
    const target = {...kilometerEast, altitudeM: 630};
    expect(getSightLine(originWithoutAltitude, target).elevationDeg).toBeNull();
  });

  it('measures the short way across the antimeridian', () => {
    const sightLine = getSightLine(
      {...origin, lat: 0, lon: 179.995},
      {lat: 0, lon: -179.995},
    );
    expect(sightLine).toMatchObject({
      distanceM: expect.closeTo(1112, 0),
      bearingDeg: expect.closeTo(90),
    });
  });
});
