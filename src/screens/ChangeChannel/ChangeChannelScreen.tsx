import {useState} from 'react';
import type {ChannelChange} from '../../domain/radio/channelChange';
import type {ScreenProps} from '../../navigation/routes';
import {RadioDeviceScreen} from '../shared/radio/RadioDeviceScreen';
import {ChangeResult} from './ChangeResult';
import {ChannelForm} from './ChannelForm';

export const ChangeChannelScreen = ({
  route,
  navigation,
}: ScreenProps<'ChangeChannel'>) => {
  const [change, setChange] = useState<ChannelChange | null>(null);
  return (
    <RadioDeviceScreen title="Change channel" deviceId={route.params.deviceId}>
      {device =>
        change === null ? (
          <ChannelForm device={device} onChanged={setChange} />
        ) : (
          <ChangeResult
            device={device}
            change={change}
            onChangeAgain={() => setChange(null)}
            onDone={() => navigation.goBack()}
          />
        )
      }
    </RadioDeviceScreen>
  );
};
