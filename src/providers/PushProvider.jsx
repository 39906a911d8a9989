import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { useServices } from './ServicesProvider';

const PushContext = createContext(null);

export function PushProvider({ children }) {
  const { pushService } = useServices();
  const [registration, setRegistration] = useState({ status: null });
  const [isPermissionSuggested, setIsPermissionSuggested] = useState(false);

  // The permission can change in the system settings while the app is in the background,
  // and the platform issues a token only while online.
  useEffect(() => {
    function refreshRegistration() {
      if (focusManager.isFocused()) {
        pushService.register({ shouldPrompt: false }).then(setRegistration);
      }
    }

    refreshRegistration();
    const unsubscribeFunctions = [focusManager, onlineManager].map((manager) =>
      manager.subscribe(refreshRegistration),
    );
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [pushService]);

  const value = useMemo(
    () => ({
      ...registration,
      isPermissionSuggested,
      requestPermission: () => pushService.register().then(setRegistration),
      suggestPermission: () => setIsPermissionSuggested(true),
    }),
    [registration, isPermissionSuggested, pushService],
  );

  return <PushContext value={value}>{children}</PushContext>;
}

/**
 * Returns the PushRegistration (`status` is null until it is known), `requestPermission()`, which
 * opens the system prompt, and `suggestPermission()`, which opens PushPermissionSheet.
 */
export function usePush() {
  return useContext(PushContext);
}
