import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStore } from '../../src/device/secureStore';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('reads from expo-secure-store', async () => {
  getItemAsync.mockResolvedValue('value');

  expect(await secureStore.getItem('key')).toBe('value');
});

test('writes to expo-secure-store', async () => {
  await secureStore.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value');
});

test('deletes from expo-secure-store', async () => {
  await secureStore.deleteItem('key');

  expect(deleteItemAsync).toHaveBeenCalledWith('key');
});
