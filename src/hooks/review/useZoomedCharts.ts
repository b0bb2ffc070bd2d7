import noop from 'lodash/noop';
import {useEffect, useState} from 'react';
import {getSpanMs, MIN_RANGE_MS} from '../../components/charts/timeRange';
import type {ChartData, TimeRange} from '../../domain/flights/chartData';
import type {CompleteFlight} from '../../domain/flights/flight';
import {useServices} from '../useServices';

export interface FlightChart {
  flight: CompleteFlight;
  data: ChartData;
}

const PAD_MARGIN_MS = 1000;
const LANDING_MARGIN_MS = 2000;
/** A range that covers more of the recording than this gains nothing over its overview. */
const MAX_DETAIL_SPAN_RATIO = 0.8;
const DETAIL_DEBOUNCE_MS = 120;

/** From just before liftoff to just after the last landing. */
export const getChartBounds = (charts: readonly FlightChart[]): TimeRange => {
  const startMs = Math.max(
    -PAD_MARGIN_MS,
    Math.min(...charts.map(({data}) => data.startMs)),
  );
  const endTimesMs = charts.map(({flight, data}) =>
    Math.min(
      data.endMs,
      Math.round(flight.durationS * 1000) + LANDING_MARGIN_MS,
    ),
  );
  return {startMs, endMs: Math.max(startMs + MIN_RANGE_MS, ...endTimesMs)};
};

/** Returns `overviews`, replaced by raw samples of `range` once a zoom has settled. */
export const useZoomedCharts = (
  overviews: readonly FlightChart[],
  range: TimeRange,
): readonly FlightChart[] => {
  const {reader} = useServices().flights;
  const [detail, setDetail] = useState<{
    overviews: readonly FlightChart[];
    range: TimeRange;
    charts: FlightChart[];
  } | null>(null);

  useEffect(() => {
    const needsDetail = ({data}: FlightChart) =>
      getSpanMs(range) < getSpanMs(data) * MAX_DETAIL_SPAN_RATIO;
    const loadDetail = async (chart: FlightChart) =>
      needsDetail(chart)
        ? {...chart, data: await reader.loadRange(chart.flight.id, range)}
        : chart;
    let isCurrent = true;
    const timer = setTimeout(() => {
      // After a failure the overview stays on screen, at its lower resolution.
      Promise.all(overviews.map(loadDetail)).then(charts => {
        if (isCurrent) {
          setDetail({overviews, range, charts});
        }
      }, noop);
    }, DETAIL_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [reader, overviews, range]);

  return detail?.overviews === overviews &&
    detail.range.startMs <= range.startMs &&
    detail.range.endMs >= range.endMs
    ? detail.charts
    : overviews;
};
