import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '../types/adapters';

// With the default, a read throws on a locked iPhone, which is where an alarm is sent from.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureStorageAdapter: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
