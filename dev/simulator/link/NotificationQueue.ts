import {concatBytes} from '../../../src/utils/binary/concatBytes';

/** Packs a device's outgoing frames back to back into notifications. */
export class NotificationQueue {
  private readonly frames: Uint8Array[] = [];
  private readonly streams = new Set<() => Uint8Array | null>();

  get isEmpty(): boolean {
    return this.frames.length === 0 && this.streams.size === 0;
  }

  addFrame(frame: Uint8Array): void {
    this.frames.push(frame);
  }

  /** `pullFrame` is called whenever no frame is queued, until it returns null. */
  addStream(pullFrame: () => Uint8Array | null): void {
    this.streams.add(pullFrame);
  }

  /** Returns an empty array when there is nothing to send. */
  takePacket(maxByteCount: number): Uint8Array {
    const parts: Uint8Array[] = [];
    let freeByteCount = maxByteCount;
    while (freeByteCount > 0) {
      const frame = this.frames.shift() ?? this.pullFrame();
      if (frame === null) {
        break;
      }
      if (frame.length > freeByteCount) {
        this.frames.unshift(frame.subarray(freeByteCount));
      }
      parts.push(frame.subarray(0, freeByteCount));
      freeByteCount -= frame.length;
    }
    return concatBytes(parts);
  }

  private pullFrame(): Uint8Array | null {
    for (const stream of this.streams) {
      const frame = stream();
      if (frame !== null) {
        return frame;
      }
      this.streams.delete(stream);
    }
    return null;
  }
}
