import type {ServiceContext, Startable} from '../ServiceContext';
import type {TrackingServices} from '../tracking/createTrackingServices';
import {PhoneLocator} from './PhoneLocator';
import {shareTrackFile, type TrackFileRequest} from './shareTrackFile';

export interface RecoveryServices extends Startable {
  phoneLocator: PhoneLocator;
  shareTrackFile: (request: TrackFileRequest) => Promise<void>;
}

export const createRecoveryServices = (
  context: ServiceContext,
  tracking: TrackingServices,
): RecoveryServices => {
  const phoneLocator = new PhoneLocator(context);
  return {
    phoneLocator,
    shareTrackFile: request => shareTrackFile(context, tracking, request),
    start: () => phoneLocator.start(),
    stop: () => phoneLocator.stop(),
  };
};
