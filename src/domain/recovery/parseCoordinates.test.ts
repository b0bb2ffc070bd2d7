import fc from 'fast-check';
import {UserFacingError} from '../../utils/errors';
import {formatCoordinates} from '../format';
import {type GeoPoint, getDistanceM} from '../geo';
import {createGeoUri} from './mapLinks';
import {parseCoordinates} from './parseCoordinates';
import {formatSharedPosition} from './sharedPosition';

const EXPECTED_POINT = {lat: 35.35371, lon: -117.80043};
const PROPERTY_OPTIONS = {seed: 2210, numRuns: 300};

const arbitraryPoint = fc
  .record({
    lat: fc
      .integer({min: -9_000_000, max: 9_000_000})
      .map(value => value / 1e5),
    lon: fc
      .integer({min: -18_000_000, max: 18_000_000})
      .map(value => value / 1e5),
  })
  .filter(({lat, lon}) => lat !== 0 || lon !== 0);

const formatDms = (angleDeg: number, hemispheres: string): string => {
  const centiseconds = Math.round(Math.abs(angleDeg) * 360_000);
  const degrees = Math.floor(centiseconds / 360_000);
  const minutes = Math.floor(centiseconds / 6000) % 60;
  return `${degrees}°${minutes}'${(centiseconds % 6000) / 100}"${hemispheres[angleDeg < 0 ? 1 : 0]}`;
};

const getErrorM = (text: string, expected: GeoPoint): number =>
  getDistanceM(parseCoordinates(text), expected);

describe('parseCoordinates', () => {
  it.each([
    '35.35371, -117.80043',
    '  35.35371 -117.80043\n',
    '35.35371,−117.80043',
    '(+35.35371°; -117.80043°)',
    '35,35371 -117,80043',
    '35,35371, -117,80043',
    '35,35371;-117,80043',
    '35.35371° N, 117.80043° W',
    'n35.35371 w117.80043',
    '117.80043W 35.35371N',
    'Lat: 35.35371, Lon: -117.80043',
    'Latitude 35.35371\nLongitude -117.80043',
    'N35 21.223 W117 48.026',
    "35°21.223' -117°48.026'",
    `35°21'13.4"N 117°48'01.5"W`,
    '35º 21′ 13,4″ N, 117º 48′ 1,5″ W',
    '35°21’13.4”N 117°48’01.5”W',
    '35 21 13.4 -117 48 1.5',
    '35:21:13.4N 117:48:01.5W',
    'It came down here:\n35.35371, -117.80043\nby the fence',
    'geo:35.35371,-117.80043,630;u=10',
    'geo:0,0?q=35.35371,-117.80043(Rocket)',
    'https://www.google.com/maps/search/?api=1&query=35.35371%2C-117.80043',
    'https://www.google.com/maps/place/x/@35.1,-117.1,17z/data=!3m1!3d35.35371!4d-117.80043',
    'https://www.google.com/maps/@35.35371,-117.80043,15z',
    'https://maps.apple.com/?ll=35.35371,-117.80043&q=Dropped%20Pin',
    'https://www.openstreetmap.org/?mlat=35.35371&mlon=-117.80043#map=12/35.1/-117.1',
    'See https://maps.google.com/?q=35.35371,-117.80043.',
  ])('reads %j', text => {
    expect(getErrorM(text, EXPECTED_POINT)).toBeLessThan(2);
  });

  it('keeps the sign of an angle under one degree', () => {
    expect(parseCoordinates("-0°30' -0°15'")).toEqual({lat: -0.5, lon: -0.25});
  });

  it.each([
    ['', 'Enter a latitude and a longitude'],
    ['behind the barn', 'Enter a latitude and a longitude'],
    ['35.35371', 'Enter a latitude and a longitude'],
    ['35,117', 'Enter a latitude and a longitude'],
    ['48,1371,11,5754', 'Enter a latitude and a longitude'],
    ['35.3 N, 117.8', 'Enter a latitude and a longitude'],
    ['35.3, -117.8, 630', 'Enter a latitude and a longitude'],
    ['-117.80043, 35.35371', 'Latitude must be between'],
    ['35.3, 190', 'Longitude must be between'],
    [`35°61'00"N 117°48'00"W`, 'Minutes and seconds must be under 60'],
    ['35.3N -117.8W', 'either a minus sign or'],
    ['35.3N 17.8S', 'One value needs N or S'],
    ['0, 0', 'before it has a fix'],
    ['35.1, -117.1\n35.2, -117.2', 'several positions'],
    ['https://maps.app.goo.gl/Xy12', 'This link has no coordinates'],
    ['https://maps.google.com/?q=35.3,-1178.2', 'This link has no coordinates'],
  ])('refuses %j', (text, expectedMessage) => {
    expect(() => parseCoordinates(text)).toThrow(expectedMessage);
  });

  it.each<[string, (point: GeoPoint) => string]>([
    ['decimal degrees', formatCoordinates],
    ['decimal commas', point => formatCoordinates(point).replace(/\./g, ',')],
    [
      'degrees-minutes-seconds',
      ({lat, lon}) => `${formatDms(lat, 'NS')} ${formatDms(lon, 'EW')}`,
    ],
    ['the QR payload', createGeoUri],
  ])('reads any point from %s', (_name, formatPoint) => {
    fc.assert(
      fc.property(
        arbitraryPoint,
        point => getErrorM(formatPoint(point), point) < 1,
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('reads any shared position, whatever the name and with or without line breaks', () => {
    const arbitraryName = fc.oneof(
      fc.string(),
      fc.constantFrom('geo:1,2', '1.5, 2.5\n3.5, 4.5'),
    );
    fc.assert(
      fc.property(
        arbitraryPoint,
        arbitraryName,
        fc.constantFrom('\n', ' ', ''),
        (position, trackerName, lineBreak) => {
          const shared = {
            trackerName,
            position,
            description: 'landed',
            searchRadiusM: 40,
            ageMs: 0,
          };
          const text = formatSharedPosition(shared, 0, 'metric').replace(
            /\n/g,
            lineBreak,
          );
          return getErrorM(text, position) < 1;
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a valid point or a user-facing error for any text', () => {
    const arbitraryText = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.string({
        unit: fc.constantFrom(...`0123456789 .,-°'"NSEW\n`),
        maxLength: 30,
      }),
    );
    fc.assert(
      fc.property(arbitraryText, text => {
        try {
          const {lat, lon} = parseCoordinates(text);
          return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
        } catch (error) {
          return error instanceof UserFacingError;
        }
      }),
      {...PROPERTY_OPTIONS, numRuns: 3000},
    );
  });
});
