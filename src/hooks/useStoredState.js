import { useCallback, useSyncExternalStore } from 'react';

import { useSession } from '../providers/SessionProvider';

/**
 * State that is shared by `name` across screens, survives restarts and is erased at sign-out.
 * Setting null removes the stored value, which restores `defaultValue`.
 */
export function useStoredState(name, defaultValue = null) {
  const { userStore } = useSession();
  const value = useSyncExternalStore(userStore.subscribe, () => userStore.getValue(name));
  const setValue = useCallback(
    (nextValue) => userStore.setValue(name, nextValue),
    [userStore, name],
  );
  return [value ?? defaultValue, setValue];
}
