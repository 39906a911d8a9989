import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { randomUUID } from 'expo-crypto';

import { createPost, updatePost } from '../../api/posts';
import { usePush } from '../../providers/PushProvider';
import { useServices } from '../../providers/ServicesProvider';
import { normalizePostFields } from '../../utils/postFields';
import { isPostActive } from '../../utils/postStatus';
import { toUnavailablePost } from '../../utils/unavailablePost';
import { useSavePost } from './useSavePost';

const RETITLE_WINDOW_MINUTES = 60;

async function submitDraft(draft, fields, clientId) {
  await draft.markSubmitted(clientId);
  return createPost({ ...fields, clientId });
}

/** A draft that was rewritten as another request must not overwrite a post that others know. */
function isRevisionOf(post, fields) {
  const isRecent = differenceInMinutes(new Date(), post.createdAt) < RETITLE_WINDOW_MINUTES;
  return post.title === fields.title || (isRecent && post.offerCount === 0);
}

/**
 * After a lost response, the server answers the same clientId with the first attempt's post.
 * That post may lack later edits, or may have been closed or deleted since.
 */
async function publishDraft(draft, fields) {
  const post = await submitDraft(draft, fields, draft.clientId).catch(toUnavailablePost);

  if (isPostActive(post) && !draft.isEditedAfterSubmit) {
    return post;
  }
  if (isPostActive(post) && isRevisionOf(post, fields)) {
    return updatePost(post.id, fields);
  }
  return submitDraft(draft, fields, randomUUID());
}

/** `draft` comes from usePostDraft. `mutate` takes the fields, with `point` resolved. */
export function usePublishPost(draft) {
  const { triggerHaptic } = useServices();
  const { suggestPermission } = usePush();

  return useSavePost({
    mutationFn: (fields) => publishDraft(draft, normalizePostFields(fields)),
    onSuccess: () => {
      draft.removeFromStorage();
      triggerHaptic();
      suggestPermission();
    },
  });
}
