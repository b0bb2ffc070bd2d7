import type {GeoPoint} from '../geo';
import type {Quantity} from './samples';

/** Milliseconds from liftoff. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface SeriesPoint {
  timeMs: number;
  value: number;
}

export interface ChartData extends TimeRange {
  /** Raw values, reduced to the minimum and maximum of each time bucket. Empty for an absent quantity. */
  series: Record<Quantity, SeriesPoint[]>;
}

/** Parallel arrays with strictly increasing times; both are empty without tilt data. */
export interface TiltSeries {
  timesMs: number[];
  tiltsDeg: number[];
}

export interface GroundTrackPoint extends GeoPoint {
  timeMs: number;
}
