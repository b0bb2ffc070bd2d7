import clamp from 'lodash/clamp';
import {STANDARD_GRAVITY_MPS2} from '../../../src/domain/flights/samples';
import type {FlightOptions} from './FlightOptions';
import type {FlightState} from './FlightState';

const RAIL_LENGTH_M = 3;
const RAIL_BEARING_DEG = 20;
/** The direction that the wind blows toward. */
const WIND_BEARING_DEG = 55;
const INFLATION_TIME_MS = 1000;
const TUMBLE_START_S = 0.3;
const TUMBLE_RATE_DEG_PER_S = 75;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export type Parachute = 'drogue' | 'main';

/** The flight time at which each parachute was ejected. */
export type EjectionTimesMs = Partial<Record<Parachute, number>>;

const getDragPerM = (
  timeMs: number,
  options: FlightOptions,
  ejections: EjectionTimesMs,
): number => {
  const getCanopyDrag = (descentMps: number, ejectedAtMs = Infinity) =>
    (STANDARD_GRAVITY_MPS2 / descentMps ** 2) *
    clamp((timeMs - ejectedAtMs) / INFLATION_TIME_MS, 0, 1) ** 2;
  return Math.max(
    options.dragPerM,
    getCanopyDrag(options.drogueDescentMps, ejections.drogue),
    getCanopyDrag(options.mainDescentMps, ejections.main),
  );
};

const getTiltDeg = (
  state: FlightState,
  options: FlightOptions,
  ejections: EjectionTimesMs,
): number => {
  const timeS = state.timeMs / 1000;
  if (options.isUnstable && state.isBurning) {
    const tumbleDeg = (timeS - TUMBLE_START_S) * TUMBLE_RATE_DEG_PER_S;
    return clamp(tumbleDeg, options.railTiltDeg, 180);
  }
  if (state.phase !== 'descent' && state.heightM < RAIL_LENGTH_M) {
    return options.railTiltDeg;
  }
  const horizontalMps = Math.hypot(state.eastMps, state.northMps);
  const pathTiltDeg =
    Math.atan2(horizontalMps, state.upMps) / RADIANS_PER_DEGREE;
  const hangingTiltDeg =
    ejections.main === undefined
      ? 110 + 30 * Math.sin(timeS * 2)
      : 160 + 10 * Math.sin(timeS);
  const hasParachute = (ejections.drogue ?? ejections.main) !== undefined;
  const targetDeg = hasParachute ? hangingTiltDeg : pathTiltDeg;
  const responsePerStep = options.stepMs / (state.isBurning ? 2000 : 300);
  return state.tiltDeg + (targetDeg - state.tiltDeg) * responsePerStep;
};

/** Integrates thrust, drag, wind and gravity over one step. */
export const getNextFlightState = (
  state: FlightState,
  options: FlightOptions,
  ejections: EjectionTimesMs,
): FlightState => {
  const stepS = options.stepMs / 1000;
  const timeMs = state.timeMs + options.stepMs;
  const isBurning = timeMs <= options.burnTimeS * 1000;
  const tiltDeg = getTiltDeg(state, options, ejections);
  const tiltRad = tiltDeg * RADIANS_PER_DEGREE;
  const railRad = RAIL_BEARING_DEG * RADIANS_PER_DEGREE;
  const windRad = WIND_BEARING_DEG * RADIANS_PER_DEGREE;
  const axisEast = Math.sin(tiltRad) * Math.sin(railRad);
  const axisNorth = Math.sin(tiltRad) * Math.cos(railRad);
  const axisUp = Math.cos(tiltRad);

  const airEastMps = state.eastMps - options.windSpeedMps * Math.sin(windRad);
  const airNorthMps = state.northMps - options.windSpeedMps * Math.cos(windRad);
  const dragRate =
    getDragPerM(timeMs, options, ejections) *
    Math.hypot(airEastMps, airNorthMps, state.upMps);
  // The implicit form keeps a canopy that opens at high speed numerically stable.
  const dragPerS = dragRate / (1 + dragRate * stepS);
  const thrustMps2 = isBurning ? options.thrustMps2 : 0;
  const forceEast = thrustMps2 * axisEast - dragPerS * airEastMps;
  const forceNorth = thrustMps2 * axisNorth - dragPerS * airNorthMps;
  const forceUp = thrustMps2 * axisUp - dragPerS * state.upMps;

  const eastMps = state.eastMps + forceEast * stepS;
  const northMps = state.northMps + forceNorth * stepS;
  const upMps = state.upMps + (forceUp - STANDARD_GRAVITY_MPS2) * stepS;
  const heightM = state.heightM + upMps * stepS;
  if (heightM <= 0) {
    return {
      ...state,
      timeMs,
      phase: 'landed',
      isBurning: false,
      heightM: 0,
      eastMps: 0,
      northMps: 0,
      upMps: 0,
      tiltDeg: 90,
      axialG: 0,
      lateralG: 1,
    };
  }

  const axialMps2 =
    forceEast * axisEast + forceNorth * axisNorth + forceUp * axisUp;
  const totalMps2 = Math.hypot(forceEast, forceNorth, forceUp);
  return {
    timeMs,
    phase: state.phase === 'descent' || upMps < 0 ? 'descent' : 'ascent',
    isBurning,
    eastM: state.eastM + eastMps * stepS,
    northM: state.northM + northMps * stepS,
    heightM,
    eastMps,
    northMps,
    upMps,
    tiltDeg,
    axialG: axialMps2 / STANDARD_GRAVITY_MPS2,
    lateralG:
      Math.sqrt(Math.max(0, totalMps2 ** 2 - axialMps2 ** 2)) /
      STANDARD_GRAVITY_MPS2,
  };
};
