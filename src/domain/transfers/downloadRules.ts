import type {DeviceIdentity} from '../devices/device';
import type {Flight} from '../flights/flight';

export const canStoreFlights = ({kind, generation}: DeviceIdentity): boolean =>
  kind === 'flightComputer' ||
  (kind === 'tracker' && generation === 'original');

export const isDownloadActive = ({downloadState}: Flight): boolean =>
  downloadState === 'queued' || downloadState === 'downloading';

export const isDownloadStopped = ({downloadState}: Flight): boolean =>
  downloadState === 'paused' || downloadState === 'failed';

/** A disconnect or an app kill pauses without a message. Cancel pauses with one, and waits for Resume. */
export const isAwaitingReconnect = (flight: Flight): boolean =>
  flight.downloadState === 'paused' && flight.failureMessage === null;
