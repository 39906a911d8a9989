import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '../../constants/limits';
import { useReportForm } from '../../hooks/safety/useReportForm';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { ErrorText } from '../ui/ErrorText';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { RadioRow } from '../ui/RadioRow';
import { TextField } from '../ui/TextField';

const REPORT_REASONS = ['spam', 'scam', 'harassment', 'inappropriate', 'unsafe', 'other'];

/** `targetType` is 'post', 'user' or 'message'. */
export function ReportSheet({ targetType, targetId, onClose }) {
  const { t } = useTranslation();
  const form = useReportForm({ targetType, targetId, onSent: onClose });

  return (
    <ConfirmationSheet
      title={t(`report.titles.${targetType}`)}
      message={t('report.message')}
      confirmLabel={t('report.send')}
      mutation={form.mutation}
      onConfirm={form.submitReport}
      onClose={onClose}
    >
      {form.reason ? <DetailsStep form={form} /> : <ReasonStep form={form} />}
    </ConfirmationSheet>
  );
}

function ReasonStep({ form }) {
  const { t } = useTranslation();

  return (
    <>
      <ListCard role="radiogroup" aria-label={t('report.reasonLabel')}>
        {REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            label={t(`report.reasons.${reason}`)}
            isSelected={false}
            onPress={() => form.setReason(reason)}
          />
        ))}
      </ListCard>
      <ErrorText message={form.reasonError} />
    </>
  );
}

/** Shows only the selected reason, so that the field fits above the keyboard. */
function DetailsStep({ form }) {
  const { t } = useTranslation();

  return (
    <>
      <ListCard>
        <ListRow
          label={t(`report.reasons.${form.reason}`)}
          value={t('report.changeReason')}
          onPress={() => form.setReason(null)}
        />
      </ListCard>
      <TextField
        multiline
        label={t('report.detailsLabel')}
        value={form.details}
        limits={TEXT_LIMITS.reportDetails}
        error={form.detailsError}
        onChangeText={form.setDetails}
      />
    </>
  );
}
