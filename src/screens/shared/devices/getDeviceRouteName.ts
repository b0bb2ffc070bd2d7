import type {DeviceKind} from '../../../domain/devices/device';

export const getDeviceRouteName = (
  kind: DeviceKind,
): 'Dashboard' | 'Tracker' =>
  kind === 'flightComputer' ? 'Dashboard' : 'Tracker';
