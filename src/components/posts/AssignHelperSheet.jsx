import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { assignHelper } from '../../api/posts';
import { usePostTransition } from '../../hooks/posts/usePostTransition';
import { getDisplayName } from '../../utils/users';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { InfoRow } from '../ui/InfoRow';

const SAFETY_TIPS = [
  { name: 'details', icon: 'chatbubbles', tone: 'accent' },
  { name: 'address', icon: 'home', tone: 'success' },
  { name: 'money', icon: 'shield-checkmark', tone: 'warning' },
];

export function AssignHelperSheet({ conversation, onClose }) {
  const { t } = useTranslation();
  const mutation = usePostTransition(conversation, {
    mutationFn: () => assignHelper(conversation.post.id, conversation.helperId),
    onSuccess: onClose,
  });

  return (
    <ConfirmationSheet
      title={t('assignHelper.title', { name: getDisplayName(conversation.otherUser) })}
      message={t('assignHelper.message')}
      confirmLabel={t('assignHelper.confirm')}
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      <View className="gap-3 rounded-card border border-border p-4">
        {SAFETY_TIPS.map(({ name, ...appearance }) => (
          <InfoRow
            key={name}
            title={t(`assignHelper.tips.${name}.title`)}
            description={t(`assignHelper.tips.${name}.description`)}
            {...appearance}
          />
        ))}
      </View>
    </ConfirmationSheet>
  );
}
