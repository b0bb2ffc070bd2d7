import {mergeScanResults} from './nearbyDevice';

const createResult = (bluetoothId, rssiDbm, savedDeviceId = null) => ({
  bluetoothId,
  rssiDbm,
  savedDeviceId,
});

const getIds = results => results.map(({bluetoothId}) => bluetoothId);

test('lists saved devices first, then by signal', () => {
  const results = [
    createResult('far', -90),
    createResult('near', -40),
    createResult('saved', -95, 'tracker-1'),
  ];

  expect(getIds(mergeScanResults([], results))).toEqual([
    'saved',
    'near',
    'far',
  ]);
});

test('keeps the order of listed rows when signals change', () => {
  const listed = [createResult('a', -40), createResult('b', -90)];
  const current = [createResult('b', -30), createResult('a', -80)];

  expect(getIds(mergeScanResults(listed, current))).toEqual(['a', 'b']);
});

test('appends a late device below the listed rows', () => {
  const listed = [createResult('a', -80)];
  const current = [createResult('late', -30), ...listed];

  expect(getIds(mergeScanResults(listed, current))).toEqual(['a', 'late']);
});
