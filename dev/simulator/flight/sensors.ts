import clamp from 'lodash/clamp';
import type {LiveFlightSample} from '../../../src/domain/flightComputer/liveSample';
import {getDestination} from '../../../src/domain/geo';
import type {TrackerPacket} from '../../../src/domain/tracking/trackerPacket';
import type {Position} from '../launchSite';
import type {SeededRandom} from '../SeededRandom';
import type {FlightState} from './FlightState';
import {RADIANS_PER_DEGREE} from './getNextFlightState';
import type {Trajectory} from './Trajectory';

const ACCELEROMETER_RANGE_G = 200;
const ROLL_RATE_RAD_PER_MS = 0.002;
const GPS_REACQUISITION_MS = 2000;

export type SensorReading = Pick<
  LiveFlightSample,
  | 'altitudeM'
  | 'pressurePa'
  | 'accelXG'
  | 'accelYG'
  | 'accelZG'
  | 'accelAxialG'
  | 'accelLateralG'
  | 'tiltDeg'
>;

export type GpsReading = Pick<
  TrackerPacket,
  | 'lat'
  | 'lon'
  | 'altitudeM'
  | 'verticalSpeedMps'
  | 'horizontalSpeedMps'
  | 'fix'
  | 'satelliteCount'
>;

/** The International Standard Atmosphere's troposphere, extended upward. */
const getPressurePa = (altitudeM: number): number =>
  101_325 * Math.max(0, 1 - 2.25577e-5 * altitudeM) ** 5.25588;

/** Z is the rocket's long axis. */
export const readFlightSensors = (
  state: FlightState,
  padAltitudeM: number,
  random: SeededRandom,
): SensorReading => {
  const measureG = (valueG: number) =>
    clamp(
      valueG + random.getNoise(state.isBurning ? 0.15 : 0.01),
      -ACCELEROMETER_RANGE_G,
      ACCELEROMETER_RANGE_G,
    );
  const rollRad =
    state.phase === 'landed' ? 0 : state.timeMs * ROLL_RATE_RAD_PER_MS;
  const altitudeM = state.heightM + random.getNoise(0.12);
  const accelXG = measureG(state.lateralG * Math.cos(rollRad));
  const accelYG = measureG(state.lateralG * Math.sin(rollRad));
  const accelZG = measureG(state.axialG);
  return {
    altitudeM,
    pressurePa: getPressurePa(padAltitudeM + altitudeM),
    accelXG,
    accelYG,
    accelZG,
    accelAxialG: accelZG,
    accelLateralG: Math.hypot(accelXG, accelYG),
    tiltDeg: state.tiltDeg,
  };
};

export const getFlightPosition = (
  {eastM, northM, heightM}: FlightState,
  pad: Position,
): Position => ({
  ...getDestination(
    pad,
    Math.hypot(eastM, northM),
    Math.atan2(eastM, northM) / RADIANS_PER_DEGREE,
  ),
  altitudeM: pad.altitudeM + heightM,
});

export const readGpsAtRest = (position: Position): GpsReading => ({
  ...position,
  verticalSpeedMps: 0,
  horizontalSpeedMps: 0,
  fix: '3d',
  satelliteCount: 14,
});

/** The receiver loses its fix from liftoff until shortly after burnout. */
export const readGpsInFlight = (
  state: FlightState,
  {pad, trajectory}: {pad: Position; trajectory: Trajectory},
  random: SeededRandom,
): GpsReading => {
  const fixRegainedAtMs =
    trajectory.options.burnTimeS * 1000 + GPS_REACQUISITION_MS;
  if (state.phase !== 'pad' && state.timeMs < fixRegainedAtMs) {
    return {...readGpsAtRest(pad), fix: 'none', satelliteCount: 0};
  }
  const measuredState = {
    ...state,
    eastM: state.eastM + random.getNoise(0.8),
    northM: state.northM + random.getNoise(0.8),
    heightM: state.heightM + random.getNoise(1.2),
  };
  return {
    ...readGpsAtRest(getFlightPosition(measuredState, pad)),
    verticalSpeedMps: state.upMps,
    horizontalSpeedMps: Math.hypot(state.eastMps, state.northMps),
  };
};
