import uniq from 'lodash/uniq';
import {type Device, getTrackerId} from '../../domain/devices/device';
import {
  type ChannelPlan,
  getSharedPlans,
  isSameChannel,
  type RadioChannel,
} from '../../domain/radio/channelPlans';
import {suggestChannel} from '../../domain/radio/suggestChannel';
import {
  selectConnectedDevices,
  selectDevice,
  selectDevices,
} from '../devices/devices.selectors';
import type {RootState} from '../rootReducer';
import {
  selectFollowedSerial,
  selectTrackerName,
  selectUnrecoveredTrackers,
} from '../tracking/tracking.selectors';
import {
  selectChannelScan,
  selectIsOnChannel,
  selectOwnChannel,
} from './radio.selectors';

interface TrackerChannel {
  serial: number;
  name: string;
  channel: RadioChannel;
}

/** The connected ground station that serves a device: the device itself, one on its channel, or the first. */
export const selectGroundStationFor = (
  state: RootState,
  deviceId: string,
): Device | null => {
  const stations = selectConnectedDevices(state).filter(
    ({kind, isInRecoveryMode}) => kind === 'groundStation' && !isInRecoveryMode,
  );
  if (selectDevice(state, deviceId)?.kind === 'groundStation') {
    return stations.find(({id}) => id === deviceId) ?? null;
  }
  const channel = selectOwnChannel(state, deviceId);
  return (
    stations.find(({id}) => selectIsOnChannel(state, id, channel)) ??
    stations[0] ??
    null
  );
};

/** The followed tracker, when it is a saved device. */
export const selectFollowedDevice = (state: RootState): Device | null => {
  const serial = selectFollowedSerial(state);
  return serial === null ? null : selectDevice(state, getTrackerId(serial));
};

/** The devices at the other end of this device's radio link. */
const selectLinkPartners = (state: RootState, device: Device): Device[] => {
  if (device.kind === 'groundStation') {
    const tracker = selectFollowedDevice(state);
    return tracker === null ? [] : [tracker];
  }
  const station = selectGroundStationFor(state, device.id);
  return station === null
    ? selectDevices(state).filter(({kind}) => kind === 'groundStation')
    : [station];
};

export const selectOfferedPlans = (
  state: RootState,
  device: Device,
): readonly ChannelPlan[] =>
  getSharedPlans(
    [device, ...selectLinkPartners(state, device)].map(
      ({generation}) => generation,
    ),
  );

/** The remembered channel of each tracker that is saved or still to be recovered. */
export const selectTrackerChannels = (state: RootState): TrackerChannel[] => {
  const trackers = [
    ...selectDevices(state).filter(({kind}) => kind === 'tracker'),
    ...selectUnrecoveredTrackers(state),
  ];
  return uniq(trackers.map(({serial}) => serial)).flatMap(serial => {
    const channel = selectOwnChannel(state, getTrackerId(serial));
    return channel
      ? [{serial, channel, name: selectTrackerName(state, serial)}]
      : [];
  });
};

/** The other trackers that the ground station hears now, and would not after moving the device to `channel`. */
export const selectTrackersLeftUnheard = (
  state: RootState,
  deviceId: string,
  channel: RadioChannel,
): TrackerChannel[] => {
  const station = selectGroundStationFor(state, deviceId);
  return selectTrackerChannels(state).filter(
    tracker =>
      station !== null &&
      getTrackerId(tracker.serial) !== deviceId &&
      selectIsOnChannel(state, station.id, tracker.channel) &&
      !isSameChannel(tracker.channel, channel),
  );
};

export const selectSuggestedChannel = (
  state: RootState,
  {serial}: Device,
  plan: ChannelPlan,
): RadioChannel | null =>
  suggestChannel({
    plan,
    serial,
    scan: selectChannelScan(state),
    takenChannels: Object.values(state.ownChannels.byDeviceId),
  });

export interface ChannelMismatch {
  groundStation: Device;
  groundStationChannel: RadioChannel;
  trackerChannel: RadioChannel;
}

/** Null unless the connected ground station is kept on another channel than the tracker. */
export const selectChannelMismatch = (
  state: RootState,
  trackerSerial: number,
): ChannelMismatch | null => {
  const trackerId = getTrackerId(trackerSerial);
  const trackerChannel = selectOwnChannel(state, trackerId);
  const groundStation = selectGroundStationFor(state, trackerId);
  const groundStationChannel =
    groundStation && selectOwnChannel(state, groundStation.id);
  return trackerChannel &&
    groundStationChannel &&
    !isSameChannel(trackerChannel, groundStationChannel)
    ? {groundStation, groundStationChannel, trackerChannel}
    : null;
};
