/** Random access to the content of a file. */
export interface ByteSource {
  byteCount: number;
  /** Returns fewer than `byteCount` bytes at the end of the content. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

export const createMemorySource = (bytes: Uint8Array): ByteSource => ({
  byteCount: bytes.length,
  readBytes: (offset, byteCount) =>
    Promise.resolve(bytes.subarray(offset, offset + byteCount)),
});
