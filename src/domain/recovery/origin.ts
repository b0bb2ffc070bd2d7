import type {DeviceStatus, GroundStationFix} from '../devices/deviceStatus';
import type {GeoPoint} from '../geo';
import type {PhonePosition} from '../phonePosition';

/** A phone position or ground station fix older than this is not used. */
export const MAX_ORIGIN_AGE_MS = 15_000;

/** Horizontal error of a tracker's or ground station's GPS, which the devices do not report. */
export const DEVICE_GPS_ERROR_M = 8;

export type OriginKind = 'phone' | 'groundStation';

/** The point from which distance, bearing and elevation are measured. */
export interface Origin extends GeoPoint {
  kind: OriginKind;
  accuracyM: number;
  /** Above mean sea level, the datum of tracker altitudes. */
  altitudeM: number | null;
}

export const ORIGIN_LABELS: Record<OriginKind, string> = {
  phone: 'from you',
  groundStation: 'from the ground station',
};

/** For a tile, where the full origin label does not fit. */
export const DISTANCE_LABELS: Record<OriginKind, string> = {
  phone: 'From you',
  groundStation: 'From station',
};

/**
 * Returns the fix in `status` unless it is old. The age is measured on the
 * station's own GPS clock, so a wrong phone clock cannot make it look current.
 */
export const getCurrentStationFix = (
  {fix, gpsTimeMs}: DeviceStatus,
  statusAgeMs: number,
): GroundStationFix | null => {
  if (fix === null || gpsTimeMs === null) {
    return null;
  }
  const fixAgeMs = Math.abs(gpsTimeMs - fix.fixTimeMs) + statusAgeMs;
  const isNullIsland = fix.lat === 0 && fix.lon === 0;
  return fixAgeMs <= MAX_ORIGIN_AGE_MS && !isNullIsland ? fix : null;
};

interface OriginSources {
  isLocationDenied: boolean;
  phonePosition: PhonePosition | null;
  stationFix: GroundStationFix | null;
}

export const chooseOrigin = ({
  isLocationDenied,
  phonePosition,
  stationFix,
}: OriginSources): Origin | null => {
  if (isLocationDenied) {
    return null;
  }
  if (phonePosition !== null) {
    const {lat, lon, accuracyM, altitude} = phonePosition;
    // An ellipsoid height differs from sea level by up to 106 m. The ground
    // station is within Bluetooth range, so its altitude substitutes for it.
    const altitudeM =
      altitude?.datum === 'seaLevel'
        ? altitude.valueM
        : (stationFix?.altitudeM ?? null);
    return {kind: 'phone', lat, lon, accuracyM, altitudeM};
  }
  if (stationFix !== null) {
    const {lat, lon, altitudeM} = stationFix;
    const accuracyM = DEVICE_GPS_ERROR_M;
    return {kind: 'groundStation', lat, lon, accuracyM, altitudeM};
  }
  return null;
};
