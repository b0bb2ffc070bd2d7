import {useNavigation} from '@react-navigation/native';
import {verdictRequested} from '../../../core/readiness/rocket.slice';
import {useAppDispatch} from '../../../hooks/storeHooks';
import {useServices} from '../../../hooks/useServices';
import type {AppNavigation} from '../../../navigation/routes';

/** Returns the tap zone's action: it speaks the verdict and opens its checks. In flight it speaks the readout. */
export const useGoForLaunchTap = (deviceId: string): (() => void) => {
  const {voice} = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<AppNavigation>();
  return () => {
    if (!voice.speakReadoutIfAirborne()) {
      dispatch(verdictRequested({deviceId}));
      voice.speakReadiness(deviceId);
      navigation.navigate('GoForLaunch', {deviceId});
    }
  };
};
