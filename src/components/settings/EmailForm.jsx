import { useTranslation } from 'react-i18next';

import { useEmailForm } from '../../hooks/settings/useEmailForm';
import { Button } from '../ui/Button';
import { FormContent } from '../ui/FormContent';
import { IconHeadline } from '../ui/IconHeadline';
import { IconLabel } from '../ui/IconLabel';
import { TextField } from '../ui/TextField';

export function EmailForm({ initialEmail, onSaved }) {
  const { t } = useTranslation();
  const form = useEmailForm({ initialEmail, onSaved });

  return (
    <FormContent
      footer={
        <Button
          label={t('emailSettings.send')}
          isLoading={form.isSubmitting}
          onPress={form.submitEmail}
        />
      }
    >
      <IconHeadline
        icon="mail"
        title={t('emailSettings.formTitle')}
        message={t('emailSettings.purpose')}
      />
      <TextField
        label={t('emailSettings.fieldLabel')}
        placeholder={t('emailSettings.placeholder')}
        value={form.email}
        error={form.errorMessage}
        direction="ltr"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={form.changeEmail}
        onSubmitEditing={form.submitEmail}
      />
      <IconLabel icon="lock-closed">{t('emailSettings.privacyHint')}</IconLabel>
    </FormContent>
  );
}
