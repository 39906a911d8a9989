import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

/** Restarts navigation without the cached responses, which may have caused the render error. */
export function useCrashRecovery(retryRender) {
  const queryClient = useQueryClient();

  return async function recoverFromCrash() {
    queryClient.removeQueries();
    await retryRender();
    router.dismissTo('/');
  };
}
