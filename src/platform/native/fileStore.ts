import {fromByteArray, toByteArray} from 'base64-js';
import RNFS from 'react-native-fs';
import {type FileStore, StorageFullError} from '../FileStore';
import {createParentDirectory, toAbsolutePath} from './filePaths';

/** File systems refuse writes before their free space reaches zero. */
const RESERVED_BYTE_COUNT = 10 * 1024 * 1024;

/** On iOS the library reports a full disk as ENOENT or without a code, so the free space decides. */
const writeFile = async (
  path: string,
  bytes: Uint8Array,
  write: (absolutePath: string, base64: string) => Promise<void>,
): Promise<void> => {
  try {
    await createParentDirectory(path);
    await write(toAbsolutePath(path), fromByteArray(bytes));
  } catch (error) {
    const {freeSpace} = await RNFS.getFSInfo();
    if (freeSpace < bytes.length + RESERVED_BYTE_COUNT) {
      throw new StorageFullError(
        `Cannot write ${bytes.length} bytes to "${path}": ${freeSpace} bytes are free`,
      );
    }
    throw error;
  }
};

const readFileSize = async (absolutePath: string): Promise<number> =>
  (await RNFS.stat(absolutePath)).size;

export const fileStore: FileStore = {
  listDirectory: async path => {
    const absolutePath = toAbsolutePath(path);
    return (await RNFS.exists(absolutePath)) ? RNFS.readdir(absolutePath) : [];
  },

  getFileSize: async path => {
    const absolutePath = toAbsolutePath(path);
    return (await RNFS.exists(absolutePath))
      ? readFileSize(absolutePath)
      : null;
  },

  readBytes: async (path, offset, byteCount) => {
    const absolutePath = toAbsolutePath(path);
    const remainingByteCount = (await readFileSize(absolutePath)) - offset;
    const length = Math.min(byteCount, remainingByteCount);
    // Android rejects a read at the end of the file; iOS reads everything for length 0.
    return length > 0
      ? toByteArray(await RNFS.read(absolutePath, length, offset, 'base64'))
      : new Uint8Array(0);
  },

  writeBytes: (path, bytes) =>
    writeFile(path, bytes, (absolutePath, base64) =>
      RNFS.writeFile(absolutePath, base64, 'base64'),
    ),

  appendBytes: (path, bytes) =>
    writeFile(path, bytes, (absolutePath, base64) =>
      RNFS.appendFile(absolutePath, base64, 'base64'),
    ),

  writeBytesAt: (path, offset, bytes) =>
    writeFile(path, bytes, async (absolutePath, base64) => {
      // The library would create a missing file, and iOS would then ignore the offset.
      const size = await readFileSize(absolutePath);
      if (offset > size) {
        throw new Error(`offset ${offset} exceeds size ${size} of "${path}"`);
      }
      await RNFS.write(absolutePath, base64, offset, 'base64');
    }),

  deletePath: async path => {
    const absolutePath = toAbsolutePath(path);
    if (await RNFS.exists(absolutePath)) {
      await RNFS.unlink(absolutePath);
    }
  },
};
