import once from 'lodash/once';
import type {WakeLock} from '../../platform/PlatformAdapters';
import type {Unsubscribe} from '../../utils/Emitter';

/** Keeps the display awake while at least one caller holds the lock. */
export class DisplayWakeLock {
  private holderCount = 0;

  constructor(private readonly wakeLock: WakeLock) {}

  acquire(): Unsubscribe {
    this.holderCount += 1;
    if (this.holderCount === 1) {
      this.wakeLock.setKeepAwake(true);
    }
    return once(() => {
      this.holderCount -= 1;
      if (this.holderCount === 0) {
        this.wakeLock.setKeepAwake(false);
      }
    });
  }
}
