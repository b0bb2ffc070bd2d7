import {ChunkWindow} from '../../domain/transfers/ChunkWindow';
import type {FlightListEntry} from '../../protocol/messages';
import {concatBytes} from '../../utils/binary/concatBytes';
import {UserFacingError} from '../../utils/errors';
import type {TransferSession} from './TransferSession';
import {getChunkByteCount} from './transferSizes';

const WRITE_BATCH_BYTE_COUNT = 16 * 1024;

interface ReceiveOptions {
  entry: FlightListEntry;
  startOffset: number;
  /** Called in order with gapless batches, the last of them also after a failure. */
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  onProgress: (byteCount: number) => void;
}

/** Receives a flight from `startOffset` to its end. */
export const receiveFlightBytes = async (
  session: TransferSession,
  {entry, startOffset, appendBytes, onProgress}: ReceiveOptions,
): Promise<void> => {
  const {flightId, byteCount} = entry;
  const chunkByteCount = getChunkByteCount(session.channel.mtu);
  const request = {type: 'requestChunks', flightId, chunkByteCount} as const;
  const chunkWindow = new ChunkWindow(startOffset, byteCount, chunkByteCount);
  const batch: Uint8Array[] = [];

  // An empty range clears what an earlier transfer left in the device's queue.
  await session.sendMessage({...request, offset: 0, byteCount: 0});
  try {
    while (!chunkWindow.isComplete) {
      if (chunkWindow.hasFailed) {
        throw new UserFacingError(
          'Part of the flight did not arrive. Move closer to the device and resume.',
        );
      }
      for (const range of chunkWindow.takeRequests()) {
        await session.sendMessage({...request, ...range});
      }
      const reply = await session.readReply();
      if (reply === null) {
        chunkWindow.handleTimeout();
      } else if (reply.type === 'flightChunk' && reply.flightId === flightId) {
        batch.push(...chunkWindow.acceptChunk(reply.offset, reply.bytes));
        onProgress(chunkWindow.contiguousByteCount);
      }
      if (batch.length * chunkByteCount >= WRITE_BATCH_BYTE_COUNT) {
        await appendBytes(concatBytes(batch.splice(0)));
      }
    }
  } finally {
    if (batch.length > 0) {
      await appendBytes(concatBytes(batch));
    }
  }
};
