import clamp from 'lodash/clamp';
import type {AltitudeProfile} from './altitudeProfile';
import type {RecordingKind} from './recording';
import {STANDARD_GRAVITY_MPS2} from './samples';
import {findPeak, getValueAt} from './timeSeries';

const FREE_FALL_TIMES_S = [1, 2, 3];
/** Barometer noise, which grows with the altitude. */
const NOISE_M = 15;
const NOISE_RATIO = 0.003;
/** Points this close to the apogee's height locate its time. */
const PEAK_BAND_RATIO = 0.005;
const MIN_PEAK_BAND_M = 1;
const MAX_PEAK_BAND_M = 15;

export interface Apogee {
  timeMs: number;
  heightM: number;
  /** False when the log ends while the rocket is still climbing. */
  isFollowedByDescent: boolean;
}

/**
 * After a real apogee the rocket cannot fall faster than gravity. A majority
 * of the free-fall times decides, so that one pressure dip rejects no apogee.
 */
const canBeApogee = (profile: AltitudeProfile, index: number): boolean => {
  const timeMs = profile.timesMs[index] ?? 0;
  const heightM = profile.upperQuartiles[index] ?? 0;
  const lowestHeightM = heightM - NOISE_M - NOISE_RATIO * Math.abs(heightM);
  const agreeingTimes = FREE_FALL_TIMES_S.filter(
    fallS =>
      getValueAt(profile, timeMs + fallS * 1000) >=
      lowestHeightM - (STANDARD_GRAVITY_MPS2 * fallS ** 2) / 2,
  );
  return agreeingTimes.length > FREE_FALL_TIMES_S.length / 2;
};

const findBarometricApogeeM = (profile: AltitudeProfile): number => {
  let apogeeM = -Infinity;
  profile.values.forEach((heightM, index) => {
    if (heightM > apogeeM && canBeApogee(profile, index)) {
      apogeeM = heightM;
    }
  });
  return apogeeM;
};

/** `profile` must have at least one point. */
export const findApogee = (
  profile: AltitudeProfile,
  kind: RecordingKind,
): Apogee => {
  const {timesMs, values} = profile;
  const heightM =
    kind === 'tracker'
      ? (findPeak(profile, Infinity)?.value ?? 0)
      : findBarometricApogeeM(profile);
  // The top of a flight is flat, so noise moves its highest point more than its middle.
  const bandM = clamp(
    heightM * PEAK_BAND_RATIO,
    MIN_PEAK_BAND_M,
    MAX_PEAK_BAND_M,
  );
  const peakTimesMs = timesMs.filter(
    (_, index) => Math.abs((values[index] ?? 0) - heightM) <= bandM,
  );
  const isFollowedByDescent = (values.at(-1) ?? 0) < heightM - bandM;
  const peakIndex = isFollowedByDescent
    ? Math.floor((peakTimesMs.length - 1) / 2)
    : -1;
  return {timeMs: peakTimesMs.at(peakIndex) ?? 0, heightM, isFollowedByDescent};
};
