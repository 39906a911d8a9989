import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguageSetting } from '../../providers/LanguageProvider';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { RadioRow } from '../ui/RadioRow';

const LANGUAGE_SETTINGS = ['he', 'en', 'system'];

export function LanguageRow() {
  const { t } = useTranslation();
  const { languageSetting } = useLanguageSetting();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="language"
        label={t('languageSetting.title')}
        value={t(`languageSetting.options.${languageSetting}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function LanguageSheet({ onClose }) {
  const { t } = useTranslation();
  const { languageSetting, setLanguageSetting } = useLanguageSetting();

  function selectSetting(setting) {
    onClose();
    setLanguageSetting(setting);
  }

  return (
    <BottomSheet
      title={t('languageSetting.title')}
      message={t('languageSetting.message')}
      onClose={onClose}
    >
      <ListCard role="radiogroup" aria-label={t('languageSetting.title')}>
        {LANGUAGE_SETTINGS.map((setting) => (
          <RadioRow
            key={setting}
            label={t(`languageSetting.options.${setting}`)}
            isSelected={setting === languageSetting}
            onPress={() => selectSetting(setting)}
          />
        ))}
      </ListCard>
      <Button label={t('actions.cancel')} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
