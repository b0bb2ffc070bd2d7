import {shallowEqual} from 'react-redux';
import {Banner, showToast} from '../../../components';
import {
  type ChannelMismatch,
  selectChannelMismatch,
  selectTrackersLeftUnheard,
} from '../../../core/radio/channelChoice.selectors';
import {selectTrackerName} from '../../../core/tracking/tracking.selectors';
import {describeChannelChange} from '../../../domain/radio/describeChannelChange';
import {
  formatRadioChannel,
  getSharedPlans,
} from '../../../domain/radio/channelPlans';
import {formatList} from '../../../domain/format';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../hooks/useServices';

interface BannerProps extends ChannelMismatch {
  trackerName: string;
}

const MismatchBanner = ({
  trackerName,
  trackerChannel,
  groundStation,
  groundStationChannel,
}: BannerProps) => {
  const {radio} = useServices();
  const unheardNames = useAppSelector(state =>
    formatList(
      selectTrackersLeftUnheard(state, groundStation.id, trackerChannel).map(
        ({name}) => name,
      ),
    ),
  );
  const retune = useAsyncAction(async () => {
    const {tone, title, message} = describeChannelChange(
      await radio.changer.changeChannel(groundStation.id, trackerChannel),
    );
    showToast(tone, title, message);
  }, 'The ground station was not retuned.');

  const channelText = formatRadioChannel(trackerChannel);
  const canRetune = getSharedPlans([groundStation.generation]).includes(
    trackerChannel.plan,
  );
  const sentences = [
    `${trackerName} is on ${channelText} and ${groundStation.name} is on ${formatRadioChannel(groundStationChannel)}.`,
    canRetune
      ? unheardNames && `After retuning, ${unheardNames} will go unheard.`
      : 'An original ground station hears only the Original plan, so change the tracker’s channel.',
  ];
  const action = {
    label: retune.isBusy ? 'Retuning' : `Retune to ${channelText}`,
    onPress: retune.run,
  };
  return (
    <Banner
      tone="caution"
      icon="swap-horizontal"
      title="On different channels"
      message={sentences.filter(Boolean).join(' ')}
      action={canRetune ? action : undefined}
    />
  );
};

/** Offers to move the connected ground station to the tracker's remembered channel. */
export const RetuneOffer = ({trackerSerial}: {trackerSerial: number}) => {
  const mismatch = useAppSelector(
    state => selectChannelMismatch(state, trackerSerial),
    shallowEqual,
  );
  const trackerName = useAppSelector(state =>
    selectTrackerName(state, trackerSerial),
  );
  return mismatch && <MismatchBanner {...mismatch} trackerName={trackerName} />;
};
