import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import type {BluetoothProblem} from '../../domain/devices/bluetoothAvailability';
import {type Device, DEVICE_KINDS} from '../../domain/devices/device';
import type {RootState} from '../rootReducer';
import type {ConnectionState, ReceivedStatus} from './connections.slice';

/** Ordered by kind, then in the order in which they were saved. */
export const selectDevices = createSelector(
  [(state: RootState) => state.devices.byId],
  (byId): Device[] =>
    sortBy(Object.values(byId), ({kind}) => DEVICE_KINDS.indexOf(kind)),
);

export const selectDevice = (
  state: RootState,
  deviceId: string,
): Device | null => state.devices.byId[deviceId] ?? null;

export const selectConnectionState = (
  state: RootState,
  deviceId: string,
): ConnectionState =>
  state.connections.stateByDeviceId[deviceId] ?? 'disconnected';

export const selectIsConnected = (
  state: RootState,
  deviceId: string,
): boolean => selectConnectionState(state, deviceId) === 'connected';

export const selectConnectedDevices = createSelector(
  [selectDevices, (state: RootState) => state.connections.stateByDeviceId],
  (devices, stateByDeviceId) =>
    devices.filter(({id}) => stateByDeviceId[id] === 'connected'),
);

export const selectDeviceStatus = (
  state: RootState,
  deviceId: string,
): ReceivedStatus | null =>
  state.connections.statusByDeviceId[deviceId] ?? null;

export const selectBluetoothProblem = ({
  connections: {bluetooth},
}: RootState): BluetoothProblem | null =>
  bluetooth === 'on' || bluetooth === 'unknown' ? null : bluetooth;
