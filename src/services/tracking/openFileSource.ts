import type {ByteSource} from '../../formats/ByteSource';
import type {FileStore} from '../../platform/FileStore';

/** Returns null when the file does not exist. */
export const openFileSource = async (
  fileStore: FileStore,
  path: string,
): Promise<ByteSource | null> => {
  const size = await fileStore.getFileSize(path);
  return size === null
    ? null
    : {
        byteCount: size,
        readBytes: (offset, byteCount) =>
          fileStore.readBytes(path, offset, byteCount),
      };
};
