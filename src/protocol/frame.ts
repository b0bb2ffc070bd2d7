import computeCrc16 from 'crc/calculators/crc16ccitt';
import {createCursor} from '../utils/binary/Codec';
import {uint8, uint16} from '../utils/binary/numberCodecs';

export const FRAME_TYPES = {
  liveSample: 0x01,
  trackerPacket: 0x02,
  configRead: 0x03,
  configWrite: 0x04,
  arming: 0x05,
  flightList: 0x06,
  flightChunk: 0x07,
  firmwareBlock: 0x08,
  setClock: 0x09,
  ack: 0x0a,
} as const;

export const MAX_PAYLOAD_LENGTH = 512;
const HEADER_BYTE_COUNT = 3;
const CRC_BYTE_COUNT = 2;
export const FRAME_OVERHEAD_BYTE_COUNT = HEADER_BYTE_COUNT + CRC_BYTE_COUNT;

export interface Frame {
  type: number;
  payload: Uint8Array;
}

export const encodeFrame = ({type, payload}: Frame): Uint8Array => {
  const bytes = new Uint8Array(payload.length + FRAME_OVERHEAD_BYTE_COUNT);
  const cursor = createCursor(bytes);
  uint8.write(cursor, type);
  uint16.write(cursor, payload.length);
  bytes.set(payload, cursor.offset);
  cursor.offset += payload.length;
  uint16.write(cursor, computeCrc16(bytes.subarray(0, cursor.offset)));
  return bytes;
};

/** Reads the frame that starts at `offset`. The payload is a view into `bytes`. */
export const readFrame = (
  bytes: Uint8Array,
  offset: number,
): Frame | 'incomplete' | 'invalid' => {
  const type = bytes[offset] ?? 0;
  if (type < FRAME_TYPES.liveSample || type > FRAME_TYPES.ack) {
    return 'invalid';
  }
  if (offset + HEADER_BYTE_COUNT > bytes.length) {
    return 'incomplete';
  }
  const cursor = createCursor(bytes, offset + 1);
  const payloadLength = uint16.read(cursor);
  if (payloadLength > MAX_PAYLOAD_LENGTH) {
    return 'invalid';
  }
  const payloadEnd = cursor.offset + payloadLength;
  if (payloadEnd + CRC_BYTE_COUNT > bytes.length) {
    return 'incomplete';
  }
  const payload = bytes.subarray(cursor.offset, payloadEnd);
  cursor.offset = payloadEnd;
  const isCrcValid =
    uint16.read(cursor) === computeCrc16(bytes.subarray(offset, payloadEnd));
  return isCrcValid ? {type, payload} : 'invalid';
};
