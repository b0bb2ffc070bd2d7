import type {StateFromReducersMapObject} from '@reduxjs/toolkit';
import {clockSlice} from './clock.slice';
import {connectionsSlice} from './devices/connections.slice';
import {devicesSlice} from './devices/devices.slice';
import {armingSlice} from './flightComputer/arming.slice';
import {armingHistorySlice} from './flightComputer/armingHistory.slice';
import {calibrationSlice} from './flightComputer/calibration.slice';
import {deploymentSlice} from './flightComputer/deployment.slice';
import {liveSamplesSlice} from './flightComputer/liveSamples.slice';
import {flightsSlice} from './flights/flights.slice';
import {importsSlice} from './flights/imports.slice';
import {storageHealthSlice} from './persistence/storageHealth.slice';
import {ownChannelsSlice} from './radio/ownChannels.slice';
import {radioSlice} from './radio/radio.slice';
import {rocketSlice} from './readiness/rocket.slice';
import {phoneSlice} from './recovery/phone.slice';
import {recoverySlice} from './recovery/recovery.slice';
import {settingsSlice} from './settings.slice';
import {trackersSlice} from './tracking/trackers.slice';
import {tracksSlice} from './tracking/tracks.slice';
import {downloadsSlice} from './transfers/downloads.slice';
import {firmwareJobsSlice} from './transfers/firmwareJobs.slice';
import {voiceSlice} from './voice/voice.slice';

export const sliceReducers = {
  arming: armingSlice.reducer,
  armingHistory: armingHistorySlice.reducer,
  calibration: calibrationSlice.reducer,
  clock: clockSlice.reducer,
  connections: connectionsSlice.reducer,
  deployment: deploymentSlice.reducer,
  devices: devicesSlice.reducer,
  downloads: downloadsSlice.reducer,
  firmwareJobs: firmwareJobsSlice.reducer,
  flights: flightsSlice.reducer,
  imports: importsSlice.reducer,
  liveSamples: liveSamplesSlice.reducer,
  ownChannels: ownChannelsSlice.reducer,
  phone: phoneSlice.reducer,
  radio: radioSlice.reducer,
  recovery: recoverySlice.reducer,
  rocket: rocketSlice.reducer,
  settings: settingsSlice.reducer,
  storageHealth: storageHealthSlice.reducer,
  trackers: trackersSlice.reducer,
  tracks: tracksSlice.reducer,
  voice: voiceSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof sliceReducers>;

/** Each is stored under its own key. None may change per packet or per sample. */
export const PERSIST_WHITELIST: (keyof RootState)[] = [
  'armingHistory',
  'deployment',
  'devices',
  'firmwareJobs',
  'flights',
  'ownChannels',
  'recovery',
  'rocket',
  'settings',
  'trackers',
];
