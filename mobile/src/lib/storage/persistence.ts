import type { UnknownAction } from '@reduxjs/toolkit';
import { getStoredState, persistStore, REHYDRATE, type PersistedState } from 'redux-persist';
import { selectContacts } from '../../store/contactsSlice';
import { createStore, type AppStore } from '../../store/createStore';
import {
  selectAreaStatus,
  setStorageStatus,
  type PersistedKey,
  type StorageArea,
  type StorageStatus,
} from '../../store/deviceSlice';
import { selectRideSummaries } from '../../store/historySlice';
import { createPersistConfig, PERSISTED_KEYS, STORAGE_KEY_PREFIX } from '../../store/persistConfig';
import { selectIsOnboardingComplete, selectProfile } from '../../store/profileSlice';
import { selectRouteSummaries } from '../../store/routesSlice';
import { selectSettings } from '../../store/settingsSlice';
import { subscribeToChanges } from '../../store/subscribeToChanges';
import type { KeyValueStorage } from '../../types/adapters';

/** Android can write, but not read back, an entry over about 2 MB. */
const MAX_ENTRY_LENGTH = 1_800_000;

export interface Persistence {
  store: AppStore;
  /** Resolves when every key has been read or has failed to be read. */
  loaded: Promise<void>;
  /** Writes every changed key. Never rejects: a failure shows in the key's storage status. */
  flush(): Promise<void>;
  /** Flushes; if `key` could not be written, dispatches `rollback` and rejects. */
  flushOrRollBack(key: PersistedKey, rollback: UnknownAction): Promise<void>;
  /** Repeats the read of `key` if it has failed. Never rejects. */
  reloadKey(key: PersistedKey): Promise<void>;
  reportStatus(area: StorageArea, status: StorageStatus): void;
  /** Blocks every later write. */
  close(): void;
}

/**
 * Connects redux-persist to `storage` through a buffer. redux-persist only stages its values;
 * `flush` writes them, one at a time, and skips any key that has not been read successfully.
 */
export function createPersistence(storage: KeyValueStorage): Persistence {
  const storedValues = new Map<string, string | null>();
  const stagedValues = new Map<string, string>();
  const buffer: KeyValueStorage = {
    async getItem(storageKey) {
      const value = await storage.getItem(storageKey);
      storedValues.set(storageKey, value);
      return value;
    },
    setItem: async (storageKey, value) => void stagedValues.set(storageKey, value),
    removeItem: async (storageKey) => void stagedValues.delete(storageKey),
  };

  const store = createStore(buffer);
  let markLoaded: () => void;
  const loaded = new Promise<void>((resolve) => (markLoaded = resolve));
  const persistor = persistStore(store, null, () => markLoaded());
  let lastFlush = loaded;
  let isClosed = false;

  function reportStatus(area: StorageArea, status: StorageStatus): void {
    if (selectAreaStatus(store.getState(), area) === status) return;
    store.dispatch(setStorageStatus({ area, status }));
  }

  async function writeEntry(key: PersistedKey, storageKey: string, value: string): Promise<void> {
    try {
      if (value.length > MAX_ENTRY_LENGTH) {
        throw new Error(`${storageKey} has length ${value.length}; limit ${MAX_ENTRY_LENGTH}.`);
      }
      await storage.setItem(storageKey, value);
      storedValues.set(storageKey, value);
      reportStatus(key, 'ok');
    } catch {
      reportStatus(key, 'writeFailed');
    }
  }

  async function writeChangedKeys(): Promise<void> {
    // Stages synchronously. The values and statuses below are one consistent snapshot.
    void persistor.flush();
    const state = store.getState();
    const values = new Map(stagedValues);
    for (const key of PERSISTED_KEYS) {
      const storageKey = STORAGE_KEY_PREFIX + key;
      const value = values.get(storageKey);
      if (isClosed || value === undefined || selectAreaStatus(state, key) === 'readFailed')
        continue;
      if (value === storedValues.get(storageKey)) reportStatus(key, 'ok');
      else await writeEntry(key, storageKey, value);
    }
  }

  function flush(): Promise<void> {
    lastFlush = lastFlush.then(writeChangedKeys);
    return lastFlush;
  }

  async function flushOrRollBack(key: PersistedKey, rollback: UnknownAction): Promise<void> {
    await flush();
    const status = selectAreaStatus(store.getState(), key);
    if (status === 'ok') return;
    store.dispatch(rollback);
    throw new Error(`Key ${key} was not written; its status is ${status}.`);
  }

  async function reloadKey(key: PersistedKey): Promise<void> {
    const hasReadFailed = () => selectAreaStatus(store.getState(), key) === 'readFailed';
    if (!hasReadFailed()) return;
    try {
      const config = createPersistConfig(key, buffer);
      const payload = await config.migrate((await getStoredState(config)) as PersistedState);
      // An active ride that was started after the failed read cannot be merged with a stored one.
      const hasConflict = key === 'ride' && store.getState().ride.recording.identity !== null;
      if (hasReadFailed() && !hasConflict) store.dispatch({ type: REHYDRATE, key, payload });
    } catch {
      // The status stays `readFailed`.
    }
  }

  // Screens only dispatch, so their keys are written on change. The runtime flushes the ride key.
  const screenSelectors = [
    selectProfile,
    selectIsOnboardingComplete,
    selectContacts,
    selectSettings,
    selectRouteSummaries,
    selectRideSummaries,
  ];
  subscribeToChanges(store, screenSelectors, () => void flush());

  return {
    store,
    loaded,
    flush,
    flushOrRollBack,
    reloadKey,
    reportStatus,
    close: () => void (isClosed = true),
  };
}
