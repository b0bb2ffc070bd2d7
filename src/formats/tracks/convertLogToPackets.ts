import clamp from 'lodash/clamp';
import {getDistanceM} from '../../domain/geo';
import type {ReceivedPacket} from '../../domain/tracking/track';
import {SEQUENCE_RANGE} from '../../domain/tracking/trackerPacket';
import type {TrackerLog, TrackerLogRow} from './trackerLog';

/** The ranges of a packet's fields. */
const MAX_SPEED_MPS = 3000;
const MAX_BATTERY_V = 30;
const MAX_SATELLITE_COUNT = 255;
const TRANSMIT_INTERVAL_MS = 1000;

const AT_REST = {verticalMps: 0, horizontalMps: 0};

/** Uses the rows on both sides, so that a wrong position does not get a speed that would explain it. */
const deriveSpeeds = (
  previous: TrackerLogRow | null,
  row: TrackerLogRow,
  following: TrackerLogRow | undefined,
) => {
  const next = following && following.fix !== 'none' ? following : row;
  const elapsedS = previous ? (next.timeMs - previous.timeMs) / 1000 : 0;
  return previous && elapsedS > 0 && row.fix !== 'none'
    ? {
        verticalMps: (next.altitudeM - previous.altitudeM) / elapsedS,
        horizontalMps: getDistanceM(previous, next) / elapsedS,
      }
    : AT_REST;
};

/** Yields one packet per row, without radio figures. Speeds that the log lacks come from its positions. */
export function* convertLogToPackets(
  {rows}: TrackerLog,
  trackerSerial: number,
): Generator<ReceivedPacket & {row: TrackerLogRow}> {
  let previous: TrackerLogRow | null = null;
  for (const [index, row] of rows.entries()) {
    const hasSpeeds =
      row.verticalSpeedMps !== null && row.horizontalSpeedMps !== null;
    const {verticalMps, horizontalMps} = hasSpeeds
      ? AT_REST
      : deriveSpeeds(previous, row, rows[index + 1]);
    previous = row.fix === 'none' ? previous : row;
    yield {
      row,
      receivedAt: row.timeMs,
      fixAgeMs: 0,
      groundStationAltitudeM: row.groundStation?.altitudeM ?? null,
      packet: {
        trackerSerial,
        sequence: index % SEQUENCE_RANGE,
        transmitIntervalMs: TRANSMIT_INTERVAL_MS,
        fixTimeMs: row.timeMs,
        lat: row.lat,
        lon: row.lon,
        altitudeM: row.altitudeM,
        verticalSpeedMps: clamp(
          row.verticalSpeedMps ?? verticalMps,
          -MAX_SPEED_MPS,
          MAX_SPEED_MPS,
        ),
        horizontalSpeedMps: clamp(
          row.horizontalSpeedMps ?? horizontalMps,
          0,
          MAX_SPEED_MPS,
        ),
        fix: row.fix,
        satelliteCount: clamp(row.satelliteCount, 0, MAX_SATELLITE_COUNT),
        batteryV: clamp(row.batteryV ?? 0, 0, MAX_BATTERY_V),
        isRelayed: false,
        isSimulated: false,
        radio: null,
      },
    };
  }
}
