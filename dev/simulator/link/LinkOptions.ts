export interface LinkOptions {
  /** Read when a connection opens. The other options apply at once. */
  mtu: number;
  connectionIntervalMs: number;
  /** In each direction. */
  packetsPerEvent: number;
  /** The three probabilities apply to each notification. */
  dropProbability: number;
  duplicateProbability: number;
  corruptProbability: number;
  /** Applies to each write without response. */
  writeDropProbability: number;
}

export const DEFAULT_LINK_OPTIONS: LinkOptions = {
  mtu: 185,
  connectionIntervalMs: 30,
  packetsPerEvent: 4,
  dropProbability: 0,
  duplicateProbability: 0,
  corruptProbability: 0,
  writeDropProbability: 0,
};
