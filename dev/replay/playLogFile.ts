import maxBy from 'lodash/maxBy';
import {createMemorySource} from '../sampleLogs/createMemorySource';
import {readLogFile} from '../../src/formats/import/readLogFile';
import {splitLogIntoFlights} from '../../src/formats/tracks/splitLogIntoFlights';
import type {TrackerLog} from '../../src/formats/tracks/trackerLog';
import {UserFacingError} from '../../src/utils/errors';
import type {AppHarness} from '../harness/AppHarness';
import {
  type LogPlayback,
  playTrackerLog,
  START_DELAY_MS,
} from './playTrackerLog';

const PAD_TIME_MS = 10_000;

/** Starts the log shortly before its first liftoff, and moves it to the present so that its fixes are current. */
const shiftLogToPresent = async (log: TrackerLog): Promise<TrackerLog> => {
  const [firstTrack] = await splitLogIntoFlights(log);
  const startTimeMs = (firstTrack?.flight?.liftoffTimeMs ?? 0) - PAD_TIME_MS;
  const rows = log.rows.filter(({timeMs}) => timeMs >= startTimeMs);
  const shiftMs = Date.now() + START_DELAY_MS - (rows[0]?.timeMs ?? 0);
  const firstFix = rows.find(({fix}) => fix !== 'none');
  return {
    ...log,
    rows: rows.map(row => ({
      ...row,
      timeMs: row.timeMs + shiftMs,
      groundStation: row.groundStation ?? firstFix ?? null,
    })),
  };
};

/**
 * Plays the tracker with the most rows of a log file through a newly connected
 * ground station, follows it, and moves the phone to the station. It runs in a
 * browser too. Rejects with UserFacingError when the file is refused.
 */
export const playLogFile = async (
  harness: AppHarness,
  bytes: Uint8Array,
): Promise<LogPlayback & {trackerName: string; groundStationId: string}> => {
  const {trackerLogs} = await harness.waitForResult(
    readLogFile(createMemorySource(bytes)),
  );
  const log = maxBy(trackerLogs, ({rows}) => rows.length);
  if (log === undefined) {
    throw new UserFacingError('This log has no GPS positions.');
  }
  const station = harness.simulation.addGroundStation({
    name: 'Log replay',
    serial: 8001 + harness.simulation.devices.length,
  });
  await harness.connectDevice(station);
  const playback = playTrackerLog(
    harness,
    station,
    await harness.waitForResult(shiftLogToPresent(log)),
  );
  const {lat, lon} = station.position;
  harness.phone.setPosition({lat, lon});
  harness.services.tracking.followTracker(playback.trackerSerial);
  return {
    ...playback,
    trackerName: log.trackerName,
    groundStationId: station.deviceId,
  };
};
