/** Random access to the content of a file. */
export interface ByteSource {
  byteCount: number;
  /** Returns fewer than `byteCount` bytes at the end of the content. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}
