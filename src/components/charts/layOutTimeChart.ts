import max from 'lodash/max';
import min from 'lodash/min';
import type {TimeRange} from '../../domain/flights/chartData';
import {formatNumber, getNiceStep, getTicks} from '../../domain/format';
import {estimateTextWidth, MIN_FONT_SIZE} from '../../theme/typography';
import type {ScreenPoint, Size} from '../map/mapProjection';
import type {Rectangle} from '../map/placeLabels';
import {type ChartLine, clipSeries} from './chartSeries';
import {getSpanMs} from './timeRange';

export interface TimeChartLayout {
  size: Size;
  range: TimeRange;
  /** Clipped to `range`. */
  lines: ChartLine[];
  valueDomain: [number, number];
  valueLabelWidth: number;
  plot: Rectangle;
  timeTicks: {x: number; label: string}[];
  projectPoint: (timeMs: number, value: number) => ScreenPoint;
}

/** chart-kit's insets around the plot, with its time labels hidden; `left` excludes the value labels. */
const PLOT_INSETS = {top: 16, right: 18, bottom: 12, left: 18};
const TIME_LABEL_GAP = 10;
/** A shorter range can have ticks at fractions of a second. */
const MIN_WHOLE_SECOND_SPAN_MS = 10_000;
const MIN_VALUE_SPAN = 4;
/** Room above the highest value for an event label. */
const HEADROOM_RATIO = 0.12;

export const formatTick = (value: number, unit: string): string => {
  const [, decimals = ''] = String(Number(value.toFixed(2))).split('.');
  return `${formatNumber(value, decimals.length)} ${unit}`;
};

const estimateTickWidth = (value: number, unit: string): number =>
  estimateTextWidth(formatTick(value, unit).replace(/\d/g, '0'), MIN_FONT_SIZE);

const getValueDomain = (lines: readonly ChartLine[]): [number, number] => {
  const values = lines.flatMap(({points}) => points.map(({value}) => value));
  const minValue = min(values) ?? 0;
  const span = Math.max((max(values) ?? 0) - minValue, MIN_VALUE_SPAN);
  const isNearZero = minValue > 0 && minValue < span / 2;
  return [isNearZero ? 0 : minValue, minValue + span * (1 + HEADROOM_RATIO)];
};

export const layOutTimeChart = (
  fullLines: readonly ChartLine[],
  range: TimeRange,
  unit: string,
  size: Size,
): TimeChartLayout => {
  const lines = fullLines.map(line => ({
    ...line,
    points: clipSeries(line.points, range),
  }));
  const valueDomain = getValueDomain(lines);
  const [minValue, maxValue] = valueDomain;
  const labelWidths = valueDomain.map(value =>
    estimateTickWidth(Math.round(value), unit),
  );
  // The left inset leaves 10 points beside the labels, which they may use.
  const valueLabelWidth = Math.ceil(Math.max(...labelWidths)) - 8;
  const x = PLOT_INSETS.left + valueLabelWidth;
  const plot = {
    x,
    y: PLOT_INSETS.top,
    width: size.width - x - PLOT_INSETS.right,
    height: size.height - PLOT_INSETS.top - PLOT_INSETS.bottom,
  };
  const spanMs = getSpanMs(range);
  const projectPoint = (timeMs: number, value: number) => ({
    x: plot.x + ((timeMs - range.startMs) / spanMs) * plot.width,
    y: plot.y + ((maxValue - value) / (maxValue - minValue)) * plot.height,
  });
  const lastTimeS =
    Math.round(range.endMs / 1000) +
    (spanMs < MIN_WHOLE_SECOND_SPAN_MS ? 0.5 : 0);
  const tickSpacing = estimateTickWidth(lastTimeS, 's') + TIME_LABEL_GAP;
  const stepMs = getNiceStep((spanMs * tickSpacing) / plot.width);
  const timeTicks = getTicks(range.startMs, range.endMs, stepMs).map(
    timeMs => ({
      x: projectPoint(timeMs, minValue).x,
      label: formatTick(timeMs / 1000, 's'),
    }),
  );
  return {
    size,
    range,
    lines,
    valueDomain,
    valueLabelWidth,
    plot,
    timeTicks,
    projectPoint,
  };
};
