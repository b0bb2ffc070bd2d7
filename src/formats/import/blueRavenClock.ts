import type {CsvHeader} from '../csv/CsvHeader';
import type {CsvRow} from '../csv/CsvRow';
import type {BlueRavenClock} from './flightLog';
import {readTimeMs} from './SampleCollector';

export const FLIGHT_TIME_COLUMN = 'Flight_Time_(s)';
/** A Blue Raven logs at a fixed rate, so a longer gap is a row such as a spreadsheet's totals. */
export const MAX_ROW_GAP_MS = 10_000;
const SYNC_PERIOD_MS = 250;
/** A spreadsheet shows, and then saves, `13:00:28.884` as `00:28.9`. */
const TIME_WITHOUT_HOURS = /^\d{1,2}:\d\d[.,]\d+$/;
/** Earlier dates come from a clock that was never set. */
const MIN_YEAR = 2020;
const MAX_YEAR = 2150;
const MAX_START_DIFFERENCE_MS = 2000;

/** The log's date and time are local, so they are read in the phone's time zone. */
const readRowTime = (header: CsvHeader, row: CsvRow): number | null => {
  const [year, month, day] = ['Year', 'Month', 'Day'].map(name =>
    row.readOptionalNumber(header.findColumn(name)),
  );
  const timeColumn = header.findColumn('Time');
  if (!year || !month || !day || !timeColumn) {
    return null;
  }
  if (
    year < MIN_YEAR ||
    year > MAX_YEAR ||
    month > 12 ||
    day > 31 ||
    TIME_WITHOUT_HOURS.test(row.readText(timeColumn))
  ) {
    return null;
  }
  const timeOfDayMs = row.readTimeOfDayMs(timeColumn);
  return new Date(year, month - 1, day, 0, 0, 0, timeOfDayMs).getTime();
};

export const readBlueRavenClock = (
  header: CsvHeader,
  row: CsvRow,
): BlueRavenClock => {
  const flightTimeMs = readTimeMs(
    row,
    header.requireColumn(FLIGHT_TIME_COLUMN),
  );
  const rowTime = readRowTime(header, row);
  const syncMs = row.readOptionalNumber(header.findColumn('Sync'));
  return {
    startedAt: rowTime === null ? null : rowTime - flightTimeMs,
    syncAtLiftoffMs:
      syncMs === null
        ? null
        : (((syncMs - flightTimeMs) % SYNC_PERIOD_MS) + SYNC_PERIOD_MS) %
          SYNC_PERIOD_MS,
  };
};

/**
 * Returns null when two logs cannot be of one flight; otherwise a lower value
 * is a better match. The counter tells apart two altimeters in one rocket.
 */
export const getClockMismatch = (
  first: BlueRavenClock,
  second: BlueRavenClock,
): number | null => {
  const hasSameSync =
    first.syncAtLiftoffMs !== null &&
    first.syncAtLiftoffMs === second.syncAtLiftoffMs;
  if (first.startedAt === null || second.startedAt === null) {
    return hasSameSync ? MAX_START_DIFFERENCE_MS : null;
  }
  const differenceMs = Math.abs(first.startedAt - second.startedAt);
  if (differenceMs > MAX_START_DIFFERENCE_MS) {
    return null;
  }
  return differenceMs + (hasSameSync ? 0 : MAX_START_DIFFERENCE_MS);
};
