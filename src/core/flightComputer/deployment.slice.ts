import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import {getDeviceId} from '../../domain/devices/device';
import type {DeploymentConfig} from '../../domain/flightComputer/deploymentConfig';
import {deviceForgotten, deviceIdentified} from '../devices/devices.slice';

interface CachedDeployment {
  config: DeploymentConfig;
  /** The build that reported `config`. */
  firmwareBuild: number;
  /** False from a connect or the start of a write until the next read. */
  isCurrent: boolean;
  /** True from a firmware update until the next write, because a change can appear only after a power cycle. */
  hasUpdateSinceWrite: boolean;
  /** What the device held before a firmware update changed it, until the user reviews the difference. */
  configBeforeUpdate: DeploymentConfig | null;
}

interface DeploymentState {
  byDeviceId: Record<string, CachedDeployment>;
}

const initialState: DeploymentState = {byDeviceId: {}};

const updateEntry = (
  state: DeploymentState,
  deviceId: string,
  changes: Partial<CachedDeployment>,
): void => {
  const entry = state.byDeviceId[deviceId];
  if (entry) {
    Object.assign(entry, changes);
  }
};

export const deploymentSlice = createSlice({
  name: 'deployment',
  initialState,
  reducers: {
    configRead: (
      state,
      action: PayloadAction<{
        deviceId: string;
        config: DeploymentConfig;
        firmwareBuild: number;
      }>,
    ) => {
      const {deviceId, config, firmwareBuild} = action.payload;
      const cached = state.byDeviceId[deviceId];
      const hasUpdateSinceWrite =
        cached !== undefined &&
        (cached.hasUpdateSinceWrite || cached.firmwareBuild !== firmwareBuild);
      const baseline =
        cached?.configBeforeUpdate ??
        (hasUpdateSinceWrite ? cached.config : null);
      state.byDeviceId[deviceId] = {
        config,
        firmwareBuild,
        isCurrent: true,
        hasUpdateSinceWrite,
        configBeforeUpdate: isEqual(baseline, config) ? null : baseline,
      };
    },
    configWriteStarted: (state, {payload}: PayloadAction<{deviceId: string}>) =>
      updateEntry(state, payload.deviceId, {
        isCurrent: false,
        hasUpdateSinceWrite: false,
      }),
    firmwareUpdateStarted: (
      state,
      {payload}: PayloadAction<{deviceId: string}>,
    ) => updateEntry(state, payload.deviceId, {hasUpdateSinceWrite: true}),
    updateChangesReviewed: (
      state,
      {payload}: PayloadAction<{deviceId: string}>,
    ) => updateEntry(state, payload.deviceId, {configBeforeUpdate: null}),
  },
  extraReducers: builder => {
    builder
      .addCase(deviceIdentified, (state, {payload}) =>
        updateEntry(state, getDeviceId(payload), {isCurrent: false}),
      )
      .addCase(deviceForgotten, (state, {payload: {deviceId}}) => {
        delete state.byDeviceId[deviceId];
      });
  },
});

export const {
  configRead,
  configWriteStarted,
  firmwareUpdateStarted,
  updateChangesReviewed,
} = deploymentSlice.actions;
