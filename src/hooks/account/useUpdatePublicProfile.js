import { updateCurrentUser } from '../../api/currentUser';
import { useInvalidateUserContent } from '../useInvalidateUserContent';
import { useUpdateCurrentUser } from './useUpdateCurrentUser';

/** useUpdateCurrentUser for the name and the photo, which posts and ratings also show. */
export function useUpdatePublicProfile(sendUpdate = updateCurrentUser) {
  const invalidateUserContent = useInvalidateUserContent();

  return useUpdateCurrentUser(async (variables) => {
    const user = await sendUpdate(variables);
    invalidateUserContent();
    return user;
  });
}
