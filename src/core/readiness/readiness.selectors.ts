import uniqBy from 'lodash/uniqBy';
import {type Device, getTrackerId} from '../../domain/devices/device';
import type {FlightComputerFacts} from '../../domain/readiness/checkFlightComputer';
import {
  evaluateLaunchReadiness,
  type LaunchReadiness,
} from '../../domain/readiness/evaluateLaunchReadiness';
import {selectDisplayTimeMs} from '../clock.selectors';
import {
  selectConnectedDevices,
  selectDevice,
  selectDevices,
  selectDeviceStatus,
} from '../devices/devices.selectors';
import {
  selectChannelStatuses,
  selectLastSeenAgeMs,
  selectLastSeenArming,
} from '../flightComputer/arming.selectors';
import {
  selectConfigBeforeUpdate,
  selectDeploymentConfig,
  selectIsDeploymentConfigCurrent,
} from '../flightComputer/deployment.selectors';
import {selectFreshSample} from '../flightComputer/liveSamples.selectors';
import type {RootState} from '../rootReducer';
import {
  selectFollowedSerial,
  selectIsFollowedTrackerAmbiguous,
  selectTracker,
  selectTrackerName,
} from '../tracking/tracking.selectors';

/** A flight computer or tracker that the user can tick as being in the rocket. */
export interface RocketDevice extends Pick<
  Device,
  'id' | 'kind' | 'serial' | 'name'
> {
  isInRocket: boolean;
}

/** `openDeviceId` is the device from whose page the verdict is asked for. */
export const selectRocketDevices = (
  state: RootState,
  openDeviceId: string,
): RocketDevice[] => {
  const followedSerial = selectFollowedSerial(state);
  const ownTrackers = state.trackers.ownSerials.map(serial => ({
    id: getTrackerId(serial),
    kind: 'tracker' as const,
    serial,
    name: selectTrackerName(state, serial),
  }));
  const savedDevices = selectDevices(state).filter(
    ({kind}) => kind !== 'groundStation',
  );
  return uniqBy([...savedDevices, ...ownTrackers], 'id').map(
    ({id, kind, serial, name}) => ({
      id,
      kind,
      serial,
      name,
      isInRocket:
        state.rocket.isInRocketByDeviceId[id] ??
        (id === openDeviceId ||
          (kind === 'tracker' && serial === followedSerial)),
    }),
  );
};

const selectFlightComputerFacts = (
  state: RootState,
  {id, name}: RocketDevice,
): FlightComputerFacts => {
  const device = selectDevice(state, id);
  const lastSeen = selectLastSeenArming(state, id);
  return {
    name,
    batteryType: device?.batteryType ?? null,
    isInRecoveryMode: device?.isInRecoveryMode ?? false,
    sample: selectFreshSample(state, id),
    channels: selectChannelStatuses(state, id),
    config: selectDeploymentConfig(state, id),
    isConfigCurrent: selectIsDeploymentConfigCurrent(state, id),
    hasUnreviewedSettings: selectConfigBeforeUpdate(state, id) !== null,
    lastSeen: lastSeen && {
      ...lastSeen,
      ageMs: selectLastSeenAgeMs(state, id),
    },
  };
};

/** Returns a new object on each call; compare it with lodash isEqual. */
export const selectLaunchReadiness = (
  state: RootState,
  openDeviceId: string,
): LaunchReadiness => {
  const devices = selectRocketDevices(state, openDeviceId).filter(
    ({isInRocket}) => isInRocket,
  );
  return evaluateLaunchReadiness(
    {
      flightComputers: devices
        .filter(({kind}) => kind === 'flightComputer')
        .map(device => selectFlightComputerFacts(state, device)),
      trackers: devices
        .filter(({kind}) => kind === 'tracker')
        .map(({id, name, serial}) => ({
          name,
          batteryType: selectDevice(state, id)?.batteryType ?? null,
          tracker: selectTracker(state, serial),
          isOwnershipUnconfirmed:
            !(id in state.rocket.isInRocketByDeviceId) &&
            serial === selectFollowedSerial(state) &&
            selectIsFollowedTrackerAmbiguous(state),
        })),
      groundStations: selectConnectedDevices(state)
        .filter(({kind}) => kind === 'groundStation')
        .map(({id, name, batteryType}) => ({
          name,
          batteryType,
          batteryV: selectDeviceStatus(state, id)?.batteryV ?? null,
        })),
    },
    selectDisplayTimeMs(state),
  );
};
