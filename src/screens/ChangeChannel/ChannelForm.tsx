import isEqual from 'lodash/isEqual';
import {Banner, PillButton, ScreenLayout} from '../../components';
import {selectIsConnected} from '../../core/devices/devices.selectors';
import {
  selectFollowedDevice,
  selectGroundStationFor,
} from '../../core/radio/channelChoice.selectors';
import {selectChannelScan} from '../../core/radio/radio.selectors';
import type {Device} from '../../domain/devices/device';
import {
  formatRadioChannel,
  type RadioChannel,
} from '../../domain/radio/channelPlans';
import {useAppSelector} from '../../hooks/storeHooks';
import {ConnectionNotice} from '../shared/devices/ConnectionNotice';
import {formatDeviceTitle} from '../shared/devices/formatDeviceTitle';
import {useAirborneGuard} from '../shared/radio/useAirborneGuard';
import {WaitingForChannelNotice} from '../shared/radio/WaitingForChannelNotice';
import {ChannelHero} from './ChannelHero';
import {ChannelPicker} from './ChannelPicker';
import {ScanStatusCard} from './ScanStatusCard';
import {selectChannelAssessment} from './selectChannelAssessment';
import {useChannelChoice} from './useChannelChoice';

interface Props {
  device: Device;
  isChanging: boolean;
  onSubmit: (channel: RadioChannel) => void;
}

export const ChannelForm = ({device, isChanging, onSubmit}: Props) => {
  const isTracker = device.kind === 'tracker';
  const isConnected = useAppSelector(state =>
    selectIsConnected(state, device.id),
  );
  const groundStation = useAppSelector(state =>
    selectGroundStationFor(state, device.id),
  );
  const followedTracker = useAppSelector(selectFollowedDevice);
  const isScanning = useAppSelector(
    state => selectChannelScan(state)?.status === 'running',
  );
  const choice = useChannelChoice(device);
  const {channel} = choice;
  const {availability = 'unchecked', warnings = []} =
    useAppSelector(
      state => channel && selectChannelAssessment(state, device, channel),
      isEqual,
    ) ?? {};
  const {runGuarded, dialog} = useAirborneGuard();

  // The scan is about to tell whether the channel is in use.
  const isAwaitingScan = isScanning && availability === 'unchecked';
  const footer = (
    <PillButton
      label={
        channel === null
          ? 'Change channel'
          : `Change to ${formatRadioChannel(channel)}${warnings.length > 0 ? ' anyway' : ''}`
      }
      icon="swap-horizontal"
      disabled={channel === null || !isConnected || isAwaitingScan}
      isBusy={isChanging}
      onPress={() =>
        channel && runGuarded({label: 'Change', run: () => onSubmit(channel)})
      }
    />
  );

  return (
    <ScreenLayout
      title="Change channel"
      subtitle={formatDeviceTitle(device)}
      footer={footer}>
      <ChannelHero
        tracker={isTracker ? device : followedTracker}
        groundStation={isTracker ? groundStation : device}
        choice={choice}
        availability={availability}>
        <ConnectionNotice deviceId={device.id} />
        <WaitingForChannelNotice trackerId={device.id} hidesAction />
        <ChannelPicker choice={choice}>
          {warnings.map(warning => (
            <Banner key={warning.title} tone="caution" {...warning} />
          ))}
        </ChannelPicker>
      </ChannelHero>
      {groundStation !== null && (
        <ScanStatusCard
          groundStation={groundStation}
          plan={choice.plan}
          canScanOnOpen={isConnected}
        />
      )}
      {groundStation === null && isTracker && (
        <Banner
          tone="info"
          title="No ground station connected"
          message="Only the tracker will change. Connect the ground station to find free channels and to retune it too."
        />
      )}
      {dialog}
    </ScreenLayout>
  );
};
