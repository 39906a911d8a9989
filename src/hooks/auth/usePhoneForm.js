import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';

import { requestCode } from '../../api/auth';
import { getDefaultCountryCode } from '../../utils/countries';
import { getErrorMessage } from '../../utils/errorMessages';
import { splitInternationalNumber, toPhoneE164 } from '../../utils/phoneNumbers';

function openCodeScreen(params) {
  router.navigate({ pathname: '/verify-code', params });
}

function createFieldFailure(fieldErrorCode) {
  const message = t([`signIn.errors.${fieldErrorCode}`, 'signIn.errors.invalid']);
  return { message, isFieldError: true };
}

export function usePhoneForm() {
  const [phone, setPhone] = useState(() => ({ countryCode: getDefaultCountryCode(), text: '' }));
  const [failure, setFailure] = useState(null);

  function handleError(error, phoneE164) {
    const fieldErrorCode = error.fieldErrors.phoneE164?.[0];
    if (error.code === 'rate_limited') {
      // The limit refuses only a new code; one that was sent earlier may still be valid.
      openCodeScreen({ phoneE164, resendAfterSeconds: error.retryAfterSeconds, status: 'limited' });
    } else if (fieldErrorCode) {
      setFailure(createFieldFailure(fieldErrorCode));
    } else {
      setFailure({ message: getErrorMessage(error), isRetryable: true });
    }
  }

  const mutation = useMutation({
    mutationFn: requestCode,
    onSuccess: (codeDelivery) => openCodeScreen(codeDelivery),
    onError: handleError,
  });

  function updatePhone(changes) {
    setPhone({ ...phone, ...changes });
    setFailure(null);
  }

  function submitPhone() {
    const phoneE164 = toPhoneE164(phone.text, phone.countryCode);
    if (!phoneE164) {
      setFailure(createFieldFailure('invalid'));
    } else if (!mutation.isPending) {
      setFailure(null);
      mutation.mutate(phoneE164);
    }
  }

  return {
    phone,
    failure,
    isSubmitting: mutation.isPending,
    setText: (text) => updatePhone(splitInternationalNumber(text) ?? { text }),
    setCountryCode: (countryCode) => updatePhone({ countryCode }),
    submitPhone,
  };
}
