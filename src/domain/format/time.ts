import {format} from 'date-fns/format';
import {formatCount} from './numbers';

const TIME_UNITS = [
  {name: 'day', symbol: null, durationMs: 86_400_000},
  {name: 'hour', symbol: 'h', durationMs: 3_600_000},
  {name: 'minute', symbol: 'min', durationMs: 60_000},
] as const;
const SECOND = {name: 'second', symbol: 's', durationMs: 1000} as const;

/** The whole count of the largest unit that fits. A negative duration counts as 0. */
export const getLargestTimeUnit = (durationMs: number) => {
  const unit =
    TIME_UNITS.find(timeUnit => durationMs >= timeUnit.durationMs) ?? SECOND;
  const count = Math.floor(Math.max(0, durationMs) / unit.durationMs);
  return {name: unit.name, symbol: unit.symbol, count};
};

/** "12 s", "4 min", "3 h", "12 days". */
export const formatElapsedTime = (durationMs: number): string => {
  const {name, symbol, count} = getLargestTimeUnit(durationMs);
  return symbol === null ? formatCount(count, name) : `${count} ${symbol}`;
};

/** "4 min ago". */
export const formatAge = (ageMs: number): string =>
  `${formatElapsedTime(ageMs)} ago`;

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** "1:06", or "1:02:03" from one hour. */
export const formatDuration = (durationMs: number): string => {
  const totalSeconds = Math.round(Math.max(0, durationMs) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
};

/** "12 Sep 2026". */
export const formatDate = (wallTimeMs: number): string =>
  format(wallTimeMs, 'd MMM yyyy');

/** "10:42". */
export const formatTimeOfDay = (wallTimeMs: number): string =>
  format(wallTimeMs, 'HH:mm');

/** "12 Sep 2026, 10:42". */
export const formatDateTime = (wallTimeMs: number): string =>
  `${formatDate(wallTimeMs)}, ${formatTimeOfDay(wallTimeMs)}`;
