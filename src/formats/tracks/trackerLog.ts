import type {GeoPoint} from '../../domain/geo';
import type {GpsFixType} from '../../domain/tracking/trackerPacket';

/** One row of a GPS log, in SI units. A quantity that the log lacks is null. */
export interface TrackerLogRow extends GeoPoint {
  /** Unix time in milliseconds. */
  timeMs: number;
  /** Above mean sea level. */
  altitudeM: number;
  fix: GpsFixType;
  satelliteCount: number;
  verticalSpeedMps: number | null;
  horizontalSpeedMps: number | null;
  batteryV: number | null;
  rssiDbm: number | null;
  groundStation: (GeoPoint & {altitudeM: number}) | null;
}

/** The rows of one tracker, sorted by time. They can span several flights. */
export interface TrackerLog {
  trackerName: string;
  rows: TrackerLogRow[];
}
