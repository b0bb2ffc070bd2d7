import {DEVICE_KINDS, GENERATIONS} from '../../../src/domain/devices/device';
import {getBundledFirmware} from '../../../src/domain/transfers/bundledFirmware';
import {
  encodeFirmwareImage,
  type FirmwareDescription,
} from '../../../src/formats/firmware/firmwareImage';

const STAND_IN_BODY_BYTE_COUNT = 96 * 1024;

/** Every image in assets/firmware. */
export const BUNDLED_IMAGES = DEVICE_KINDS.flatMap(kind =>
  GENERATIONS.map(generation => ({
    kind,
    generation,
    ...getBundledFirmware({kind, generation}),
  })),
);

/** A valid container around filler bytes that depend on the build and on their offset. */
export const generateFirmwareImage = (
  description: FirmwareDescription,
  bodyByteCount = STAND_IN_BODY_BYTE_COUNT,
): Uint8Array => {
  const body = new Uint8Array(bodyByteCount);
  for (let offset = 0; offset < bodyByteCount; offset++) {
    body[offset] = description.build + (offset % 251) + (offset >>> 12);
  }
  return encodeFirmwareImage(description, body);
};

/** Returns the stand-in content of `fileName` in assets/firmware. */
export const generateBundledImage = (fileName: string): Uint8Array => {
  const description = BUNDLED_IMAGES.find(image => image.fileName === fileName);
  if (description === undefined) {
    throw new Error(`No bundled firmware image has fileName ${fileName}`);
  }
  return generateFirmwareImage(description);
};
