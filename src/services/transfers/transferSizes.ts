import {FLIGHT_CHUNK_HEADER_BYTE_COUNT} from '../../protocol/deviceMessageCodec';
import {
  FRAME_OVERHEAD_BYTE_COUNT,
  MAX_PAYLOAD_LENGTH,
} from '../../protocol/frame';
import {getPacketByteCount} from '../../protocol/gatt';
import {FIRMWARE_BLOCK_HEADER_BYTE_COUNT} from '../../protocol/phoneMessageCodec';

const MAX_PACKETS_PER_FRAME = 4;

const getMaxFrameByteCount = (mtu: number): number =>
  Math.min(
    MAX_PACKETS_PER_FRAME * getPacketByteCount(mtu),
    MAX_PAYLOAD_LENGTH + FRAME_OVERHEAD_BYTE_COUNT,
  );

/** Data bytes per flight chunk. */
export const getChunkByteCount = (mtu: number): number =>
  getMaxFrameByteCount(mtu) -
  FRAME_OVERHEAD_BYTE_COUNT -
  FLIGHT_CHUNK_HEADER_BYTE_COUNT;

/** Data bytes per firmware block. The phone starts each frame in a new packet, so the frame fills whole packets. */
export const getBlockByteCount = (mtu: number): number => {
  const maxFrameByteCount = getMaxFrameByteCount(mtu);
  return (
    maxFrameByteCount -
    (maxFrameByteCount % getPacketByteCount(mtu)) -
    FRAME_OVERHEAD_BYTE_COUNT -
    FIRMWARE_BLOCK_HEADER_BYTE_COUNT
  );
};
