import AsyncStorage from '@react-native-async-storage/async-storage';

// Persisted, because a language change during sign-in reloads the app.
const PENDING_PATH_KEY = 'pendingPath';

/** Stores the route to open once sign-in and onboarding are complete. */
export function savePendingPath(path) {
  return AsyncStorage.setItem(PENDING_PATH_KEY, path);
}

export async function popPendingPath() {
  const path = await AsyncStorage.getItem(PENDING_PATH_KEY);
  await AsyncStorage.removeItem(PENDING_PATH_KEY);
  return path;
}
