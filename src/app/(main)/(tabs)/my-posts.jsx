import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MyPostList } from '../../../components/myPosts/MyPostList';
import { CreatePostButton } from '../../../components/posts/CreatePostButton';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { TabHeader } from '../../../components/ui/TabHeader';
import { POST_STATUSES } from '../../../constants/postStatuses';

export default function MyPostsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const status = POST_STATUSES.includes(params.status) ? params.status : 'open';

  return (
    <Screen>
      <TabHeader title={t('myPosts.title')}>
        <CreatePostButton isCompact />
      </TabHeader>
      <View className="px-4 pb-3">
        <SegmentedControl
          label={t('myPosts.segmentsLabel')}
          options={POST_STATUSES.map((value) => ({ value, label: t(`myPosts.segments.${value}`) }))}
          value={status}
          onChange={(nextStatus) => router.setParams({ status: nextStatus })}
        />
      </View>
      <MyPostList key={status} status={status} />
    </Screen>
  );
}
