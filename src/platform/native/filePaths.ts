import RNFS from 'react-native-fs';
import {CACHE_DIRECTORY, DOCUMENTS_DIRECTORY} from '../FileStore';

const ROOT_PATHS = new Map([
  [DOCUMENTS_DIRECTORY, RNFS.DocumentDirectoryPath],
  [CACHE_DIRECTORY, RNFS.CachesDirectoryPath],
]);

/** Resolves a FileStore path. The result is never stored: the iOS container can move on an update. */
export const toAbsolutePath = (path: string): string => {
  const [rootName = '', ...segments] = path.split('/');
  const rootPath = ROOT_PATHS.get(rootName);
  if (rootPath === undefined || segments.includes('..')) {
    throw new Error(`Path "${path}" is outside the FileStore directories`);
  }
  return [rootPath, ...segments].join('/');
};

export const createParentDirectory = (path: string): Promise<void> =>
  RNFS.mkdir(toAbsolutePath(path.slice(0, path.lastIndexOf('/'))));
