import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayNameForm } from '../../hooks/account/useDisplayNameForm';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { IconButton } from '../ui/IconButton';
import { DisplayNameField } from './DisplayNameField';

export function EditNameButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="create"
        label={t('displayName.edit')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <EditNameSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function EditNameSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useDisplayNameForm(onClose);

  return (
    <ConfirmationSheet
      title={t('displayName.edit')}
      confirmLabel={t('actions.save')}
      mutation={form.mutation}
      onConfirm={form.submitDisplayName}
      onClose={onClose}
    >
      <DisplayNameField form={form} />
    </ConfirmationSheet>
  );
}
