import { useTranslation } from 'react-i18next';

import { usePostConversations } from '../../hooks/chat/usePostConversations';
import { ConversationCard } from '../chat/ConversationCard';
import { Button } from '../ui/Button';
import { OfferSection } from './OfferSection';

/** The offers on the user's own post, except the assigned helper's. */
export function OfferList({ post }) {
  const { t } = useTranslation();
  const query = usePostConversations(post.id);
  const title = post.conversationId
    ? t('postDetail.otherOffers')
    : t('post.offerCount', { count: post.offerCount });

  return (
    <OfferSection title={title} query={query}>
      {(conversations) => (
        <>
          {conversations
            .filter((conversation) => conversation.id !== post.conversationId)
            .map((conversation) => (
              <ConversationCard key={conversation.id} conversation={conversation} />
            ))}
          {query.hasNextPage && (
            <Button
              variant="secondary"
              label={
                query.isFetchNextPageError ? t('actions.retry') : t('postDetail.actions.moreOffers')
              }
              isLoading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </>
      )}
    </OfferSection>
  );
}
