import type {FullTrack} from '../tracking/track';
import {
  createTrackerRecording,
  type Recording,
  type RecordingInfo,
} from './recording';

/**
 * Returns null for a track without a liftoff. Without a pad or a ground
 * station to measure from, heights count from the track's lowest fix.
 */
export const createRecordingFromTrack = (
  {flight, heightReference, points}: FullTrack,
  device: Pick<RecordingInfo, 'deviceSerial' | 'deviceName' | 'isSimulated'>,
): Recording | null => {
  if (flight === null || points.length === 0) {
    return null;
  }
  const {liftoffTimeMs, landing} = flight;
  return createTrackerRecording({
    ...device,
    startedAt: liftoffTimeMs,
    padAltitudeM:
      heightReference?.altitudeM ??
      points.reduce(
        (lowestM, {altitudeM}) => Math.min(lowestM, altitudeM),
        Infinity,
      ),
    events: landing
      ? [{timeMs: landing.timeMs - liftoffTimeMs, name: 'landing'}]
      : [],
    fixes: points.map(point => ({
      ...point,
      timeMs: point.timeMs - liftoffTimeMs,
    })),
  });
};
