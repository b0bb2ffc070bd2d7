import type {ServiceContext, Startable} from '../ServiceContext';

export type TrackingServices = Startable;

export const createTrackingServices = (
  _context: ServiceContext,
): TrackingServices => ({start: () => undefined, stop: () => undefined});
