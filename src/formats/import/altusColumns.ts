import {type CsvColumn, CsvHeader} from '../csv/CsvHeader';
import type {CsvRow} from '../csv/CsvRow';

/** AltOS writes 2147483647 for a missing value, which a spreadsheet can round. */
const MIN_MISSING_MARKER = 2e9;

const GPS_COLUMN_COUNT = 49;
const LEADING_GPS_COLUMNS = [
  'connected',
  'locked',
  'nsat',
  'latitude',
  'longitude',
  'altitude',
  'year',
  'month',
  'day',
  'hour',
  'minute',
  'second',
];

/** Returns NaN for an absent column or a missing value. */
export const readAltusNumber = (
  row: CsvRow,
  column: CsvColumn | null,
): number => {
  const value = row.readOptionalNumber(column) ?? NaN;
  return value < MIN_MISSING_MARKER ? value : NaN;
};

/**
 * For a device without an inertial sensor, CSV version 5 names six inertial
 * columns, the first joined to `main_voltage`, where its rows have one empty
 * cell. It also omits the GPS names when the first row has no fix.
 */
export const correctAltusHeader = (cells: string[]): string[] => {
  const header = new CsvHeader(cells);
  const joinedColumn = header.findColumn('main_voltageaccel_x');
  if (joinedColumn === null) {
    return cells;
  }
  const gpsColumn = header.findColumn('connected');
  return [
    ...cells.slice(0, joinedColumn.index),
    'main_voltage',
    '',
    ...(gpsColumn
      ? cells.slice(gpsColumn.index)
      : Array.from(
          {length: GPS_COLUMN_COUNT},
          (_, index) => LEADING_GPS_COLUMNS[index] ?? '',
        )),
  ];
};
