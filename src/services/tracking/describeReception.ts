import clamp from 'lodash/clamp';
import {selectDeviceStatus} from '../../core/devices/devices.selectors';
import {selectCurrentStationFix} from '../../core/recovery/origin.selectors';
import type {ReceivedPacket} from '../../domain/tracking/track';
import type {TrackerPacket} from '../../domain/tracking/trackerPacket';
import {MAX_FIX_AGE_MS} from '../../formats/tracks/trackFile';
import type {ServiceContext} from '../ServiceContext';

/** Adds what the delivering device last reported. `heardAtMs` is monotonic, and excludes the delivery delay. */
export const describeReception = (
  {store, clock}: ServiceContext,
  deviceId: string,
  packet: TrackerPacket,
  heardAtMs: number,
): ReceivedPacket => {
  const state = store.getState();
  const status = selectDeviceStatus(state, deviceId);
  const fixAgeMs =
    status?.gpsTimeMs && packet.fixTimeMs
      ? status.gpsTimeMs + (heardAtMs - status.sentAtMs) - packet.fixTimeMs
      : 0;
  return {
    packet,
    receivedAt: clock.getWallTimeMs() - (clock.getMonotonicMs() - heardAtMs),
    fixAgeMs: clamp(fixAgeMs, 0, MAX_FIX_AGE_MS),
    groundStationAltitudeM:
      selectCurrentStationFix(state, deviceId, heardAtMs)?.altitudeM ?? null,
  };
};
