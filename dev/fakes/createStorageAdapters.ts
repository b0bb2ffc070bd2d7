import {unzipSync, zipSync} from 'fflate';
import uniq from 'lodash/uniq';
import type {FileStore} from '../../src/platform/FileStore';
import type {
  Archiver,
  KeyValueStore,
} from '../../src/platform/PlatformAdapters';
import type {AppProcess} from './AppProcess';
import {getFirstHalf, type MemoryStorage} from './MemoryStorage';

const getRelativePath = (directory: string, path: string): string =>
  path.slice(directory.length + 1);

export const createFileStore = (
  storage: MemoryStorage,
  process: AppProcess,
): FileStore => {
  const runWrite = (bytes: Uint8Array, write: (part: Uint8Array) => void) =>
    process.runStorageOperation(
      () => write(bytes),
      () => write(getFirstHalf(bytes)),
    );
  return {
    listDirectory: directory =>
      process.runStorageOperation(() =>
        uniq(
          storage
            .listFilePaths(directory)
            .map(path => getRelativePath(directory, path).replace(/\/.*/, '')),
        ),
      ),
    getFileSize: path =>
      process.runStorageOperation(() => storage.getFile(path)?.length ?? null),
    readBytes: (path, offset, byteCount) =>
      process.runStorageOperation(() =>
        storage.requireFile(path).slice(offset, offset + byteCount),
      ),
    writeBytes: (path, bytes) =>
      runWrite(bytes, part => storage.setFile(path, part)),
    appendBytes: (path, bytes) =>
      runWrite(bytes, part =>
        storage.writeAt(path, storage.getFile(path)?.length ?? 0, part),
      ),
    writeBytesAt: (path, offset, bytes) =>
      runWrite(bytes, part => storage.writeAt(path, offset, part)),
    deletePath: path =>
      process.runStorageOperation(() => storage.deletePath(path)),
  };
};

export const createKeyValueStore = (
  storage: MemoryStorage,
  process: AppProcess,
): KeyValueStore => ({
  getItem: key =>
    process.runStorageOperation(() => storage.keyValues.get(key) ?? null),
  setItem: (key, value) =>
    process.runStorageOperation(() => storage.setKeyValue(key, value)),
  removeItem: key =>
    process.runStorageOperation(() => void storage.keyValues.delete(key)),
});

export const createArchiver = (
  storage: MemoryStorage,
  process: AppProcess,
): Archiver => ({
  createZip: (sourceDirectory, zipPath) =>
    process.runStorageOperation(() => {
      const entries = storage
        .listFilePaths(sourceDirectory)
        .map((path): [string, Uint8Array] => [
          getRelativePath(sourceDirectory, path),
          storage.requireFile(path),
        ]);
      storage.setFile(
        zipPath,
        zipSync(Object.fromEntries(entries), {level: 1}),
      );
    }),
  getUncompressedSize: zipPath =>
    process.runStorageOperation(() => {
      let byteCount = 0;
      unzipSync(storage.requireFile(zipPath), {
        filter: ({originalSize}) => {
          byteCount += originalSize;
          return false;
        },
      });
      return byteCount;
    }),
  extractZip: (zipPath, outputDirectory) =>
    process.runStorageOperation(() =>
      Object.entries(unzipSync(storage.requireFile(zipPath)))
        .filter(([name]) => !name.endsWith('/'))
        .forEach(([name, bytes]) =>
          storage.setFile(`${outputDirectory}/${name}`, bytes),
        ),
    ),
});
