import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { queryKeys } from '../../constants/queryKeys';
import { useServices } from '../../providers/ServicesProvider';

// The router would also open an external URL, and the payload passes through the push gateway.
const PUSH_PATH_PATTERN = /^\/(conversations|posts)\/[0-9a-f-]{36}$/;

/** Refreshes the Inbox for each received notification, and opens the route of a tapped one. */
export function usePushListener() {
  const { pushService } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      pushService.onReceive(({ path, wasTapped }) => {
        queryClient.invalidateQueries({ queryKey: queryKeys.conversations });
        if (wasTapped && PUSH_PATH_PATTERN.test(path)) {
          router.navigate(path);
        }
      }),
    [pushService, queryClient],
  );
}
