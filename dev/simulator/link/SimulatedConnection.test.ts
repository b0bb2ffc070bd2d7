import {SeededRandom} from '../SeededRandom';
import {DEFAULT_LINK_OPTIONS} from './LinkOptions';
import {SimulatedConnection} from './SimulatedConnection';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

const openConnection = (
  options = {},
  onWrite = (_bytes: Uint8Array) => undefined,
) => {
  const notifications = [];
  const connection = new SimulatedConnection(
    {...DEFAULT_LINK_OPTIONS, ...options},
    new SeededRandom(1),
    {
      onNotification: bytes =>
        notifications.push({atMs: Date.now(), bytes: [...bytes]}),
      onDisconnect: jest.fn(),
    },
    {onWrite, onClose: jest.fn()},
  );
  return {connection, notifications};
};

const measureWriteMs = async (connection, mode) => {
  const resolvedAtMs = connection
    .write(Uint8Array.of(1), mode)
    .then(() => Date.now());
  await jest.advanceTimersByTimeAsync(1000);
  return resolvedAtMs;
};

test('packs frames back to back, and splits them at the packet size', () => {
  const {connection, notifications} = openConnection({mtu: 23});
  connection.sendFrame(new Uint8Array(15));
  connection.sendFrame(new Uint8Array(15));
  jest.runAllTimers();
  expect(notifications.map(({bytes}) => bytes.length)).toEqual([20, 10]);
});

test('an endless stream fills exactly the link’s ceiling', () => {
  const {connection, notifications} = openConnection();
  connection.startStream(() => new Uint8Array(517));
  jest.advanceTimersByTime(3000);
  expect(notifications.flatMap(({bytes}) => bytes)).toHaveLength(100 * 4 * 182);
});

test('a reply arrives one event after the write', async () => {
  const {connection, notifications} = openConnection({}, bytes =>
    connection.sendFrame(bytes),
  );
  await measureWriteMs(connection, 'withoutResponse');
  expect(notifications).toEqual([{atMs: 60, bytes: [1]}]);
});

test('a write with response takes two intervals', async () => {
  expect(
    await measureWriteMs(openConnection().connection, 'withResponse'),
  ).toBe(60);
});

test.each([
  [7, 0],
  [8, 30],
])(
  'behind %i buffered packets, a write without response resolves after %i ms',
  async (bufferedCount, expectedMs) => {
    const {connection} = openConnection();
    for (let index = 0; index < bufferedCount; index++) {
      await connection.write(Uint8Array.of(0), 'withoutResponse');
    }
    expect(await measureWriteMs(connection, 'withoutResponse')).toBe(
      expectedMs,
    );
  },
);

test('a write longer than a packet is rejected', async () => {
  const {connection} = openConnection({mtu: 23});
  await expect(
    connection.write(new Uint8Array(21), 'withResponse'),
  ).rejects.toThrow('MTU 23');
});

test('a drop rejects the pending write', async () => {
  const {connection} = openConnection();
  const write = connection.write(Uint8Array.of(1), 'withResponse');
  connection.drop();
  await expect(write).rejects.toThrow('closed');
});

test('a stall ends in one burst', () => {
  const {connection, notifications} = openConnection();
  connection.stallNotifications(500);
  connection.sendFrame(new Uint8Array(1000));
  jest.runAllTimers();
  expect(notifications.map(({atMs}) => atMs)).toEqual(Array(6).fill(500));
});

test.each([
  ['dropProbability', []],
  ['duplicateProbability', [[0], [0]]],
])('%s applies to a notification', (name, expected) => {
  const {connection, notifications} = openConnection({[name]: 1});
  connection.sendFrame(Uint8Array.of(0));
  jest.runAllTimers();
  expect(notifications.map(({bytes}) => bytes)).toEqual(expected);
});

test('corruption flips one bit', () => {
  const {connection, notifications} = openConnection({corruptProbability: 1});
  connection.sendFrame(Uint8Array.of(0));
  jest.runAllTimers();
  expect([1, 2, 4, 8, 16, 32, 64, 128]).toContain(notifications[0].bytes[0]);
});
