import { useLocalSearchParams } from 'expo-router';

import { PaginatedList } from '../../../components/ui/PaginatedList';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { RatingCard } from '../../../components/users/RatingCard';
import { UserMenuButton } from '../../../components/users/UserMenuButton';
import { UserOverview } from '../../../components/users/UserOverview';
import { UserProfileSkeleton } from '../../../components/users/UserProfileSkeleton';
import { useUserProfile, useUserRatings } from '../../../hooks/users/useUserProfile';
import { useSession } from '../../../providers/SessionProvider';

export default function UserProfileScreen() {
  const { userId } = useLocalSearchParams();
  const isCurrentUser = userId === useSession().user.id;
  const profileQuery = useUserProfile(userId);
  const ratingsQuery = useUserRatings(userId);
  const user = profileQuery.data;

  return (
    <Screen>
      <ScreenHeader>
        {user && !user.isDeleted && !isCurrentUser && <UserMenuButton user={user} />}
      </ScreenHeader>
      {user ? (
        <PaginatedList
          query={ratingsQuery}
          skeleton={<UserProfileSkeleton />}
          ListHeaderComponent={<UserOverview user={user} isCurrentUser={isCurrentUser} />}
          renderItem={({ item: rating }) => <RatingCard rating={rating} />}
        />
      ) : (
        <QueryState query={profileQuery} skeleton={<UserProfileSkeleton />} />
      )}
    </Screen>
  );
}
