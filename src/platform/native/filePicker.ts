import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import type {FilePicker} from '../PlatformAdapters';
import {createParentDirectory, toAbsolutePath} from './filePaths';
import {fileStore} from './fileStore';

const copyPickedFile = async (uri: string, path: string): Promise<void> => {
  // The library puts each copy in a new directory, so a fixed name cannot collide.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked-file'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy "${uri}": ${copy.copyError}`);
  }
  // iOS rejects a move onto an existing file.
  await fileStore.deletePath(path);
  await createParentDirectory(path);
  await RNFS.moveFile(
    decodeURIComponent(copy.localUri.replace('file://', '')),
    toAbsolutePath(path),
  );
};

export const filePicker: FilePicker = {
  pickFiles: async () => {
    try {
      // No type filter: providers report CSV files under many MIME types.
      const documents = await pick({allowMultiSelection: true});
      return documents.map(({uri, name, size}) => ({
        name: name ?? 'Unnamed file',
        byteCount: size,
        copyTo: path => copyPickedFile(uri, path),
      }));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
};
