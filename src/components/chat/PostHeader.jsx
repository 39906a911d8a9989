import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatPostStatus, getPostAppearance } from '../../utils/conversationLabels';
import { canViewPost, getPostAction } from '../../utils/conversationRules';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconBadge } from '../ui/IconBadge';
import { UserText } from '../ui/UserText';

const ACTION_ICONS = { completePost: 'checkmark', rate: 'star' };

/** The action wraps to a full-width row when it leaves the title too little room. */
export function PostHeader({ conversation, onOpenSheet }) {
  const { t } = useTranslation();
  const { title, icon, tone } = getPostAppearance(conversation.post);
  const action = getPostAction(conversation);

  function runAction() {
    if (action === 'rate') {
      router.navigate(`/conversations/${conversation.id}/rate`);
    } else {
      onOpenSheet({ name: action });
    }
  }

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5 border-b border-border px-4 py-2.5">
      <Pressable
        role="button"
        accessibilityHint={t('chat.actions.viewPost')}
        disabled={!canViewPost(conversation)}
        onPress={() => router.navigate(`/posts/${conversation.post.id}`)}
        className="min-h-11 shrink grow-[100] basis-36 flex-row items-center gap-2.5 active:opacity-70"
      >
        <IconBadge icon={icon} tone={tone} size={40} isSquare />
        <View className="flex-1">
          <UserText variant="label" align="start" numberOfLines={1}>
            {title}
          </UserText>
          <AppText variant="caption" color="muted">
            {formatPostStatus(conversation)}
          </AppText>
        </View>
      </Pressable>
      {action && (
        <Button
          isCompact
          icon={ACTION_ICONS[action]}
          label={t(`chat.actions.${action}`)}
          onPress={runAction}
          className="grow"
        />
      )}
    </View>
  );
}
