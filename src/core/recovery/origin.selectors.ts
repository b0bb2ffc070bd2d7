import type {GroundStationFix} from '../../domain/devices/deviceStatus';
import {
  chooseOrigin,
  getCurrentStationFix,
  MAX_ORIGIN_AGE_MS,
  type Origin,
} from '../../domain/recovery/origin';
import {
  getSightLine,
  type SightLine,
  type SightTarget,
} from '../../domain/recovery/sightLine';
import {selectDisplayTimeMs} from '../clock.selectors';
import {
  selectConnectedDevices,
  selectDeviceStatus,
} from '../devices/devices.selectors';
import type {RootState} from '../rootReducer';
import type {ReceivedPhonePosition} from './phone.slice';

// `nowMs` defaults to the display time, which runs ahead in the background:
// a service passes `clock.getMonotonicMs()`.

export const selectPhonePosition = (
  state: RootState,
  nowMs = selectDisplayTimeMs(state),
): ReceivedPhonePosition | null => {
  const {position} = state.phone;
  return position && nowMs - position.receivedAtMs <= MAX_ORIGIN_AGE_MS
    ? position
    : null;
};

export const selectCurrentStationFix = (
  state: RootState,
  deviceId: string,
  nowMs = selectDisplayTimeMs(state),
): GroundStationFix | null => {
  const status = selectDeviceStatus(state, deviceId);
  return status && getCurrentStationFix(status, nowMs - status.sentAtMs);
};

/** Returns a new flat object; compare it with `shallowEqual`. */
export const selectOrigin = (
  state: RootState,
  nowMs = selectDisplayTimeMs(state),
): Origin | null =>
  chooseOrigin({
    isLocationDenied: state.phone.locationPermission === 'denied',
    phonePosition: selectPhonePosition(state, nowMs),
    stationFix:
      selectConnectedDevices(state)
        .map(({id}) => selectCurrentStationFix(state, id, nowMs))
        .find(fix => fix !== null) ?? null,
  });

/** Returns a new flat object; compare it with `shallowEqual`. */
export const selectSightLine = (
  state: RootState,
  target: SightTarget | null,
  nowMs = selectDisplayTimeMs(state),
): SightLine | null => {
  const origin = selectOrigin(state, nowMs);
  return origin && target && getSightLine(origin, target);
};

type LocationStatus =
  'located' | 'notAsked' | 'denied' | 'unavailable' | 'searching';

export const selectLocationStatus = (state: RootState): LocationStatus => {
  const {locationPermission, isLocationUnavailable} = state.phone;
  if (locationPermission !== 'granted') {
    return locationPermission === 'denied' ? 'denied' : 'notAsked';
  }
  if (selectPhonePosition(state) !== null) {
    return 'located';
  }
  return isLocationUnavailable ? 'unavailable' : 'searching';
};
