import type {AppStoreHandle} from '../core/createAppStore';
import type {PlatformAdapters} from '../platform/PlatformAdapters';
import type {ConnectionManager} from './bluetooth/ConnectionManager';
import type {ClockTicker} from './time/ClockTicker';
import type {MonotonicClock} from './time/MonotonicClock';

/** What every feature's services are built from. */
export interface ServiceContext extends Pick<
  AppStoreHandle,
  'store' | 'startListening' | 'saveState'
> {
  adapters: PlatformAdapters;
  clock: MonotonicClock;
  ticker: ClockTicker;
  connections: ConnectionManager;
}

export interface Startable {
  /** Called once, after the saved state is loaded and before any device connects. Must not reject. */
  start(): void | Promise<void>;
  /** Clears every timer and subscription. */
  stop(): void;
}
