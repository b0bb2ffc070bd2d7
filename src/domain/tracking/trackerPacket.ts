import type {GeoPoint} from '../geo';
import type {RadioChannel} from '../radio/channelPlans';

export const GPS_FIX_TYPES = ['none', '2d', '3d'] as const;
export type GpsFixType = (typeof GPS_FIX_TYPES)[number];

/** How the ground station heard a packet. */
export interface RadioReception extends RadioChannel {
  rssiDbm: number;
  snrDb: number;
}

export interface TrackerPacket extends GeoPoint {
  trackerSerial: number;
  /** uint16 that increases by one per transmission, wraps, and restarts when the tracker reboots. */
  sequence: number;
  transmitIntervalMs: number;
  /** GPS time of the fix as Unix time in milliseconds; null before the first fix. */
  fixTimeMs: number | null;
  /** Above mean sea level. */
  altitudeM: number;
  /** Positive upward. */
  verticalSpeedMps: number;
  horizontalSpeedMps: number;
  fix: GpsFixType;
  satelliteCount: number;
  batteryV: number;
  /** True when another tracker forwarded this packet over the horizon. */
  isRelayed: boolean;
  /** True when the position comes from the tracker's simulated flight option. */
  isSimulated: boolean;
  /** Null when the tracker sent the packet directly over Bluetooth. */
  radio: RadioReception | null;
}

/** A packet's `sequence` wraps to 0 at this value. */
export const SEQUENCE_RANGE = 2 ** 16;
