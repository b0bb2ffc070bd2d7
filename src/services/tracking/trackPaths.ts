import {DOCUMENTS_DIRECTORY} from '../../platform/FileStore';

export const TRACKS_DIRECTORY = `${DOCUMENTS_DIRECTORY}/tracks`;
export const TRACK_EXTENSION = '.track';
export const CHECKPOINT_EXTENSION = '.checkpoint';

export const getTrackPath = (trackId: string): string =>
  `${TRACKS_DIRECTORY}/${trackId}${TRACK_EXTENSION}`;

export const getCheckpointPath = (trackId: string): string =>
  `${TRACKS_DIRECTORY}/${trackId}${CHECKPOINT_EXTENSION}`;

/** The id holds the creation time, so that the index can be rebuilt from the files alone. */
export const formatTrackId = (createdAt: number, serial: number): string =>
  `${createdAt}-${serial}`;

export const getCreationTime = (trackId: string): number =>
  parseInt(trackId, 10) || 0;
