import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import {StorageFullError} from '../FileStore';
import {archiver} from './archiver';
import {filePicker} from './filePicker';
import {fileStore} from './fileStore';
import {firmwareAssets} from './firmwareAssets';
import {shareSheet} from './shareSheet';

type Encoding = 'utf8' | 'base64';

const mockDisk = {
  files: new Map<string, Buffer>(),
  directories: new Set<string>(),
  freeSpace: 0,
};

const mockRequireFile = (path: string): Buffer => {
  const content = mockDisk.files.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return content;
};

/** Like iOS, it reports a full disk as ENOENT. */
const mockStoreFile = (path: string, ...parts: Buffer[]): void => {
  const directory = path.slice(0, path.lastIndexOf('/'));
  if (!mockDisk.directories.has(directory) || mockDisk.freeSpace === 0) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  mockDisk.files.set(path, Buffer.concat(parts));
};

// Combines the pitfalls of both platforms. The default encoding is UTF-8.
jest.mock('react-native-fs', () => {
  const getContent = (path: string) =>
    mockDisk.files.get(path) ?? Buffer.alloc(0);
  const readFile = async (path: string, encoding?: Encoding) =>
    mockRequireFile(path).toString(encoding);
  return {
    DocumentDirectoryPath: '/Documents',
    CachesDirectoryPath: '/Caches',
    MainBundlePath: '/Downrange.app',
    getFSInfo: async () => ({freeSpace: mockDisk.freeSpace}),
    mkdir: async (path: string) => void mockDisk.directories.add(path),
    exists: async (path: string) =>
      mockDisk.files.has(path) || mockDisk.directories.has(path),
    stat: async (path: string) => ({size: mockRequireFile(path).length}),
    readdir: async (path: string) => {
      if (!mockDisk.directories.has(path)) {
        throw new Error('Folder does not exist');
      }
      return [...mockDisk.files.keys()]
        .filter(filePath => filePath.startsWith(`${path}/`))
        .map(filePath => filePath.slice(path.length + 1));
    },
    unlink: async (path: string) => {
      mockRequireFile(path);
      mockDisk.files.delete(path);
    },
    readFile,
    readFileAssets: (path: string, encoding?: Encoding) =>
      readFile(`assets:${path}`, encoding),
    read: async (
      path: string,
      length: number,
      position: number,
      encoding?: Encoding,
    ) => {
      const content = mockRequireFile(path);
      if (position >= content.length) {
        throw new Error('length=-1');
      }
      const end = length > 0 ? position + length : undefined;
      return content.subarray(position, end).toString(encoding);
    },
    writeFile: async (path: string, data: string, encoding?: Encoding) =>
      mockStoreFile(path, Buffer.from(data, encoding)),
    appendFile: async (path: string, data: string, encoding?: Encoding) =>
      mockStoreFile(path, getContent(path), Buffer.from(data, encoding)),
    write: async (
      path: string,
      data: string,
      position: number,
      encoding?: Encoding,
    ) => {
      const content = getContent(path);
      const bytes = Buffer.from(data, encoding);
      mockStoreFile(
        path,
        content.subarray(0, position),
        bytes,
        content.subarray(position + bytes.length),
      );
    },
    moveFile: async (path: string, destinationPath: string) => {
      if (mockDisk.files.has(destinationPath)) {
        throw new Error('An item with the same name already exists');
      }
      mockStoreFile(destinationPath, mockRequireFile(path));
    },
  };
});

// Like Android, it adds to an existing archive.
jest.mock('react-native-zip-archive', () => ({
  zip: async (source: string, target: string) =>
    mockStoreFile(
      target,
      mockDisk.files.get(target) ?? Buffer.alloc(0),
      Buffer.from(source),
    ),
}));

jest.mock('react-native-share', () => ({
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  }),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const PATH = 'documents/tracks/a.bin';
const BYTES = Uint8Array.of(0, 128, 255, 7);

beforeEach(() => {
  mockDisk.files.clear();
  mockDisk.directories.clear();
  mockDisk.freeSpace = 1e9;
});

describe('fileStore', () => {
  test('writes binary data into a directory that does not exist yet', async () => {
    await fileStore.writeBytes(PATH, BYTES);

    expect([...mockRequireFile('/Documents/tracks/a.bin')]).toEqual([...BYTES]);
  });

  test('appends and overwrites at an offset', async () => {
    await fileStore.appendBytes(PATH, BYTES);
    await fileStore.appendBytes(PATH, Uint8Array.of(9));
    await fileStore.writeBytesAt(PATH, 1, Uint8Array.of(200));

    expect([...(await fileStore.readBytes(PATH, 0, 99))]).toEqual([
      0, 200, 255, 7, 9,
    ]);
  });

  test.each([
    ['at the end of the file', 4, 10],
    ['of zero bytes', 0, 0],
  ])('returns nothing for a read %s', async (_name, offset, byteCount) => {
    await fileStore.writeBytes(PATH, BYTES);

    expect(await fileStore.readBytes(PATH, offset, byteCount)).toHaveLength(0);
  });

  test('rejects writeBytesAt on a missing file', async () => {
    await expect(fileStore.writeBytesAt(PATH, 4, BYTES)).rejects.toThrow(
      'ENOENT',
    );
  });

  test('lists the names in a directory', async () => {
    await fileStore.writeBytes(PATH, BYTES);

    expect(await fileStore.listDirectory('documents/tracks')).toEqual([
      'a.bin',
    ]);
  });

  test('treats a missing path as empty', async () => {
    expect(await fileStore.listDirectory('documents/tracks')).toEqual([]);
    expect(await fileStore.getFileSize(PATH)).toBeNull();
    await expect(fileStore.deletePath(PATH)).resolves.toBeUndefined();
  });

  test('throws StorageFullError when the disk is full', async () => {
    mockDisk.freeSpace = 0;

    await expect(fileStore.appendBytes(PATH, BYTES)).rejects.toThrow(
      StorageFullError,
    );
  });

  test.each(['documents/../a.bin', '/a.bin'])('rejects path %s', async path => {
    await expect(fileStore.writeBytes(path, BYTES)).rejects.toThrow('outside');
  });
});

test("firmwareAssets reads from the platform's bundle", async () => {
  const root = Platform.OS === 'ios' ? `${RNFS.MainBundlePath}/` : 'assets:';
  mockDisk.files.set(`${root}firmware/tracker-new.bin`, Buffer.from(BYTES));

  expect(await firmwareAssets.readImage('tracker-new.bin')).toEqual(BYTES);
});

test('archiver replaces an existing archive', async () => {
  await archiver.createZip('cache/first', 'cache/exports/flight.zip');
  await archiver.createZip('cache/second', 'cache/exports/flight.zip');

  expect(String(mockRequireFile('/Caches/exports/flight.zip'))).toBe(
    '/Caches/second',
  );
});

describe('shareSheet', () => {
  test('passes an encoded file URL and its type', async () => {
    await shareSheet.shareFile('cache/Flight #4.zip', 'application/zip');

    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({
        url: 'file:///Caches/Flight%20%234.zip',
        type: 'application/zip',
      }),
    );
  });

  test('resolves when the user cancels', async () => {
    await expect(shareSheet.shareText('35.3, -117.8')).resolves.toBeUndefined();
  });
});

describe('filePicker', () => {
  const pickFile = async (copy: object) => {
    jest
      .mocked(pick)
      .mockResolvedValue([
        {uri: 'content://7', name: 'log.csv', size: 4},
      ] as never);
    jest.mocked(keepLocalCopy).mockResolvedValue([copy] as never);
    const [file] = await filePicker.pickFiles();
    return file;
  };

  test('returns no files when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await filePicker.pickFiles()).toEqual([]);
  });

  test('copies from a percent-encoded URL over an existing file', async () => {
    mockDisk.files.set('/Caches/a b/picked-file', Buffer.from(BYTES));
    await fileStore.writeBytes('cache/import/0', Uint8Array.of(1));
    const file = await pickFile({
      status: 'success',
      localUri: 'file:///Caches/a%20b/picked-file',
    });

    await file?.copyTo('cache/import/0');

    expect(await fileStore.readBytes('cache/import/0', 0, 9)).toEqual(BYTES);
  });

  test('rejects a failed copy, which the library resolves', async () => {
    const file = await pickFile({status: 'error', copyError: 'Offline'});

    await expect(file?.copyTo('cache/import/0')).rejects.toThrow('Offline');
  });
});
