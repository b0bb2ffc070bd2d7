import {usesAutoDateAndTime} from 'react-native-localize';
import type {SystemClock} from '../PlatformAdapters';

export const systemClock: SystemClock = {
  getWallTimeMs: () => Date.now(),
  getUptimeMs: () => performance.now(),
  getClockSource: () => {
    // Undefined on iOS, which does not expose the setting.
    const isAutomatic = usesAutoDateAndTime();
    if (isAutomatic === undefined) {
      return 'unknown';
    }
    return isAutomatic ? 'automatic' : 'manual';
  },
};
