import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessages';
import { useSetEmailAddress } from './useEmailAddress';

// A pasted address often carries spaces or invisible direction marks.
const IGNORED_CHARACTERS_PATTERN = /[\s\p{Cf}]/gu;

export function useEmailForm({ initialEmail, onSaved }) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(initialEmail);
  const { mutate, reset, error, isPending } = useSetEmailAddress();

  function changeEmail(nextEmail) {
    setEmail(nextEmail);
    if (error) {
      reset();
    }
  }

  function submitEmail() {
    if (!isPending) {
      mutate(email.replace(IGNORED_CHARACTERS_PATTERN, ''), { onSuccess: onSaved });
    }
  }

  function getEmailErrorMessage() {
    return error.fieldErrors.email ? t('emailSettings.invalid') : getErrorMessage(error);
  }

  return {
    email,
    changeEmail,
    submitEmail,
    isSubmitting: isPending,
    errorMessage: error && getEmailErrorMessage(),
  };
}
