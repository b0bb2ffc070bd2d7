import type {ServiceContext, Startable} from '../ServiceContext';
import type {TrackingServices} from '../tracking/createTrackingServices';
export type FlightServices = Startable;

export const createFlightServices = (
  _context: ServiceContext,
  _tracking: TrackingServices,
): FlightServices => ({start: () => undefined, stop: () => undefined});
