import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../constants/queryKeys';
import { useServices } from '../../providers/ServicesProvider';
import { readPosition } from '../../utils/position';

// Longer than the Feed's timeout, because the user asked for the position and sees the progress.
export const LOCATE_TIMEOUT_MS = 10_000;

/**
 * A mutation that asks for permission and resolves to `{point, status}`.
 * When `point` is null, LocationNotice explains `status`.
 */
export function useLocateUser() {
  const { locationService } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async () => {
      await locationService.requestPermission();
      return readPosition(locationService, LOCATE_TIMEOUT_MS);
    },
    onSuccess: async (position) => {
      // Closing the permission prompt starts a read with the shorter timeout.
      await queryClient.cancelQueries({ queryKey: queryKeys.position });
      queryClient.setQueryData(queryKeys.position, position);
    },
  });
}
