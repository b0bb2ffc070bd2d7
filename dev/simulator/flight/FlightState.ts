import type {FlightPhase} from '../../../src/domain/flightPhase';

/** The true state of a rocket, relative to its pad. */
export interface FlightState {
  /** From liftoff; negative on the pad. */
  timeMs: number;
  phase: FlightPhase;
  isBurning: boolean;
  eastM: number;
  northM: number;
  heightM: number;
  eastMps: number;
  northMps: number;
  upMps: number;
  tiltDeg: number;
  /** Specific force, as an accelerometer measures it: 1 g upright at rest. */
  axialG: number;
  lateralG: number;
}

export const PAD_STATE: FlightState = {
  timeMs: 0,
  phase: 'pad',
  isBurning: false,
  eastM: 0,
  northM: 0,
  heightM: 0,
  eastMps: 0,
  northMps: 0,
  upMps: 0,
  tiltDeg: 0,
  axialG: 1,
  lateralG: 0,
};
