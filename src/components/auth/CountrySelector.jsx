import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';

import { getCountry } from '../../utils/countries';
import { getLeftToRightRowStyle } from '../../utils/direction';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { CountrySheet } from './CountrySheet';

export function CountrySelector({ countryCode, onChange }) {
  const { t, i18n } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name, flag, callingCode } = getCountry(countryCode, i18n.language);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectCountry(selectedCode) {
    onChange(selectedCode);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('signIn.country.buttonLabel', { name, callingCode })}
        onPress={openSheet}
        className="min-h-[50px] items-center gap-1.5 px-3 active:opacity-60"
        style={getLeftToRightRowStyle()}
      >
        <AppText direction="ltr" maxFontSizeMultiplier={1.3}>{`${flag} ${callingCode}`}</AppText>
        <Icon name="chevron-down" size={16} color="muted" />
      </Pressable>
      {isSheetOpen && (
        <CountrySheet
          selectedCode={countryCode}
          onSelect={selectCountry}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
