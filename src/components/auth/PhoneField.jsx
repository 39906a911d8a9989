import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLeftToRightRowStyle } from '../../utils/direction';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { ErrorText } from '../ui/ErrorText';
import { FieldFrame } from '../ui/FieldFrame';
import { IconLabel } from '../ui/IconLabel';
import { CountrySelector } from './CountrySelector';

/** `form` is the result of usePhoneForm. */
export function PhoneField({ form }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className="gap-1.5">
      <AppText variant="label">{t('signIn.phoneLabel')}</AppText>
      <FieldFrame hasError={form.failure?.isFieldError} isFocused={isFocused}>
        <View className="items-center" style={getLeftToRightRowStyle()}>
          <CountrySelector countryCode={form.phone.countryCode} onChange={form.setCountryCode} />
          <View className="h-6 w-px bg-border" />
          <AppTextInput
            aria-label={t('signIn.phoneLabel')}
            value={form.phone.text}
            direction="ltr"
            inputMode="tel"
            autoComplete="tel"
            onChangeText={form.setText}
            onSubmitEditing={form.submitPhone}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="min-h-[50px] flex-1 px-3 py-2"
          />
        </View>
      </FieldFrame>
      {form.failure ? (
        <ErrorText message={form.failure.message} />
      ) : (
        <IconLabel icon="lock-closed">{t('signIn.phoneHint')}</IconLabel>
      )}
    </View>
  );
}
