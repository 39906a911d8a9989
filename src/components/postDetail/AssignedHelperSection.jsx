import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConversation } from '../../hooks/chat/useConversation';
import { ConversationCard } from '../chat/ConversationCard';
import { CompletePostSheet } from '../posts/CompletePostSheet';
import { UnassignHelperSheet } from '../posts/UnassignHelperSheet';
import { RateButton } from '../ratings/RateButton';
import { Button } from '../ui/Button';
import { OfferSection } from './OfferSection';

export function AssignedHelperSection({ post }) {
  const { t } = useTranslation();
  const query = useConversation(post.conversationId);

  return (
    <OfferSection title={t('postDetail.assignedHelper')} query={query}>
      {(conversation) => (
        <>
          <ConversationCard conversation={conversation} />
          {post.status === 'in_progress' && <TransitionActions conversation={conversation} />}
          {post.status === 'done' && !post.hasRated && (
            <RateButton conversationId={conversation.id} ratee={conversation.otherUser} />
          )}
        </>
      )}
    </OfferSection>
  );
}

function TransitionActions({ conversation }) {
  const { t } = useTranslation();
  const [openSheetName, setOpenSheetName] = useState(null);
  const sheetProps = { conversation, onClose: () => setOpenSheetName(null) };

  return (
    <>
      <Button
        icon="checkmark"
        label={t('chat.actions.completePost')}
        onPress={() => setOpenSheetName('complete')}
      />
      <Button
        isCompact
        variant="text"
        label={t('chat.actions.unassignHelper')}
        onPress={() => setOpenSheetName('unassign')}
      />
      {openSheetName === 'complete' && <CompletePostSheet {...sheetProps} />}
      {openSheetName === 'unassign' && <UnassignHelperSheet {...sheetProps} />}
    </>
  );
}
