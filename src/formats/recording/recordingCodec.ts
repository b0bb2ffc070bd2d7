import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import {FLIGHT_EVENT_NAMES} from '../../domain/flights/flightEvent';
import {
  type RecordedFix,
  type Recording,
  RECORDING_KINDS,
  type RecordingInfo,
} from '../../domain/flights/recording';
import {MAX_SAMPLE_COUNT} from '../../domain/flights/samples';
import {type Codec, createCursor, encodeValue} from '../../utils/binary/Codec';
import {
  boolean,
  enumeration,
  fixedList,
  list,
  nullable,
  struct,
  text,
  transform,
} from '../../utils/binary/compositeCodecs';
import {concatBytes} from '../../utils/binary/concatBytes';
import {
  bounded,
  int32,
  uint8,
  uint32,
  zeroAsNull,
} from '../../utils/binary/numberCodecs';
import {deploymentConfigCodec} from '../deploymentConfigCodec';
import {
  altitudeMCodec,
  latitudeCodec,
  longitudeCodec,
  unixTimeMsCodec,
} from '../fieldCodecs';
import {decodeSamples, encodeSamples, SAMPLE_BYTE_COUNT} from './sampleCodec';

/** The ASCII bytes `DRFL` as a little-endian uint32. */
const MAGIC_NUMBER = 0x4c465244;
const FORMAT_VERSION = 1;

export const MAX_HEADER_BYTE_COUNT = 2048;
export const FIX_BYTE_COUNT = 16;

/** The file is a recording, but in a format version that this release does not know. */
export class UnsupportedVersionError extends Error {}

const countCodec = bounded(uint32, {min: 0, max: MAX_SAMPLE_COUNT});

const prefixCodec = struct({
  magicNumber: bounded(uint32, {min: MAGIC_NUMBER, max: MAGIC_NUMBER}),
  version: uint8,
});

const infoCodec = struct<RecordingInfo>({
  kind: enumeration(RECORDING_KINDS),
  deviceSerial: zeroAsNull(uint32),
  deviceName: text,
  startedAt: zeroAsNull(unixTimeMsCodec),
  isSimulated: transform<boolean, boolean | undefined>(
    boolean,
    Boolean,
    Boolean,
  ),
  deploymentConfig: nullable(deploymentConfigCodec),
  events: list(struct({timeMs: int32, name: enumeration(FLIGHT_EVENT_NAMES)})),
});

const contentsCodec = struct({
  sampleCount: countCodec,
  fixCount: countCodec,
  info: infoCodec,
});

const fixCodec: Codec<RecordedFix> = struct({
  timeMs: int32,
  lat: latitudeCodec,
  lon: longitudeCodec,
  altitudeM: altitudeMCodec,
});

export interface RecordingHeader {
  info: RecordingInfo;
  sampleCount: number;
  fixCount: number;
  samplesOffset: number;
  fixesOffset: number;
}

export const encodeHeader = (recording: Recording): Uint8Array =>
  encodeValue(
    struct({prefix: prefixCodec, contents: contentsCodec}),
    {
      prefix: {magicNumber: MAGIC_NUMBER, version: FORMAT_VERSION},
      contents: {
        sampleCount: recording.samples.timeMs.length,
        fixCount: recording.fixes.length,
        info: recording,
      },
    },
    MAX_HEADER_BYTE_COUNT,
  );

/** `bytes` starts a recording of `byteCount` bytes. Invalid data or another size throws RangeError. */
export const decodeHeader = (
  bytes: Uint8Array,
  byteCount: number,
): RecordingHeader => {
  const cursor = createCursor(bytes);
  const {version} = prefixCodec.read(cursor);
  if (version !== FORMAT_VERSION) {
    throw new UnsupportedVersionError(
      `Recording has format version ${version}, expected ${FORMAT_VERSION}`,
    );
  }
  const contents = contentsCodec.read(cursor);
  const fixesOffset = cursor.offset + contents.sampleCount * SAMPLE_BYTE_COUNT;
  const expectedByteCount = fixesOffset + contents.fixCount * FIX_BYTE_COUNT;
  if (byteCount !== expectedByteCount) {
    throw new RangeError(
      `Recording has ${byteCount} bytes, expected ${expectedByteCount}`,
    );
  }
  return {...contents, samplesOffset: cursor.offset, fixesOffset};
};

export const encodeFixes = (fixes: RecordedFix[]): Uint8Array =>
  encodeValue(
    fixedList(fixCodec, fixes.length),
    fixes,
    fixes.length * FIX_BYTE_COUNT,
  );

export const decodeFixes = (bytes: Uint8Array): RecordedFix[] =>
  fixedList(fixCodec, Math.floor(bytes.length / FIX_BYTE_COUNT)).read(
    createCursor(bytes),
  );

export const encodeRecording = (recording: Recording): Uint8Array =>
  concatBytes([
    encodeHeader(recording),
    encodeSamples(recording.samples),
    encodeFixes(recording.fixes),
  ]);

/** Decodes in one synchronous step, so it suits small recordings only. */
export const decodeRecording = (bytes: Uint8Array): Recording => {
  const {info, samplesOffset, fixesOffset} = decodeHeader(bytes, bytes.length);
  return {
    ...info,
    samples: decodeSamples(bytes.subarray(samplesOffset, fixesOffset)),
    fixes: decodeFixes(bytes.subarray(fixesOffset)),
  };
};

/** False when a coordinate or the altitude is missing or outside the range of a fix. */
export const isStorablePosition = (
  position: Omit<RecordedFix, 'timeMs'>,
): boolean => !isError(attempt(encodeFixes, [{...position, timeMs: 0}]));
