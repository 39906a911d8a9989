import { useState } from 'react';

import { TEXT_LIMITS } from '../../constants/limits';
import { useSession } from '../../providers/SessionProvider';
import { normalizeText } from '../../utils/text';
import { getLengthError } from '../../utils/validation';
import { useUpdatePublicProfile } from './useUpdatePublicProfile';

export function useDisplayNameForm(onSaved) {
  const { user } = useSession();
  const mutation = useUpdatePublicProfile();
  const [displayName, setDisplayName] = useState(user.displayName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const lengthError = getLengthError(displayName, TEXT_LIMITS.displayName);

  function submitDisplayName() {
    setIsSubmitted(true);
    if (!lengthError && !mutation.isPending) {
      mutation.mutate({ displayName: normalizeText(displayName) }, { onSuccess: onSaved });
    }
  }

  return {
    displayName,
    setDisplayName,
    fieldError: isSubmitted ? lengthError : null,
    mutation,
    submitDisplayName,
  };
}
