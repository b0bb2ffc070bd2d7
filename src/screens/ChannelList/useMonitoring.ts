import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {showToast} from '../../components';
import type {ChannelPlan} from '../../domain/radio/channelPlans';
import {useServices} from '../../hooks/useServices';
import type {AppNavigation} from '../../navigation/routes';
import {getUserMessage} from '../../utils/errors';
import {useAirborneGuard} from '../shared/radio/useAirborneGuard';

/**
 * Starts monitoring and opens the tracker page above this screen. Monitoring
 * ends when this screen comes back into view or is removed.
 */
export const useMonitoring = (groundStationId: string, plan: ChannelPlan) => {
  const {monitor, scanner} = useServices().radio;
  const navigation = useNavigation<AppNavigation>();
  const {runGuarded, dialog} = useAirborneGuard();
  const [pendingChannel, setPendingChannel] = useState<number | null>(null);
  const isActive = useRef(false);

  const endMonitoring = useCallback(() => {
    if (isActive.current) {
      void monitor.stopMonitoring();
    }
    isActive.current = false;
  }, [monitor]);
  useFocusEffect(endMonitoring);
  useEffect(() => endMonitoring, [endMonitoring]);

  const monitorChannel = useCallback(
    (channel: number) => {
      const tuneAndOpen = async () => {
        isActive.current = true;
        scanner.cancelScan();
        setPendingChannel(channel);
        try {
          await monitor.startMonitoring(groundStationId, {plan, channel});
          if (isActive.current) {
            navigation.push('Tracker', {deviceId: groundStationId});
          }
        } catch (error) {
          isActive.current = false;
          showToast(
            'danger',
            'Could not monitor that channel',
            getUserMessage(error, 'Try again.'),
          );
        }
        setPendingChannel(null);
      };
      if (!isActive.current) {
        runGuarded({label: 'Monitor', run: () => void tuneAndOpen()});
      }
    },
    [groundStationId, monitor, navigation, plan, runGuarded, scanner],
  );

  return {monitorChannel, pendingChannel, dialog};
};
