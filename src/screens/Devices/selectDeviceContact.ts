import {
  selectDisplayTimeMs,
  selectWallTimeMs,
} from '../../core/clock.selectors';
import {
  selectConnectionState,
  selectDeviceStatus,
} from '../../core/devices/devices.selectors';
import type {RootState} from '../../core/rootReducer';
import {selectTracker} from '../../core/tracking/tracking.selectors';
import type {Device} from '../../domain/devices/device';
import {STATUS_STALE_AFTER_MS} from '../../domain/devices/deviceStatus';
import {formatAge} from '../../domain/format';
import {getLinkState} from '../../domain/tracking/radioLink';

interface DeviceContact {
  /** The Bluetooth state, or `radio` for a tracker heard only through a ground station. */
  status: ReturnType<typeof selectConnectionState> | 'radio';
  /** Null unless it was reported recently. */
  batteryV: number | null;
  lastSeenText: string;
}

export const selectDeviceContact = (
  state: RootState,
  device: Device,
): DeviceContact => {
  const nowMs = selectDisplayTimeMs(state);
  const connectionState = selectConnectionState(state, device.id);
  if (connectionState !== 'disconnected') {
    const status = selectDeviceStatus(state, device.id);
    const isFresh =
      status !== null && nowMs - status.sentAtMs <= STATUS_STALE_AFTER_MS;
    return {
      status: connectionState,
      batteryV: isFresh ? status.batteryV : null,
      lastSeenText: '',
    };
  }

  const tracker =
    device.kind === 'tracker' ? selectTracker(state, device.serial) : null;
  if (tracker && getLinkState(tracker.link, nowMs) === 'connected') {
    return {
      status: 'radio',
      batteryV: tracker.lastPacket.batteryV,
      lastSeenText: '',
    };
  }

  const ageMs = Math.min(
    selectWallTimeMs(state) - device.lastSeenAt,
    tracker?.link ? nowMs - tracker.link.lastHeardAtMs : Infinity,
  );
  return {
    status: 'disconnected',
    batteryV: null,
    lastSeenText: `Seen ${formatAge(ageMs)}`,
  };
};
