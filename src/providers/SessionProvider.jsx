import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';

import { createSessionManager } from '../session/sessionManager';
import { useServices } from './ServicesProvider';

const SessionManagerContext = createContext(null);
const SessionContext = createContext(null);

/** Renders its children once the stored session, if any, has been restored. */
export function SessionProvider({ children }) {
  const { secureStore } = useServices();
  const queryClient = useQueryClient();
  const [sessionManager] = useState(() => createSessionManager({ secureStore, queryClient }));
  const session = useSyncExternalStore(sessionManager.subscribe, sessionManager.getSession);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    sessionManager.restoreSession().finally(() => setIsRestored(true));
    sessionManager.retryPendingLogout();
    return onlineManager.subscribe(sessionManager.retryPendingLogout);
  }, [sessionManager]);

  return (
    <SessionManagerContext value={sessionManager}>
      <SessionContext value={session}>{isRestored && children}</SessionContext>
    </SessionManagerContext>
  );
}

export function useSessionManager() {
  return useContext(SessionManagerContext);
}

/** Returns `{token, user, userStore}`, or null when signed out. */
export function useSession() {
  return useContext(SessionContext);
}
