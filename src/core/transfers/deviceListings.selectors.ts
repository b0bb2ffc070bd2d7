import {createSelector} from '@reduxjs/toolkit';
import type {Device} from '../../domain/devices/device';
import type {IncompleteFlight} from '../../domain/flights/flight';
import {canStoreFlights} from '../../domain/transfers/downloadRules';
import type {FlightListEntry} from '../../protocol/messages';
import {selectConnectedDevices} from '../devices/devices.selectors';
import {selectFlightOfDeviceEntry} from '../flights/flights.selectors';
import type {RootState} from '../rootReducer';
import type {DeviceFlightList} from './downloads.slice';
import {selectFlightLists} from './transfers.selectors';

export interface DeviceListing {
  device: Device;
  /** Null while it is being read. */
  list: DeviceFlightList | null;
  /** The flights that are not complete on the phone, newest first. */
  missingFlights: {entry: FlightListEntry; download: IncompleteFlight | null}[];
}

/** One listing for each connected device that stores flights. */
export const selectDeviceListings = createSelector(
  [
    selectConnectedDevices,
    selectFlightLists,
    (state: RootState) => state.flights,
  ],
  (devices, lists, flights): DeviceListing[] =>
    devices.filter(canStoreFlights).map(device => {
      const list = lists[device.id] ?? null;
      const entries = list?.state === 'loaded' ? list.entries : [];
      const missingFlights = entries.flatMap(entry => {
        const download = selectFlightOfDeviceEntry({flights}, device.id, entry);
        return download?.downloadState === 'complete' ? [] : {entry, download};
      });
      return {device, list, missingFlights: missingFlights.reverse()};
    }),
);
