import {getDistanceM} from '../geo';
import type {TrackFix} from './track';
import type {TrackerPacket} from './trackerPacket';

/** About Mach 6, beyond any amateur rocket. */
const MAX_SPEED_MPS = 2000;
/** 10 g: how far the path between two fixes can depart from their reported speeds. */
const UNREPORTED_ACCELERATION_MPS2 = 100;
const GPS_ERROR_M = 50;
/** A fix up to this much older than the last one was delivered late. Beyond it, one of the two times is wrong. */
const MAX_DELIVERY_DELAY_MS = 60_000;
const MIN_3D_SATELLITE_COUNT = 4;

/** Returns null for a packet without a fix, without satellites, or at 0,0. */
export const getPacketFix = (packet: TrackerPacket): TrackFix | null => {
  const {fixTimeMs, lat, lon, altitudeM, verticalSpeedMps, horizontalSpeedMps} =
    packet;
  const hasPosition =
    packet.fix !== 'none' &&
    packet.satelliteCount > 0 &&
    (lat !== 0 || lon !== 0);
  return hasPosition && fixTimeMs !== null
    ? {
        timeMs: fixTimeMs,
        lat,
        lon,
        altitudeM,
        verticalSpeedMps,
        horizontalSpeedMps,
      }
    : null;
};

export const hasGood3dFix = (packet: TrackerPacket): boolean =>
  packet.fix === '3d' &&
  packet.satelliteCount >= MIN_3D_SATELLITE_COUNT &&
  getPacketFix(packet) !== null;

export const isRepeatedOrLate = (last: TrackFix, fix: TrackFix): boolean =>
  fix.timeMs <= last.timeMs &&
  last.timeMs - fix.timeMs <= MAX_DELIVERY_DELAY_MS;

export const isSamePosition = (a: TrackFix, b: TrackFix): boolean =>
  a.lat === b.lat && a.lon === b.lon && a.altitudeM === b.altitudeM;

const getSpeedMps = (fix: TrackFix): number =>
  Math.hypot(fix.verticalSpeedMps, fix.horizontalSpeedMps);

const getSeparationM = (a: TrackFix, b: TrackFix): number =>
  Math.hypot(getDistanceM(a, b), a.altitudeM - b.altitudeM);

/** Whether a rocket could fly from `from` to `to`, given their times and reported speeds. */
export const isReachable = (from: TrackFix, to: TrackFix): boolean => {
  const elapsedS = (to.timeMs - from.timeMs) / 1000;
  const meanSpeedMps = Math.min(
    Math.max(getSpeedMps(from), getSpeedMps(to)) +
      (UNREPORTED_ACCELERATION_MPS2 * elapsedS) / 2,
    MAX_SPEED_MPS,
  );
  return (
    elapsedS > 0 &&
    getSeparationM(from, to) <= GPS_ERROR_M + meanSpeedMps * elapsedS
  );
};

/** Whether `fix` agrees with the `held` fix rather than with the `last` accepted one. */
export const isHeldFixConfirmed = (
  last: TrackFix,
  held: TrackFix,
  fix: TrackFix,
): boolean =>
  isReachable(held, fix) &&
  (!isReachable(last, fix) ||
    getSeparationM(held, fix) < getSeparationM(last, fix));
