import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '../../constants/limits';
import { TextField } from '../ui/TextField';

/** `form` is the result of useDisplayNameForm. */
export function DisplayNameField({ form }) {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('displayName.label')}
      placeholder={t('displayName.placeholder')}
      value={form.displayName}
      limits={TEXT_LIMITS.displayName}
      error={form.fieldError}
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={form.setDisplayName}
      onSubmitEditing={form.submitDisplayName}
    />
  );
}
