import {useEffect, useState} from 'react';
import {selectConnectedDevices} from '../../core/devices/devices.selectors';
import {
  mergeScanResults,
  type NearbyDevice,
  type ScanResult,
} from '../../domain/devices/nearbyDevice';
import {useServices} from '../../hooks/useServices';

const REFRESH_INTERVAL_MS = 1000;
const ADVERTISEMENT_TIMEOUT_MS = 8000;

/** Scans while mounted. Connected devices do not advertise, so they are added from the store. */
export const useScanResults = (): {
  results: ScanResult[];
  elapsedMs: number;
} => {
  const {scanner, store, clock} = useServices();
  const [scan, setScan] = useState({results: [] as ScanResult[], elapsedMs: 0});

  useEffect(() => {
    const advertisements = new Map<
      string,
      NearbyDevice & {heardAtMs: number}
    >();
    const recordAdvertisement = (device: NearbyDevice) =>
      advertisements.set(device.bluetoothId, {
        ...device,
        heardAtMs: clock.getMonotonicMs(),
      });
    const publishResults = () => {
      selectConnectedDevices(store.getState()).forEach(device =>
        recordAdvertisement({
          ...device,
          rssiDbm: device.lastRssi,
          savedDeviceId: device.id,
        }),
      );
      const nowMs = clock.getMonotonicMs();
      const currentResults = [...advertisements.values()].map(
        ({heardAtMs, ...device}) => ({
          ...device,
          isAdvertising: nowMs - heardAtMs < ADVERTISEMENT_TIMEOUT_MS,
        }),
      );
      setScan(({results, elapsedMs}) => ({
        results: mergeScanResults(results, currentResults),
        elapsedMs: elapsedMs + REFRESH_INTERVAL_MS,
      }));
    };
    const stopScan = scanner.watchNearbyDevices(recordAdvertisement);
    const interval = setInterval(publishResults, REFRESH_INTERVAL_MS);
    return () => {
      stopScan();
      clearInterval(interval);
    };
  }, [scanner, store, clock]);

  return scan;
};
