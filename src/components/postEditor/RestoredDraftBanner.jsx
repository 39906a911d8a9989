import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { IconLabel } from '../ui/IconLabel';
import { DiscardSheet } from './DiscardSheet';

export function RestoredDraftBanner({ onDiscard }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between rounded-field bg-accent-soft ps-4">
        <IconLabel icon="document-text" color="accent">
          {t('postEditor.draftRestored')}
        </IconLabel>
        <Button
          isCompact
          variant="text"
          label={t('postEditor.startOver')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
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
