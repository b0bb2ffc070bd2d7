import type {ArmingReport} from './liveSample';

/** An Arm command, holding the channels that no sample has confirmed. */
export interface ArmRequest {
  channelIndexes: number[];
  status: 'pending' | 'unconfirmed';
  /** Why the command failed; null while it runs and after its ack. */
  failureMessage: string | null;
}

/** A Disarm command, holding the channels that no sample has confirmed. */
export interface UnconfirmedDisarm {
  /** Stored here because the alert outlives a forgotten device. */
  deviceName: string;
  channelIndexes: number[];
  failureMessage: string | null;
  /** The user stated that the device is off. A new sample resets it. */
  isSwitchedOff: boolean;
}

export interface LastSeenArming extends ArmingReport {
  /** Unix time in milliseconds. */
  seenAt: number;
  /** An Arm command may have been executed after this report. */
  hasUnconfirmedArm: boolean;
}

/** Everything known about one flight computer's arming at one instant. */
export interface ArmingState {
  /** Null without a fresh sample. */
  report: ArmingReport | null;
  armRequest: ArmRequest | null;
  disarm: UnconfirmedDisarm | null;
}
