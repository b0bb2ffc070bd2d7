import type {ServiceContext, Startable} from '../ServiceContext';
import {ArmingController} from './ArmingController';
import {CalibrationService} from './CalibrationService';
import {DeploymentService} from './DeploymentService';
import {LastSeenRecorder} from './LastSeenRecorder';
import {LiveSampleMonitor} from './LiveSampleMonitor';

export interface FlightComputerServices extends Startable {
  arming: ArmingController;
  deployment: DeploymentService;
  calibration: CalibrationService;
}

export const createFlightComputerServices = (
  context: ServiceContext,
): FlightComputerServices => {
  const monitor = new LiveSampleMonitor(context);
  const arming = new ArmingController(context, monitor);
  const deployment = new DeploymentService(context, arming);
  const calibration = new CalibrationService(context, monitor, arming);
  const lastSeenRecorder = new LastSeenRecorder(context, monitor);
  const services = [monitor, arming, deployment, calibration, lastSeenRecorder];
  return {
    arming,
    deployment,
    calibration,
    start: () => services.forEach(service => service.start()),
    stop: () => services.forEach(service => service.stop()),
  };
};
