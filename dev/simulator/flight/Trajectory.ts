import type {DeploymentController} from './DeploymentController';
import type {FlightOptions} from './FlightOptions';
import {type FlightState, PAD_STATE} from './FlightState';
import {type EjectionTimesMs, getNextFlightState} from './getNextFlightState';

/** A flight, integrated on demand. The controllers' charges decide its descent. */
export class Trajectory {
  /** One state per step, from liftoff to `lastState`. */
  private readonly states: FlightState[];
  private readonly ejections: EjectionTimesMs = {};
  private lastState: FlightState;

  constructor(
    readonly options: FlightOptions,
    private readonly controllers: DeploymentController[],
  ) {
    this.lastState = {...PAD_STATE, tiltDeg: options.railTiltDeg};
    this.states = [this.lastState];
  }

  /** Valid for any time: on the pad before 0, and at rest after the landing. */
  getState(timeMs: number): FlightState {
    while (
      this.lastState.timeMs < timeMs &&
      this.lastState.phase !== 'landed'
    ) {
      this.integrateStep();
    }
    const index = Math.max(0, Math.floor(timeMs / this.options.stepMs));
    return {...(this.states[index] ?? this.lastState), timeMs};
  }

  /** Integrates to the landing, and returns its time. */
  getDurationMs(): number {
    this.getState(Infinity);
    return this.lastState.timeMs;
  }

  /** Returns states at a fixed interval over the whole flight, with `marginMs` at rest on either side. */
  sampleStates(intervalMs: number, marginMs: number): FlightState[] {
    const spanMs = this.getDurationMs() + 2 * marginMs;
    return Array.from(
      {length: Math.floor(spanMs / intervalMs) + 1},
      (_, index) => this.getState(index * intervalMs - marginMs),
    );
  }

  private integrateStep(): void {
    const state = getNextFlightState(
      this.lastState,
      this.options,
      this.ejections,
    );
    this.lastState = state;
    this.states.push(state);
    for (const controller of this.controllers) {
      for (const parachute of controller.processState(state)) {
        this.ejections[parachute] ??= state.timeMs;
      }
    }
  }
}
