import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadLanguageSetting, saveLanguageSetting } from '../../src/storage/languageSetting';
import { eraseUserStores, openUserStore } from '../../src/storage/userStore';

const DRAFT = { title: 'צריך מברג 🔧' };

async function openStoreWithDraft(userId) {
  const store = await openUserStore(userId);
  await store.setValue('draft', DRAFT);
  return store;
}

test('a value survives reopening the store', async () => {
  await openStoreWithDraft('first');

  expect((await openUserStore('first')).getValue('draft')).toEqual(DRAFT);
});

test("a store does not read another user's values", async () => {
  await openStoreWithDraft('first');

  expect((await openUserStore('second')).getValue('draft')).toBeNull();
});

test('a null value removes the entry', async () => {
  const store = await openStoreWithDraft('first');

  await store.setValue('draft', null);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a listener is notified until it unsubscribes', async () => {
  const store = await openUserStore('first');
  const listener = jest.fn();
  const unsubscribe = store.subscribe(listener);

  await store.setValue('radiusKm', 1);
  unsubscribe();
  await store.setValue('radiusKm', 3);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a closed store drops writes', async () => {
  const store = await openUserStore('first');

  store.close();
  await store.setValue('draft', DRAFT);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("eraseUserStores removes every user's values", async () => {
  await openStoreWithDraft('first');
  await openStoreWithDraft('second');

  await eraseUserStores();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("eraseUserStores keeps the device's language", async () => {
  await saveLanguageSetting('he');

  await eraseUserStores();

  expect(await loadLanguageSetting()).toBe('he');
});
