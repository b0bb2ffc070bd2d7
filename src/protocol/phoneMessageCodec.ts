import {channelPlanCodec, serialCodec} from '../formats/fieldCodecs';
import type {Codec} from '../utils/binary/Codec';
import {
  boolean,
  byteString,
  constant,
  struct,
  transform,
} from '../utils/binary/compositeCodecs';
import {
  bounded,
  int64,
  uint8,
  uint16,
  uint32,
} from '../utils/binary/numberCodecs';
import {FRAME_TYPES} from './frame';
import {MessageCodec} from './MessageCodec';
import {MAX_CHANNELS_PER_ACTIVITY_READ, type PhoneMessage} from './messages';
import {channelIndexesCodec} from './payloads/liveSampleCodec';
import {configWriteCodec, sectionIdCodec} from './payloads/sectionCodecs';

/** Payload bytes of a firmware block that precede its data. */
export const FIRMWARE_BLOCK_HEADER_BYTE_COUNT = 9;

const channelRangeCodec = struct({
  plan: channelPlanCodec,
  firstChannel: uint8,
  channelCount: bounded(uint8, {min: 1, max: MAX_CHANNELS_PER_ACTIVITY_READ}),
});

const configReadCodec: Codec<Extract<PhoneMessage, {type: 'readConfig'}>> = {
  read: cursor => {
    const header = {type: 'readConfig', sequence: uint16.read(cursor)} as const;
    const section = sectionIdCodec.read(cursor);
    return section === 'channelActivity'
      ? {...header, section, range: channelRangeCodec.read(cursor)}
      : {...header, section};
  },
  write: (cursor, message) => {
    uint16.write(cursor, message.sequence);
    sectionIdCodec.write(cursor, message.section);
    if (message.section === 'channelActivity') {
      channelRangeCodec.write(cursor, message.range);
    }
  },
};

/** The three firmware messages share a frame type; an operation byte tells them apart. */
const createOperationCodec = <const Type>(
  type: Type,
  operation: number,
): Codec<Type> =>
  transform(
    bounded(uint8, {min: operation, max: operation}),
    () => type,
    () => operation,
  );

export const phoneMessageCodec = new MessageCodec<PhoneMessage>({
  readConfig: {frameType: FRAME_TYPES.configRead, codec: configReadCodec},
  writeConfig: {frameType: FRAME_TYPES.configWrite, codec: configWriteCodec},
  setArmed: {
    frameType: FRAME_TYPES.arming,
    codec: struct({
      type: constant('setArmed'),
      sequence: uint16,
      serial: serialCodec,
      isArmed: boolean,
      channelIndexes: channelIndexesCodec,
    }),
  },
  listFlights: {
    frameType: FRAME_TYPES.flightList,
    codec: struct({
      type: constant('listFlights'),
      sequence: uint16,
      firstIndex: uint16,
    }),
  },
  requestChunks: {
    frameType: FRAME_TYPES.flightChunk,
    codec: struct({
      type: constant('requestChunks'),
      sequence: uint16,
      flightId: uint16,
      offset: uint32,
      byteCount: uint32,
      chunkByteCount: uint16,
    }),
  },
  firmwareBlock: {
    frameType: FRAME_TYPES.firmwareBlock,
    codec: struct({
      sequence: uint16,
      type: createOperationCodec('firmwareBlock', 1),
      offset: uint32,
      bytes: byteString(uint16),
    }),
  },
  beginFirmware: {
    frameType: FRAME_TYPES.firmwareBlock,
    codec: struct({
      sequence: uint16,
      type: createOperationCodec('beginFirmware', 0),
      byteCount: uint32,
      crc32: uint32,
    }),
  },
  verifyFirmware: {
    frameType: FRAME_TYPES.firmwareBlock,
    codec: struct({
      sequence: uint16,
      type: createOperationCodec('verifyFirmware', 2),
    }),
  },
  setClock: {
    frameType: FRAME_TYPES.setClock,
    codec: struct({type: constant('setClock'), unixTimeMs: int64}),
  },
});
