import type {ByteSource} from '../../src/formats/ByteSource';

export const createMemorySource = (bytes: Uint8Array): ByteSource => ({
  byteCount: bytes.length,
  readBytes: (offset, byteCount) =>
    Promise.resolve(bytes.subarray(offset, offset + byteCount)),
});
