import type {IconName} from '../../../components';
import type {BluetoothProblem} from '../../../domain/devices/bluetoothAvailability';
import type {SystemSettingsPage} from '../../../platform/PlatformAdapters';

interface ProblemDescription {
  icon: IconName;
  title: string;
  message: string;
  /** Null when no system setting solves the problem. */
  remedy: {label: string; page: SystemSettingsPage} | null;
}

export const BLUETOOTH_PROBLEMS: Record<BluetoothProblem, ProblemDescription> =
  {
    off: {
      icon: 'bluetooth-off',
      title: 'Bluetooth is off',
      message:
        'Switch it on to reach your flight computers, trackers and ground stations. They reconnect by themselves.',
      remedy: {label: 'Turn on Bluetooth', page: 'bluetooth'},
    },
    denied: {
      icon: 'shield-lock-outline',
      title: 'Allow Bluetooth',
      message:
        'Downrange cannot find or connect to your devices without it. Allow Bluetooth or Nearby devices in settings. On Android 11 and older, allow Location.',
      remedy: {label: 'Open settings', page: 'app'},
    },
    locationOff: {
      icon: 'map-marker-off-outline',
      title: 'Location is off',
      message:
        'This version of Android finds Bluetooth devices only while Location is on.',
      remedy: {label: 'Turn on Location', page: 'location'},
    },
    unsupported: {
      icon: 'cellphone-off',
      title: 'No Bluetooth on this phone',
      message:
        'Connecting to a device needs Bluetooth Low Energy, which this phone lacks. You can still import and review flights.',
      remedy: null,
    },
  };
