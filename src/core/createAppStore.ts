import {
  configureStore,
  createListenerMiddleware,
  type Store,
  Tuple,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {batchedSubscribe} from 'redux-batched-subscribe';
import {persistStore, REHYDRATE, type RehydrateAction} from 'redux-persist';
import type {PlatformAdapters} from '../platform/PlatformAdapters';
import {createNotificationThrottle} from './createNotificationThrottle';
import {
  createPersistedReducer,
  STORAGE_KEY_PREFIX,
} from './persistence/createPersistedReducer';
import {GuardedStorage} from './persistence/GuardedStorage';
import {
  sliceFoundUnreadable,
  writeFinished,
} from './persistence/storageHealth.slice';
import type {RootState} from './rootReducer';

export type AppStore = Store<RootState>;
export type AppDispatch = AppStore['dispatch'];
export type StartListening = TypedStartListening<RootState>;

export interface AppStoreHandle {
  store: AppStore;
  startListening: StartListening;
  /** Resolves once every persisted slice has been loaded or found unreadable. */
  rehydration: Promise<void>;
  /** Resolves once the persisted slices are in storage; rejects when a write failed. */
  saveState: () => Promise<void>;
  closeStore: () => void;
}

const isFailedRehydration = (
  action: UnknownAction,
): action is UnknownAction & RehydrateAction =>
  action.type === REHYDRATE && action.err !== undefined;

export const createAppStore = ({
  keyValueStore,
  systemClock,
}: Pick<PlatformAdapters, 'keyValueStore' | 'systemClock'>): AppStoreHandle => {
  const storage = new GuardedStorage(keyValueStore);
  const listeners = createListenerMiddleware<RootState>();
  const notifications = createNotificationThrottle(() => store.getState());
  const store: AppStore = configureStore({
    reducer: createPersistedReducer(storage),
    middleware: () => new Tuple(listeners.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: false}).concat(
        batchedSubscribe(notifications.scheduleNotification),
      ),
    devTools: false,
  });

  storage.writeResults.subscribe(result =>
    store.dispatch(writeFinished(result)),
  );
  listeners.startListening({
    matcher: isFailedRehydration,
    effect: ({key}) => {
      const storageKey = STORAGE_KEY_PREFIX + key;
      const backupKey = `${storageKey}:backup:${systemClock.getWallTimeMs()}`;
      storage.requireBackup(storageKey, backupKey);
      store.dispatch(sliceFoundUnreadable(key));
    },
  });

  let finishRehydration: () => void;
  const rehydration = new Promise<void>(resolve => {
    finishRehydration = resolve;
  });
  const persistor = persistStore(store, null, () => finishRehydration());

  return {
    store,
    startListening: listeners.startListening,
    rehydration,
    saveState: async () => {
      await persistor.flush();
      await storage.writeUnsavedValues();
    },
    closeStore: () => {
      persistor.pause();
      storage.close();
      listeners.clearListeners();
      notifications.cancel();
    },
  };
};
