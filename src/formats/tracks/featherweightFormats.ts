import sortBy from 'lodash/sortBy';
import {METERS_PER_FOOT} from '../../domain/format/units';
import type {GpsFixType} from '../../domain/tracking/trackerPacket';
import type {CsvFormat} from '../csv/CsvFormat';
import type {CsvColumn, CsvHeader} from '../csv/CsvHeader';
import type {CsvRow} from '../csv/CsvRow';
import type {TrackerLog, TrackerLogRow} from './trackerLog';

/** The name given to the tracker of an on-board log, which has none. */
const DEFAULT_TRACKER_NAME = 'Tracker';
/** The most that a packet can carry, in the log's units. */
const MIN_ALTITUDE_FEET = -30_000;
const MAX_ALTITUDE_FEET = 650_000;

type PositionColumnNames = [lat: string, lon: string, altitude: string];

interface Layout {
  timeColumns: string[];
  createTimeReader: (header: CsvHeader) => (row: CsvRow) => number;
  positionColumns: PositionColumnNames;
  satelliteColumn: string;
  rssiColumn: string;
}

/** u-blox fix types: 2 is 2D, 3 is 3D, and 4 is 3D with dead reckoning. */
const FIX_TYPES_BY_CODE: Record<number, GpsFixType> = {
  2: '2d',
  3: '3d',
  4: '3d',
};

const readFeet = (row: CsvRow, column: CsvColumn | null): number | null => {
  const feet = row.readOptionalNumber(column);
  return feet === null ? null : feet * METERS_PER_FOOT;
};

/** The reader returns null when a coordinate is missing. */
const createPositionReader = (
  header: CsvHeader,
  names: PositionColumnNames,
) => {
  const [latColumn = null, lonColumn = null, altitudeColumn = null] = names.map(
    name => header.findColumn(name),
  );
  return (row: CsvRow): TrackerLogRow['groundStation'] => {
    const readDegrees = (column: CsvColumn | null, limitDeg: number) => {
      const degrees = row.readOptionalNumber(column);
      if (column && Math.abs(degrees ?? 0) > limitDeg) {
        throw row.createError(
          column,
          `is outside -${limitDeg}° to ${limitDeg}°`,
        );
      }
      return degrees;
    };
    const lat = readDegrees(latColumn, 90);
    const lon = readDegrees(lonColumn, 180);
    const feet = row.readOptionalNumber(altitudeColumn);
    const hasAltitude =
      feet !== null && feet >= MIN_ALTITUDE_FEET && feet <= MAX_ALTITUDE_FEET;
    return lat !== null && lon !== null && hasAltitude
      ? {lat, lon, altitudeM: feet * METERS_PER_FOOT}
      : null;
  };
};

const createFormat = (layout: Layout): CsvFormat<TrackerLog[]> => ({
  requiredColumns: [
    ...layout.timeColumns,
    ...layout.positionColumns,
    'FIX',
    layout.satelliteColumn,
  ],
  createReader: header => {
    const readTimeMs = layout.createTimeReader(header);
    const readPosition = createPositionReader(header, layout.positionColumns);
    const readGroundStation = createPositionReader(header, [
      'GS Lat',
      'GS Lon',
      'GS Alt asl',
    ]);
    const nameColumn = header.findColumn('TRACKER');
    const fixColumn = header.requireColumn('FIX');
    const satelliteColumn = header.requireColumn(layout.satelliteColumn);
    const verticalSpeedColumn = header.findColumn('VERTV');
    const horizontalSpeedColumn = header.findColumn('HORZV');
    const batteryColumn = header.findColumn('BATT');
    const rssiColumn = header.findColumn(layout.rssiColumn);
    const rowsByName = new Map<string, TrackerLogRow[]>();

    return {
      readRow: row => {
        const name =
          (nameColumn && row.readText(nameColumn)) || DEFAULT_TRACKER_NAME;
        const rows = rowsByName.get(name) ?? [];
        rowsByName.set(name, rows);
        const position = readPosition(row);
        const fixType =
          FIX_TYPES_BY_CODE[row.readOptionalNumber(fixColumn) ?? 0];
        const groundStation = readGroundStation(row);
        rows.push({
          timeMs: readTimeMs(row),
          lat: position?.lat ?? 0,
          lon: position?.lon ?? 0,
          altitudeM: position?.altitudeM ?? 0,
          fix: (position && fixType) ?? 'none',
          satelliteCount: row.readOptionalNumber(satelliteColumn) ?? 0,
          verticalSpeedMps: readFeet(row, verticalSpeedColumn),
          horizontalSpeedMps: readFeet(row, horizontalSpeedColumn),
          batteryV: row.readOptionalNumber(batteryColumn),
          rssiDbm: row.readOptionalNumber(rssiColumn),
          groundStation:
            groundStation?.lat || groundStation?.lon ? groundStation : null,
        });
      },
      finish: () =>
        [...rowsByName].map(([trackerName, rows]) => ({
          trackerName,
          rows: sortBy(rows, 'timeMs'),
        })),
    };
  },
});

const GROUND_STATION_LAYOUT: Layout = {
  timeColumns: ['TRACKER', 'DATE', 'TIME'],
  // The log has local time and names no time zone, so it is read as the phone's local time.
  createTimeReader: header => {
    const dateColumn = header.requireColumn('DATE');
    const timeColumn = header.requireColumn('TIME');
    return row => {
      const date = new Date(row.readDateMs(dateColumn));
      const midnight = new Date(
        date.getUTCFullYear(),
        date.getUTCMonth(),
        date.getUTCDate(),
      );
      return midnight.setMilliseconds(row.readTimeOfDayMs(timeColumn));
    };
  },
  positionColumns: ['TRACKER Lat', 'TRACKER Lon', 'TRACKER Alt asl'],
  satelliteColumn: '#TOT',
  rssiColumn: 'RSSI Down',
};

/** The on-board tracker log, and the long and the short ground station log. */
export const FEATHERWEIGHT_TRACK_FORMATS: CsvFormat<TrackerLog[]>[] = [
  createFormat({
    timeColumns: ['UTCTIME'],
    // UNIXTIME is not used: it is hours away from UTCTIME.
    createTimeReader: header => {
      const timeColumn = header.requireColumn('UTCTIME');
      return row => row.readDateTimeMs(timeColumn);
    },
    positionColumns: ['LAT', 'LON', 'ALT'],
    satelliteColumn: '#SATS',
    rssiColumn: 'RSSI',
  }),
  createFormat(GROUND_STATION_LAYOUT),
  createFormat({
    ...GROUND_STATION_LAYOUT,
    positionColumns: ['LAT', 'LON', 'ALT'],
    rssiColumn: 'RSSI',
  }),
];
