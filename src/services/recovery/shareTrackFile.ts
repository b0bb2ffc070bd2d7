import {format} from 'date-fns/format';
import {selectTrackerName} from '../../core/tracking/tracking.selectors';
import {formatGpx, formatKml} from '../../formats/tracks/trackExport';
import {CACHE_DIRECTORY, StorageFullError} from '../../platform/FileStore';
import {UserFacingError} from '../../utils/errors';
import {encodeUtf8} from '../../utils/utf8';
import type {ServiceContext} from '../ServiceContext';
import type {TrackingServices} from '../tracking/createTrackingServices';

const OUTPUT_DIRECTORY = `${CACHE_DIRECTORY}/track-export`;

const FILE_FORMATS = {
  gpx: {formatTrack: formatGpx, mimeType: 'application/gpx+xml'},
  kml: {
    formatTrack: formatKml,
    mimeType: 'application/vnd.google-earth.kml+xml',
  },
};

export interface TrackFileRequest {
  trackerSerial: number;
  trackId: string;
  fileFormat: keyof typeof FILE_FORMATS;
}

/** Sends the track as recorded so far to the share sheet. The file name holds no user text. */
export const shareTrackFile = async (
  {adapters: {fileStore, shareSheet}, store, clock}: ServiceContext,
  tracking: TrackingServices,
  {trackerSerial, trackId, fileFormat}: TrackFileRequest,
): Promise<void> => {
  const {formatTrack, mimeType} = FILE_FORMATS[fileFormat];
  const track = await tracking.readTrack(trackId);
  const name = selectTrackerName(store.getState(), trackerSerial);
  const timestamp = format(clock.getWallTimeMs(), 'yyyy-MM-dd-HHmm');
  const path = `${OUTPUT_DIRECTORY}/tracker-${trackerSerial}-${timestamp}.${fileFormat}`;
  try {
    await fileStore.deletePath(OUTPUT_DIRECTORY);
    await fileStore.writeBytes(path, encodeUtf8(formatTrack(name, track)));
  } catch (error) {
    throw error instanceof StorageFullError
      ? new UserFacingError(
          'The phone is out of storage. Free some space and export again.',
        )
      : error;
  }
  await shareSheet.shareFile(path, mimeType);
};
