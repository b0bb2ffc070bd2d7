import {LINK_STALE_AFTER_MS, type RadioLink} from './radioLink';
import type {Track} from './track';
import type {TrackerPacket} from './trackerPacket';

/** `simulated` and `monitored` packets never change the `real` state of the same tracker. */
export type TrackerSource = 'real' | 'simulated' | 'monitored';

/** The latest state of one tracker. Times are monotonic. */
export interface TrackerState {
  serial: number;
  source: TrackerSource;
  /** Null for a monitored tracker, which has no track file. */
  trackId: string | null;
  track: Track;
  /** For battery, fix type, satellites and flags. Positions come from `track.lastFix`. */
  lastPacket: TrackerPacket;
  /** By radio or directly over Bluetooth. */
  lastPacketAtMs: number;
  /** When `track.lastFix` was taken; null without a fix. */
  lastFixAtMs: number | null;
  /** True while `lastPacket` comes from storage. */
  isPacketRestored: boolean;
  /** True while `track.lastFix` comes from storage. */
  isFixRestored: boolean;
  /** Distinct fix times in the current unbroken series of 3D fixes with 4 or more satellites. */
  goodFixCount: number;
  /** Null until a ground station hears the tracker in this launch of the app. */
  link: RadioLink | null;
}

export const getFixAgeMs = (
  {lastFixAtMs}: TrackerState,
  nowMs: number,
): number | null =>
  lastFixAtMs === null ? null : Math.max(nowMs - lastFixAtMs, 0);

export const isPositionFresh = (
  tracker: TrackerState,
  nowMs: number,
): boolean =>
  !tracker.isFixRestored &&
  (getFixAgeMs(tracker, nowMs) ?? Infinity) <= LINK_STALE_AFTER_MS;

/** Whether the battery, fix type and satellite count of `lastPacket` are current. */
export const isPacketFresh = (tracker: TrackerState, nowMs: number): boolean =>
  !tracker.isPacketRestored &&
  nowMs - tracker.lastPacketAtMs <= LINK_STALE_AFTER_MS;
