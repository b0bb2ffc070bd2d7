import type {ServiceContext, Startable} from '../ServiceContext';
import type {TrackingServices} from '../tracking/createTrackingServices';
export type RecoveryServices = Startable;

export const createRecoveryServices = (
  _context: ServiceContext,
  _tracking: TrackingServices,
): RecoveryServices => ({start: () => undefined, stop: () => undefined});
