import { QueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { isTransientError } from './ApiError';

const STALE_TIME_MS = 10_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A garbage-collected query also leaves the persisted cache.
        gcTime: millisecondsInDay,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a write fails visibly instead of pausing and running unexpectedly later.
      mutations: { networkMode: 'always' },
    },
  });
}
