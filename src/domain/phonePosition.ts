import type {GeoPoint} from './geo';

export interface PhonePosition extends GeoPoint {
  accuracyM: number;
  /** Android reports height above the WGS84 ellipsoid; iOS reports it above mean sea level. */
  altitude: {valueM: number; datum: 'seaLevel' | 'ellipsoid'} | null;
  /** Direction of travel, clockwise from true north. It is not a compass heading. */
  courseDeg: number | null;
  speedMps: number | null;
}
