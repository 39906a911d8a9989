import { router } from 'expo-router';
import { useEffect } from 'react';

import { popPendingPath } from '../storage/pendingPath';

/** Opens the route that a visitor requested before signing in. */
export function usePendingPath() {
  useEffect(() => {
    popPendingPath().then((path) => path && router.push(path));
  }, []);
}
