import noop from 'lodash/noop';
import {v4 as createUuid} from 'uuid';
import type {ByteSource} from '../../formats/ByteSource';
import {
  EXPORT_FILE_NAMES,
  parseDeploymentSettings,
  parseManifest,
} from '../../formats/export/exportFiles';
import type {FlightLog} from '../../formats/import/flightLog';
import {assertImportableSize} from '../../formats/import/importLimits';
import {readLogFile} from '../../formats/import/readLogFile';
import {
  CACHE_DIRECTORY,
  type FileStore,
  StorageFullError,
} from '../../platform/FileStore';
import type {
  PickedFile,
  PlatformAdapters,
} from '../../platform/PlatformAdapters';
import {UserFacingError} from '../../utils/errors';
import {decodeUtf8} from '../../utils/utf8';
import {openFileSource} from '../tracking/openFileSource';

export const IMPORTS_DIRECTORY = `${CACHE_DIRECTORY}/imports`;
const ZIP_SIGNATURE = 'PK\x03\x04';
const MAX_JSON_BYTE_COUNT = 64 * 1024;

export type ImportAdapters = Pick<PlatformAdapters, 'fileStore' | 'archiver'>;
type ProgressListener = (ratio: number) => void;

const refuseUnlessStorageFull =
  (message: string) =>
  (error: unknown): never => {
    throw error instanceof StorageFullError
      ? error
      : new UserFacingError(message);
  };

/** Returns undefined when the file does not exist. */
const readJsonFile = async <Value>(
  fileStore: FileStore,
  directory: string,
  fileName: string,
  parse: (text: string) => Value,
): Promise<Value | undefined> => {
  const source = await openFileSource(fileStore, `${directory}/${fileName}`);
  return source
    ?.readBytes(0, MAX_JSON_BYTE_COUNT)
    .then(bytes => parse(decodeUtf8(bytes)))
    .catch(
      refuseUnlessStorageFull(
        `The ${fileName} in this zip is damaged, or comes from a newer version of Downrange.`,
      ),
    );
};

/** Zipping an unpacked export again puts its files one directory down. */
const findExport = async (
  fileStore: FileStore,
  rootDirectory: string,
): Promise<{directory: string; csvSource: ByteSource}> => {
  const children = await fileStore.listDirectory(rootDirectory);
  for (const directory of [
    rootDirectory,
    ...children.map(name => `${rootDirectory}/${name}`),
  ]) {
    const csvSource = await openFileSource(
      fileStore,
      `${directory}/${EXPORT_FILE_NAMES.samples}`,
    );
    if (csvSource) {
      return {directory, csvSource};
    }
  }
  throw new UserFacingError(
    'This is a zip or a spreadsheet workbook, not a Downrange export. Import the log as a CSV file.',
  );
};

const readExportZip = async (
  {fileStore, archiver}: ImportAdapters,
  zipPath: string,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<FlightLog> => {
  const refuseZip = refuseUnlessStorageFull(
    'This zip is damaged and cannot be opened.',
  );
  assertImportableSize(
    await archiver.getUncompressedSize(zipPath).catch(refuseZip),
  );
  await archiver.extractZip(zipPath, outputDirectory).catch(refuseZip);
  const {directory, csvSource} = await findExport(fileStore, outputDirectory);
  const manifest = await readJsonFile(
    fileStore,
    directory,
    EXPORT_FILE_NAMES.manifest,
    parseManifest,
  );
  const deploymentConfig = await readJsonFile(
    fileStore,
    directory,
    EXPORT_FILE_NAMES.deploymentSettings,
    parseDeploymentSettings,
  );
  const log = await readLogFile(csvSource, onProgress);
  return {
    ...log,
    flightName: manifest?.flightName,
    recording: log.recording && {
      ...log.recording,
      ...manifest?.info,
      deploymentConfig: deploymentConfig ?? null,
    },
  };
};

/** Reads a CSV log or an export zip through a temporary copy. The file's name plays no part. */
export const readPickedFile = async (
  adapters: ImportAdapters,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<FlightLog> => {
  assertImportableSize(file.byteCount ?? 0);
  const directory = `${IMPORTS_DIRECTORY}/${createUuid()}`;
  const path = `${directory}/picked`;
  const unreadableMessage =
    'This file could not be opened. If it is in cloud storage, download it to the phone first.';
  try {
    await file.copyTo(path).catch(refuseUnlessStorageFull(unreadableMessage));
    const source = await openFileSource(adapters.fileStore, path);
    if (source === null) {
      throw new UserFacingError(unreadableMessage);
    }
    const signature = decodeUtf8(
      await source.readBytes(0, ZIP_SIGNATURE.length),
    );
    return await (signature === ZIP_SIGNATURE
      ? readExportZip(adapters, path, `${directory}/content`, onProgress)
      : readLogFile(source, onProgress));
  } finally {
    await adapters.fileStore.deletePath(directory).catch(noop);
  }
};
