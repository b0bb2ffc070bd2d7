import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import type {SharedValue} from 'react-native-reanimated';
import type {TimeRange} from '../../domain/flights/chartData';
import {FONTS, MIN_FONT_SIZE, SPACING, useTheme} from '../../theme';
import {useCardContentWidth} from '../useColumnWidth';
import {ChartAnnotations, TIME_AXIS_HEIGHT} from './ChartAnnotations';
import {ChartCursor} from './ChartCursor';
import {type ChartLine, createChartRows} from './chartSeries';
import type {ChartMarker} from './layOutMarkers';
import {formatTick, layOutTimeChart} from './layOutTimeChart';
import {type ChartGestureHandlers, useChartGestures} from './useChartGestures';

interface TimeChartProps extends ChartGestureHandlers {
  /** The accessible name. */
  label: string;
  lines: readonly ChartLine[];
  unit: string;
  range: TimeRange;
  markers: readonly ChartMarker[];
  cursorMs: SharedValue<number>;
}

const CHART_HEIGHT = 196;
/** The chart's right inset extends into the card's padding. */
const RIGHT_OVERHANG = SPACING.md;

/** Each line is thinner than the one beneath it, so that equal lines both stay visible. */
const getStrokeWidth = (lineIndex: number, lineCount: number): number =>
  lineCount === 1 ? 2.5 : 1.25 + Math.min(lineCount - 1 - lineIndex, 3);

/** Lines over time, as wide as a card's content, with event markers and a cursor. */
export const TimeChart = memo(
  ({
    label,
    lines,
    unit,
    range,
    markers,
    cursorMs,
    ...handlers
  }: TimeChartProps) => {
    const {colors} = useTheme();
    const width = useCardContentWidth() + RIGHT_OVERHANG;
    const layout = useMemo(
      () => layOutTimeChart(lines, range, unit, {width, height: CHART_HEIGHT}),
      [lines, range, unit, width],
    );
    const {dragProps, tapProps} = useChartGestures(layout, handlers);

    return (
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.chart, {width}]}
        {...dragProps}>
        <View aria-hidden style={styles.content} {...tapProps}>
          <LineChart
            {...layout.size}
            data={createChartRows(layout.lines, range)}
            xKey="timeMs"
            series={lines.map(({key, color}, lineIndex) => ({
              yKey: key,
              color,
              strokeWidth: getStrokeWidth(lineIndex, lines.length),
            }))}
            area={lines.length === 1}
            areaFill={{
              fromColor: colors.accent,
              toColor: colors.accent,
              fromOpacity: 0.35,
              toOpacity: 0.02,
            }}
            connectNulls
            decimation={false}
            showDots={false}
            showHorizontalGridLines
            legend={false}
            labelStrategy="hide"
            yDomain={layout.valueDomain}
            yAxisLabelWidth={layout.valueLabelWidth}
            formatYLabel={value => formatTick(value, unit)}
            accessibilityLabel={label}
            theme={{
              background: colors.card,
              plotBackground: colors.card,
              grid: colors.divider,
              mutedText: colors.textSecondary,
              typography: {
                fontFamily: FONTS.regular,
                axisLabelSize: MIN_FONT_SIZE,
              },
            }}
          />
          <ChartCursor layout={layout} cursorMs={cursorMs} />
          <ChartAnnotations layout={layout} markers={markers} />
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  chart: {
    height: CHART_HEIGHT + TIME_AXIS_HEIGHT,
    marginTop: -SPACING.sm,
    userSelect: 'none',
  },
  content: {flex: 1, pointerEvents: 'box-only'},
});
