export interface TransferProgress {
  byteCount: number;
  /** Null until the transfer has run long enough to measure it. */
  bytesPerS: number | null;
}

export const estimateRemainingMs = (
  remainingByteCount: number,
  bytesPerS: number | null,
): number | null =>
  bytesPerS ? (remainingByteCount / bytesPerS) * 1000 : null;
