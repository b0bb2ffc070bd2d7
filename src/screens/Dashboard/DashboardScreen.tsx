import {LinkTileRow, ScreenLayout} from '../../components';
import {
  selectDevice,
  selectIsConnected,
} from '../../core/devices/devices.selectors';
import {selectChannelStatuses} from '../../core/flightComputer/arming.selectors';
import {selectDeploymentConfig} from '../../core/flightComputer/deployment.selectors';
import {selectFreshSample} from '../../core/flightComputer/liveSamples.selectors';
import {DEVICE_KIND_LABELS} from '../../domain/devices/device';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import type {ScreenProps} from '../../navigation/routes';
import {BatteryTypePrompt} from '../shared/devices/BatteryTypePrompt';
import {ConnectionNotice} from '../shared/devices/ConnectionNotice';
import {ArmedStatusPill} from '../shared/flightComputer/ArmedStatusPill';
import {RecoveryModeCard} from '../shared/flightComputer/RecoveryModeCard';
import {UpdateChangesCard} from '../shared/flightComputer/UpdateChangesCard';
import {TapZone} from '../shared/readiness/TapZone';
import {useGoForLaunchTap} from '../shared/readiness/useGoForLaunchTap';
import {SpeechEngineNotice} from '../shared/voice/SpeechEngineNotice';
import {ArmingControls} from './ArmingControls';
import {ChannelsCard} from './ChannelsCard';
import {LiveReadings} from './LiveReadings';
import {LiveStatusPill} from './LiveStatusPill';

const LINKS = [
  {icon: 'parachute', label: 'Deployment'},
  {icon: 'axis-arrow', label: 'Calibration'},
  {icon: 'chart-line', label: 'Recordings'},
  {icon: 'update', label: 'Firmware'},
] as const;

export const DashboardScreen = ({
  navigation,
  route,
}: ScreenProps<'Dashboard'>) => {
  const {deviceId} = route.params;
  useKeepAwake();
  const handleTap = useGoForLaunchTap(deviceId);
  const units = useUnits();
  const device = useAppSelector(state => selectDevice(state, deviceId));
  const isConnected = useAppSelector(state =>
    selectIsConnected(state, deviceId),
  );
  const config = useAppSelector(state =>
    selectDeploymentConfig(state, deviceId),
  );
  const statuses = useAppSelector(state =>
    selectChannelStatuses(state, deviceId),
  );
  const isLive = useAppSelector(
    state => selectFreshSample(state, deviceId) !== null,
  );
  if (device === null) {
    return <ScreenLayout title={DEVICE_KIND_LABELS.flightComputer} />;
  }

  return (
    <ScreenLayout
      title={device.name}
      subtitle={`${DEVICE_KIND_LABELS.flightComputer} · #${device.serial}`}
      headerRight={<LiveStatusPill deviceId={deviceId} />}
      footer={<ArmingControls device={device} />}>
      <ConnectionNotice deviceId={deviceId} />
      {isConnected && device.isInRecoveryMode ? (
        <RecoveryModeCard
          onOpenFirmware={() => navigation.navigate('Firmware', {deviceId})}
        />
      ) : (
        <TapZone onPress={handleTap}>
          <LiveReadings device={device} onTap={handleTap} />
          <ChannelsCard statuses={statuses} config={config} units={units}>
            {!isLive && <ArmedStatusPill deviceId={deviceId} />}
          </ChannelsCard>
        </TapZone>
      )}
      <UpdateChangesCard deviceId={deviceId} />
      <BatteryTypePrompt deviceId={deviceId} />
      <SpeechEngineNotice />
      <LinkTileRow
        links={LINKS.map(link => ({
          ...link,
          onPress: () => navigation.navigate(link.label, {deviceId}),
        }))}
      />
    </ScreenLayout>
  );
};
