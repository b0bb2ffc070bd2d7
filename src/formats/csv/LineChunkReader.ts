import {UserFacingError} from '../../utils/errors';
import {decodeUtf8} from '../../utils/utf8';
import type {ByteSource} from '../ByteSource';

/** Small enough that decoding and parsing one chunk takes a few milliseconds on an interpreter. */
export const CHUNK_BYTE_COUNT = 64 * 1024;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

const findLastLineEnd = (bytes: Uint8Array): number => {
  const index = bytes.lastIndexOf(LINE_FEED);
  return index >= 0 ? index : bytes.lastIndexOf(CARRIAGE_RETURN);
};

/** Reads text in chunks of whole lines, so that no chunk ends inside a character. */
export class LineChunkReader {
  private offset = 0;

  constructor(private readonly source: ByteSource) {}

  get isAtEnd(): boolean {
    return this.offset >= this.source.byteCount;
  }

  get progressRatio(): number {
    return this.offset / this.source.byteCount;
  }

  /** Every line end in the result is `\n`. */
  async readChunk(): Promise<string> {
    const bytes = await this.source.readBytes(this.offset, CHUNK_BYTE_COUNT);
    const isLastChunk = this.offset + bytes.length >= this.source.byteCount;
    const byteCount = isLastChunk ? bytes.length : findLastLineEnd(bytes) + 1;
    if (byteCount === 0 && !isLastChunk) {
      throw new UserFacingError(
        'This file is not a flight log in CSV format: it has a line of over 64 KB.',
      );
    }
    this.offset += byteCount;
    return decodeUtf8(bytes.subarray(0, byteCount)).replace(/\r+\n|\r/g, '\n');
  }
}
