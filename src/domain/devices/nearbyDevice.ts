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

export interface ScanResult extends NearbyDevice {
  /** False when the device has stopped advertising; `rssiDbm` is then old. */
  isAdvertising: boolean;
}

/**
 * Updates the listed results in place and appends the new ones: saved devices
 * first, then by signal strength. A listed row never changes its index, so
 * that it cannot move under the user's finger.
 */
export const mergeScanResults = (
  listedResults: ScanResult[],
  currentResults: ScanResult[],
): ScanResult[] =>
  sortBy(currentResults, [
    ({bluetoothId}) => {
      const index = listedResults.findIndex(
        listed => listed.bluetoothId === bluetoothId,
      );
      return index === -1 ? listedResults.length : index;
    },
    ({savedDeviceId}) => savedDeviceId === null,
    ({rssiDbm}) => -rssiDbm,
  ]);
