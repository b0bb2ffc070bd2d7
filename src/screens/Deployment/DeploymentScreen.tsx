import type {ReactNode} from 'react';
import {Banner, Card, ScreenLayout, StateMessage} from '../../components';
import {
  selectDevice,
  selectIsConnected,
} from '../../core/devices/devices.selectors';
import {selectConfigurationBlockReason} from '../../core/flightComputer/arming.selectors';
import {selectDeploymentConfig} from '../../core/flightComputer/deployment.selectors';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import type {ScreenProps} from '../../navigation/routes';
import {ConnectionNotice} from '../shared/devices/ConnectionNotice';
import {RecoveryModeCard} from '../shared/flightComputer/RecoveryModeCard';
import {UpdateChangesCard} from '../shared/flightComputer/UpdateChangesCard';
import {DeploymentForm} from './DeploymentForm';
import {useDeploymentRead} from './useDeploymentRead';

export const DeploymentScreen = ({
  navigation,
  route,
}: ScreenProps<'Deployment'>) => {
  const {deviceId} = route.params;
  const {deployment} = useServices().flightComputer;
  const units = useUnits();
  const device = useAppSelector(state => selectDevice(state, deviceId));
  const isConnected = useAppSelector(state =>
    selectIsConnected(state, deviceId),
  );
  const config = useAppSelector(state =>
    selectDeploymentConfig(state, deviceId),
  );
  const blockReason = useAppSelector(state =>
    selectConfigurationBlockReason(state, deviceId),
  );
  const isInRecoveryMode = isConnected && device?.isInRecoveryMode === true;
  const {readState, retryRead} = useDeploymentRead(
    deviceId,
    isConnected && !isInRecoveryMode,
  );

  const header = {
    title: 'Deployment',
    subtitle: device ? `${device.name} · #${device.serial}` : undefined,
  };
  const renderState = (message: ReactNode) => (
    <ScreenLayout {...header}>
      <ConnectionNotice deviceId={deviceId} />
      <Card>{message}</Card>
    </ScreenLayout>
  );

  if (isInRecoveryMode) {
    return (
      <ScreenLayout {...header}>
        <RecoveryModeCard
          onOpenFirmware={() => navigation.navigate('Firmware', {deviceId})}
        />
      </ScreenLayout>
    );
  }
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
              : 'These are the settings last read from the device. Connect to change them.'
          }
        />
      )}
      <UpdateChangesCard deviceId={deviceId} />
    </DeploymentForm>
  );
};
