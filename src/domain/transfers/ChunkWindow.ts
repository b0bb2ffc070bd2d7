/** How often a missing chunk or block is repeated before its transfer fails. */
export const MAX_REPEAT_COUNT = 3;

/** About 0.7 s of data at MTU 185, which covers a round trip and a slow file write. */
const WINDOW_CHUNK_COUNT = 32;
/** New chunks are requested in groups, so that requests stay rare. */
const MIN_REQUEST_CHUNK_COUNT = 8;

export interface ByteRange {
  offset: number;
  byteCount: number;
}

/**
 * The sliding window of a download. A device answers requests in order, so a
 * chunk that arrives shows that every chunk requested before it is missing.
 */
export class ChunkWindow {
  /** True once a chunk is missing that was already repeated MAX_REPEAT_COUNT times. */
  hasFailed = false;

  private nextNewOffset: number;
  /** In the order of their requests. */
  private inFlightOffsets: number[] = [];
  private readonly missingOffsets = new Set<number>();
  private readonly missCountByOffset = new Map<number, number>();
  private readonly chunksByOffset = new Map<number, Uint8Array>();

  /** `contiguousByteCount` is the length of the gapless prefix, and starts at the resume offset. */
  constructor(
    public contiguousByteCount: number,
    private readonly totalByteCount: number,
    private readonly chunkByteCount: number,
  ) {
    this.nextNewOffset = contiguousByteCount;
  }

  get isComplete(): boolean {
    return this.contiguousByteCount === this.totalByteCount;
  }

  /** Returns the ranges to request now, missing chunks first, and counts them as in flight. */
  takeRequests(): ByteRange[] {
    const offsets = [...this.missingOffsets];
    this.missingOffsets.clear();
    const getFreeCount = () =>
      WINDOW_CHUNK_COUNT - this.inFlightOffsets.length - offsets.length;
    if (getFreeCount() >= MIN_REQUEST_CHUNK_COUNT) {
      while (getFreeCount() > 0 && this.nextNewOffset < this.totalByteCount) {
        offsets.push(this.nextNewOffset);
        this.nextNewOffset += this.chunkByteCount;
      }
    }
    this.inFlightOffsets.push(...offsets);
    return this.mergeIntoRanges(offsets);
  }

  /** Returns the chunks that now extend the gapless prefix. A duplicate or unrequested chunk is ignored. */
  acceptChunk(offset: number, bytes: Uint8Array): Uint8Array[] {
    const index = this.inFlightOffsets.indexOf(offset);
    if (index === -1 || bytes.length !== this.getChunkByteCount(offset)) {
      return [];
    }
    this.markMissing(this.inFlightOffsets.splice(0, index));
    this.inFlightOffsets.shift();
    this.missCountByOffset.delete(offset);
    this.chunksByOffset.set(offset, bytes);
    return this.takeContiguousChunks();
  }

  handleTimeout(): void {
    this.markMissing(this.inFlightOffsets.splice(0));
  }

  private markMissing(offsets: number[]): void {
    for (const offset of offsets) {
      const missCount = (this.missCountByOffset.get(offset) ?? 0) + 1;
      this.missCountByOffset.set(offset, missCount);
      this.missingOffsets.add(offset);
      this.hasFailed ||= missCount > MAX_REPEAT_COUNT;
    }
  }

  private takeContiguousChunks(): Uint8Array[] {
    const chunks: Uint8Array[] = [];
    let chunk = this.chunksByOffset.get(this.contiguousByteCount);
    while (chunk !== undefined) {
      chunks.push(chunk);
      this.chunksByOffset.delete(this.contiguousByteCount);
      this.contiguousByteCount += chunk.length;
      chunk = this.chunksByOffset.get(this.contiguousByteCount);
    }
    return chunks;
  }

  private getChunkByteCount(offset: number): number {
    return Math.min(this.chunkByteCount, this.totalByteCount - offset);
  }

  private mergeIntoRanges(offsets: number[]): ByteRange[] {
    const ranges: ByteRange[] = [];
    for (const offset of offsets) {
      const byteCount = this.getChunkByteCount(offset);
      const lastRange = ranges[ranges.length - 1];
      if (lastRange && lastRange.offset + lastRange.byteCount === offset) {
        lastRange.byteCount += byteCount;
      } else {
        ranges.push({offset, byteCount});
      }
    }
    return ranges;
  }
}
