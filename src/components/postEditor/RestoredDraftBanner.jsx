import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';
import { DiscardSheet } from './DiscardSheet';

export function RestoredDraftBanner({ onDiscard }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Banner
        icon="document-text"
        tone="accent"
        message={t('postEditor.draftRestored')}
        action={{ label: t('postEditor.startOver'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <DiscardSheet
          title={t('postEditor.discard.draftTitle')}
          onDiscard={onDiscard}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
