import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import {PERSIST_WHITELIST, type RootState, sliceReducers} from '../rootReducer';
import type {GuardedStorage} from './GuardedStorage';
import {migrateStoredSlice, STATE_VERSION} from './migrateStoredSlice';

export const STORAGE_KEY_PREFIX = 'downrange:';

const persistSlice = (
  key: keyof RootState,
  storage: GuardedStorage,
): Reducer => {
  const reducer = sliceReducers[key] as Reducer<object>;
  const initialState = reducer(undefined, {type: 'readInitialState'});
  return persistReducer(
    {
      key,
      keyPrefix: STORAGE_KEY_PREFIX,
      storage,
      version: STATE_VERSION,
      // A timeout would load defaults while a slow read is still running.
      timeout: 0,
      migrate: stored =>
        Promise.resolve().then(() => migrateStoredSlice(stored, initialState)),
    },
    reducer,
  );
};

export const createPersistedReducer = (
  storage: GuardedStorage,
): Reducer<RootState> =>
  combineReducers({
    ...sliceReducers,
    ...Object.fromEntries(
      PERSIST_WHITELIST.map(key => [key, persistSlice(key, storage)]),
    ),
  });
