import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStore } from '../../src/device/secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('reads from expo-secure-store', async () => {
  getItemAsync.mockResolvedValue('value');

  expect(await secureStore.getItem('key')).toBe('value');
});

test('writes an item that stays on this phone and is readable while it is locked', async () => {
  await secureStore.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('deletes from expo-secure-store', async () => {
  await secureStore.deleteItem('key');

  expect(deleteItemAsync).toHaveBeenCalledWith('key');
});
