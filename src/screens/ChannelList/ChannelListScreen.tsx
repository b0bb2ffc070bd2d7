import type {ScreenProps} from '../../navigation/routes';
import {RadioDeviceScreen} from '../shared/radio/RadioDeviceScreen';
import {ChannelList} from './ChannelList';

export const ChannelListScreen = ({route}: ScreenProps<'ChannelList'>) => (
  <RadioDeviceScreen title="Channel list" deviceId={route.params.deviceId}>
    {groundStation => <ChannelList groundStation={groundStation} />}
  </RadioDeviceScreen>
);
