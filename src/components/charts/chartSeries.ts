import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import type {SeriesPoint, TimeRange} from '../../domain/flights/chartData';

export interface ChartLine {
  key: string;
  color: string;
  /** In time order and in display units. */
  points: readonly SeriesPoint[];
}

/** The linearly interpolated value; null outside the series. */
export const getValueAtTime = (
  points: readonly SeriesPoint[],
  timeMs: number,
): number | null => {
  const index = sortedIndexBy(points, {timeMs, value: 0}, 'timeMs');
  const next = points[index];
  const previous = points[index - 1];
  if (next?.timeMs === timeMs) {
    return next.value;
  }
  if (!next || !previous) {
    return null;
  }
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return previous.value + fraction * (next.value - previous.value);
};

/** The points within `range`, with an interpolated point wherever the line crosses an edge. */
export const clipSeries = (
  points: readonly SeriesPoint[],
  {startMs, endMs}: TimeRange,
): SeriesPoint[] => {
  const getEdgePoints = (timeMs: number) => {
    const value = getValueAtTime(points, timeMs);
    return value === null ? [] : [{timeMs, value}];
  };
  return [
    ...getEdgePoints(startMs),
    ...points.filter(({timeMs}) => timeMs > startMs && timeMs < endMs),
    ...getEdgePoints(endMs),
  ];
};

/**
 * One chart-kit row per point. The library takes its time axis from the rows,
 * so an empty row marks each edge of `range`.
 */
export const createChartRows = (
  lines: readonly ChartLine[],
  {startMs, endMs}: TimeRange,
): Record<string, number | null>[] => {
  const emptyValues = Object.fromEntries(lines.map(({key}) => [key, null]));
  const rows = lines.flatMap(({key, points}) =>
    points.map(({timeMs, value}) => ({...emptyValues, [key]: value, timeMs})),
  );
  return [
    {...emptyValues, timeMs: startMs},
    ...sortBy(rows, 'timeMs'),
    {...emptyValues, timeMs: endMs},
  ];
};
