import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConversationCard } from '../../../components/chat/ConversationCard';
import { Button } from '../../../components/ui/Button';
import { PaginatedList } from '../../../components/ui/PaginatedList';
import { Screen } from '../../../components/ui/Screen';
import { RowsSkeleton } from '../../../components/ui/Skeleton';
import { TabHeader } from '../../../components/ui/TabHeader';
import { useInbox } from '../../../hooks/chat/useInbox';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';

function renderConversation({ item }) {
  return <ConversationCard conversation={item} isPostShown />;
}

export default function InboxScreen() {
  const { t } = useTranslation();
  const inboxQuery = useInbox();
  useRefetchOnFocus(inboxQuery);

  return (
    <Screen>
      <TabHeader title={t('tabs.inbox')} />
      <PaginatedList
        query={inboxQuery}
        skeleton={<RowsSkeleton />}
        renderItem={renderConversation}
        emptyState={{
          icon: 'chatbubbles',
          title: t('inbox.emptyTitle'),
          message: t('inbox.emptyMessage'),
          children: <Button label={t('inbox.openFeed')} onPress={() => router.navigate('/')} />,
        }}
      />
    </Screen>
  );
}
