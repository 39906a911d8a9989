import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PublicPreview } from '../../components/postLink/PublicPreview';
import { PostQueryState } from '../../components/posts/PostQueryState';
import { PostSkeleton } from '../../components/posts/PostSkeleton';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Wordmark } from '../../components/ui/Wordmark';
import { usePostLink } from '../../hooks/posts/usePostLink';

export default function PostLinkScreen() {
  const { t } = useTranslation();
  const { slug } = useLocalSearchParams();
  const { query, isOnboarded, openStartScreen } = usePostLink(slug);

  return (
    <Screen>
      <View className="flex-row items-center justify-between gap-2 px-4 py-3">
        <Wordmark />
        <IconButton icon="close" label={t('actions.close')} onPress={openStartScreen} />
      </View>
      <PostQueryState query={query} onExit={openStartScreen}>
        {(post) =>
          isOnboarded ? <PostSkeleton /> : <PublicPreview post={post} onSignIn={openStartScreen} />
        }
      </PostQueryState>
    </Screen>
  );
}
