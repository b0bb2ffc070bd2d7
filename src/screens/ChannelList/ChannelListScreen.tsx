import type {ScreenProps} from '../../navigation/routes';
import {SavedDeviceGate} from '../shared/devices/SavedDeviceGate';
import {ChannelList} from './ChannelList';

export const ChannelListScreen = ({route}: ScreenProps<'ChannelList'>) => (
  <SavedDeviceGate title="Channel list" deviceId={route.params.deviceId}>
    {groundStation => <ChannelList groundStation={groundStation} />}
  </SavedDeviceGate>
);
