import type {ServiceContext, Startable} from '../ServiceContext';

export type VoiceServices = Startable;

export const createVoiceServices = (
  _context: ServiceContext,
): VoiceServices => ({start: () => undefined, stop: () => undefined});
