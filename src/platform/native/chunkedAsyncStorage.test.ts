import AsyncStorage from '@react-native-async-storage/async-storage';
import times from 'lodash/times';
import {chunkedAsyncStorage} from './chunkedAsyncStorage';

const mockRows = new Map<string, Buffer>();

// Android's implementation: rows are UTF-8, and a read must fit a 2 MB CursorWindow.
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn((key: string) => {
    const row = mockRows.get(key);
    return row && row.length > 2 * 1024 * 1024
      ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
      : Promise.resolve(row?.toString() ?? null);
  }),
  multiSet: jest.fn((entries: [string, string][]) => {
    entries.forEach(([key, value]) => mockRows.set(key, Buffer.from(value)));
    return Promise.resolve();
  }),
  multiRemove: jest.fn((keys: string[]) => {
    keys.forEach(key => mockRows.delete(key));
    return Promise.resolve();
  }),
}));

const KEY = 'downrange:flights';
const FLIGHT_METADATA_LENGTH = 1700;

const serializeFlights = (flightCount: number): string =>
  times(flightCount, index =>
    `flight ${index}`.padEnd(FLIGHT_METADATA_LENGTH),
  ).join();

/** Compares without printing megabytes on a failure. */
const isStored = async (expectedValue: string): Promise<boolean> =>
  (await chunkedAsyncStorage.getItem(KEY)) === expectedValue;

beforeEach(() => {
  mockRows.clear();
  jest.clearAllMocks();
});

test('5,000 flights in one row cannot be read back', async () => {
  await AsyncStorage.multiSet([[KEY, serializeFlights(5000)]]);

  await expect(AsyncStorage.getItem(KEY)).rejects.toThrow('CursorWindow');
});

test.each([
  ['5,000 flights', serializeFlights(5000)],
  ['three-byte characters', '火'.repeat(1_000_000)],
  ['surrogate pairs across chunk boundaries', `x${'🚀'.repeat(600_000)}`],
  ['an empty string', ''],
])('reads back %s', async (_description, value) => {
  await chunkedAsyncStorage.setItem(KEY, value);

  expect(await isStored(value)).toBe(true);
});

test('writes a value in one transaction', async () => {
  await chunkedAsyncStorage.setItem(KEY, serializeFlights(5000));

  expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
});

test('a shorter value replaces a longer one', async () => {
  await chunkedAsyncStorage.setItem(KEY, serializeFlights(5000));

  await chunkedAsyncStorage.setItem(KEY, serializeFlights(1));

  expect(await isStored(serializeFlights(1))).toBe(true);
});

test('a removed key reads as null', async () => {
  await chunkedAsyncStorage.setItem(KEY, serializeFlights(500));

  await chunkedAsyncStorage.removeItem(KEY);

  expect(await chunkedAsyncStorage.getItem(KEY)).toBeNull();
});
