import { useNavigation } from 'expo-router';
import { View } from 'react-native';

import { useOwnerActions } from '../../hooks/posts/useOwnerActions';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { navigateBack } from '../../utils/navigation';
import { OwnerActionConfirmation } from '../posts/OwnerActionConfirmation';
import { Button } from '../ui/Button';
import { ScrollContent } from '../ui/ScrollContent';
import { AreaCard } from './AreaCard';
import { AssignedHelperSection } from './AssignedHelperSection';
import { OfferList } from './OfferList';
import { PostSummaryCard } from './PostSummaryCard';
import { ShareInvitation } from './ShareInvitation';

export function OwnerPostView({ post }) {
  const navigation = useNavigation();
  const { getActions, confirmation, clearConfirmation } = useOwnerActions();
  const unassignedOfferCount = post.conversationId ? post.offerCount - 1 : post.offerCount;

  function closeScreen() {
    // The user may have left while the deletion was pending.
    if (navigation.isFocused()) {
      navigateBack();
    }
  }

  return (
    <>
      <ScrollContent>
        <PostSummaryCard post={post} isStatusShown>
          <ActionButtons actions={getActions(post)} />
        </PostSummaryCard>
        {post.status === 'open' && post.offerCount === 0 && <ShareInvitation post={post} />}
        {post.conversationId && <AssignedHelperSection post={post} />}
        {unassignedOfferCount > 0 && <OfferList post={post} />}
        <AreaCard post={post} />
      </ScrollContent>
      <OwnerActionConfirmation
        confirmation={confirmation}
        onDeleted={closeScreen}
        onClose={clearConfirmation}
      />
    </>
  );
}

function ActionButtons({ actions }) {
  // Without their icons, the three buttons fit in one row on a small screen.
  const areIconsShown = !useIsCompactLayout();

  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(({ name, icon, tone, ...buttonProps }) => (
        <Button
          key={name}
          isCompact
          icon={areIconsShown ? icon : null}
          variant={tone === 'danger' ? 'dangerSecondary' : 'secondary'}
          className="grow"
          {...buttonProps}
        />
      ))}
    </View>
  );
}
