import {getUncompressedSize, unzip, zip} from 'react-native-zip-archive';
import type {Archiver} from '../PlatformAdapters';
import {createParentDirectory, toAbsolutePath} from './filePaths';
import {fileStore} from './fileStore';

export const archiver: Archiver = {
  createZip: async (sourceDirectory, zipPath) => {
    // Android adds to an existing archive.
    await fileStore.deletePath(zipPath);
    await createParentDirectory(zipPath);
    await zip(toAbsolutePath(sourceDirectory), toAbsolutePath(zipPath));
  },

  getUncompressedSize: zipPath => getUncompressedSize(toAbsolutePath(zipPath)),

  extractZip: async (zipPath, outputDirectory) => {
    await unzip(toAbsolutePath(zipPath), toAbsolutePath(outputDirectory));
  },
};
