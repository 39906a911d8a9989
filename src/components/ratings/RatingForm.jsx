import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TEXT_LIMITS } from '../../constants/limits';
import { useRatingForm } from '../../hooks/ratings/useRatingForm';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { getPostAppearance } from '../../utils/conversationLabels';
import { getErrorMessage } from '../../utils/errorMessages';
import { navigateBack } from '../../utils/navigation';
import { getDisplayName } from '../../utils/users';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { FormContent } from '../ui/FormContent';
import { Headline } from '../ui/Headline';
import { TextField } from '../ui/TextField';
import { UserText } from '../ui/UserText';
import { RatingNotice } from './RatingNotice';
import { StarInput } from './StarInput';

export function RatingForm({ conversation }) {
  const { t } = useTranslation();
  const { post, otherUser } = conversation;
  const form = useRatingForm(post.id);
  const avatarSize = useIsCompactLayout() ? 72 : 96;

  if (conversation.hasRated || form.mutation.isSuccess) {
    return <RatingNotice reason="alreadyRated" icon="checkmark-circle" tone="success" />;
  }
  if (post.status !== 'done' || !conversation.isAssignedHelper) {
    return <RatingNotice reason="notRatable" icon="hourglass" tone="accent" />;
  }
  return (
    <FormContent hasFooterBorder={false} footer={<RatingActions form={form} />}>
      <View className="items-center gap-2">
        <Avatar user={otherUser} size={avatarSize} />
        <Headline title={t('rate.title', { name: getDisplayName(otherUser) })} />
        <UserText color="muted" align="center">
          {getPostAppearance(post).title}
        </UserText>
      </View>
      <StarInput value={form.stars} error={form.starsError} onChange={form.selectStars} />
      <TextField
        multiline
        label={t('rate.commentLabel')}
        placeholder={t('rate.commentPlaceholder')}
        value={form.comment}
        limits={TEXT_LIMITS.ratingComment}
        error={form.commentError}
        onChangeText={form.setComment}
      />
    </FormContent>
  );
}

function RatingActions({ form }) {
  const { t } = useTranslation();
  const { error, isPending } = form.mutation;
  // Above the keyboard or on a small screen, a second button would leave no room for the comment.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCompactLayout = useIsCompactLayout();

  return (
    <>
      <ErrorText message={error && getErrorMessage(error)} />
      <Button label={t('rate.send')} isLoading={isPending} onPress={form.submitRating} />
      {!isKeyboardVisible && !isCompactLayout && (
        <Button isCompact variant="text" label={t('rate.later')} onPress={navigateBack} />
      )}
    </>
  );
}
