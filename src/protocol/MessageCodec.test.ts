import fc from 'fast-check';
import {concatBytes} from '../utils/binary/concatBytes';
import {deviceMessageCodec} from './deviceMessageCodec';
import {FRAME_TYPES, readFrame} from './frame';
import {phoneMessageCodec} from './phoneMessageCodec';

const LATITUDE_OFFSET = 16;

const PACKET_MESSAGE = {
  type: 'trackerPacket',
  packet: {
    trackerSerial: 2210,
    sequence: 1,
    transmitIntervalMs: 1000,
    fixTimeMs: null,
    lat: -33.8688197,
    lon: 151.2092955,
    altitudeM: 12.5,
    verticalSpeedMps: -1200.5,
    horizontalSpeedMps: 0,
    fix: '3d',
    satelliteCount: 9,
    batteryV: 3.9,
    isRelayed: false,
    isSimulated: false,
    radio: null,
  },
};

const getPacketFrame = () =>
  readFrame(deviceMessageCodec.encodeMessage(PACKET_MESSAGE), 0);

test('ignores trailing payload bytes', () => {
  const {type, payload} = getPacketFrame();
  const extendedPayload = concatBytes([payload, Uint8Array.of(1, 2, 3)]);

  expect(
    deviceMessageCodec.decodeMessage({type, payload: extendedPayload}),
  ).toEqual(PACKET_MESSAGE);
});

test('drops a truncated payload', () => {
  const {type, payload} = getPacketFrame();

  expect(
    deviceMessageCodec.decodeMessage({type, payload: payload.subarray(0, -1)}),
  ).toBeNull();
});

test('drops a payload with a latitude of 91 degrees', () => {
  const {type, payload} = getPacketFrame();
  new DataView(payload.buffer, payload.byteOffset).setInt32(
    LATITUDE_OFFSET,
    91e7,
    true,
  );

  expect(deviceMessageCodec.decodeMessage({type, payload})).toBeNull();
});

test('refuses to encode a non-finite value', () => {
  const packet = {...PACKET_MESSAGE.packet, altitudeM: NaN};

  expect(() =>
    deviceMessageCodec.encodeMessage({type: 'trackerPacket', packet}),
  ).toThrow(RangeError);
});

test('refuses to encode a channel outside its plan', () => {
  expect(() =>
    phoneMessageCodec.encodeMessage({
      type: 'writeConfig',
      sequence: 1,
      section: 'radioChannel',
      value: {plan: 'original', channel: 57},
    }),
  ).toThrow('Plan original has no channel 57');
});

test.each([
  ['device', deviceMessageCodec],
  ['phone', phoneMessageCodec],
])('never throws on an arbitrary %s payload', (_sender, codec) => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(FRAME_TYPES)),
      fc.array(fc.oneof(fc.nat(3), fc.nat(255)), {maxLength: 80, size: 'max'}),
      (type, bytes) => {
        const frame = {type, payload: Uint8Array.from(bytes)};

        expect(() => codec.decodeMessage(frame)).not.toThrow();
      },
    ),
    {seed: 2210, numRuns: 2000},
  );
});
