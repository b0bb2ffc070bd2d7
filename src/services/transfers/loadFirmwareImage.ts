import {
  getBundledFirmware,
  type Hardware,
  isSameHardware,
} from '../../domain/transfers/bundledFirmware';
import {readFirmwareDescription} from '../../formats/firmware/firmwareImage';
import type {FirmwareAssets} from '../../platform/PlatformAdapters';
import {computeCrc32} from '../../utils/binary/computeCrc32';
import {UserFacingError} from '../../utils/errors';
import {yieldToEventLoop} from '../../utils/yieldToEventLoop';

export interface FirmwareImage {
  build: number;
  /** The whole container, header included. */
  bytes: Uint8Array;
  crc32: number;
}

const createImageError = (problem: string): UserFacingError =>
  new UserFacingError(
    `The firmware in this app ${problem}. Nothing was sent. Update the app and try again.`,
  );

/** Rejects with a UserFacingError unless the bundled image is intact and made for `hardware`. */
export const loadFirmwareImage = async (
  assets: FirmwareAssets,
  hardware: Hardware,
): Promise<FirmwareImage> => {
  const {fileName, build} = getBundledFirmware(hardware);
  const bytes = await assets.readImage(fileName).catch(() => {
    throw createImageError('could not be read');
  });
  const description = readFirmwareDescription(bytes);
  if (description === null) {
    throw createImageError('is damaged');
  }
  if (!isSameHardware(description, hardware)) {
    throw createImageError('is for another kind or generation of device');
  }
  if (description.build !== build) {
    throw createImageError(`is build ${description.build}, not ${build}`);
  }
  await yieldToEventLoop();
  return {build, bytes, crc32: computeCrc32(bytes)};
};
