import type {FullTrack} from '../../domain/tracking/track';
import {TrackSplitter} from '../../domain/tracking/TrackSplitter';
import {yieldToEventLoop} from '../../utils/yieldToEventLoop';
import {convertLogToPackets} from './convertLogToPackets';
import type {TrackerLog} from './trackerLog';

/** A log names its tracker but has no serial. */
const LOG_TRACKER_SERIAL = 1;
const PACKETS_PER_YIELD = 256;

/** Applies the live tracking rules to a log, and returns its tracks that have a liftoff. */
export const splitLogIntoFlights = async (
  log: TrackerLog,
): Promise<FullTrack[]> => {
  const splitter = new TrackSplitter();
  let packetCount = 0;
  for (const received of convertLogToPackets(log, LOG_TRACKER_SERIAL)) {
    splitter.addPacket(received);
    if (++packetCount % PACKETS_PER_YIELD === 0) {
      await yieldToEventLoop();
    }
  }
  return splitter.getFullTracks().filter(({flight}) => flight);
};
