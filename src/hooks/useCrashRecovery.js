import { useQueryClient } from '@tanstack/react-query';
import { useNavigationContainerRef } from 'expo-router';

/** Restarts navigation without the cached responses, which may have caused the render error. */
export function useCrashRecovery() {
  const queryClient = useQueryClient();
  const navigationRef = useNavigationContainerRef();

  return function recoverFromCrash() {
    queryClient.removeQueries();
    // The boundary's `retry` can render the failed screen again. A new root route has no history.
    const [{ name }] = navigationRef.getRootState().routes;
    navigationRef.resetRoot({ routes: [{ name }] });
  };
}
