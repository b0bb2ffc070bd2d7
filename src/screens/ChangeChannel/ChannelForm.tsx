import isEqual from 'lodash/isEqual';
import {Banner, PillButton, ScreenLayout} from '../../components';
import {selectIsConnected} from '../../core/devices/devices.selectors';
import {
  selectFollowedDevice,
  selectGroundStationFor,
} from '../../core/radio/channelChoice.selectors';
import {selectChannelScan} from '../../core/radio/radio.selectors';
import type {Device} from '../../domain/devices/device';
import type {ChannelChange} from '../../domain/radio/channelChange';
import {
  formatRadioChannel,
  type RadioChannel,
} from '../../domain/radio/channelPlans';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import {ConnectionNotice} from '../shared/devices/ConnectionNotice';
import {useAirborneGuard} from '../shared/radio/useAirborneGuard';
import {WaitingForChannelNotice} from '../shared/radio/WaitingForChannelNotice';
import {ChannelHero} from './ChannelHero';
import {ChannelPicker} from './ChannelPicker';
import {ScanStatusCard} from './ScanStatusCard';
import {selectChannelAssessment} from './selectChannelAssessment';
import {useChannelChoice} from './useChannelChoice';

interface Props {
  device: Device;
  onChanged: (change: ChannelChange) => void;
}

export const ChannelForm = ({device, onChanged}: Props) => {
  const {changer} = useServices().radio;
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
  const change = useAsyncAction(
    async (requested: RadioChannel) =>
      onChanged(await changer.changeChannel(device.id, requested)),
    'The channel was not changed.',
  );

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
      isBusy={change.isBusy}
      onPress={() =>
        channel && runGuarded({label: 'Change', run: () => change.run(channel)})
      }
    />
  );

  return (
    <ScreenLayout title="Change channel" subtitle={device.name} footer={footer}>
      <ChannelHero
        tracker={isTracker ? device : followedTracker}
        groundStation={isTracker ? groundStation : device}
        choice={choice}
        availability={availability}>
        <ConnectionNotice deviceId={device.id} />
        <WaitingForChannelNotice trackerId={device.id} hidesAction />
        <ChannelPicker choice={choice} />
        {warnings.map(warning => (
          <Banner key={warning.title} tone="caution" {...warning} />
        ))}
      </ChannelHero>
      {groundStation !== null && (
        <ScanStatusCard groundStation={groundStation} plan={choice.plan} />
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
