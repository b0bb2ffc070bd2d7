import {StorageFullError} from '../../src/platform/FileStore';

interface MemoryFile {
  /** Has spare capacity, so that appends take constant time. */
  buffer: Uint8Array;
  byteCount: number;
}

/** The phone's files and key-value entries. They outlive an app process. */
export class MemoryStorage {
  readonly keyValues = new Map<string, string>();
  /** While true, a file write stores half of its bytes and fails, and a key-value write fails. */
  isFull = false;

  private readonly files = new Map<string, MemoryFile>();

  /** Returns the paths of all files at any depth below `directory`, or of all files. */
  listFilePaths(directory?: string): string[] {
    return [...this.files.keys()].filter(
      path => directory === undefined || path.startsWith(`${directory}/`),
    );
  }

  /** Returns a view of the stored bytes; changing it corrupts the file. */
  getFile(path: string): Uint8Array | null {
    const file = this.files.get(path);
    return file ? file.buffer.subarray(0, file.byteCount) : null;
  }

  requireFile(path: string): Uint8Array {
    const bytes = this.getFile(path);
    if (bytes === null) {
      throw new Error(`File ${path} does not exist`);
    }
    return bytes;
  }

  setFile(path: string, bytes: Uint8Array): void {
    this.files.delete(path);
    this.writeAt(path, 0, bytes);
  }

  writeAt(path: string, offset: number, bytes: Uint8Array): void {
    const file = this.files.get(path) ?? {
      buffer: new Uint8Array(0),
      byteCount: 0,
    };
    if (offset > file.byteCount) {
      throw new RangeError(
        `Offset ${offset} is past the end of ${path} (${file.byteCount} bytes)`,
      );
    }
    const storedBytes = this.isFull ? getFirstHalf(bytes) : bytes;
    const endOffset = offset + storedBytes.length;
    if (endOffset > file.buffer.length) {
      const buffer = new Uint8Array(Math.max(endOffset, 2 * file.byteCount));
      buffer.set(file.buffer);
      file.buffer = buffer;
    }
    file.buffer.set(storedBytes, offset);
    file.byteCount = Math.max(file.byteCount, endOffset);
    this.files.set(path, file);
    this.assertNotFull(path);
  }

  deletePath(path: string): void {
    [path, ...this.listFilePaths(path)].forEach(filePath =>
      this.files.delete(filePath),
    );
  }

  setKeyValue(key: string, value: string): void {
    this.assertNotFull(key);
    this.keyValues.set(key, value);
  }

  private assertNotFull(target: string): void {
    if (this.isFull) {
      throw new StorageFullError(`No space left to write ${target}`);
    }
  }
}

export const getFirstHalf = (bytes: Uint8Array): Uint8Array =>
  bytes.subarray(0, Math.floor(bytes.length / 2));
