import AsyncStorage from '@react-native-async-storage/async-storage';

const USER_KEY_PREFIX = 'user:';

async function listKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/**
 * Opens the JSON values (drafts, outbox, query cache) that belong to `userId`.
 * Reads are synchronous, from memory. Writes go through to AsyncStorage.
 */
export async function openUserStore(userId) {
  const prefix = `${USER_KEY_PREFIX}${userId}:`;
  const entries = await AsyncStorage.multiGet(await listKeys(prefix));
  const values = new Map(entries.map(([key, json]) => [key, JSON.parse(json)]));
  const listeners = new Set();
  let isClosed = false;

  return {
    getValue(name) {
      return values.get(prefix + name) ?? null;
    },

    /** A null `value` removes the entry. */
    async setValue(name, value) {
      if (isClosed) {
        return;
      }
      values.set(prefix + name, value);
      listeners.forEach((listener) => listener());
      if (value === null) {
        await AsyncStorage.removeItem(prefix + name);
      } else {
        await AsyncStorage.setItem(prefix + name, JSON.stringify(value));
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Drops later writes, so that a request still in flight cannot undo `eraseUserStores`. */
    close() {
      isClosed = true;
    },
  };
}

export async function eraseUserStores() {
  await AsyncStorage.multiRemove(await listKeys(USER_KEY_PREFIX));
}
