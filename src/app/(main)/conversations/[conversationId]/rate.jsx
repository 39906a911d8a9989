import { useLocalSearchParams } from 'expo-router';

import { RatingForm } from '../../../../components/ratings/RatingForm';
import { RatingSkeleton } from '../../../../components/ratings/RatingSkeleton';
import { QueryState } from '../../../../components/ui/QueryState';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { useConversation } from '../../../../hooks/chat/useConversation';

export default function RateScreen() {
  const { conversationId } = useLocalSearchParams();
  const query = useConversation(conversationId);

  return (
    <Screen isSurface>
      <ScreenHeader isModal />
      <QueryState query={query} skeleton={<RatingSkeleton />}>
        {(conversation) => <RatingForm conversation={conversation} />}
      </QueryState>
    </Screen>
  );
}
