import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';
import type {SightLine} from './sightLine';

/** With a larger error, such as approximate location's, the phone cannot tell near from far. */
const MAX_USABLE_ERROR_M = 60;
/** Keeps GPS jitter at the boundary from toggling the near state. */
const NEAR_EXIT_FACTOR = 1.3;
const APPROACH_DISTANCE_M = 100;

const SIGNAL_WINDOW_MS = 20_000;
const RECENT_SIGNAL_MS = 6000;
const MIN_SIGNAL_SAMPLE_COUNT = 2;
const MIN_SIGNAL_CHANGE_DB = 2;

export const isPositionTooCoarse = ({combinedErrorM}: SightLine): boolean =>
  combinedErrorM > MAX_USABLE_ERROR_M;

const isPhoneWithin = (sightLine: SightLine, distanceM: number): boolean =>
  sightLine.originKind === 'phone' &&
  !isPositionTooCoarse(sightLine) &&
  sightLine.distanceM <= distanceM;

/** True within the combined GPS error, where the bearing is noise. */
export const isTargetNear = (sightLine: SightLine, wasNear: boolean): boolean =>
  isPhoneWithin(
    sightLine,
    sightLine.combinedErrorM * (wasNear ? NEAR_EXIT_FACTOR : 1),
  );

/** True on the last stretch to a target that is known to within `searchRadiusM`. */
export const isApproaching = (
  sightLine: SightLine,
  searchRadiusM = 0,
): boolean => sightLine.distanceM <= APPROACH_DISTANCE_M + searchRadiusM;

interface SignalSample {
  /** Monotonic time. */
  receivedAtMs: number;
  rssiDbm: number;
}

type SignalTrend = 'stronger' | 'steady' | 'weaker';

/** Compares the last few seconds with the rest of the window; null with too few samples. */
export const getSignalTrend = (
  samples: readonly SignalSample[],
  nowMs: number,
): SignalTrend | null => {
  const [recent, earlier] = partition(
    samples.filter(sample => nowMs - sample.receivedAtMs <= SIGNAL_WINDOW_MS),
    sample => nowMs - sample.receivedAtMs <= RECENT_SIGNAL_MS,
  );
  if (Math.min(recent.length, earlier.length) < MIN_SIGNAL_SAMPLE_COUNT) {
    return null;
  }
  const changeDb = meanBy(recent, 'rssiDbm') - meanBy(earlier, 'rssiDbm');
  if (Math.abs(changeDb) < MIN_SIGNAL_CHANGE_DB) {
    return 'steady';
  }
  return changeDb > 0 ? 'stronger' : 'weaker';
};
