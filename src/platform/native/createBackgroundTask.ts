import noop from 'lodash/noop';
import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type {Unsubscribe} from '../../utils/Emitter';
import type {
  BackgroundNotification,
  BackgroundTask,
  LocationProvider,
} from '../PlatformAdapters';

const START_TIMEOUT_MS = 5000;

const SERVICE_OPTIONS = {
  taskName: 'DownrangeTracking',
  // The first title and description also name the channel in the system's notification settings.
  taskTitle: 'Tracking and transfers',
  taskDesc: 'Keeps Downrange running while the screen is locked',
  taskIcon: {name: 'ic_notification', type: 'drawable'},
  color: '#0B6BB8',
};

/**
 * Resolves once the headless task runs. The library resolves before the service has called
 * startForeground, and Android kills an app that stops the service in between.
 */
const startForegroundService = async (usesLocation: boolean): Promise<void> => {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  await new Promise<void>((resolve, reject) => {
    timeout = setTimeout(
      () =>
        reject(
          new Error(
            `The foreground service did not start within ${START_TIMEOUT_MS} ms`,
          ),
        ),
      START_TIMEOUT_MS,
    );
    const runTask = (): Promise<void> => {
      resolve();
      // The library stops the service when this promise resolves.
      return new Promise(noop);
    };
    BackgroundService.start(runTask, {
      ...SERVICE_OPTIONS,
      // The location type throws a SecurityException without the permission.
      foregroundServiceType: usesLocation
        ? ['connectedDevice', 'location']
        : ['connectedDevice'],
    }).catch(reject);
  }).finally(() => clearTimeout(timeout));
};

const updateServiceNotification = ({
  title,
  text,
}: BackgroundNotification): Promise<void> =>
  BackgroundService.updateNotification({taskTitle: title, taskDesc: text});

/** Android runs JavaScript timers in the background only during a headless task. */
const ANDROID_TASK: BackgroundTask = {
  start: async (notification, {usesLocation}) => {
    await startForegroundService(usesLocation);
    await updateServiceNotification(notification);
  },
  updateNotification: updateServiceNotification,
  stop: () => BackgroundService.stop(),
};

/** iOS does not suspend an app with a location watch. Without one, only Bluetooth events wake it. */
const createIosTask = (location: LocationProvider): BackgroundTask => {
  let stopWatching: Unsubscribe = noop;
  return {
    start: (_notification, {usesLocation}) => {
      if (usesLocation) {
        stopWatching = location.watchPosition({
          onPosition: noop,
          onUnavailable: noop,
        });
      }
      return Promise.resolve();
    },
    updateNotification: () => Promise.resolve(),
    stop: () => {
      stopWatching();
      return Promise.resolve();
    },
  };
};

export const createBackgroundTask = (
  location: LocationProvider,
): BackgroundTask =>
  Platform.OS === 'android' ? ANDROID_TASK : createIosTask(location);
