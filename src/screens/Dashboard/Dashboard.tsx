import {ScreenLayout} from '../../components';
import {selectIsConnected} from '../../core/devices/devices.selectors';
import {type Device, DEVICE_KIND_LABELS} from '../../domain/devices/device';
import {useAppSelector} from '../../hooks/storeHooks';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {BatteryTypePrompt} from '../shared/devices/BatteryTypePrompt';
import {RecoveryModeCard} from '../shared/devices/RecoveryModeCard';
import {UpdateChangesCard} from '../shared/flightComputer/UpdateChangesCard';
import {TapZone} from '../shared/readiness/TapZone';
import {useGoForLaunchTap} from '../shared/readiness/useGoForLaunchTap';
import {SpeechEngineNotice} from '../shared/voice/SpeechEngineNotice';
import {ArmingControls} from './ArmingControls';
import {ChannelsCard} from './ChannelsCard';
import {DashboardLinks} from './DashboardLinks';
import {LiveReadings} from './LiveReadings';
import {LiveStatusPill} from './LiveStatusPill';

export const Dashboard = ({device}: {device: Device}) => {
  const deviceId = device.id;
  useKeepAwake();
  const handleTap = useGoForLaunchTap(deviceId);
  const isConnected = useAppSelector(state =>
    selectIsConnected(state, deviceId),
  );

  // Nothing is rendered above the tap zone, so that no notice can push it off the center.
  return (
    <ScreenLayout
      title={device.name}
      subtitle={`${DEVICE_KIND_LABELS.flightComputer} · #${device.serial}`}
      headerRight={<LiveStatusPill deviceId={deviceId} />}
      footer={<ArmingControls device={device} />}>
      <TapZone onPress={handleTap}>
        {isConnected && device.isInRecoveryMode ? (
          <RecoveryModeCard device={device} />
        ) : (
          <>
            <LiveReadings device={device} onTap={handleTap} />
            <ChannelsCard deviceId={deviceId} />
          </>
        )}
      </TapZone>
      <UpdateChangesCard deviceId={deviceId} />
      <BatteryTypePrompt deviceId={deviceId} />
      <SpeechEngineNotice />
      <DashboardLinks deviceId={deviceId} />
    </ScreenLayout>
  );
};
