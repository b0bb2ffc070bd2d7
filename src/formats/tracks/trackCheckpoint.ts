import type {TrackState} from '../../domain/tracking/updateTrack';
import {createCursor, encodeValue} from '../../utils/binary/Codec';
import {computeCrc32} from '../../utils/binary/computeCrc32';
import {concatBytes} from '../../utils/binary/concatBytes';
import {uint32} from '../../utils/binary/numberCodecs';
import {decodeUtf8, encodeUtf8} from '../../utils/utf8';

/** Raise it when TrackState changes. A checkpoint of another version is rebuilt from the track file. */
const VERSION = 1;
const CRC_BYTE_COUNT = 4;

/** The state of a track after its first `recordCount` records. Start-up replays only the later records. */
export interface TrackCheckpoint {
  recordCount: number;
  track: TrackState;
}

export const encodeTrackCheckpoint = (
  checkpoint: TrackCheckpoint,
): Uint8Array => {
  const json = encodeUtf8(JSON.stringify({version: VERSION, checkpoint}));
  return concatBytes([
    encodeValue(uint32, computeCrc32(json), CRC_BYTE_COUNT),
    json,
  ]);
};

/** Returns null for a damaged or half-written checkpoint, or one of another version. */
export const decodeTrackCheckpoint = (
  bytes: Uint8Array,
): TrackCheckpoint | null => {
  const json = bytes.subarray(CRC_BYTE_COUNT);
  if (
    json.length === 0 ||
    uint32.read(createCursor(bytes)) !== computeCrc32(json)
  ) {
    return null;
  }
  const {version, checkpoint} = JSON.parse(decodeUtf8(json)) as {
    version: number;
    checkpoint: TrackCheckpoint;
  };
  return version === VERSION ? checkpoint : null;
};
