import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { CreatePostButton } from '../posts/CreatePostButton';
import { IconButton } from '../ui/IconButton';
import { Wordmark } from '../ui/Wordmark';
import { AreaButton } from './AreaButton';
import { FeedFilters } from './FeedFilters';
import { SearchBar } from './SearchBar';

/** `search` comes from useFeedSearch. */
export function FeedHeader({ search }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const searchButton = (
    <IconButton icon="search" label={t('feed.search.label')} onPress={search.openSearch} />
  );

  return (
    <>
      {search.isOpen ? (
        <SearchBar search={search} />
      ) : (
        <View className="min-h-[72px] flex-row items-center gap-2 px-4">
          <View className="flex-1 items-start pt-2.5">
            <Wordmark />
            <AreaButton />
          </View>
          {!isCompact && searchButton}
          <CreatePostButton isCompact />
        </View>
      )}
      <FeedFilters compactAccessory={!search.isOpen && searchButton} />
    </>
  );
}
