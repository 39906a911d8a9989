import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';

import { apiClient } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { useServices } from './ServicesProvider';

/** Connects TanStack Query to the server's address, the network state and the app state. */
export function QueryProvider({ children }) {
  const { apiUrl, subscribeToConnectivity } = useServices();
  const [queryClient] = useState(createQueryClient);

  useLayoutEffect(() => {
    apiClient.defaults.baseURL = apiUrl;
  }, [apiUrl]);

  useEffect(
    () => subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [subscribeToConnectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
