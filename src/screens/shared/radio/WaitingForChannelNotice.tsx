import {useNavigation} from '@react-navigation/native';
import {Banner} from '../../../components';
import {selectTunedChannel} from '../../../core/radio/radio.selectors';
import {formatRadioChannel} from '../../../domain/radio/channelPlans';
import {useAppSelector} from '../../../hooks/storeHooks';
import type {AppNavigation} from '../../../navigation/routes';

interface Props {
  trackerId: string;
  /** Set on the Change channel screen, which offers a free channel itself. */
  hidesAction?: boolean;
}

/** Shown while a connected new-generation tracker holds its packets back. */
export const WaitingForChannelNotice = ({trackerId, hidesAction}: Props) => {
  const navigation = useNavigation<AppNavigation>();
  const tuned = useAppSelector(state => selectTunedChannel(state, trackerId));
  if (!tuned?.isWaitingForOpenChannel) {
    return null;
  }
  const action = {
    label: 'Pick a free channel',
    onPress: () => navigation.navigate('ChangeChannel', {deviceId: trackerId}),
  };
  return (
    <Banner
      tone="caution"
      icon="timer-sand"
      title="Waiting for an open channel"
      message={`Another tracker is using ${formatRadioChannel(tuned)}, so this one is not transmitting.`}
      action={hidesAction ? undefined : action}
    />
  );
};
