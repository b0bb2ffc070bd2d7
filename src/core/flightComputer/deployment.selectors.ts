import type {DeploymentConfig} from '../../domain/flightComputer/deploymentConfig';
import {selectIsConnected} from '../devices/devices.selectors';
import type {RootState} from '../rootReducer';

/** The settings last read from the device, possibly in an earlier run of the app. */
export const selectDeploymentConfig = (
  state: RootState,
  deviceId: string,
): DeploymentConfig | null =>
  state.deployment.byDeviceId[deviceId]?.config ?? null;

/** True when the settings were read on this connection, after the latest write. */
export const selectIsDeploymentConfigCurrent = (
  state: RootState,
  deviceId: string,
): boolean =>
  selectIsConnected(state, deviceId) &&
  (state.deployment.byDeviceId[deviceId]?.isCurrent ?? false);

/** Non-null while a firmware update has changed the settings and the user has not reviewed them. */
export const selectConfigBeforeUpdate = (
  state: RootState,
  deviceId: string,
): DeploymentConfig | null =>
  state.deployment.byDeviceId[deviceId]?.configBeforeUpdate ?? null;
