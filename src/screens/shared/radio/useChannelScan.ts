import {useEffect} from 'react';
import {selectDisplayTimeMs} from '../../../core/clock.selectors';
import {selectChannelScan} from '../../../core/radio/radio.selectors';
import {formatAge} from '../../../domain/format';
import type {ChannelPlan} from '../../../domain/radio/channelPlans';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../hooks/useServices';
import {useAirborneGuard} from './useAirborneGuard';

/** A scan that starts with `firstPlan`, and is cancelled when the screen is removed. Render `dialog`. */
export const useChannelScan = (
  groundStationId: string,
  firstPlan: ChannelPlan,
) => {
  const {scanner} = useServices().radio;
  const {runGuarded, dialog} = useAirborneGuard();
  const isRunning = useAppSelector(
    state => selectChannelScan(state)?.status === 'running',
  );
  const scan = useAsyncAction(
    () => scanner.scanChannels(groundStationId, firstPlan),
    'The scan did not start.',
  );
  useEffect(() => () => scanner.cancelScan(), [scanner]);

  return {
    isRunning,
    dialog,
    startScan: () => runGuarded({label: 'Scan', run: scan.run}),
    cancelScan: () => scanner.cancelScan(),
  };
};

/** The age of the latest scan's oldest result, such as "4 min ago"; empty before the first scan. */
export const useScanAgeText = (): string =>
  useAppSelector(state => {
    const scan = selectChannelScan(state);
    return scan === null
      ? ''
      : formatAge(Math.max(0, selectDisplayTimeMs(state) - scan.startedAtMs));
  });
