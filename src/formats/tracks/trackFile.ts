import type {ReceivedPacket} from '../../domain/tracking/track';
import {createCursor, decodeBytes, encodeValue} from '../../utils/binary/Codec';
import {nullable, struct} from '../../utils/binary/compositeCodecs';
import {computeCrc32} from '../../utils/binary/computeCrc32';
import {int64, uint16, uint32} from '../../utils/binary/numberCodecs';
import {UserFacingError} from '../../utils/errors';
import {yieldToEventLoop} from '../../utils/yieldToEventLoop';
import type {ByteSource} from '../ByteSource';
import {altitudeMCodec} from '../fieldCodecs';
import {trackerPacketCodec} from '../trackerPacketCodec';

/**
 * A track file is a header followed by fixed-size records, each padded with
 * zeros and ended by its CRC-32. A damaged record is skipped, and the
 * next write overwrites a half-written one.
 */
const MAGIC = 0x4b545244; // "DRTK"
const VERSION = 1;
const HEADER_BYTE_COUNT = 6;
const RECORD_BYTE_COUNT = 68;
const CRC_OFFSET = RECORD_BYTE_COUNT - 4;
const RECORDS_PER_READ = 128;

const headerCodec = struct({magic: uint32, version: uint16});

const recordCodec = struct<ReceivedPacket>({
  receivedAt: int64,
  fixAgeMs: uint32,
  groundStationAltitudeM: nullable(altitudeMCodec),
  packet: trackerPacketCodec,
});

export const MAX_FIX_AGE_MS = 2 ** 32 - 1;

export const TRACK_FILE_HEADER = encodeValue(
  headerCodec,
  {magic: MAGIC, version: VERSION},
  HEADER_BYTE_COUNT,
);

export const getRecordOffset = (recordIndex: number): number =>
  HEADER_BYTE_COUNT + recordIndex * RECORD_BYTE_COUNT;

/** The number of whole records in a file of `byteCount` bytes. */
export const countRecords = (byteCount: number): number =>
  Math.max(Math.floor((byteCount - HEADER_BYTE_COUNT) / RECORD_BYTE_COUNT), 0);

export const encodeTrackRecord = (received: ReceivedPacket): Uint8Array => {
  const record = new Uint8Array(RECORD_BYTE_COUNT);
  recordCodec.write(createCursor(record), received);
  uint32.write(
    createCursor(record, CRC_OFFSET),
    computeCrc32(record.subarray(0, CRC_OFFSET)),
  );
  return record;
};

const isRecordIntact = (record: Uint8Array): boolean =>
  uint32.read(createCursor(record, CRC_OFFSET)) ===
  computeCrc32(record.subarray(0, CRC_OFFSET));

const assertValidHeader = async (source: ByteSource): Promise<void> => {
  const bytes = await source.readBytes(0, HEADER_BYTE_COUNT);
  const header =
    bytes.length === HEADER_BYTE_COUNT ? decodeBytes(headerCodec, bytes) : null;
  if (header?.magic !== MAGIC) {
    throw new UserFacingError('The file of this track is damaged.');
  }
  if (header.version > VERSION) {
    throw new UserFacingError(
      'This track was saved by a newer version of Downrange. Update the app to open it.',
    );
  }
};

/** Passes each intact record from `firstRecordIndex` on to `onPacket`. Rejects with UserFacingError for a bad header. */
export const readTrackFile = async (
  source: ByteSource,
  firstRecordIndex: number,
  onPacket: (received: ReceivedPacket) => void,
): Promise<void> => {
  await assertValidHeader(source);
  const recordCount = countRecords(source.byteCount);
  for (
    let index = firstRecordIndex;
    index < recordCount;
    index += RECORDS_PER_READ
  ) {
    if (index > firstRecordIndex) {
      await yieldToEventLoop();
    }
    const bytes = await source.readBytes(
      getRecordOffset(index),
      Math.min(RECORDS_PER_READ, recordCount - index) * RECORD_BYTE_COUNT,
    );
    for (
      let end = RECORD_BYTE_COUNT;
      end <= bytes.length;
      end += RECORD_BYTE_COUNT
    ) {
      const record = bytes.subarray(end - RECORD_BYTE_COUNT, end);
      if (isRecordIntact(record)) {
        onPacket(decodeBytes(recordCodec, record));
      }
    }
  }
};
