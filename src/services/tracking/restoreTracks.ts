import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import type {TrackState} from '../../domain/tracking/updateTrack';
import type {ServiceContext} from '../ServiceContext';
import {loadTrackState} from './loadTrackState';
import type {TrackArchive} from './TrackArchive';
import type {TrackIndex} from './TrackIndex';
import {
  CHECKPOINT_EXTENSION,
  getCheckpointPath,
  getCreationTime,
  getTrackPath,
  TRACK_EXTENSION,
  TRACKS_DIRECTORY,
} from './trackPaths';

/** Long enough to follow a tracker on the morning after its flight. */
const MAX_UNOWNED_TRACK_AGE_MS = 24 * 60 * 60 * 1000;

export interface OpenTrack {
  trackId: string;
  track: TrackState;
}

const listTrackIds = (fileNames: string[], extension: string): string[] =>
  fileNames
    .filter(name => name.endsWith(extension))
    .map(name => name.slice(0, -extension.length));

/**
 * Reconciles the index with the files, and returns the open real track of each
 * tracker, newest first. It reads no closed track that the index lists.
 */
export const restoreTracks = async (
  {adapters: {fileStore}, store, clock}: ServiceContext,
  index: TrackIndex,
  archive: TrackArchive,
): Promise<OpenTrack[]> => {
  const fileNames = await fileStore
    .listDirectory(TRACKS_DIRECTORY)
    .catch(() => null);
  const openTracksBySerial = new Map<number, OpenTrack>();

  const shouldStayOpen = ({lastPacket}: TrackState): boolean => {
    if (lastPacket === null || lastPacket.packet.isSimulated) {
      return false;
    }
    const {trackerSerial} = lastPacket.packet;
    const {ownSerials} = store.getState().trackers;
    const isExpiredUnownedTrack =
      ownSerials.length > 0 &&
      !ownSerials.includes(trackerSerial) &&
      clock.getWallTimeMs() - lastPacket.receivedAt > MAX_UNOWNED_TRACK_AGE_MS;
    return !isExpiredUnownedTrack && !openTracksBySerial.has(trackerSerial);
  };

  const restoreTrack = async (trackId: string): Promise<void> => {
    const loaded = await loadTrackState(fileStore, trackId);
    if (!loaded?.track.lastPacket) {
      // The first record was never written whole, or the track was deleted on a full storage.
      await fileStore.deletePath(getTrackPath(trackId));
      return index.removeSummary(trackId);
    }
    const {track} = loaded;
    index.indexTrack(trackId, track);
    if (!shouldStayOpen(track)) {
      return archive.closeTrack(trackId);
    }
    archive.openTrack(trackId, loaded);
    openTracksBySerial.set(loaded.track.lastPacket.packet.trackerSerial, {
      trackId,
      track,
    });
  };

  const checkpointIds = listTrackIds(fileNames ?? [], CHECKPOINT_EXTENSION);
  const fileTrackIds = listTrackIds(fileNames ?? [], TRACK_EXTENSION);
  const trackIds = union(
    fileTrackIds,
    index.getSummaries().map(({trackId}) => trackId),
  );
  for (const trackId of sortBy(trackIds, id => -getCreationTime(id))) {
    const summary = index.getSummary(trackId);
    if (summary === null || summary.isOpen) {
      // A file that cannot be read now stays as it is, for the next launch or a later release.
      await restoreTrack(trackId).catch(noop);
    } else if (summary.isDeleted || summary.flight === null) {
      await archive.cleanUpTrack(trackId);
    } else if (fileNames !== null && !fileTrackIds.includes(trackId)) {
      // The track was deleted while the storage was too full to save the index.
      index.removeSummary(trackId);
    }
  }
  for (const trackId of checkpointIds) {
    if (!index.getSummary(trackId)?.isOpen) {
      await fileStore.deletePath(getCheckpointPath(trackId)).catch(noop);
    }
  }
  return [...openTracksBySerial.values()];
};
