import {readFileSync} from 'node:fs';
import {deviceMessageCodec} from './deviceMessageCodec';
import {FRAME_TYPES, readFrame} from './frame';
import {phoneMessageCodec} from './phoneMessageCodec';

const CODECS = {phone: phoneMessageCodec, device: deviceMessageCodec};
const EXAMPLE_PATTERN = /```(phone|device)-frame\n([0-9a-f\s]+)(\{[^`]+)```/g;

const reviveBytes = (key, value) =>
  key === 'bytes' ? Uint8Array.from(value) : value;

const examples = [
  ...readFileSync('docs/protocol.md', 'utf8').matchAll(EXAMPLE_PATTERN),
].map(([, sender, hex, json]) => ({
  codec: CODECS[sender],
  bytes: Uint8Array.from(Buffer.from(hex.replace(/\s/g, ''), 'hex')),
  message: JSON.parse(json, reviveBytes),
}));

test('docs/protocol.md has an example of every frame type', () => {
  expect(new Set(examples.map(({bytes}) => bytes[0]))).toEqual(
    new Set(Object.values(FRAME_TYPES)),
  );
});

describe.each(examples)(
  'example %#: $message.type',
  ({codec, bytes, message}) => {
    test('decodes to the documented value', () => {
      expect(codec.decodeMessage(readFrame(bytes, 0))).toEqual(message);
    });

    test('encodes to the documented bytes', () => {
      expect(codec.encodeMessage(message)).toEqual(bytes);
    });
  },
);
