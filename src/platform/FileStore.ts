/** Root of files that are kept until the app deletes them. */
export const DOCUMENTS_DIRECTORY = 'documents';
/** Root of temporary files. The share sheet can read only from here. */
export const CACHE_DIRECTORY = 'cache';

/** Thrown by a write when the phone's storage is full. Part of the data can have been written. */
export class StorageFullError extends Error {}

/**
 * Paths are relative, use `/`, and start with DOCUMENTS_DIRECTORY or
 * CACHE_DIRECTORY. Writes create missing parent directories. No write is
 * atomic: an app kill can leave any prefix of it in the file.
 */
export interface FileStore {
  /** Returns the names of the directory's direct children; empty when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns fewer than `byteCount` bytes at the end of the file. Rejects when the file does not exist. */
  readBytes(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array>;
  /** Creates the file or replaces its content. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file when it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Overwrites or extends an existing file from `offset`, which is at most its size. */
  writeBytesAt(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Deletes a file, or a directory with its content. Resolves when nothing exists at `path`. */
  deletePath(path: string): Promise<void>;
}
