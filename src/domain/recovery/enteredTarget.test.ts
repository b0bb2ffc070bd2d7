import {parseEnteredTarget} from './enteredTarget';
import {formatSharedPosition} from './sharedPosition';

const POSITION = {lat: 35.3515, lon: -117.80265};

test.each([
  [135, 'metric'],
  [2400, 'metric'],
  [135, 'imperial'],
  [400, 'imperial'],
  [2400, 'imperial'],
] as const)(
  'a shared search radius of %d m is read from %s text',
  (searchRadiusM, units) => {
    const text = formatSharedPosition(
      {
        trackerName: 'Nose cone',
        description: 'predicted landing',
        position: POSITION,
        searchRadiusM,
        ageMs: 0,
      },
      0,
      units,
    );
    const {searchRadiusM: parsedRadiusM = 0} = parseEnteredTarget(text);
    expect(parsedRadiusM / searchRadiusM).toBeCloseTo(1, 1);
  },
);

test('plain coordinates have no search radius', () => {
  expect(parseEnteredTarget('35.3515, -117.80265')).toStrictEqual(POSITION);
});
