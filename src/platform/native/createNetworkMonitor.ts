import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../PlatformAdapters';

export const createNetworkMonitor = (): NetworkMonitor => {
  // By default the library polls a Google server to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    watchOnline: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
};
