import sortBy from 'lodash/sortBy';
import type {DeviceIdentity} from './device';

export interface NearbyDevice extends Pick<
  DeviceIdentity,
  'kind' | 'generation' | 'serial'
> {
  bluetoothId: string;
  name: string;
  rssiDbm: number;
  /** The saved device that this advertisement matches, if any. */
  savedDeviceId: string | null;
}

/** Saved devices first, then by signal strength. */
export const rankNearbyDevices = <Nearby extends NearbyDevice>(
  devices: Nearby[],
): Nearby[] =>
  sortBy(devices, [
    ({savedDeviceId}) => savedDeviceId === null,
    ({rssiDbm}) => -rssiDbm,
  ]);
