import {getBatteryLevel} from './battery';

test.each([
  [3.7, null, 'sufficient'],
  [3.69, null, 'low'],
  [4.51, null, 'typeUnknown'],
  [7.4, 'twoCell', 'sufficient'],
  [7.39, 'twoCell', 'low'],
  [8.5, 'nineVolt', 'sufficient'],
  [8.49, 'nineVolt', 'low'],
  [4.1, 'twoCell', 'low'],
  [7, 'oneCell', 'typeUnknown'],
])('%f V with chosen type %s is %s', (batteryV, chosenType, expectedLevel) => {
  expect(getBatteryLevel(batteryV, chosenType)).toBe(expectedLevel);
});
