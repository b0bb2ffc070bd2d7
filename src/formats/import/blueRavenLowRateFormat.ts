import type {
  FlightEventName,
  RecordedEvent,
} from '../../domain/flights/flightEvent';
import {METERS_PER_FOOT} from '../../domain/format/units';
import type {CsvFormat} from '../csv/CsvFormat';
import {assertFlightLog} from './assertFlightLog';
import {
  FLIGHT_TIME_COLUMN,
  MAX_ROW_GAP_MS,
  readBlueRavenClock,
} from './blueRavenClock';
import type {BlueRavenClock, FlightLog} from './flightLog';
import {SampleCollector} from './SampleCollector';

const ALTITUDE_COLUMN = 'Baro_Altitude_AGL_(feet)';
/** A channel's flag turns on this long after its output does. */
const FIRED_FLAG_DELAY_MS = 1500;

const EVENT_FLAGS: {
  columnName: string;
  name: FlightEventName;
  delayMs: number;
}[] = [
  {columnName: 'Burnout_Coast', name: 'burnout', delayMs: 0},
  {
    columnName: 'Apo_fired',
    name: 'channel1Fired',
    delayMs: FIRED_FLAG_DELAY_MS,
  },
  {
    columnName: 'Main_fired',
    name: 'channel2Fired',
    delayMs: FIRED_FLAG_DELAY_MS,
  },
  {
    columnName: '3rd_fired',
    name: 'channel3Fired',
    delayMs: FIRED_FLAG_DELAY_MS,
  },
  {
    columnName: '4th_fired',
    name: 'channel4Fired',
    delayMs: FIRED_FLAG_DELAY_MS,
  },
];

export const blueRavenLowRateFormat: CsvFormat<Promise<FlightLog>> = {
  requiredColumns: [FLIGHT_TIME_COLUMN, ALTITUDE_COLUMN],
  createReader: header => {
    const collector = new SampleCollector(
      header.requireColumn(FLIGHT_TIME_COLUMN),
      MAX_ROW_GAP_MS,
    );
    const altitudeColumn = header.requireColumn(ALTITUDE_COLUMN);
    const upColumn = header.findColumn('Velocity_Up');
    const downrangeColumn = header.findColumn('Velocity_DR');
    const crossrangeColumn = header.findColumn('Velocity_CR');
    const tiltColumn = header.findColumn('Tilt_Angle_(deg)');
    const pendingFlags = new Set(
      EVENT_FLAGS.map(flag => ({
        ...flag,
        column: header.findColumn(flag.columnName),
      })),
    );
    const events: RecordedEvent[] = [];
    let clock: BlueRavenClock | undefined;

    return {
      readRow: row => {
        clock ??= readBlueRavenClock(header, row);
        const index = collector.addSample(row);
        const {columns} = collector;
        const upFtPerS = row.readOptionalNumber(upColumn) ?? NaN;
        const downrangeFtPerS = row.readOptionalNumber(downrangeColumn) ?? 0;
        const crossrangeFtPerS = row.readOptionalNumber(crossrangeColumn) ?? 0;
        columns.altitudeM[index] =
          (row.readOptionalNumber(altitudeColumn) ?? NaN) * METERS_PER_FOOT;
        columns.verticalSpeedMps[index] = upFtPerS * METERS_PER_FOOT;
        columns.speedMps[index] =
          Math.hypot(upFtPerS, downrangeFtPerS, crossrangeFtPerS) *
          METERS_PER_FOOT;
        columns.tiltDeg[index] = row.readOptionalNumber(tiltColumn) ?? NaN;
        for (const flag of pendingFlags) {
          if (row.readOptionalNumber(flag.column)) {
            pendingFlags.delete(flag);
            events.push({
              name: flag.name,
              timeMs: collector.lastTimeMs - flag.delayMs,
            });
          }
        }
      },
      finish: async () => {
        const {samples} = collector;
        await assertFlightLog(samples);
        return {
          recording: {
            kind: 'altimeter',
            deviceSerial: null,
            deviceName: 'Blue Raven',
            startedAt: clock?.startedAt ?? null,
            deploymentConfig: null,
            events,
            samples,
            fixes: [],
          },
          lowRateClock: clock,
          trackerLogs: [],
        };
      },
    };
  },
};
