import type {ServiceContext, Startable} from '../ServiceContext';
import type {TrackingServices} from '../tracking/createTrackingServices';
import {PhoneLocator} from './PhoneLocator';

export interface RecoveryServices extends Startable {
  phoneLocator: PhoneLocator;
}

export const createRecoveryServices = (
  context: ServiceContext,
  _tracking: TrackingServices,
): RecoveryServices => {
  const phoneLocator = new PhoneLocator(context);
  return {
    phoneLocator,
    start: () => phoneLocator.start(),
    stop: () => phoneLocator.stop(),
  };
};
