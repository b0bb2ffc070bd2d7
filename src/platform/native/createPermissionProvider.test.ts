import {Linking, Platform} from 'react-native';
import {openSettings} from 'react-native-permissions';
import {createPermissionProvider} from './createPermissionProvider';

const mockPhone = {
  statuses: new Map<string, string>(),
  refusedPermissions: new Set<string>(),
  isPromptOpen: false,
  accuracy: 'full',
};

jest.mock('react-native-permissions', () => {
  const check = async (permission: string) =>
    mockPhone.statuses.get(permission) ?? 'denied';
  // Like Android, it cancels a request that is made while a prompt is open.
  const requestMultiple = async (permissions: string[]) => {
    if (mockPhone.isPromptOpen) {
      return;
    }
    mockPhone.isPromptOpen = true;
    await new Promise(resolve => setTimeout(resolve, 0));
    mockPhone.isPromptOpen = false;
    for (const permission of permissions) {
      const isRefused = mockPhone.refusedPermissions.has(permission);
      mockPhone.statuses.set(permission, isRefused ? 'blocked' : 'granted');
    }
  };
  const names = new Proxy({}, {get: (_target, name) => name});
  return {
    PERMISSIONS: {ANDROID: names, IOS: names},
    check,
    checkMultiple: async () => Object.fromEntries(mockPhone.statuses),
    checkNotifications: async () => ({status: await check('NOTIFICATIONS')}),
    checkLocationAccuracy: async () => mockPhone.accuracy,
    requestMultiple,
    // With the radio off, iOS answers a Bluetooth request with `unavailable`.
    request: async (permission: string) => {
      await requestMultiple([permission]);
      return permission === 'BLUETOOTH' ? 'unavailable' : check(permission);
    },
    requestNotifications: () => requestMultiple(['NOTIFICATIONS']),
    requestLocationAccuracy: async () => {
      mockPhone.accuracy = 'full';
    },
    openSettings: jest.fn(),
  };
});

const permissions = createPermissionProvider();

const setPlatform = (os: 'android' | 'ios', version = 36): void => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};

beforeEach(() => {
  mockPhone.statuses.clear();
  mockPhone.refusedPermissions.clear();
  mockPhone.accuracy = 'full';
});

afterEach(() => jest.restoreAllMocks());

describe('Android', () => {
  beforeEach(() => setPlatform('android'));

  test.each([
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    [30, ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']],
  ])(
    'requests what Bluetooth needs on API level %d',
    async (apiLevel, expectedPermissions) => {
      setPlatform('android', apiLevel);

      expect(await permissions.requestPermission('bluetooth')).toBe('granted');
      expect([...mockPhone.statuses.keys()]).toEqual(expectedPermissions);
    },
  );

  test('treats approximate location as denied', async () => {
    mockPhone.refusedPermissions.add('ACCESS_FINE_LOCATION');

    expect(await permissions.requestPermission('location')).toBe('denied');
  });

  test('shows concurrent prompts one after another', async () => {
    const results = await Promise.all([
      permissions.requestPermission('notifications'),
      permissions.requestPermission('location'),
    ]);

    expect(results).toEqual(['granted', 'granted']);
  });

  test('opens the system Bluetooth settings', async () => {
    await permissions.openSettings('bluetooth');

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.BLUETOOTH_SETTINGS',
    );
  });
});

describe('iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test.each([
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'granted'],
  ])('maps Bluetooth status %s to %s', async (status, expectedStatus) => {
    mockPhone.statuses.set('BLUETOOTH', status);

    expect(await permissions.checkPermission('bluetooth')).toBe(expectedStatus);
  });

  test('reports a Bluetooth permission granted while the radio is off', async () => {
    expect(await permissions.requestPermission('bluetooth')).toBe('granted');
  });

  test('asks for precise location when only approximate location is granted', async () => {
    mockPhone.statuses.set('LOCATION_WHEN_IN_USE', 'granted');
    mockPhone.accuracy = 'reduced';

    expect(await permissions.checkPermission('location')).toBe('undetermined');
    expect(await permissions.requestPermission('location')).toBe('granted');
  });

  test("opens the app's settings for every page", async () => {
    await permissions.openSettings('location');

    expect(openSettings).toHaveBeenCalledWith('application');
  });
});
