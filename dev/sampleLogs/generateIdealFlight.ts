import clamp from 'lodash/clamp';
import {DEFAULT_DEPLOYMENT_CONFIG} from '../../src/domain/flightComputer/deploymentConfig';
import type {Recording} from '../../src/domain/flights/recording';
import {
  allocateSamples,
  STANDARD_GRAVITY_MPS2 as GRAVITY_MPS2,
} from '../../src/domain/flights/samples';
import {SeededRandom} from '../simulator/SeededRandom';

const PAD_TIME_S = 2;

const DEFAULT_OPTIONS = {
  seed: 1,
  sampleRateHz: 50,
  boostMps2: 60,
  burnTimeS: 2,
  drogueDescentMps: 25,
  mainDescentMps: 6,
  mainHeightM: 150,
  groundTimeS: 5,
  altitudeNoiseM: 0.5,
  startedAt: Date.UTC(2026, 8, 12, 16) as number | null,
};

export type IdealFlightOptions = Partial<typeof DEFAULT_OPTIONS> & {
  /** Cuts the recording short, or extends its time on the ground. */
  sampleCount?: number;
};

/** A flight without drag, whose figures are known in closed form. Times are seconds from liftoff. */
const createTrajectory = (options: typeof DEFAULT_OPTIONS) => {
  const {boostMps2, burnTimeS, drogueDescentMps, mainDescentMps, mainHeightM} =
    options;
  const maxVelMps = boostMps2 * burnTimeS;
  const apogeeS = burnTimeS + maxVelMps / GRAVITY_MPS2;
  const apogeeM = (maxVelMps * apogeeS) / 2;
  const drogueS = apogeeS + drogueDescentMps / GRAVITY_MPS2;
  const drogueHeightM = apogeeM - drogueDescentMps ** 2 / (2 * GRAVITY_MPS2);
  const mainS = drogueS + (drogueHeightM - mainHeightM) / drogueDescentMps;
  const landingS = mainS + mainHeightM / mainDescentMps;
  const maxAxialG = boostMps2 / GRAVITY_MPS2 + 1;

  const getState = (
    timeS: number,
  ): [heightM: number, climbMps: number, axialG: number] => {
    if (timeS < 0 || timeS >= landingS) {
      return [0, 0, 1];
    }
    if (timeS <= burnTimeS) {
      return [(boostMps2 * timeS ** 2) / 2, boostMps2 * timeS, maxAxialG];
    }
    if (timeS < drogueS) {
      const fallS = timeS - apogeeS;
      return [
        apogeeM - (GRAVITY_MPS2 * fallS ** 2) / 2,
        -GRAVITY_MPS2 * fallS,
        0,
      ];
    }
    return timeS < mainS
      ? [mainHeightM + (mainS - timeS) * drogueDescentMps, -drogueDescentMps, 1]
      : [(landingS - timeS) * mainDescentMps, -mainDescentMps, 1];
  };
  return {
    truth: {apogeeM, apogeeS, maxVelMps, maxAxialG, mainS, landingS},
    getState,
  };
};

/** Unlike the simulator's flights, this one is fast to generate at millions of samples. */
export const generateIdealFlight = (overrides: IdealFlightOptions = {}) => {
  const options = {...DEFAULT_OPTIONS, ...overrides};
  const {truth, getState} = createTrajectory(options);
  const random = new SeededRandom(options.seed);
  const getNoise = (amplitude: number) =>
    (2 * random.getFraction() - 1) * amplitude;
  const sampleCount =
    options.sampleCount ??
    Math.round(
      (PAD_TIME_S + truth.landingS + options.groundTimeS) *
        options.sampleRateHz,
    );

  const samples = allocateSamples(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    const timeMs = Math.round(
      (index / options.sampleRateHz - PAD_TIME_S) * 1000,
    );
    const [heightM, climbMps, axialG] = getState(timeMs / 1000);
    samples.timeMs[index] = timeMs;
    samples.altitudeM[index] = heightM + getNoise(options.altitudeNoiseM);
    samples.verticalSpeedMps[index] = climbMps;
    samples.speedMps[index] = Math.abs(climbMps);
    samples.accelAxialG[index] = axialG + getNoise(0.05);
    samples.accelLateralG[index] = 0.1 + getNoise(0.1);
    samples.tiltDeg[index] = clamp(timeMs / 200, 0, 120) + 3 + getNoise(1);
  }

  const recording: Recording = {
    kind: 'altimeter',
    deviceSerial: 1042,
    deviceName: 'Booster bay',
    startedAt: options.startedAt,
    isSimulated: false,
    deploymentConfig: DEFAULT_DEPLOYMENT_CONFIG,
    events: [
      {timeMs: Math.round(options.burnTimeS * 1000), name: 'burnout'},
      {timeMs: Math.round(truth.apogeeS * 1000), name: 'channel1Fired'},
      {timeMs: Math.round(truth.mainS * 1000), name: 'channel2Fired'},
    ],
    samples,
    fixes: [],
  };
  return {recording, truth};
};
