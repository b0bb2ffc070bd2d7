import {
  DEFAULT_DEPLOYMENT_CONFIG,
  type DeploymentConfig,
} from '../../../src/domain/flightComputer/deploymentConfig';
import type {RecordedEvent} from '../../../src/domain/flights/flightEvent';
import {LAUNCH_PAD} from '../launchSite';
import {SeededRandom} from '../SeededRandom';
import {DeploymentController, LOADED_OUTPUTS} from './DeploymentController';
import {DEFAULT_FLIGHT_OPTIONS, type FlightOptions} from './FlightOptions';
import type {FlightState} from './FlightState';
import {readFlightSensors, type SensorReading} from './sensors';
import {Trajectory} from './Trajectory';

const SPEED_NOISE_MPS = 0.15;
const DEFAULT_RECORDING_RATE_HZ = 50;
/** The time at rest that a recording holds before liftoff and after the landing. */
export const RECORDING_MARGIN_MS = 2000;

export interface GeneratedFlightOptions extends Partial<FlightOptions> {
  seed?: number;
  sampleRateHz?: number;
  deploymentConfig?: DeploymentConfig;
}

/** Times count from liftoff. */
export interface GeneratedFlight {
  /** The true states, one per sample. */
  states: FlightState[];
  /** What a flight computer measures, with sensor noise. */
  samples: (SensorReading & {timeMs: number; verticalSpeedMps: number})[];
  events: RecordedEvent[];
  deploymentConfig: DeploymentConfig;
}

/** Returns the whole of `trajectory` as the flight computer that runs `controller` measures it. */
export const measureFlight = (
  trajectory: Trajectory,
  controller: DeploymentController,
  random: SeededRandom,
  sampleRateHz = DEFAULT_RECORDING_RATE_HZ,
): GeneratedFlight => {
  const states = trajectory.sampleStates(
    1000 / sampleRateHz,
    RECORDING_MARGIN_MS,
  );
  return {
    states,
    samples: states.map(state => ({
      timeMs: state.timeMs,
      verticalSpeedMps: state.upMps + random.getNoise(SPEED_NOISE_MPS),
      ...readFlightSensors(state, LAUNCH_PAD.altitudeM, random),
    })),
    events: controller.events,
    deploymentConfig: controller.config,
  };
};

/** Flies a rocket with every channel armed, without timers. The same options give the same flight. */
export const generateFlight = ({
  seed = 1,
  sampleRateHz = DEFAULT_RECORDING_RATE_HZ,
  deploymentConfig = DEFAULT_DEPLOYMENT_CONFIG,
  ...flightOptions
}: GeneratedFlightOptions = {}): GeneratedFlight => {
  const stepMs = Math.min(DEFAULT_FLIGHT_OPTIONS.stepMs, 1000 / sampleRateHz);
  const controller = new DeploymentController(deploymentConfig, LOADED_OUTPUTS);
  const trajectory = new Trajectory(
    {...DEFAULT_FLIGHT_OPTIONS, stepMs, ...flightOptions},
    [controller],
  );
  const random = new SeededRandom(seed);
  return measureFlight(trajectory, controller, random, sampleRateHz);
};
