import { createMigrate, type MigrationManifest, type PersistedState } from 'redux-persist';
import type { KeyValueStorage } from '../types/adapters';
import type { PersistedKey } from './deviceSlice';

/** In write order. The ride comes first because it holds the newest point and the alarm. */
export const PERSISTED_KEYS: PersistedKey[] = [
  'ride',
  'history',
  'routes',
  'contacts',
  'profile',
  'settings',
];

export const STORAGE_KEY_PREFIX = 'hoofway:';

/** To change the shape of a key, raise this and add a migration under the new version. */
const STORE_VERSION = 1;
const MIGRATIONS_BY_KEY: Partial<Record<PersistedKey, MigrationManifest>> = {};

/** Rejects a state that this version of the app cannot read, which then counts as a failed read. */
async function migrateState(key: PersistedKey, state: PersistedState): Promise<PersistedState> {
  if (!state) return state;
  const storedVersion = state._persist?.version;
  if (!(storedVersion <= STORE_VERSION)) {
    throw new Error(`Key ${key} has version ${storedVersion}; expected at most ${STORE_VERSION}.`);
  }
  return createMigrate(MIGRATIONS_BY_KEY[key] ?? {})(state, STORE_VERSION);
}

export function createPersistConfig(key: PersistedKey, storage: KeyValueStorage) {
  return {
    key,
    storage,
    keyPrefix: STORAGE_KEY_PREFIX,
    version: STORE_VERSION,
    migrate: (state: PersistedState) => migrateState(key, state),
    // With a timeout, redux-persist would replace a slowly read state with the defaults.
    timeout: 0,
  };
}
