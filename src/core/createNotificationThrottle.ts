import throttle from 'lodash/throttle';
import type {RootState} from './rootReducer';

export const NOTIFICATION_INTERVAL_MS = 100;

const isUrgentChange = (previous: RootState, next: RootState): boolean =>
  previous.arming !== next.arming ||
  previous.clock.isForeground !== next.clock.isForeground;

/** Notifies subscribers at most once per interval, and at once after an urgent change. */
export const createNotificationThrottle = (getState: () => RootState) => {
  let previousState: RootState | null = null;
  const notifyThrottled = throttle(
    (notify: () => void) => notify(),
    NOTIFICATION_INTERVAL_MS,
  );

  return {
    scheduleNotification: (notify: () => void): void => {
      const state = getState();
      const isUrgent =
        previousState !== null && isUrgentChange(previousState, state);
      previousState = state;
      notifyThrottled(notify);
      if (isUrgent) {
        notifyThrottled.flush();
      }
    },
    cancel: (): void => notifyThrottled.cancel(),
  };
};
