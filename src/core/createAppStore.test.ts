import {clockTicked} from './clock.slice';
import {createAppStore} from './createAppStore';
import {NOTIFICATION_INTERVAL_MS} from './createNotificationThrottle';
import {settingsChanged} from './settings.slice';

const SETTINGS_KEY = 'downrange:settings';
const BACKUP_KEY = `${SETTINGS_KEY}:backup:1000`;

const serializeSettings = (fields, version = 1) =>
  JSON.stringify({
    ...fields,
    _persist: JSON.stringify({version, rehydrated: true}),
  });

const openStore = async (values, overrides = {}) => {
  const keyValueStore = {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    ...overrides,
  };
  const handle = createAppStore({
    keyValueStore,
    systemClock: {getWallTimeMs: () => 1000},
  });
  await handle.rehydration;
  return {...handle, keyValueStore};
};

const rejectOperation = () => Promise.reject(new Error('Storage failed'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a saved change is loaded at the next launch', async () => {
  const values = new Map();
  const firstLaunch = await openStore(values);
  firstLaunch.store.dispatch(settingsChanged({units: 'imperial'}));
  await firstLaunch.saveState();

  const {store} = await openStore(values);

  expect(store.getState().settings.units).toBe('imperial');
});

test('a field that the stored slice lacks gets its default', async () => {
  const stored = serializeSettings({units: '"imperial"'});

  const {store} = await openStore(new Map([[SETTINGS_KEY, stored]]));

  expect(store.getState().settings.voiceIntervalS).toBe(10);
});

describe.each([
  ['is not JSON', '{"units": "\\"imper'],
  ['has a newer version', serializeSettings({units: '"imperial"'}, 99)],
  ['has a field of the wrong type', serializeSettings({units: '[]'})],
])('saved state that %s', (_name, storedValue) => {
  beforeEach(() => {
    // redux-persist logs a value that it cannot parse or migrate.
    jest.spyOn(console, 'log').mockImplementation();
    jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => jest.restoreAllMocks());

  test('is backed up before its key is written again', async () => {
    const values = new Map([[SETTINGS_KEY, storedValue]]);
    const {saveState} = await openStore(values);

    await saveState();

    expect(values.get(BACKUP_KEY)).toBe(storedValue);
  });

  test('stays in place when the backup fails', async () => {
    const values = new Map([[SETTINGS_KEY, storedValue]]);
    const {saveState} = await openStore(values, {
      setItem: async (key, value) =>
        key === BACKUP_KEY ? rejectOperation() : void values.set(key, value),
    });

    await expect(saveState()).rejects.toThrow();

    expect(values.get(SETTINGS_KEY)).toBe(storedValue);
  });

  test('is reported', async () => {
    const {store} = await openStore(new Map([[SETTINGS_KEY, storedValue]]));

    expect(store.getState().storageHealth.unreadableSlices).toEqual([
      'settings',
    ]);
  });
});

test('a key whose read failed is not written', async () => {
  const values = new Map([[SETTINGS_KEY, 'stored']]);
  const {store, saveState} = await openStore(values, {
    getItem: rejectOperation,
  });

  store.dispatch(settingsChanged({units: 'imperial'}));
  await saveState();

  expect(values.get(SETTINGS_KEY)).toBe('stored');
});

test('a failed write is reported', async () => {
  const {store, saveState} = await openStore(new Map(), {
    setItem: rejectOperation,
  });

  await expect(saveState()).rejects.toThrow();

  expect(store.getState().storageHealth.hasUnsavedChanges).toBe(true);
});

test('a failed write is repeated by the next save', async () => {
  const values = new Map();
  const {store, saveState, keyValueStore} = await openStore(values);
  jest.spyOn(keyValueStore, 'setItem').mockImplementation(rejectOperation);
  store.dispatch(settingsChanged({units: 'imperial'}));
  await expect(saveState()).rejects.toThrow();
  keyValueStore.setItem.mockRestore();

  await saveState();

  expect(values.get(SETTINGS_KEY)).toContain('imperial');
});

describe('subscribers', () => {
  const createTick = (monotonicMs, isForeground = true) =>
    clockTicked({monotonicMs, wallTimeMs: 0, isForeground});

  test('are notified once per interval under a 50 Hz stream', async () => {
    const {store} = await openStore(new Map());
    const listener = jest.fn();
    store.subscribe(listener);

    for (let timeMs = 0; timeMs < 1000; timeMs += 20) {
      store.dispatch(createTick(timeMs));
      jest.advanceTimersByTime(20);
    }

    expect(listener).toHaveBeenCalledTimes(1000 / NOTIFICATION_INTERVAL_MS);
  });

  test('are notified at once when the app leaves the foreground', async () => {
    const {store} = await openStore(new Map());
    store.dispatch(createTick(1));
    const listener = jest.fn();
    store.subscribe(listener);

    store.dispatch(createTick(2, false));

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
