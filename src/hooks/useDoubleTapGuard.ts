import {useEffect, useState} from 'react';

/** For a confirmation that changes whether charges can fire. */
export const DOUBLE_TAP_GUARD_MS = 700;

/**
 * True for `durationMs` after mounting. A dialog's confirm button lies where the
 * button that opened it was, so a double tap would otherwise confirm it unread.
 */
export const useDoubleTapGuard = (
  durationMs = DOUBLE_TAP_GUARD_MS,
): boolean => {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsGuarded(false), durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs]);
  return isGuarded;
};
