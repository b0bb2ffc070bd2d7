import {selectRocketDevices} from '../../core/readiness/readiness.selectors';
import type {LaunchReadiness} from '../../domain/readiness/evaluateLaunchReadiness';
import type {TrackerView} from '../../hooks/recovery/useTrackerView';
import {useAppSelector} from '../../hooks/storeHooks';
import {useLaunchReadiness} from '../shared/readiness/useLaunchReadiness';

/** The launch verdict while the shown tracker is on the pad and counts toward it; otherwise null. */
export const useTrackerReadiness = (
  deviceId: string,
  view: TrackerView | null,
): LaunchReadiness | null => {
  const readiness = useLaunchReadiness(deviceId);
  const isInRocket = useAppSelector(state =>
    selectRocketDevices(state, deviceId).some(
      device =>
        device.isInRocket &&
        device.kind === 'tracker' &&
        device.serial === view?.tracker.serial,
    ),
  );
  return isInRocket &&
    view?.readout.phase === 'pad' &&
    view.tracker.source !== 'monitored'
    ? readiness
    : null;
};
