import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput } from '../ui/AppTextInput';
import { ErrorText } from '../ui/ErrorText';
import { FieldFrame } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';

/** `search` comes from useFeedSearch. */
export function SearchBar({ search }) {
  const { t } = useTranslation();

  return (
    <View className="min-h-[72px] justify-center gap-1.5 px-4 py-2.5">
      <View className="flex-row items-center gap-2">
        <IconButton icon="arrow-back" label={t('feed.search.close')} onPress={search.closeSearch} />
        <FieldFrame
          isFocused
          hasError={Boolean(search.error)}
          className="flex-1 flex-row items-center"
        >
          <AppTextInput
            role="searchbox"
            aria-label={t('feed.search.label')}
            placeholder={t('feed.search.label')}
            value={search.text}
            onChangeText={search.setText}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            className="min-h-11 flex-1 px-3.5 py-1"
          />
          {search.text !== '' && (
            <IconButton
              icon="close-circle"
              variant="text"
              label={t('feed.search.clear')}
              onPress={() => search.setText('')}
            />
          )}
        </FieldFrame>
      </View>
      <ErrorText message={search.error} />
    </View>
  );
}
