import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createReport } from '../../api/reports';
import { TEXT_LIMITS } from '../../constants/limits';
import { useToast } from '../../providers/ToastProvider';
import { normalizeText } from '../../utils/text';
import { getLengthError } from '../../utils/validation';
import { useStoredState } from '../useStoredState';

const EMPTY_DRAFT = { reason: null, details: '' };

export function useReportForm({ targetType, targetId, onSent }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  // Stored, because a tap outside the sheet closes it.
  const [draft, setDraft] = useStoredState(`reportDraft:${targetId}`, EMPTY_DRAFT);
  const { reason, details } = draft;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const mutation = useMutation({
    mutationFn: createReport,
    onSuccess: () => {
      setDraft(null);
      showToast(t('report.sent'));
    },
  });

  const reasonError = isSubmitted && !reason ? t('report.reasonRequired') : null;
  const detailsError = getLengthError(details, TEXT_LIMITS.reportDetails);

  function submitReport() {
    setIsSubmitted(true);
    if (reason && !detailsError) {
      const report = { targetType, targetId, reason, details: normalizeText(details) };
      mutation.mutate(report, { onSuccess: () => onSent() });
    }
  }

  return {
    reason,
    setReason: (nextReason) => setDraft({ ...draft, reason: nextReason }),
    reasonError,
    details,
    setDetails: (nextDetails) => setDraft({ ...draft, details: nextDetails }),
    detailsError,
    mutation,
    submitReport,
  };
}
