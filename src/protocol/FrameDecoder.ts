import {concatBytes} from '../utils/binary/concatBytes';
import {type Frame, FRAME_OVERHEAD_BYTE_COUNT, readFrame} from './frame';

/** The longest time for which an incomplete frame blocks the frames behind it. */
export const INCOMPLETE_FRAME_TIMEOUT_MS = 500;

/** Reassembles frames from a byte stream, and skips forward to the next valid frame after an error. */
export class FrameDecoder {
  /** The number of runs of bytes that were skipped. */
  errorCount = 0;

  private buffer: Uint8Array = new Uint8Array(0);
  private isSkipping = false;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onFrame: (frame: Frame) => void) {}

  pushBytes(bytes: Uint8Array): void {
    this.buffer =
      this.buffer.length === 0 ? bytes : concatBytes([this.buffer, bytes]);
    this.emitCompleteFrames();
    const hasOnlyNewBytes = this.buffer.length <= bytes.length;
    if (hasOnlyNewBytes || this.timeout === undefined) {
      this.restartTimeout();
    }
  }

  /** Discards buffered bytes and clears the timer. */
  reset(): void {
    this.buffer = new Uint8Array(0);
    this.restartTimeout();
  }

  private emitCompleteFrames(): void {
    while (this.buffer.length > 0) {
      const result = readFrame(this.buffer, 0);
      if (result === 'incomplete') {
        return;
      }
      if (result === 'invalid') {
        this.skipBytes(1);
      } else {
        this.isSkipping = false;
        this.buffer = this.buffer.subarray(
          result.payload.length + FRAME_OVERHEAD_BYTE_COUNT,
        );
        this.onFrame(result);
      }
    }
  }

  private skipBytes(byteCount: number): void {
    if (!this.isSkipping) {
      this.errorCount += 1;
    }
    this.isSkipping = true;
    this.buffer = this.buffer.subarray(byteCount);
  }

  private restartTimeout(): void {
    clearTimeout(this.timeout);
    this.timeout =
      this.buffer.length === 0
        ? undefined
        : setTimeout(
            () => this.emitBlockedFrames(),
            INCOMPLETE_FRAME_TIMEOUT_MS,
          );
  }

  /** An incomplete frame with nothing valid behind it is kept, because it can be arriving slowly. */
  private emitBlockedFrames(): void {
    this.timeout = undefined;
    let offset = this.findValidFrameOffset();
    while (offset !== -1) {
      this.skipBytes(offset);
      this.emitCompleteFrames();
      offset = this.findValidFrameOffset();
    }
  }

  private findValidFrameOffset(): number {
    return this.buffer.findIndex(
      (_byte, offset) => typeof readFrame(this.buffer, offset) === 'object',
    );
  }
}
