import type {ServiceContext, Startable} from '../ServiceContext';
import type {RecoveryServices} from '../recovery/createRecoveryServices';
export type BackgroundServices = Startable;

export const createBackgroundServices = (
  _context: ServiceContext,
  _recovery: RecoveryServices,
): BackgroundServices => ({start: () => undefined, stop: () => undefined});
