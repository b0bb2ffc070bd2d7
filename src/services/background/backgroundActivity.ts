import compact from 'lodash/compact';
import {
  selectLastSeenArming,
  selectUnconfirmedDisarm,
} from '../../core/flightComputer/arming.selectors';
import type {RootState} from '../../core/rootReducer';
import {
  selectFollowedTracker,
  selectIsRecovered,
  selectOwnTrackers,
} from '../../core/tracking/tracking.selectors';
import {selectIsTransferActive} from '../../core/transfers/transfers.selectors';
import type {Device} from '../../domain/devices/device';
import type {TrackerState} from '../../domain/tracking/trackerState';

/** The reason for running in the background. */
export type BackgroundActivity =
  | {type: 'tracking'; tracker: TrackerState}
  | {type: 'transfer'}
  | {type: 'arming'; deviceName: string};

const canRelayTracker = (device: Device, tracker: TrackerState): boolean =>
  device.kind === 'groundStation' ||
  (device.kind === 'tracker' && device.serial === tracker.serial);

const selectMayBeArmed = (state: RootState, deviceId: string): boolean => {
  const lastSeen = selectLastSeenArming(state, deviceId);
  return (
    selectUnconfirmedDisarm(state, deviceId) !== null ||
    (lastSeen !== null &&
      (lastSeen.hasUnconfirmedArm ||
        lastSeen.channels.some(({armed}) => armed)))
  );
};

/** `activeDevices` are connected or reconnecting. Null when there is nothing to follow or transfer. */
export const selectBackgroundActivity = (
  state: RootState,
  activeDevices: Device[],
): BackgroundActivity | null => {
  if (activeDevices.length === 0) {
    return null;
  }
  const tracker = compact([
    selectFollowedTracker(state),
    ...selectOwnTrackers(state),
  ]).find(
    candidate =>
      !selectIsRecovered(state, candidate.serial) &&
      activeDevices.some(device => canRelayTracker(device, candidate)),
  );
  if (tracker) {
    return {type: 'tracking', tracker};
  }
  if (selectIsTransferActive(state)) {
    return {type: 'transfer'};
  }
  const armedDevice = activeDevices.find(({id}) => selectMayBeArmed(state, id));
  return armedDevice ? {type: 'arming', deviceName: armedDevice.name} : null;
};
