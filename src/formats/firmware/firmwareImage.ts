import {DEVICE_KINDS, GENERATIONS} from '../../domain/devices/device';
import type {Hardware} from '../../domain/transfers/bundledFirmware';
import {decodeBytes, encodeValue} from '../../utils/binary/Codec';
import {enumeration, struct} from '../../utils/binary/compositeCodecs';
import {computeCrc32} from '../../utils/binary/computeCrc32';
import {concatBytes} from '../../utils/binary/concatBytes';
import {bounded, uint8, uint32} from '../../utils/binary/numberCodecs';

/** "DRFW" in ASCII. */
const MAGIC = 0x57465244;
const CONTAINER_VERSION = 1;
const CRC_OFFSET = 15;
const FIRMWARE_HEADER_BYTE_COUNT = CRC_OFFSET + 4;

export interface FirmwareDescription extends Hardware {
  build: number;
}

const headerCodec = struct({
  magic: bounded(uint32, {min: MAGIC, max: MAGIC}),
  version: bounded(uint8, {min: CONTAINER_VERSION, max: CONTAINER_VERSION}),
  kind: enumeration(DEVICE_KINDS),
  generation: enumeration(GENERATIONS),
  build: uint32,
  bodyByteCount: uint32,
  crc32: uint32,
});

/** Covers the header fields too, so that a damaged kind or build cannot pass. */
const computeContainerCrc32 = (header: Uint8Array, body: Uint8Array): number =>
  computeCrc32(body, computeCrc32(header.subarray(0, CRC_OFFSET)));

export const encodeFirmwareImage = (
  description: FirmwareDescription,
  body: Uint8Array,
): Uint8Array => {
  const encodeHeader = (crc32: number) =>
    encodeValue(
      headerCodec,
      {
        ...description,
        magic: MAGIC,
        version: CONTAINER_VERSION,
        bodyByteCount: body.length,
        crc32,
      },
      FIRMWARE_HEADER_BYTE_COUNT,
    );
  const crc32 = computeContainerCrc32(encodeHeader(0), body);
  return concatBytes([encodeHeader(crc32), body]);
};

/** Returns null unless the header, the byte count and the CRC-32 are all valid. */
export const readFirmwareDescription = (
  image: Uint8Array,
): FirmwareDescription | null => {
  try {
    const {kind, generation, build, bodyByteCount, crc32} = decodeBytes(
      headerCodec,
      image,
    );
    const body = image.subarray(FIRMWARE_HEADER_BYTE_COUNT);
    const isIntact =
      body.length === bodyByteCount &&
      computeContainerCrc32(image, body) === crc32;
    return isIntact ? {kind, generation, build} : null;
  } catch (error) {
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
};
