import {FRAME_TYPES, readFrame} from '../../protocol/frame';
import {phoneMessageCodec} from '../../protocol/phoneMessageCodec';
import {
  CommandInterruptedError,
  CommandTimeoutError,
  DisconnectedError,
} from './commandErrors';
import {ACK_TIMEOUT_MS, CommandQueue} from './CommandQueue';
import {FrameWriter} from './FrameWriter';

const WRITE_DURATION_MS = 60;
const READ = {type: 'readConfig', section: 'deployment', sequence: 1};
const ARMING = {type: 'setArmed', serial: 1042, channelIndexes: [1]};
const ARM = {...ARMING, isArmed: true, sequence: 2};
const DISARM = {...ARMING, isArmed: false, sequence: 3};

const createAck = (
  sequence,
  status = 'ok',
  frameType = FRAME_TYPES.arming,
) => ({
  type: 'ack',
  sequence,
  frameType,
  status,
});

const createQueue = () => {
  const writtenMessages = [];
  const writer = new FrameWriter({
    mtu: 185,
    write: bytes => {
      writtenMessages.push(
        phoneMessageCodec.decodeMessage(readFrame(bytes, 0)),
      );
      return new Promise(resolve => setTimeout(resolve, WRITE_DURATION_MS));
    },
  });
  const queue = new CommandQueue(writer);
  /** Resolves with the reply or the error. */
  const sendCommand = message =>
    queue.sendCommand(() => message).catch(error => error);
  return {queue, writer, writtenMessages, sendCommand};
};

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

test('retries three times with an unchanged sequence number', async () => {
  const {sendCommand, writtenMessages} = createQueue();

  sendCommand(ARM);
  await jest.advanceTimersByTimeAsync(10 * ACK_TIMEOUT_MS);

  expect(writtenMessages).toEqual([ARM, ARM, ARM, ARM]);
});

test('fails after the last retry times out', async () => {
  const result = createQueue().sendCommand(ARM);

  await jest.advanceTimersByTimeAsync(4 * ACK_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(CommandTimeoutError);
});

test('keeps one command in flight', async () => {
  const {sendCommand, writtenMessages} = createQueue();

  sendCommand(READ);
  sendCommand(ARM);
  await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS - 1);

  expect(writtenMessages).toEqual([READ]);
});

test('a late ack does not confirm another command', async () => {
  const {queue, sendCommand} = createQueue();
  const result = sendCommand(DISARM);

  queue.handleMessage(createAck(ARM.sequence));
  await jest.advanceTimersByTimeAsync(4 * ACK_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(CommandTimeoutError);
});

test('a nack gives its reason and is not retried', async () => {
  const {queue, sendCommand, writtenMessages} = createQueue();
  const result = sendCommand(ARM);

  queue.handleMessage(createAck(ARM.sequence, 'recoveryMode'));
  await jest.advanceTimersByTimeAsync(4 * ACK_TIMEOUT_MS);

  expect((await result).message).toMatch(/recovery mode/);
  expect(writtenMessages).toEqual([ARM]);
});

test('Disarm interrupts the command in flight', async () => {
  const {sendCommand} = createQueue();
  const result = sendCommand(READ);

  sendCommand(DISARM);

  expect(await result).toBeInstanceOf(CommandInterruptedError);
});

test('Disarm cancels a queued Arm', async () => {
  const {queue, sendCommand, writtenMessages} = createQueue();
  sendCommand(READ);
  sendCommand(ARM);

  sendCommand(DISARM);
  await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);
  queue.handleMessage(createAck(DISARM.sequence));
  await jest.advanceTimersByTimeAsync(4 * ACK_TIMEOUT_MS);

  expect(writtenMessages).toEqual([READ, DISARM]);
});

test('Disarm cancels an Arm that waits behind a transfer frame', async () => {
  const {writer, sendCommand, writtenMessages} = createQueue();
  writer.writeFrame({
    getFrame: () => phoneMessageCodec.encodeMessage(READ),
    mode: 'withoutResponse',
  });
  sendCommand(ARM);

  sendCommand(DISARM);
  await jest.advanceTimersByTimeAsync(3 * WRITE_DURATION_MS);

  expect(writtenMessages).toEqual([READ, DISARM]);
});

test('closing rejects every command', async () => {
  const {queue, sendCommand} = createQueue();
  const results = [sendCommand(READ), sendCommand(ARM)];

  queue.close();

  expect(await Promise.all(results)).toEqual([
    expect.any(DisconnectedError),
    expect.any(DisconnectedError),
  ]);
});

test('each retry of setClock reads the clock again', async () => {
  const {queue, writtenMessages} = createQueue();

  queue.sendCommand(() => ({type: 'setClock', unixTimeMs: Date.now()}));
  await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS);

  expect(writtenMessages.map(({unixTimeMs}) => unixTimeMs)).toEqual([
    0,
    ACK_TIMEOUT_MS,
  ]);
});

test('any ack of its frame type answers setClock', async () => {
  const {queue, sendCommand} = createQueue();
  const result = sendCommand({type: 'setClock', unixTimeMs: 0});
  const ack = createAck(999, 'ok', FRAME_TYPES.setClock);

  queue.handleMessage(ack);

  expect(await result).toBe(ack);
});
