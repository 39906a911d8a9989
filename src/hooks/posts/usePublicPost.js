import { useQuery } from '@tanstack/react-query';

import { getPublicPost } from '../../api/posts';
import { queryKeys } from '../../constants/queryKeys';
import { toUnavailablePost } from '../../utils/unavailablePost';

/** `data` is a PublicPost or `{unavailableCode}`. */
export function usePublicPost(slug) {
  return useQuery({
    queryKey: queryKeys.publicPost(slug),
    queryFn: () => getPublicPost(slug).catch(toUnavailablePost),
  });
}
