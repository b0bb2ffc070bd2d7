import type {FlightPhase} from '../flightPhase';

export const PYRO_CHANNEL_INDEXES = [1, 2, 3, 4] as const;

export interface PyroChannelState {
  /** 1 to 4. */
  index: number;
  continuity: boolean;
  armed: boolean;
  fired: boolean;
}

export interface LiveFlightSample {
  serial: number;
  /** The device's uptime when the sample was taken. */
  timeMs: number;
  /** Above the pad. */
  altitudeM: number;
  pressurePa: number;
  accelXG: number;
  accelYG: number;
  accelZG: number;
  accelAxialG: number;
  accelLateralG: number;
  tiltDeg: number;
  batteryV: number;
  phase: FlightPhase;
  channels: PyroChannelState[];
  /** Sequence number of the last arm or disarm command executed; null if none since power-on. */
  lastArmingSequence: number | null;
}

export interface TimedSample {
  sample: LiveFlightSample;
  /** Monotonic time at which the device took the sample: arrival minus delivery delay. */
  sampledAtMs: number;
}

/** The part of a sample whose changes are never coalesced. */
export type ArmingReport = Pick<LiveFlightSample, 'channels' | 'phase'>;

export const SAMPLE_FRESHNESS_MS = 3000;
export const MAX_UPRIGHT_TILT_DEG = 20;

export const isSampleFresh = (
  {sampledAtMs}: TimedSample,
  nowMs: number,
): boolean => nowMs - sampledAtMs < SAMPLE_FRESHNESS_MS;

export const getArmedIndexes = (channels: PyroChannelState[]): number[] =>
  channels.filter(({armed}) => armed).map(({index}) => index);

export const isSameArmingReport = (
  first: ArmingReport,
  second: ArmingReport,
): boolean =>
  first.phase === second.phase &&
  first.channels.every((channel, listIndex) => {
    const other = second.channels[listIndex];
    return (
      channel.armed === other?.armed &&
      channel.continuity === other.continuity &&
      channel.fired === other.fired
    );
  });
