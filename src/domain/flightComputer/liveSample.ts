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
