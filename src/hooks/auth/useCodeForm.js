import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';

import { requestCode } from '../../api/auth';
import { VERIFICATION_CODE_LENGTH } from '../../constants/limits';
import { useSessionManager } from '../../providers/SessionProvider';
import { useToast } from '../../providers/ToastProvider';
import { getErrorMessage } from '../../utils/errorMessages';
import { useCountdown } from './useCountdown';

const REJECTION_ERROR_CODES = ['invalid_code', 'verification_locked', 'account_suspended'];

function getCodeErrorMessage(error) {
  if (error.remainingAttempts) {
    return t('verification.wrongCode', { count: error.remainingAttempts });
  }
  return getErrorMessage(error);
}

/**
 * `status` is 'sent', 'limited' (a rate limit refused a new code) or 'locked'.
 * A lockout voids every code, so 'locked' lasts until a new code is sent.
 */
export function useCodeForm({ phoneE164, initialStatus, resendAfterSeconds }) {
  const { signIn } = useSessionManager();
  const { showToast, showErrorToast } = useToast();
  const { remainingSeconds, startCountdown } = useCountdown(resendAfterSeconds);
  const [status, setStatus] = useState(initialStatus);
  const [code, setCode] = useState('');

  function handleLockout(error) {
    if (error.code === 'verification_locked') {
      setStatus('locked');
      startCountdown(error.retryAfterSeconds);
    }
  }

  const signInMutation = useMutation({
    mutationFn: (completeCode) => signIn({ phone: phoneE164, code: completeCode }),
    onError: handleLockout,
  });

  const resendMutation = useMutation({
    mutationFn: () => requestCode(phoneE164),
    onSuccess: (codeDelivery) => {
      setStatus('sent');
      setCode('');
      signInMutation.reset();
      startCountdown(codeDelivery.resendAfterSeconds);
      showToast(t('verification.resent'));
    },
    onError: (error) => {
      handleLockout(error);
      showErrorToast(error);
    },
  });

  function changeCode(nextCode) {
    // Submitting an unchanged wrong code would cost another attempt.
    if (signInMutation.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === VERIFICATION_CODE_LENGTH) {
      signInMutation.mutate(nextCode);
    } else {
      signInMutation.reset();
    }
  }

  const { error } = signInMutation;
  const isRejected = REJECTION_ERROR_CODES.includes(error?.code);
  return {
    status,
    code,
    changeCode,
    errorMessage: error && getCodeErrorMessage(error),
    isVerifying: signInMutation.isPending,
    isRejected,
    canRetry: error !== null && !isRejected,
    retryCode: () => signInMutation.mutate(code),
    remainingSeconds,
    isResending: resendMutation.isPending,
    resendCode: () => resendMutation.mutate(),
  };
}
