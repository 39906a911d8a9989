import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditPostForm } from '../../../../components/postEditor/EditPostForm';
import { PostQueryState } from '../../../../components/posts/PostQueryState';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { usePost } from '../../../../hooks/posts/usePost';

export default function EditPostScreen() {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams();
  const query = usePost(postId);

  return (
    <Screen>
      <ScreenHeader isModal title={t('postEditor.editTitle')} />
      <PostQueryState query={query} offlineMessage={t('postEditor.offlineEdit')}>
        {(post) => <EditPostForm post={post} />}
      </PostQueryState>
    </Screen>
  );
}
