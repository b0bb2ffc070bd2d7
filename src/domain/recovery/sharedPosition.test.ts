import {createGeoUri} from './mapLinks';
import {formatSharedPosition, type SharedPosition} from './sharedPosition';

const WALL_TIME_MS = new Date(2026, 8, 12, 10, 46).getTime();
const shared: SharedPosition = {
  trackerName: 'Nose cone',
  description: 'landed',
  position: {lat: 35.353712, lon: -117.800431},
  searchRadiusM: null,
  ageMs: 240_000,
};

describe('formatSharedPosition', () => {
  it('gives the coordinates, their age and time, and a link', () => {
    expect(
      formatSharedPosition(shared, WALL_TIME_MS, 'metric').split('\n'),
    ).toEqual([
      'Nose cone: landed',
      '35.35371, -117.80043',
      'Last fix 4 min ago (12 Sep 2026, 10:42)',
      'https://maps.google.com/?q=35.35371,-117.80043',
    ]);
  });

  it('gives the search radius of a prediction in the user’s units', () => {
    const text = formatSharedPosition(
      {...shared, searchRadiusM: 61},
      WALL_TIME_MS,
      'imperial',
    );
    expect(text).toContain('Search within 200 ft');
  });
});

describe('createGeoUri', () => {
  it('has the position in the path for iOS and in the query for Android', () => {
    expect(createGeoUri(shared.position)).toBe(
      'geo:35.35371,-117.80043?q=35.35371,-117.80043',
    );
  });
});
