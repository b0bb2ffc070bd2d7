import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppState, type AppStateStatus} from 'react-native';
import {usesAutoDateAndTime} from 'react-native-localize';
import {createNativeAdapters} from './createNativeAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-localize', () => ({usesAutoDateAndTime: jest.fn()}));

// These have their own tests. Creating the adapters must not call any of them.
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-background-actions', () => ({}));
jest.mock('react-native-ble-plx', () => ({State: {}, BleErrorCode: {}}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-sensors', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-tts', () => ({}));
jest.mock('react-native-zip-archive', () => ({}));

const adapters = createNativeAdapters();

test('keyValueStore returns what was stored', async () => {
  await adapters.keyValueStore.setItem('settings', '{}');

  expect(await adapters.keyValueStore.getItem('settings')).toBe('{}');
});

test.each([
  [true, 'automatic'],
  [false, 'manual'],
  [undefined, 'unknown'],
])('systemClock maps automatic time %s to %s', (setting, expectedSource) => {
  jest.mocked(usesAutoDateAndTime).mockReturnValue(setting);

  expect(adapters.systemClock.getClockSource()).toBe(expectedSource);
});

test('appLifecycle counts the inactive state as foreground', () => {
  const listener = jest.fn();
  adapters.appLifecycle.watchForeground(listener);
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  const states: AppStateStatus[] = [
    'inactive',
    'background',
    'inactive',
    'active',
  ];

  states.forEach(state => emitState?.(state));

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('network makes no reachability requests', () => {
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test('network counts an unknown state as online', () => {
  const listener = jest.fn();
  adapters.network.watchOnline(listener);
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];

  [null, false].forEach(isConnected => emitState?.({isConnected} as never));

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('wakeLock forwards %s', (isEnabled, expectedFunction) => {
  adapters.wakeLock.setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test('clipboard forwards text', () => {
  adapters.clipboard.setText('35.3, -117.8');

  expect(Clipboard.setString).toHaveBeenCalledWith('35.3, -117.8');
});
