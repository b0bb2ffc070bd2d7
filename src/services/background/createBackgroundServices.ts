import type {RecoveryServices} from '../recovery/createRecoveryServices';
import type {ServiceContext, Startable} from '../ServiceContext';
import {BackgroundRunner} from './BackgroundRunner';
import {DisplayWakeLock} from './DisplayWakeLock';

export interface BackgroundServices extends Startable {
  displayWakeLock: DisplayWakeLock;
}

export const createBackgroundServices = (
  context: ServiceContext,
  recovery: RecoveryServices,
): BackgroundServices => {
  const runner = new BackgroundRunner(context, recovery.phoneLocator);
  return {
    displayWakeLock: new DisplayWakeLock(context.adapters.wakeLock),
    start: () => runner.start(),
    stop: () => runner.stop(),
  };
};
