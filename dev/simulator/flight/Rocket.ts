import {DEFAULT_DEPLOYMENT_CONFIG} from '../../../src/domain/flightComputer/deploymentConfig';
import {Emitter} from '../../../src/utils/Emitter';
import type {Position} from '../launchSite';
import {TimerGroup} from '../TimerGroup';
import {DeploymentController, LOADED_OUTPUTS} from './DeploymentController';
import type {FlightOptions} from './FlightOptions';
import type {FlightState} from './FlightState';
import {getFlightPosition} from './sensors';
import {Trajectory} from './Trajectory';

const UPDATE_INTERVAL_MS = 250;

/** An altimeter with the default settings that is not one of the simulated devices. */
export const createBackupController = (): DeploymentController =>
  new DeploymentController(DEFAULT_DEPLOYMENT_CONFIG, LOADED_OUTPUTS);

/** A flight that follows the clock. It lifts off `countdownMs` after it is created. */
export class Rocket {
  /** Emits periodically in flight, and last with the landed state. */
  readonly stateChanges = new Emitter<FlightState>();
  readonly liftoffAtMs: number;
  readonly trajectory: Trajectory;

  private readonly timers = new TimerGroup();

  constructor(
    readonly pad: Position,
    options: FlightOptions,
    controllers: DeploymentController[],
    countdownMs = 0,
  ) {
    this.liftoffAtMs = Date.now() + countdownMs;
    this.trajectory = new Trajectory(options, controllers);
    this.timers.startInterval(() => {
      const state = this.getState();
      if (state.phase === 'landed') {
        this.stop();
      }
      this.stateChanges.emit(state);
    }, UPDATE_INTERVAL_MS);
  }

  get hasLanded(): boolean {
    return this.getState().phase === 'landed';
  }

  getState(): FlightState {
    return this.trajectory.getState(Date.now() - this.liftoffAtMs);
  }

  getPosition(): Position {
    return getFlightPosition(this.getState(), this.pad);
  }

  onLanding(listener: () => void): void {
    this.stateChanges.subscribe(({phase}) => {
      if (phase === 'landed') {
        listener();
      }
    });
  }

  stop(): void {
    this.timers.clearTimers();
  }
}
