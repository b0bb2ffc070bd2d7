import type {LinkConnection, WriteMode} from '../../platform/DeviceLink';
import {getPacketByteCount} from '../../protocol/gatt';

export interface FrameWrite {
  /** Called when the frame's turn comes. Returning null cancels the write. */
  getFrame: () => Uint8Array | null;
  mode: WriteMode;
  /** Goes ahead of every frame that has not started. */
  isUrgent?: boolean;
}

interface QueuedWrite extends FrameWrite {
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** Writes whole frames one after another, split to the link's packet size. */
export class FrameWriter {
  private readonly queue: QueuedWrite[] = [];
  private isWriting = false;

  constructor(private readonly link: LinkConnection) {}

  writeFrame(write: FrameWrite): Promise<void> {
    return new Promise((resolve, reject) => {
      const index = write.isUrgent ? 0 : this.queue.length;
      this.queue.splice(index, 0, {...write, resolve, reject});
      if (!this.isWriting) {
        void this.drainQueue();
      }
    });
  }

  private async drainQueue(): Promise<void> {
    this.isWriting = true;
    for (let write = this.queue.shift(); write; write = this.queue.shift()) {
      await this.writePackets(write).then(write.resolve, write.reject);
    }
    this.isWriting = false;
  }

  private async writePackets({getFrame, mode}: FrameWrite): Promise<void> {
    const frame = getFrame();
    if (frame === null) {
      return;
    }
    const packetByteCount = getPacketByteCount(this.link.mtu);
    for (let offset = 0; offset < frame.length; offset += packetByteCount) {
      await this.link.write(
        frame.slice(offset, offset + packetByteCount),
        mode,
      );
    }
  }
}
