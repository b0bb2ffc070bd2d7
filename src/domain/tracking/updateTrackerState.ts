import {hasGood3dFix} from './fixFilter';
import {LINK_LOST_AFTER_MS, updateRadioLink} from './radioLink';
import type {ReceivedPacket} from './track';
import type {TrackerState} from './trackerState';
import type {TrackState} from './updateTrack';

type TrackerKey = Pick<TrackerState, 'serial' | 'source' | 'trackId'>;

const countGoodFixes = (
  previous: TrackerState | null,
  {packet}: ReceivedPacket,
  hasNewFix: boolean,
  receivedAtMs: number,
): number => {
  if (!hasGood3dFix(packet)) {
    return 0;
  }
  const isSeriesUnbroken =
    previous !== null &&
    receivedAtMs - previous.lastPacketAtMs <= LINK_LOST_AFTER_MS;
  return (isSeriesUnbroken ? previous.goodFixCount : 0) + (hasNewFix ? 1 : 0);
};

/** `track` already includes `received`. `receivedAtMs` is monotonic. */
export const updateTrackerState = (
  previous: TrackerState | null,
  key: TrackerKey,
  track: TrackState,
  received: ReceivedPacket,
  receivedAtMs: number,
): TrackerState => {
  const hasNewFix = track.lastFixPacket === received;
  const keptFix = !hasNewFix && track.lastFix ? previous : null;
  return {
    ...key,
    track,
    lastPacket: received.packet,
    lastPacketAtMs: receivedAtMs,
    lastFixAtMs: hasNewFix
      ? receivedAtMs - received.fixAgeMs
      : (keptFix?.lastFixAtMs ?? null),
    isPacketRestored: false,
    isFixRestored: keptFix?.isFixRestored ?? false,
    goodFixCount: countGoodFixes(previous, received, hasNewFix, receivedAtMs),
    link: updateRadioLink(
      previous?.link ?? null,
      received.packet,
      receivedAtMs,
    ),
  };
};

/** A reception time after `nowMs` means that the phone's clock was set back since; the GPS time is then used. */
const getRestoredFixTimeMs = (
  {receivedAt, fixAgeMs, packet}: ReceivedPacket,
  nowMs: number,
): number =>
  receivedAt > nowMs
    ? Math.min(packet.fixTimeMs ?? nowMs, nowMs)
    : receivedAt - fixAgeMs;

/** Stored Unix times serve as monotonic times, because that clock starts at the Unix time of the launch. */
export const restoreTrackerState = (
  trackId: string,
  track: TrackState,
  nowMs: number,
): TrackerState | null => {
  const {lastPacket, lastFixPacket} = track;
  return (
    lastPacket && {
      serial: lastPacket.packet.trackerSerial,
      source: 'real',
      trackId,
      track,
      lastPacket: lastPacket.packet,
      lastPacketAtMs: Math.min(lastPacket.receivedAt, nowMs),
      lastFixAtMs: lastFixPacket && getRestoredFixTimeMs(lastFixPacket, nowMs),
      isPacketRestored: true,
      isFixRestored: true,
      goodFixCount: 0,
      link: null,
    }
  );
};
