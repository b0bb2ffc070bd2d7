import mean from 'lodash/mean';
import sortBy from 'lodash/sortBy';
import {type GeoPoint, getDistanceM} from '../../src/domain/geo';
import type {CheckResult} from './compareWithExpected';
import type {ReplayedTrack} from './replayTrackerLogs';

const SCORED_HEIGHTS_M = [500, 300, 150];
const MAX_ERROR_RATIO = 0.6;
const MIN_COVERAGE_RATIO = 0.8;
const MAX_RADIUS_RATIO = 3;

export interface ScoredFlight {
  track: Pick<ReplayedTrack, 'gpsApogeeM' | 'trail'>;
  landing: GeoPoint;
}

interface PredictionScore {
  sampleCount: number;
  medianErrorM: number;
  medianLastFixErrorM: number;
  medianRadiusM: number;
  /** The share of samples whose search circle holds the landing. */
  coverageRatio: number;
}

const getMedian = (values: number[]): number => {
  const middleIndex = (values.length - 1) / 2;
  return mean(
    sortBy(values).slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1),
  );
};

/** A missing prediction counts as the last fix with no circle. Heights above the apogee give no sample. */
const listSamples = ({track: {gpsApogeeM, trail}, landing}: ScoredFlight) => {
  const apogeeM = gpsApogeeM ?? 0;
  return [
    apogeeM / 2,
    ...SCORED_HEIGHTS_M.filter(heightM => heightM < apogeeM),
  ].flatMap(limitM => {
    const point = trail.find(
      ({phase, heightM}) =>
        phase === 'descent' && heightM !== null && heightM <= limitM,
    );
    return point
      ? [
          {
            errorM: getDistanceM(point.prediction ?? point, landing),
            lastFixErrorM: getDistanceM(point, landing),
            radiusM: point.prediction?.radiusM ?? 0,
          },
        ]
      : [];
  });
};

/** Scores each flight as it descends through half its apogee, 500 m, 300 m and 150 m. */
export const scorePredictions = (flights: ScoredFlight[]): PredictionScore => {
  const samples = flights.flatMap(listSamples);
  return {
    sampleCount: samples.length,
    medianErrorM: getMedian(samples.map(({errorM}) => errorM)),
    medianLastFixErrorM: getMedian(
      samples.map(({lastFixErrorM}) => lastFixErrorM),
    ),
    medianRadiusM: getMedian(samples.map(({radiusM}) => radiusM)),
    coverageRatio:
      samples.filter(({errorM, radiusM}) => errorM <= radiusM).length /
      samples.length,
  };
};

export const checkPredictionTargets = ({
  medianErrorM,
  medianLastFixErrorM,
  medianRadiusM,
  coverageRatio,
}: PredictionScore): CheckResult[] => {
  const errorRatio = medianErrorM / medianLastFixErrorM;
  const radiusRatio = medianRadiusM / medianErrorM;
  return [
    {
      isPassed: errorRatio <= MAX_ERROR_RATIO,
      description: `median error ${medianErrorM.toFixed(0)} m, ${errorRatio.toFixed(2)}× that of the last known position (${medianLastFixErrorM.toFixed(0)} m); at most ${MAX_ERROR_RATIO}×`,
    },
    {
      isPassed: coverageRatio >= MIN_COVERAGE_RATIO,
      description: `landing inside the search circle ${(100 * coverageRatio).toFixed(0)}%; at least ${100 * MIN_COVERAGE_RATIO}%`,
    },
    {
      isPassed: radiusRatio < MAX_RADIUS_RATIO,
      description: `median radius ${medianRadiusM.toFixed(0)} m, ${radiusRatio.toFixed(2)}× the median error; under ${MAX_RADIUS_RATIO}×`,
    },
  ];
};
