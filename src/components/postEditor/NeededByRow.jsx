import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { formatNeededByChoice } from '../../utils/neededBy';
import { ListRow } from '../ui/ListRow';
import { NeededBySheet } from './NeededBySheet';

export function NeededByRow({ value, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectDate(neededBy) {
    setIsSheetOpen(false);
    onChange(neededBy);
  }

  return (
    <>
      <ListRow
        icon="calendar"
        label={t('postEditor.neededBy.label')}
        value={formatNeededByChoice(value)}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <NeededBySheet value={value} onSelect={selectDate} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
