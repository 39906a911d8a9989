import { useIsOnline } from '../useIsOnline';

/** Returns 'online', 'recent' or null. Offline it is null, because a cached value can be days old. */
export function usePresence(conversation) {
  return useIsOnline() ? conversation.presence : null;
}
