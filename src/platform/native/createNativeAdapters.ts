import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import type {PlatformAdapters} from '../PlatformAdapters';
import {appLifecycle} from './appLifecycle';
import {archiver} from './archiver';
import {chunkedAsyncStorage} from './chunkedAsyncStorage';
import {createBackgroundTask} from './createBackgroundTask';
import {createBleDeviceLink} from './createBleDeviceLink';
import {createNetworkMonitor} from './createNetworkMonitor';
import {createPermissionProvider} from './createPermissionProvider';
import {createSpeechSynthesizer} from './createSpeechSynthesizer';
import {filePicker} from './filePicker';
import {fileStore} from './fileStore';
import {firmwareAssets} from './firmwareAssets';
import {headingProvider} from './headingProvider';
import {locationProvider} from './locationProvider';
import {shareSheet} from './shareSheet';
import {systemClock} from './systemClock';

export const createNativeAdapters = (): PlatformAdapters => ({
  deviceLink: createBleDeviceLink(),
  fileStore,
  // iOS writes a large value to a file of its own, atomically and without a size limit.
  keyValueStore: Platform.OS === 'android' ? chunkedAsyncStorage : AsyncStorage,
  systemClock,
  appLifecycle,
  permissions: createPermissionProvider(),
  location: locationProvider,
  heading: headingProvider,
  speech: createSpeechSynthesizer(),
  shareSheet,
  clipboard: {
    getText: () => Clipboard.getString(),
    setText: text => Clipboard.setString(text),
  },
  archiver,
  filePicker,
  firmwareAssets,
  backgroundTask: createBackgroundTask(locationProvider),
  wakeLock: {
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  },
  network: createNetworkMonitor(),
});
