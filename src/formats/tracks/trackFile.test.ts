import fc from 'fast-check';
import {PacketSeries} from '../../../test/tracking/PacketSeries';
import type {ReceivedPacket} from '../../domain/tracking/track';
import {continueTrack, EMPTY_TRACK} from '../../domain/tracking/updateTrack';
import {concatBytes} from '../../utils/binary/concatBytes';
import {createMemorySource} from '../../../dev/sampleLogs/createMemorySource';
import {decodeTrackCheckpoint, encodeTrackCheckpoint} from './trackCheckpoint';
import {
  countRecords,
  encodeTrackRecord,
  getRecordOffset,
  readTrackFile,
  TRACK_FILE_HEADER,
} from './trackFile';

const series = new PacketSeries();
series.groundStationAltitudeM = 1190;
const {packets} = series
  .move(3)
  .move(4, 100)
  .move(1, 0, 0, {radio: null, fixTimeMs: null});
const FILE = concatBytes([
  TRACK_FILE_HEADER,
  ...packets.map(encodeTrackRecord),
]);
const RUN_OPTIONS = {seed: 1, numRuns: 100};

const readPackets = async (bytes: Uint8Array, firstRecordIndex = 0) => {
  const result: ReceivedPacket[] = [];
  await readTrackFile(createMemorySource(bytes), firstRecordIndex, packet =>
    result.push(packet),
  );
  return result;
};

describe('track file', () => {
  it('returns the packets that were written', async () => {
    expect(await readPackets(FILE)).toEqual(packets);
  });

  it('reads from a given record on', async () => {
    expect(await readPackets(FILE, 5)).toEqual(packets.slice(5));
  });

  it('returns every whole record of a file that was cut anywhere', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({min: getRecordOffset(0), max: FILE.length}),
        async byteCount => {
          expect(await readPackets(FILE.subarray(0, byteCount))).toEqual(
            packets.slice(0, countRecords(byteCount)),
          );
        },
      ),
      RUN_OPTIONS,
    ));

  it('loses only the record that holds a damaged byte', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({min: getRecordOffset(0), max: FILE.length - 1}),
        async offset => {
          const bytes = FILE.map((byte, index) =>
            index === offset ? byte ^ 0x55 : byte,
          );
          expect(await readPackets(bytes)).toEqual(
            packets.filter((_, index) => index !== countRecords(offset)),
          );
        },
      ),
      RUN_OPTIONS,
    ));

  it.each([
    ['is damaged', [1, 2, 3]],
    ['is damaged', [1, 2, 3, 4, 1, 0]],
    ['newer version', [...TRACK_FILE_HEADER.subarray(0, 4), 2, 0]],
  ])('reports "%s" for the header %j', async (message, bytes) => {
    await expect(readPackets(Uint8Array.from(bytes))).rejects.toThrow(message);
  });
});

describe('track checkpoint', () => {
  const checkpoint = {
    recordCount: packets.length,
    track: packets.reduce(continueTrack, EMPTY_TRACK),
  };
  const bytes = encodeTrackCheckpoint(checkpoint);

  it('returns the state that was written', () => {
    expect(decodeTrackCheckpoint(bytes)).toEqual(checkpoint);
  });

  it('is rejected when it was cut anywhere', () => {
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), byteCount => {
        expect(decodeTrackCheckpoint(bytes.subarray(0, byteCount))).toBeNull();
      }),
      RUN_OPTIONS,
    );
  });
});
