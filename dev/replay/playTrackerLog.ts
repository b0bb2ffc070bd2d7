import clamp from 'lodash/clamp';
import findLast from 'lodash/findLast';
import {MAX_TRACK_SILENCE_MS} from '../../src/domain/tracking/updateTrack';
import {convertLogToPackets} from '../../src/formats/tracks/convertLogToPackets';
import type {TrackerLog} from '../../src/formats/tracks/trackerLog';
import type {AppHarness} from '../harness/AppHarness';
import type {SimulatedGroundStation} from '../simulator/devices/SimulatedGroundStation';
import type {ScriptedPacket} from '../simulator/devices/SimulatedTracker';

const FIRST_LOG_SERIAL = 9001;
/** Time for the ground station to report its position before the first packet. */
export const START_DELAY_MS = 3000;
/** Longer than every silence that the track rules measure, apart from the one that ends a launch day. */
const MAX_SAME_DAY_GAP_MS = 30 * 60_000;
/** The logs have no signal-to-noise ratio. */
const SNR_DB = 5;

export interface LogPlayback {
  trackerSerial: number;
  durationMs: number;
}

/** Shortens a silence as far as the track rules allow, so that long logs replay quickly. */
const shortenGapMs = (gapMs: number): number =>
  gapMs > MAX_TRACK_SILENCE_MS
    ? MAX_TRACK_SILENCE_MS + 1000
    : Math.min(gapMs, MAX_SAME_DAY_GAP_MS);

const createScript = (
  log: TrackerLog,
  trackerSerial: number,
): ScriptedPacket[] => {
  let timeMs = START_DELAY_MS;
  let previousRowTimeMs = log.rows[0]?.timeMs ?? 0;
  return Array.from(
    convertLogToPackets(log, trackerSerial),
    ({packet, row}) => {
      timeMs += shortenGapMs(row.timeMs - previousRowTimeMs);
      previousRowTimeMs = row.timeMs;
      const signal =
        row.rssiDbm === null
          ? undefined
          : {rssiDbm: clamp(row.rssiDbm, -200, 30), snrDb: SNR_DB};
      return {timeMs, packet, signal};
    },
  );
};

/** Adds a tracker that transmits `log` to `station`, which takes the log's last station position. */
export const playTrackerLog = (
  {simulation}: AppHarness,
  station: SimulatedGroundStation,
  log: TrackerLog,
): LogPlayback => {
  const stationPosition = findLast(
    log.rows,
    row => row.groundStation !== null,
  )?.groundStation;
  station.position = stationPosition ?? station.position;
  station.fixAgeMs = stationPosition ? 0 : null;

  const trackerSerial = FIRST_LOG_SERIAL + simulation.devices.length;
  const script = createScript(log, trackerSerial);
  simulation
    .addTracker({
      serial: trackerSerial,
      channel: station.channel,
      isInRange: false,
    })
    .playScript(script);
  return {trackerSerial, durationMs: script.at(-1)?.timeMs ?? 0};
};
