import {useEffect, useState} from 'react';

export const DOUBLE_TAP_GUARD_MS = 700;

/**
 * True for a moment after mounting. A dialog's confirm button lies where the
 * button that opened it was, so a double tap would otherwise confirm it unread.
 */
export const useDoubleTapGuard = (): boolean => {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isGuarded;
};
