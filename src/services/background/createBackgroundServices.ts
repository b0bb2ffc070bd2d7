import type {RecoveryServices} from '../recovery/createRecoveryServices';
import type {ServiceContext, Startable} from '../ServiceContext';
import {DisplayWakeLock} from './DisplayWakeLock';

export interface BackgroundServices extends Startable {
  displayWakeLock: DisplayWakeLock;
}

export const createBackgroundServices = (
  context: ServiceContext,
  _recovery: RecoveryServices,
): BackgroundServices => ({
  displayWakeLock: new DisplayWakeLock(context.adapters.wakeLock),
  start: () => undefined,
  stop: () => undefined,
});
