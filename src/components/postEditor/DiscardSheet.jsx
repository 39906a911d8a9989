import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';

export function DiscardSheet({ title, onDiscard, onClose }) {
  const { t } = useTranslation();

  return (
    <BottomSheet title={title} message={t('postEditor.discard.message')} onClose={onClose}>
      <Button
        variant="danger"
        label={t('postEditor.discard.confirm')}
        onPress={onDiscard}
        className="mt-1"
      />
      <Button variant="secondary" label={t('postEditor.discard.cancel')} onPress={onClose} />
    </BottomSheet>
  );
}
