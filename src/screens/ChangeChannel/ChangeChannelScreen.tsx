import {useState} from 'react';
import type {ChannelChange} from '../../domain/radio/channelChange';
import type {RadioChannel} from '../../domain/radio/channelPlans';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import type {ScreenProps} from '../../navigation/routes';
import {SavedDeviceGate} from '../shared/devices/SavedDeviceGate';
import {ChangeResult} from './ChangeResult';
import {ChannelForm} from './ChannelForm';

export const ChangeChannelScreen = ({
  route,
  navigation,
}: ScreenProps<'ChangeChannel'>) => {
  const [change, setChange] = useState<ChannelChange | null>(null);
  const {deviceId} = route.params;
  const {changer} = useServices().radio;
  const submission = useAsyncAction(
    async (channel: RadioChannel) =>
      setChange(await changer.changeChannel(deviceId, channel)),
    'The channel was not changed.',
  );
  return (
    <SavedDeviceGate title="Change channel" deviceId={deviceId}>
      {device =>
        change === null ? (
          <ChannelForm
            device={device}
            isChanging={submission.isBusy}
            onSubmit={submission.run}
          />
        ) : (
          <ChangeResult
            device={device}
            change={change}
            isChanging={submission.isBusy}
            onRetry={() => submission.run(change.requested)}
            onChangeAgain={() => setChange(null)}
            onDone={() => navigation.goBack()}
          />
        )
      }
    </SavedDeviceGate>
  );
};
