import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createRating } from '../../api/ratings';
import { TEXT_LIMITS } from '../../constants/limits';
import { useServices } from '../../providers/ServicesProvider';
import { useToast } from '../../providers/ToastProvider';
import { navigateBack } from '../../utils/navigation';
import { normalizeText } from '../../utils/text';
import { getLengthError } from '../../utils/validation';
import { usePostMutation } from '../posts/usePostMutation';
import { useStoredState } from '../useStoredState';

const EMPTY_RATING = { stars: 0, comment: '' };

/** The input is a stored draft, so that "Later" loses nothing. */
export function useRatingForm(postId) {
  const { t } = useTranslation();
  const { triggerHaptic } = useServices();
  const { showToast } = useToast();
  const [{ stars, comment }, storeDraft] = useStoredState(`ratingDraft:${postId}`, EMPTY_RATING);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const commentError = getLengthError(comment, TEXT_LIMITS.ratingComment);

  const mutation = usePostMutation({
    mutationFn: () => createRating(postId, { stars, comment: normalizeText(comment) }),
    onSuccess: () => {
      storeDraft(null);
      showToast(t('rate.sent'));
    },
  });

  function selectStars(nextStars) {
    triggerHaptic();
    storeDraft({ stars: nextStars, comment });
  }

  function submitRating() {
    setIsSubmitted(true);
    if (stars > 0 && !commentError) {
      mutation.mutate(undefined, { onSuccess: navigateBack });
    }
  }

  return {
    stars,
    comment,
    starsError: isSubmitted && mutation.isIdle && stars === 0 ? t('rate.starsRequired') : null,
    commentError,
    mutation,
    selectStars,
    setComment: (nextComment) => storeDraft({ stars, comment: nextComment }),
    submitRating,
  };
}
