import type {ReactNode} from 'react';
import {Banner, Card, ScreenLayout, StateMessage} from '../../components';
import {selectIsConnected} from '../../core/devices/devices.selectors';
import {selectConfigurationBlockReason} from '../../core/flightComputer/arming.selectors';
import {selectDeploymentConfig} from '../../core/flightComputer/deployment.selectors';
import type {Device} from '../../domain/devices/device';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {ConnectionNotice} from '../shared/devices/ConnectionNotice';
import {formatDeviceTitle} from '../shared/devices/formatDeviceTitle';
import {UpdateChangesCard} from '../shared/flightComputer/UpdateChangesCard';
import {DeploymentForm} from './DeploymentForm';
import {useDeploymentRead} from './useDeploymentRead';

/** Reads the settings from the device, then shows the form. */
export const DeploymentSettings = ({device}: {device: Device}) => {
  const deviceId = device.id;
  const {deployment} = useServices().flightComputer;
  const units = useUnits();
  const isConnected = useAppSelector(state =>
    selectIsConnected(state, deviceId),
  );
  const config = useAppSelector(state =>
    selectDeploymentConfig(state, deviceId),
  );
  const blockReason = useAppSelector(state =>
    selectConfigurationBlockReason(state, deviceId),
  );
  const {readState, retryRead} = useDeploymentRead(deviceId, isConnected);

  const header = {title: 'Deployment', subtitle: formatDeviceTitle(device)};
  const renderState = (message: ReactNode) => (
    <ScreenLayout {...header}>
      <ConnectionNotice deviceId={deviceId} />
      <Card>{message}</Card>
    </ScreenLayout>
  );

  if (isConnected && readState.step === 'failed') {
    return renderState(
      <StateMessage
        tone="danger"
        title="Could not read the settings"
        message={readState.message}
        action={{label: 'Try again', icon: 'refresh', onPress: retryRead}}
      />,
    );
  }
  if (isConnected && readState.step === 'reading') {
    return renderState(
      <StateMessage
        isLoading
        title="Reading the settings"
        message="They come straight from the flight computer."
      />,
    );
  }
  if (config === null) {
    return renderState(
      <StateMessage
        icon="parachute-outline"
        title="No settings read yet"
        message="They are stored on the flight computer, and appear here once it connects."
      />,
    );
  }
  return (
    <DeploymentForm
      header={header}
      config={config}
      units={units}
      isLocked={blockReason !== null}
      onWrite={newConfig => deployment.writeConfig(deviceId, newConfig)}>
      <ConnectionNotice deviceId={deviceId} />
      {blockReason !== null && (
        <Banner
          tone="caution"
          icon="lock"
          title="Settings are locked"
          message={
            isConnected
              ? blockReason
              : 'Shown as last read. Connect to change them.'
          }
        />
      )}
      <UpdateChangesCard deviceId={deviceId} />
    </DeploymentForm>
  );
};
