const MAX_GPS_CLOCK_ERROR_MS = 2000;

/** Why the phone's clock is trusted. */
export type ClockBasis = 'automatic' | 'gps';

/** The outcome of setting one device's clock on its current connection. */
export type ClockSync =
  | {status: 'sending'}
  /** `syncedAt` is Unix time in milliseconds. */
  | {status: 'synced'; basis: ClockBasis; syncedAt: number}
  /** `clockErrorMs` is phone time minus GPS time; null without GPS time to compare. */
  | {status: 'untrusted'; clockErrorMs: number | null}
  | {status: 'failed'; failureMessage: string};

export const agreesWithGps = (clockErrorMs: number | null): boolean =>
  clockErrorMs !== null && Math.abs(clockErrorMs) <= MAX_GPS_CLOCK_ERROR_MS;

/** Returns null when the phone's time must not be sent. */
export const getClockBasis = (
  isSetAutomatically: boolean,
  clockErrorMs: number | null,
): ClockBasis | null => {
  if (isSetAutomatically) {
    return 'automatic';
  }
  return agreesWithGps(clockErrorMs) ? 'gps' : null;
};
