import noop from 'lodash/noop';
import {Linking, Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  type PermissionStatus as LibraryStatus,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionProvider,
  PermissionStatus,
} from '../PlatformAdapters';

interface PermissionHandler {
  checkStatus(): Promise<PermissionStatus>;
  showPrompt(): Promise<unknown>;
}

const ANDROID_12_API_LEVEL = 31;
const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** The library's `denied` means that a prompt can still be shown. Android never reports `blocked` on a check. */
const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

const createAndroidHandler = (required: Permission[]): PermissionHandler => ({
  checkStatus: async () => {
    const statuses = await checkMultiple(required);
    return required.every(permission => statuses[permission] === 'granted')
      ? 'granted'
      : 'undetermined';
  },
  showPrompt: () => requestMultiple(required),
});

const getAndroidHandlers = (): Record<PermissionName, PermissionHandler> => {
  // An approximate position is up to kilometers off, so it does not count as granted.
  const location = createAndroidHandler([
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ]);
  return {
    location,
    bluetooth:
      Number(Platform.Version) < ANDROID_12_API_LEVEL
        ? location
        : createAndroidHandler([
            PERMISSIONS.ANDROID.BLUETOOTH_SCAN,
            PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
          ]),
    notifications: {
      checkStatus: async () => STATUSES[(await checkNotifications()).status],
      showPrompt: () => requestNotifications(),
    },
  };
};

const IOS_HANDLERS: Record<PermissionName, PermissionHandler> = {
  bluetooth: {
    checkStatus: async () => {
      const status = await check(PERMISSIONS.IOS.BLUETOOTH);
      // The iOS Simulator has no such permission. DeviceLink reports a missing radio.
      return status === 'unavailable' ? 'granted' : STATUSES[status];
    },
    showPrompt: () => request(PERMISSIONS.IOS.BLUETOOTH),
  },
  location: {
    checkStatus: async () => {
      const status = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
      return status === 'granted' && (await checkLocationAccuracy()) !== 'full'
        ? 'undetermined'
        : STATUSES[status];
    },
    showPrompt: async () => {
      if ((await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) === 'granted') {
        await requestLocationAccuracy({purposeKey: 'recovery'});
      }
    },
  },
  // Only Android's foreground service posts a notification.
  notifications: {
    checkStatus: () => Promise.resolve('granted'),
    showPrompt: () => Promise.resolve(),
  },
};

const getHandler = (name: PermissionName): PermissionHandler =>
  (Platform.OS === 'android' ? getAndroidHandlers() : IOS_HANDLERS)[name];

export const createPermissionProvider = (): PermissionProvider => {
  // Android cancels a request that is made while another prompt is open.
  let previousPrompt = Promise.resolve();

  return {
    checkPermission: name => getHandler(name).checkStatus(),

    requestPermission: async name => {
      const handler = getHandler(name);
      // The status is read afterwards: with the radio off, iOS answers the request with `unavailable`.
      previousPrompt = previousPrompt
        .then(() => handler.showPrompt())
        .then(noop, noop);
      await previousPrompt;
      return (await handler.checkStatus()) === 'granted' ? 'granted' : 'denied';
    },

    // iOS lets an app open only its own settings page.
    openSettings: page =>
      Platform.OS === 'android' && page !== 'app'
        ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
        : openSettings('application'),
  };
};
