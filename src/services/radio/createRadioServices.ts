import type {ServiceContext, Startable} from '../ServiceContext';
import type {TrackingServices} from '../tracking/createTrackingServices';
export type RadioServices = Startable;

export const createRadioServices = (
  _context: ServiceContext,
  _tracking: TrackingServices,
): RadioServices => ({start: () => undefined, stop: () => undefined});
