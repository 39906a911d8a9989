import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOfferHelp } from '../../hooks/posts/useOfferHelp';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../utils/errorMessages';
import { RateButton } from '../ratings/RateButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';

function openConversation(conversationId) {
  router.navigate(`/conversations/${conversationId}`);
}

export function HelperActions({ post }) {
  const { t } = useTranslation();
  // Held here, because a refetch can unmount OfferAction before the offer's response arrives.
  const offerMutation = useOfferHelp(post.id);

  if (post.conversationId) {
    return <ExistingOfferActions post={post} />;
  }
  if (post.status === 'open') {
    return <OfferAction offerCount={post.offerCount} mutation={offerMutation} />;
  }
  return (
    <>
      <Caption>{t(`postDetail.statusNotices.${post.status}`)}</Caption>
      <Button
        variant="secondary"
        label={t('postDetail.actions.browse')}
        onPress={() => router.dismissTo('/')}
      />
    </>
  );
}

function OfferAction({ offerCount, mutation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {mutation.error ? (
        <ErrorText message={getErrorMessage(mutation.error)} />
      ) : (
        <Caption>{t('postDetail.offerSummary', { count: offerCount })}</Caption>
      )}
      <Button
        icon="hand-left"
        label={t('postDetail.actions.offer')}
        isLoading={mutation.isPending}
        isDisabled={!isOnline}
        onPress={() => mutation.mutate(undefined, { onSuccess: ({ id }) => openConversation(id) })}
      />
    </>
  );
}

function ExistingOfferActions({ post }) {
  const { t } = useTranslation();
  // The server reveals helperId only to the author and to that helper.
  const isAssignedHelper = post.helperId !== null && post.status !== 'closed';
  const canRate = isAssignedHelper && post.status === 'done' && !post.hasRated;
  const noticeGroup = isAssignedHelper ? 'helperNotices' : 'statusNotices';

  return (
    <>
      <Caption>{t(`postDetail.${noticeGroup}.${post.status}`)}</Caption>
      {canRate && <RateButton conversationId={post.conversationId} ratee={post.author} />}
      <Button
        icon="chatbubbles"
        variant={canRate ? 'secondary' : 'primary'}
        label={t('postDetail.actions.openChat')}
        onPress={() => openConversation(post.conversationId)}
      />
    </>
  );
}

function Caption({ children }) {
  return (
    <AppText variant="small" color="muted" align="center">
      {children}
    </AppText>
  );
}
