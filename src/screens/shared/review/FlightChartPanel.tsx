import clamp from 'lodash/clamp';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, IconButton, SegmentedControl} from '../../../components';
import {
  type ChartLine,
  getValueAtTime,
} from '../../../components/charts/chartSeries';
import type {ChartMarker} from '../../../components/charts/layOutMarkers';
import {TimeChart} from '../../../components/charts/TimeChart';
import {
  getSpanMs,
  MIN_RANGE_MS,
  zoomTimeRange,
} from '../../../components/charts/timeRange';
import type {TimeRange} from '../../../domain/flights/chartData';
import {formatSeconds} from '../../../domain/format';
import type {FlightCursor} from '../../../hooks/review/useFlightCursor';
import {
  type FlightChart,
  useZoomedCharts,
} from '../../../hooks/review/useZoomedCharts';
import {useUnits} from '../../../hooks/storeHooks';
import {type Colors, SPACING, useTheme} from '../../../theme';
import {
  ALTITUDE_CHART,
  CHART_KINDS,
  type ChartKind,
  getRecordedSeries,
} from './chartKinds';
import {CursorReadout} from './CursorReadout';
import {FootNote} from './FootNote';
import {getComparisonLabel} from './getComparisonLabel';
import {getSeriesColor} from './SeriesSwatch';

interface FlightChartPanelProps {
  overviews: readonly FlightChart[];
  bounds: TimeRange;
  markers: readonly ChartMarker[];
  cursor: FlightCursor;
}

const ZOOM_STEP = 3;
/** Screen reader steps across the visible range. */
const CURSOR_STEP_COUNT = 20;

/** A single flight shows every series of the kind; several flights show one series each. */
const getLabeledLines = (
  charts: readonly FlightChart[],
  kind: ChartKind,
  colors: Colors,
): (ChartLine & {label: string})[] =>
  charts.flatMap(({flight, data}, flightIndex) => {
    const isOverlay = charts.length > 1;
    return getRecordedSeries(kind, flight)
      .filter(series => !isOverlay || series === kind.series[0])
      .map(({quantity, label}, seriesIndex) => ({
        key: `${quantity}${flightIndex}`,
        label: isOverlay
          ? getComparisonLabel(
              flight,
              charts.map(chart => chart.flight),
            )
          : label,
        color: getSeriesColor(colors, flightIndex + seriesIndex),
        points: data.series[quantity],
      }));
  });

const getArtifactNote = (
  [chart, otherChart]: readonly FlightChart[],
  kind: ChartKind,
): string | null =>
  chart?.flight.kind === 'altimeter' && !otherChart
    ? kind.describeArtifacts(chart.flight, chart.data.series)
    : null;

export const FlightChartPanel = ({
  overviews,
  bounds,
  markers,
  cursor,
}: FlightChartPanelProps) => {
  const {colors} = useTheme();
  const units = useUnits();
  const [kind, setKind] = useState(ALTITUDE_CHART);
  const [zoomedRange, setZoomedRange] = useState<TimeRange | null>(null);
  const range = zoomedRange ?? bounds;
  const charts = useZoomedCharts(overviews, range);
  const lines = useMemo(
    () => getLabeledLines(charts, kind, colors),
    [charts, kind, colors],
  );
  const displayLines = useMemo(
    () =>
      lines.map(line => ({
        ...line,
        points: line.points.map(({timeMs, value}) => ({
          timeMs,
          value: kind.convertValue(value, units),
        })),
      })),
    [lines, kind, units],
  );
  const overviewLines = getLabeledLines(overviews, kind, colors);
  const kinds = CHART_KINDS.filter(
    option => getLabeledLines(overviews, option, colors).length > 0,
  );
  const artifactNote = useMemo(
    () => getArtifactNote(overviews, kind),
    [overviews, kind],
  );
  const zoomBy = (zoomFactor: number) =>
    setZoomedRange(zoomTimeRange(range, bounds, zoomFactor, cursor.timeMs));
  const stepCursor = (direction: number) => {
    const stepMs = (direction * getSpanMs(range)) / CURSOR_STEP_COUNT;
    const timeMs = clamp(cursor.timeMs + stepMs, bounds.startMs, bounds.endMs);
    cursor.seekTo(timeMs);
    if (timeMs < range.startMs || timeMs > range.endMs) {
      setZoomedRange(zoomTimeRange(range, bounds, 1, timeMs));
    }
  };
  // The cursor can leave a zoomed range, which only the overview covers.
  const getCursorValue = (lineIndex: number) =>
    getValueAtTime(lines[lineIndex]?.points ?? [], cursor.timeMs) ??
    getValueAtTime(overviewLines[lineIndex]?.points ?? [], cursor.timeMs);

  return (
    <>
      {kinds.length > 1 ? (
        <SegmentedControl
          label="Chart"
          options={kinds.map(({label}) => ({value: label, label}))}
          value={kind.label}
          onChange={label =>
            setKind(kinds.find(option => option.label === label) ?? kind)
          }
        />
      ) : (
        <AppText variant="heading" role="heading">
          {kind.label}
        </AppText>
      )}
      <TimeChart
        label={`${kind.label} chart from ${formatSeconds(range.startMs).text} to ${formatSeconds(range.endMs).text}`}
        lines={displayLines}
        unit={kind.getUnit(units)}
        range={range}
        bounds={bounds}
        markers={markers}
        cursorMs={cursor.cursorMs}
        onScrub={cursor.seekTo}
        onRangeChange={setZoomedRange}
      />
      <View style={styles.footer}>
        <CursorReadout
          timeMs={cursor.timeMs}
          readings={lines.map((line, lineIndex) => ({
            ...line,
            quantity: kind.formatValue(getCursorValue(lineIndex), units),
          }))}
          onStep={stepCursor}
        />
        <View style={styles.zoomButtons}>
          <IconButton
            icon="magnify-minus-outline"
            label="Zoom out"
            disabled={getSpanMs(range) >= getSpanMs(bounds)}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="magnify-plus-outline"
            label="Zoom in"
            disabled={getSpanMs(range) <= MIN_RANGE_MS}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </View>
      </View>
      {artifactNote !== null && <FootNote text={artifactNote} />}
    </>
  );
};

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  zoomButtons: {flexDirection: 'row', gap: SPACING.sm},
});
