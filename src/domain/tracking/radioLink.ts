import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import {
  type RadioReception,
  SEQUENCE_RANGE,
  type TrackerPacket,
} from './trackerPacket';

export const LINK_STALE_AFTER_MS = 5000;
export const LINK_LOST_AFTER_MS = 30_000;
const SUCCESS_WINDOW_MS = 60_000;

/** `none` means that no ground station has heard the tracker since the app was opened. */
type LinkState = 'none' | 'connected' | 'stale' | 'lost';

interface LinkSample extends Pick<
  TrackerPacket,
  'sequence' | 'fixTimeMs' | 'transmitIntervalMs'
> {
  /** Monotonic time. */
  receivedAtMs: number;
  rssiDbm: number;
}

/** What a ground station has heard of one tracker. Times are monotonic. */
export interface RadioLink {
  firstHeardAtMs: number;
  lastHeardAtMs: number;
  /** Channel, RSSI and SNR of the latest packet. */
  reception: RadioReception;
  /** The distinct packets of the 60 s before `lastHeardAtMs`, oldest first. */
  samples: LinkSample[];
}

/** Packets sent directly over Bluetooth leave the link unchanged. */
export const updateRadioLink = (
  link: RadioLink | null,
  {radio, sequence, fixTimeMs, transmitIntervalMs}: TrackerPacket,
  receivedAtMs: number,
): RadioLink | null => {
  if (radio === null) {
    return link;
  }
  const samples = (link?.samples ?? []).filter(
    sample => receivedAtMs - sample.receivedAtMs < SUCCESS_WINDOW_MS,
  );
  const isDuplicate = samples.some(
    sample => sample.sequence === sequence && sample.fixTimeMs === fixTimeMs,
  );
  if (!isDuplicate) {
    const {rssiDbm} = radio;
    samples.push({
      sequence,
      fixTimeMs,
      transmitIntervalMs,
      receivedAtMs,
      rssiDbm,
    });
  }
  return {
    firstHeardAtMs: link?.firstHeardAtMs ?? receivedAtMs,
    lastHeardAtMs: receivedAtMs,
    reception: radio,
    samples,
  };
};

export const getLinkState = (
  link: RadioLink | null,
  nowMs: number,
): LinkState => {
  if (link === null) {
    return 'none';
  }
  const ageMs = nowMs - link.lastHeardAtMs;
  if (ageMs <= LINK_STALE_AFTER_MS) {
    return 'connected';
  }
  return ageMs <= LINK_LOST_AFTER_MS ? 'stale' : 'lost';
};

/** A packet is due half an interval after its nominal time, which absorbs delivery jitter. */
const countDuePackets = (elapsedMs: number, intervalMs: number): number =>
  Math.max(Math.floor(elapsedMs / intervalMs - 0.5), 0);

/**
 * Received over expected packets, from 0 to 100. Each packet is weighted by
 * its transmit interval, because a tracker can change its rate in flight.
 */
export const getSuccessPct = (link: RadioLink, nowMs: number): number => {
  const samples = link.samples.filter(
    ({receivedAtMs}) => nowMs - receivedAtMs < SUCCESS_WINDOW_MS,
  );
  const intervalMs = samples.at(-1)?.transmitIntervalMs;
  if (intervalMs === undefined) {
    return 0;
  }
  const expectedMs = Math.min(
    (1 + countDuePackets(nowMs - link.firstHeardAtMs, intervalMs)) * intervalMs,
    SUCCESS_WINDOW_MS,
  );
  return Math.min(
    (100 * sumBy(samples, 'transmitIntervalMs')) / expectedMs,
    100,
  );
};

/** Elapsed time bounds the sequence difference, which is meaningless across a reboot. */
const countMissesBetween = (earlier: LinkSample, later: LinkSample): number =>
  Math.min(
    (later.sequence - earlier.sequence + SEQUENCE_RANGE) % SEQUENCE_RANGE,
    Math.round(
      (later.receivedAtMs - earlier.receivedAtMs) / earlier.transmitIntervalMs,
    ),
  ) - 1;

/** Whether each of the last `maxCount` expected packets arrived, oldest first. */
export const getPacketHistory = (
  link: RadioLink,
  nowMs: number,
  maxCount: number,
): boolean[] =>
  link.samples
    .slice(-maxCount)
    .flatMap((sample, index, samples) => {
      const next = samples[index + 1];
      const missCount = next
        ? countMissesBetween(sample, next)
        : countDuePackets(
            nowMs - sample.receivedAtMs,
            sample.transmitIntervalMs,
          );
      return [
        true,
        ...Array<boolean>(clamp(missCount, 0, maxCount)).fill(false),
      ];
    })
    .slice(-maxCount);
