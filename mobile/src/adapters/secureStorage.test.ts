import { setItemAsync } from 'expo-secure-store';
import { secureStorageAdapter } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

it('writes items that a locked iPhone can read', async () => {
  await secureStorageAdapter.setItem('key', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
