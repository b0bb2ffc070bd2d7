import {TrackBuilder} from '../../domain/tracking/TrackBuilder';
import type {FullTrack} from '../../domain/tracking/track';
import {yieldToEventLoop} from '../../utils/yieldToEventLoop';
import {convertLogToPackets} from './convertLogToPackets';
import type {TrackerLog} from './trackerLog';

/** A log names its tracker but has no serial. */
const LOG_TRACKER_SERIAL = 1;
const PACKETS_PER_YIELD = 256;

/** Applies the live tracking rules to a log, and returns its tracks that have a liftoff. */
export const splitLogIntoFlights = async (
  log: TrackerLog,
): Promise<{track: FullTrack}[]> => {
  const tracks: FullTrack[] = [];
  let builder = new TrackBuilder();
  let packetCount = 0;
  for (const received of convertLogToPackets(log, LOG_TRACKER_SERIAL)) {
    const nextPackets = builder.addPacket(received);
    if (nextPackets) {
      tracks.push(builder.getFullTrack());
      builder = new TrackBuilder();
      nextPackets.forEach(packet => builder.addPacket(packet));
    }
    if (++packetCount % PACKETS_PER_YIELD === 0) {
      await yieldToEventLoop();
    }
  }
  return [...tracks, builder.getFullTrack()]
    .filter(({flight}) => flight)
    .map(track => ({track}));
};
