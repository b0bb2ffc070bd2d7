import {MAX_REPEAT_COUNT} from '../../domain/transfers/ChunkWindow';
import {CommandTimeoutError} from '../bluetooth/commandErrors';
import type {TransferSession} from './TransferSession';
import {getBlockByteCount} from './transferSizes';

const WINDOW_BLOCK_COUNT = 16;

interface SendOptions {
  image: Uint8Array;
  startOffset: number;
  onProgress: (confirmedByteCount: number) => void;
}

/**
 * Sends an image from `startOffset` until the device holds all of it. A device
 * discards every block behind a gap, so a gap rewinds to the confirmed offset.
 */
export const sendFirmwareBlocks = async (
  session: TransferSession,
  {image, startOffset, onProgress}: SendOptions,
): Promise<void> => {
  const blockByteCount = getBlockByteCount(session.channel.mtu);
  /** Holds the blocks sent since the latest rewind, so that one gap causes one rewind. */
  const endOffsetBySequence = new Map<number, number>();
  let confirmedOffset = startOffset;
  let nextOffset = startOffset;
  let repeatCount = 0;

  const sendNextBlock = async () => {
    const offset = nextOffset;
    const bytes = image.subarray(offset, offset + blockByteCount);
    nextOffset += bytes.length;
    const message = {type: 'firmwareBlock', offset, bytes} as const;
    endOffsetBySequence.set(await session.sendMessage(message), nextOffset);
  };

  const rewindWindow = () => {
    repeatCount += 1;
    if (repeatCount > MAX_REPEAT_COUNT) {
      throw new CommandTimeoutError();
    }
    nextOffset = confirmedOffset;
    endOffsetBySequence.clear();
  };

  const handleProgress = (sequence: number, receivedByteCount: number) => {
    if (
      receivedByteCount > confirmedOffset &&
      receivedByteCount <= image.length
    ) {
      confirmedOffset = receivedByteCount;
      nextOffset = Math.max(nextOffset, confirmedOffset);
      repeatCount = 0;
      onProgress(confirmedOffset);
    }
    if (receivedByteCount < (endOffsetBySequence.get(sequence) ?? 0)) {
      rewindWindow();
    }
    endOffsetBySequence.delete(sequence);
  };

  while (confirmedOffset < image.length) {
    const windowEnd = confirmedOffset + WINDOW_BLOCK_COUNT * blockByteCount;
    if (
      !session.hasUnreadReply &&
      nextOffset < Math.min(windowEnd, image.length)
    ) {
      await sendNextBlock();
      continue;
    }
    const reply = await session.readReply();
    if (reply === null) {
      rewindWindow();
    } else if (reply.type === 'firmwareProgress') {
      handleProgress(reply.sequence, reply.receivedByteCount);
    }
  }
};
