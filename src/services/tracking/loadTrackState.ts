import {
  continueTrack,
  EMPTY_TRACK,
  type TrackState,
} from '../../domain/tracking/updateTrack';
import {
  decodeTrackCheckpoint,
  type TrackCheckpoint,
} from '../../formats/tracks/trackCheckpoint';
import {countRecords, readTrackFile} from '../../formats/tracks/trackFile';
import type {FileStore} from '../../platform/FileStore';
import {openFileSource} from './openFileSource';
import type {TrackFilePosition} from './TrackFileWriter';
import {getCheckpointPath, getTrackPath} from './trackPaths';

const loadCheckpoint = async (
  fileStore: FileStore,
  trackId: string,
): Promise<TrackCheckpoint | null> => {
  const source = await openFileSource(fileStore, getCheckpointPath(trackId));
  return (
    source && decodeTrackCheckpoint(await source.readBytes(0, source.byteCount))
  );
};

/** Replays the records after the checkpoint. Returns null when the file holds no whole record. */
export const loadTrackState = async (
  fileStore: FileStore,
  trackId: string,
): Promise<(TrackFilePosition & {track: TrackState}) | null> => {
  const source = await openFileSource(fileStore, getTrackPath(trackId));
  const recordCount = countRecords(source?.byteCount ?? 0);
  if (source === null || recordCount === 0) {
    return null;
  }
  const checkpoint = await loadCheckpoint(fileStore, trackId).catch(() => null);
  const start =
    checkpoint && checkpoint.recordCount <= recordCount
      ? checkpoint
      : {recordCount: 0, track: EMPTY_TRACK};
  let {track} = start;
  await readTrackFile(source, start.recordCount, received => {
    track = continueTrack(track, received);
  });
  return {track, recordCount, checkpointRecordCount: start.recordCount};
};
