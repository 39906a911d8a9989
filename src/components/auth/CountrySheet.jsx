import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { searchCountries } from '../../utils/countries';
import { isolateText } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { RadioRow } from '../ui/RadioRow';
import { TextField } from '../ui/TextField';

export function CountrySheet({ selectedCode, onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const [searchText, setSearchText] = useState('');

  return (
    <BottomSheet title={t('signIn.country.title')} isScrollable={false} onClose={onClose}>
      <TextField
        label={t('signIn.country.searchLabel')}
        value={searchText}
        inputMode="search"
        autoCorrect={false}
        onChangeText={setSearchText}
      />
      <FlatList
        data={searchCountries(searchText, i18n.language)}
        keyExtractor={(country) => country.code}
        keyboardShouldPersistTaps="handled"
        className="-mx-4 h-[420px]"
        renderItem={({ item: country }) => (
          <RadioRow
            aria-label={`${country.name}, ${country.callingCode}`}
            label={`${isolateText(country.flag)}  ${country.name}`}
            value={isolateText(country.callingCode)}
            isSelected={country.code === selectedCode}
            onPress={() => onSelect(country.code)}
          />
        )}
        ListEmptyComponent={
          <View className="p-6">
            <AppText color="muted" align="center">
              {t('signIn.country.noResults')}
            </AppText>
          </View>
        }
      />
    </BottomSheet>
  );
}
