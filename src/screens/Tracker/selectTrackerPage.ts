import {
  selectConnectedDevices,
  selectDevice,
  selectDevices,
} from '../../core/devices/devices.selectors';
import {
  selectOwnChannel,
  selectTunedChannel,
} from '../../core/radio/radio.selectors';
import type {RootState} from '../../core/rootReducer';
import {
  selectDisplayedTracker,
  selectTrackerName,
} from '../../core/tracking/tracking.selectors';
import {
  type Device,
  DEVICE_KIND_LABELS,
  getDeviceId,
} from '../../domain/devices/device';
import {formatRadioChannel} from '../../domain/radio/channelPlans';
import {preventLineBreak} from '../shared/preventLineBreak';

const isGroundStation = ({kind}: Device): boolean => kind === 'groundStation';

/** The facts that differ between a tracker's and a ground station's page; compare with `shallowEqual`. */
export const selectTrackerPage = (state: RootState, deviceId: string) => {
  const device = selectDevice(state, deviceId);
  const serial = Number(deviceId.slice(deviceId.indexOf('-') + 1));
  const isTrackerPage = deviceId === getDeviceId({kind: 'tracker', serial});
  const trackerSerial = isTrackerPage ? serial : undefined;
  const heardChannel = isTrackerPage
    ? selectDisplayedTracker(state, serial)?.link?.reception
    : null;
  const channel =
    selectTunedChannel(state, deviceId) ??
    heardChannel ??
    selectOwnChannel(state, deviceId);
  const connectedStation = selectConnectedDevices(state).find(isGroundStation);
  const kindLabel =
    DEVICE_KIND_LABELS[isTrackerPage ? 'tracker' : 'groundStation'];

  return {
    device,
    /** Undefined on a ground station's page, which shows the followed or monitored tracker. */
    trackerSerial,
    groundStationId: isTrackerPage
      ? (connectedStation ?? selectDevices(state).find(isGroundStation))?.id
      : deviceId,
    hasConnectedStation: connectedStation !== undefined,
    title: isTrackerPage
      ? selectTrackerName(state, serial)
      : (device?.name ?? kindLabel),
    subtitle: [
      kindLabel,
      `#${serial}`,
      ...(channel ? [preventLineBreak(formatRadioChannel(channel))] : []),
    ].join(' · '),
  };
};
