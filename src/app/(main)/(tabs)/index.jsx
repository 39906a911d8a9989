import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { FeedHeader } from '../../../components/feed/FeedHeader';
import { FeedList } from '../../../components/feed/FeedList';
import { Screen } from '../../../components/ui/Screen';
import { useFeedSearch } from '../../../hooks/feed/useFeedSearch';

export default function FeedScreen() {
  const search = useFeedSearch();

  return (
    <Screen>
      <FeedHeader search={search} />
      <KeyboardAvoidingView behavior="padding" enabled={search.isOpen} style={{ flex: 1 }}>
        <FeedList searchQuery={search.searchQuery} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
