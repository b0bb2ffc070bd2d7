import type {GeoPoint} from '../geo';

export interface GroundStationFix extends GeoPoint {
  /** Above mean sea level. */
  altitudeM: number;
  /** GPS time at which the fix was taken, as Unix time in milliseconds. */
  fixTimeMs: number;
}

/** Sent by every device every 2 s. */
export interface DeviceStatus {
  batteryV: number | null;
  /** The device's current GPS time as Unix time in milliseconds; null without GPS. */
  gpsTimeMs: number | null;
  /** A ground station's own latest fix, which can be old; null on other kinds. */
  fix: GroundStationFix | null;
}

/** A status is old once two in a row are missing. */
export const STATUS_STALE_AFTER_MS = 5000;
