import {getComparisonLabel} from './getComparisonLabel';

const FLIGHTS = [
  {name: 'primary', deviceName: 'Blue Raven'},
  {name: 'backup', deviceName: 'Blue Raven'},
  {name: 'Flight 1', deviceName: 'Nose cone'},
];

test('a flight name is added only where device names are equal', () => {
  expect(FLIGHTS.map(flight => getComparisonLabel(flight, FLIGHTS))).toEqual([
    'primary · Blue Raven',
    'backup · Blue Raven',
    'Nose cone',
  ]);
});
