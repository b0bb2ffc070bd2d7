import type {IconName} from '../../../components';
import type {DeviceKind} from '../../../domain/devices/device';

export const DEVICE_KIND_ICONS: Record<DeviceKind, IconName> = {
  flightComputer: 'chip',
  tracker: 'crosshairs-gps',
  groundStation: 'access-point',
};
