import clamp from 'lodash/clamp';
import type {TimeRange} from '../../domain/flights/chartData';

export const MIN_RANGE_MS = 500;

export const getSpanMs = ({startMs, endMs}: TimeRange): number =>
  endMs - startMs;

/** The time at `fraction` (0 to 1) of the way through `range`. */
export const getTimeAtFraction = (range: TimeRange, fraction: number): number =>
  range.startMs + fraction * getSpanMs(range);

/**
 * Divides the span by `zoomFactor` and puts `anchorMs` at `anchorFraction` of
 * the result, as far as `bounds` allows.
 */
export const zoomTimeRange = (
  range: TimeRange,
  bounds: TimeRange,
  zoomFactor: number,
  anchorMs: number,
  anchorFraction = 0.5,
): TimeRange => {
  const spanMs = Math.min(
    Math.max(Math.round(getSpanMs(range) / zoomFactor), MIN_RANGE_MS),
    getSpanMs(bounds),
  );
  const startMs = clamp(
    Math.round(anchorMs - anchorFraction * spanMs),
    bounds.startMs,
    bounds.endMs - spanMs,
  );
  return {startMs, endMs: startMs + spanMs};
};
