import {unixTimeMsCodec} from '../formats/fieldCodecs';
import {trackerPacketCodec} from '../formats/trackerPacketCodec';
import {
  byteString,
  constant,
  enumeration,
  list,
  struct,
} from '../utils/binary/compositeCodecs';
import {uint8, uint16, uint32, zeroAsNull} from '../utils/binary/numberCodecs';
import {FRAME_TYPES} from './frame';
import {MessageCodec} from './MessageCodec';
import {ACK_STATUSES, type DeviceMessage} from './messages';
import {liveSampleCodec} from './payloads/liveSampleCodec';
import {configReplyCodec} from './payloads/sectionCodecs';

/** Payload bytes of a flight chunk that precede its data. */
export const FLIGHT_CHUNK_HEADER_BYTE_COUNT = 8;

export const deviceMessageCodec = new MessageCodec<DeviceMessage>({
  liveSample: {
    frameType: FRAME_TYPES.liveSample,
    codec: struct({type: constant('liveSample'), sample: liveSampleCodec}),
  },
  trackerPacket: {
    frameType: FRAME_TYPES.trackerPacket,
    codec: struct({
      type: constant('trackerPacket'),
      packet: trackerPacketCodec,
    }),
  },
  config: {frameType: FRAME_TYPES.configRead, codec: configReplyCodec},
  flightList: {
    frameType: FRAME_TYPES.flightList,
    codec: struct({
      type: constant('flightList'),
      sequence: uint16,
      totalCount: uint16,
      flights: list(
        struct({
          flightId: uint16,
          startedAt: zeroAsNull(unixTimeMsCodec),
          byteCount: uint32,
          crc32: uint32,
        }),
      ),
    }),
  },
  flightChunk: {
    frameType: FRAME_TYPES.flightChunk,
    codec: struct({
      type: constant('flightChunk'),
      flightId: uint16,
      offset: uint32,
      bytes: byteString(uint16),
    }),
  },
  firmwareProgress: {
    frameType: FRAME_TYPES.firmwareBlock,
    codec: struct({
      type: constant('firmwareProgress'),
      sequence: uint16,
      receivedByteCount: uint32,
    }),
  },
  ack: {
    frameType: FRAME_TYPES.ack,
    codec: struct({
      type: constant('ack'),
      sequence: uint16,
      frameType: uint8,
      status: enumeration(ACK_STATUSES),
    }),
  },
});
