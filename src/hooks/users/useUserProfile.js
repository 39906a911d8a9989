import { useQuery } from '@tanstack/react-query';

import { getUserProfile, listUserRatings } from '../../api/users';
import { queryKeys } from '../../constants/queryKeys';
import { usePaginatedQuery } from '../usePaginatedQuery';

export function useUserProfile(userId) {
  return useQuery({ queryKey: queryKeys.user(userId), queryFn: () => getUserProfile(userId) });
}

export function useUserRatings(userId) {
  return usePaginatedQuery({
    queryKey: queryKeys.userRatings(userId),
    fetchPage: (cursor) => listUserRatings(userId, cursor),
  });
}
