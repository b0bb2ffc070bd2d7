import type {SampleColumns} from '../../domain/flights/samples';
import {UserFacingError} from '../../utils/errors';
import {forEachBlock} from '../../utils/forEachBlock';
import {findRepeatedRuns} from './findRepeatedRuns';

/** Below both limits the rocket can be at rest, where readings repeat without any fault. */
const MIN_FLYING_HEIGHT_M = 10;
const MIN_FLYING_SPEED_MPS = 10;
const BLOCK_SAMPLE_COUNT = 16_384;

/** Refuses an altimeter log whose samples repeat, or in which the rocket never flies. */
export const assertFlightLog = async ({
  altitudeM,
  verticalSpeedMps,
}: SampleColumns): Promise<void> => {
  const keys = new Float64Array(altitudeM.length).fill(NaN);
  let hasFlown = false;
  await forEachBlock(keys.length, BLOCK_SAMPLE_COUNT, (start, end) => {
    for (let index = start; index < end; index++) {
      const heightM = altitudeM[index] ?? NaN;
      const climbMps = verticalSpeedMps[index] || 0;
      const isHigh = heightM > MIN_FLYING_HEIGHT_M;
      hasFlown ||= isHigh;
      if (isHigh || Math.abs(climbMps) > MIN_FLYING_SPEED_MPS) {
        keys[index] = heightM + climbMps * Math.PI;
      }
    }
  });
  if ((await findRepeatedRuns(keys)).length > 0) {
    throw new UserFacingError(
      'This log is corrupt: the same samples repeat. Download the flight from the altimeter again.',
    );
  }
  if (!hasFlown) {
    throw new UserFacingError(
      'This log holds no flight: its altitude never rises above the pad.',
    );
  }
};
