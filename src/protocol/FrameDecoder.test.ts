import computeCrc16 from 'crc/calculators/crc16ccitt';
import fc from 'fast-check';
import {concatBytes} from '../utils/binary/concatBytes';
import {encodeUtf8} from '../utils/utf8';
import {encodeFrame, FRAME_TYPES, MAX_PAYLOAD_LENGTH} from './frame';
import {FrameDecoder, INCOMPLETE_FRAME_TIMEOUT_MS} from './FrameDecoder';

const PROPERTY_OPTIONS = {seed: 1042, numRuns: 200};
const ACK_FRAME = {type: FRAME_TYPES.ack, payload: Uint8Array.of(7, 0, 5, 0)};
const ACK_BYTES = encodeFrame(ACK_FRAME);
const LONG_FRAME_HEADER = Uint8Array.of(FRAME_TYPES.flightChunk, 0xff, 0x01);

const frameArbitrary = fc.record(
  {
    type: fc.constantFrom(...Object.values(FRAME_TYPES)),
    payload: fc.uint8Array({maxLength: MAX_PAYLOAD_LENGTH, size: 'max'}),
  },
  {noNullPrototype: true},
);
const fragmentLengthsArbitrary = fc.array(fc.integer({min: 1, max: 244}), {
  minLength: 1,
});

const createDecoder = () => {
  const frames = [];
  return {frames, decoder: new FrameDecoder(frame => frames.push(frame))};
};

const pushFragments = (decoder, bytes, fragmentLengths) => {
  for (let offset = 0, index = 0; offset < bytes.length; index++) {
    const length = fragmentLengths[index % fragmentLengths.length];
    decoder.pushBytes(bytes.slice(offset, offset + length));
    offset += length;
  }
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the checksum is CRC-16/CCITT-FALSE', () => {
  expect(computeCrc16(encodeUtf8('123456789'))).toBe(0x29b1);
});

test('recovers the same frames under any fragmentation', () => {
  fc.assert(
    fc.property(
      fc.array(frameArbitrary, {maxLength: 6}),
      fragmentLengthsArbitrary,
      (sentFrames, fragmentLengths) => {
        const {decoder, frames} = createDecoder();
        const bytes = concatBytes(sentFrames.map(encodeFrame));

        pushFragments(decoder, bytes, fragmentLengths);

        expect(frames).toEqual(sentFrames);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('delivers a frame that follows arbitrary bytes within the timeout', () => {
  const headerLikeByte = fc.oneof(fc.nat(10), fc.nat(255));
  fc.assert(
    fc.property(
      fc.array(headerLikeByte, {maxLength: 600, size: 'max'}),
      fragmentLengthsArbitrary,
      (noise, fragmentLengths) => {
        const {decoder, frames} = createDecoder();
        const bytes = concatBytes([Uint8Array.from(noise), ACK_BYTES]);

        pushFragments(decoder, bytes, fragmentLengths);
        jest.advanceTimersByTime(INCOMPLETE_FRAME_TIMEOUT_MS);

        expect(frames.at(-1)).toEqual(ACK_FRAME);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['an unknown type', Uint8Array.of(0x7f, 0x40)],
  ['a length over 512', Uint8Array.of(FRAME_TYPES.ack, 0xff, 0xff)],
  ['a bad CRC', Uint8Array.of(FRAME_TYPES.ack, 0, 0, 0xee, 0xee)],
])('skips %s and counts one error', (_name, badBytes) => {
  const {decoder, frames} = createDecoder();

  decoder.pushBytes(concatBytes([badBytes, ACK_BYTES]));

  expect({frames, errorCount: decoder.errorCount}).toEqual({
    frames: [ACK_FRAME],
    errorCount: 1,
  });
});

test('continuing traffic does not extend the time for which a truncated frame blocks', () => {
  const {decoder, frames} = createDecoder();
  decoder.pushBytes(LONG_FRAME_HEADER);

  for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
    decoder.pushBytes(ACK_BYTES);
    jest.advanceTimersByTime(INCOMPLETE_FRAME_TIMEOUT_MS / 5);
  }

  expect(frames).toHaveLength(5);
});

test('keeps a frame that takes longer than the timeout to arrive', () => {
  const {decoder, frames} = createDecoder();

  decoder.pushBytes(ACK_BYTES.slice(0, 4));
  jest.advanceTimersByTime(3 * INCOMPLETE_FRAME_TIMEOUT_MS);
  decoder.pushBytes(ACK_BYTES.slice(4));

  expect(frames).toEqual([ACK_FRAME]);
});

test('reset clears the timer', () => {
  const {decoder} = createDecoder();
  decoder.pushBytes(LONG_FRAME_HEADER);

  decoder.reset();

  expect(jest.getTimerCount()).toBe(0);
});
