import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import uniq from 'lodash/uniq';
import {CellError} from './CellError';

/** date-fns patterns, matched after separators other than `.` have become spaces. */
const DATE_PATTERNS = [
  'yyyyMMdd',
  'yyyy.M.d',
  'yyyy M d',
  ...['yyyy', 'yy'].flatMap(year =>
    ['d.M.', 'M d ', 'd M ', 'MMMM d ', 'd MMMM '].map(start => start + year),
  ),
];
/** Two-digit years fall within 50 years of this date. */
const REFERENCE_DATE = new Date(2030, 0);
const FIRST_GPS_YEAR = 1980;
const LAST_SUPPORTED_YEAR = 2150;
/** Spreadsheets store a date as the number of days since this one. */
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const SPREADSHEET_DATE = /^\d{5}([.,]\d+)?$/;
const TIME_OF_DAY =
  /^(\d{1,2}):([0-5]\d):([0-5]\d(?:[.,]\d+)?)\s*(?:([ap])m)?$/i;
const DATE_AND_TIME =
  /^(.+?)[\sT]+(\d{1,2}:\d\d:.+?)\s*(?:Z|UTC|GMT|([+-])(\d\d):?(\d\d))?$/i;

const parseDecimal = (text: string): number => Number(text.replace(',', '.'));

/** Returns midnight UTC of the date as Unix time. Throws CellError. */
export const parseDateMs = (text: string): number => {
  if (SPREADSHEET_DATE.test(text)) {
    return (
      SPREADSHEET_EPOCH_MS + Math.floor(parseDecimal(text)) * millisecondsInDay
    );
  }
  const dateText = text
    .replace(/[\sT]0?0:00(:00)?Z?$/, '')
    .replace(/[\s,/-]+/g, ' ');
  const [dateMs, otherDateMs] = uniq(
    DATE_PATTERNS.map(pattern => parse(dateText, pattern, REFERENCE_DATE))
      .filter(
        date =>
          isValid(date) &&
          date.getFullYear() >= FIRST_GPS_YEAR &&
          date.getFullYear() <= LAST_SUPPORTED_YEAR,
      )
      .map(date =>
        Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()),
      ),
  );
  if (dateMs === undefined) {
    throw new CellError('is not a date. Write it as year-month-day');
  }
  if (otherDateMs !== undefined) {
    throw new CellError(
      'could have the day or the month first. Write it as year-month-day',
    );
  }
  return dateMs;
};

/** Returns the milliseconds since midnight. Throws CellError. */
export const parseTimeOfDayMs = (text: string): number => {
  const [, hours, minutes, seconds, meridiem] = TIME_OF_DAY.exec(text) ?? [];
  if (seconds === undefined || Number(hours) > (meridiem ? 12 : 23)) {
    throw new CellError('is not a time with hours, minutes and seconds');
  }
  const hourOfDay = meridiem
    ? (Number(hours) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : Number(hours);
  return (
    hourOfDay * millisecondsInHour +
    Number(minutes) * millisecondsInMinute +
    Math.round(parseDecimal(seconds) * 1000)
  );
};

/**
 * Returns Unix time; text without an offset is UTC. Throws CellError.
 * `getDateMs` lets the caller cache parseDateMs, which is slow.
 */
export const parseDateTimeMs = (
  text: string,
  getDateMs: (dateText: string) => number,
): number => {
  if (SPREADSHEET_DATE.test(text)) {
    return (
      SPREADSHEET_EPOCH_MS + Math.round(parseDecimal(text) * millisecondsInDay)
    );
  }
  const [, date, time, sign, offsetHours = 0, offsetMinutes = 0] =
    DATE_AND_TIME.exec(text) ?? [];
  if (date === undefined || time === undefined) {
    throw new CellError('is not a date with hours, minutes and seconds');
  }
  const offsetMs =
    Number(offsetHours) * millisecondsInHour +
    Number(offsetMinutes) * millisecondsInMinute;
  return (
    getDateMs(date) +
    parseTimeOfDayMs(time) +
    (sign === '-' ? offsetMs : -offsetMs)
  );
};
