import type {RecoveryServices} from '../recovery/createRecoveryServices';
import type {ServiceContext, Startable} from '../ServiceContext';

export type VoiceServices = Startable;

export const createVoiceServices = (
  _context: ServiceContext, _recovery: RecoveryServices,
): VoiceServices => ({start: () => undefined, stop: () => undefined});
