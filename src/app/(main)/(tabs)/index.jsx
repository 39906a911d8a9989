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
      <FeedList searchQuery={search.searchQuery} />
      {/* A spacer as tall as the keyboard. With `enabled={false}` it would keep its last padding. */}
      {search.isOpen && <KeyboardAvoidingView testID="keyboard-spacer" behavior="padding" />}
    </Screen>
  );
}
