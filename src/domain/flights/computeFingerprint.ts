import {computeCrc32} from '../../utils/binary/computeCrc32';
import type {SampleColumns} from './samples';
import {findTimeIndex} from './timeSeries';

const MAX_SECOND_COUNT = 600;

/**
 * Hashes the altitude in centimeters at each whole second from liftoff. The
 * result survives an export, and the addition of a high-rate log.
 */
export const computeFingerprint = ({
  timeMs,
  altitudeM,
}: SampleColumns): number => {
  const altitudesCm = Int32Array.from({length: MAX_SECOND_COUNT}, (_, second) =>
    Math.round((altitudeM[findTimeIndex(timeMs, second * 1000)] ?? 0) * 100),
  );
  return computeCrc32(new Uint8Array(altitudesCm.buffer));
};
