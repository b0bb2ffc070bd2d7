import type {RootState} from './rootReducer';

/** Longer than every freshness limit plus the lag of the store's time in the background. */
const BACKGROUND_AGE_OFFSET_MS = 6000;

/**
 * The monotonic time against which screens compute ages. It runs ahead in the
 * background, because the phone shows the last drawn frame when the app
 * returns: that frame must already show live values as old.
 */
export const selectDisplayTimeMs = ({clock}: RootState): number =>
  clock.monotonicMs + (clock.isForeground ? 0 : BACKGROUND_AGE_OFFSET_MS);

export const selectWallTimeMs = (state: RootState): number =>
  state.clock.wallTimeMs;

export const selectIsForeground = (state: RootState): boolean =>
  state.clock.isForeground;
