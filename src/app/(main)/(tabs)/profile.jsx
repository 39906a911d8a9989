import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AlertsCard } from '../../../components/profile/AlertsCard';
import { EditNameButton } from '../../../components/profile/EditNameButton';
import { LanguageRow } from '../../../components/profile/LanguageRow';
import { NeighborhoodRow } from '../../../components/profile/NeighborhoodRow';
import { NotificationsRow } from '../../../components/profile/NotificationsRow';
import { ProfileCard } from '../../../components/profile/ProfileCard';
import { SignOutRow } from '../../../components/profile/SignOutRow';
import { ListCard } from '../../../components/ui/ListCard';
import { ListRow } from '../../../components/ui/ListRow';
import { OfflineBanner } from '../../../components/ui/OfflineBanner';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { TabHeader } from '../../../components/ui/TabHeader';
import { useCurrentUserSync } from '../../../hooks/account/useCurrentUserSync';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useSession } from '../../../providers/SessionProvider';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  useRefetchOnFocus(useCurrentUserSync());

  return (
    <Screen>
      <TabHeader title={t('tabs.profile')}>
        <EditNameButton />
      </TabHeader>
      <ScrollContent>
        <OfflineBanner message={t('profile.offline')} />
        <ProfileCard />
        <AlertsCard />
        <ListCard>
          <ListRow
            icon="star"
            label={t('profile.myRatings')}
            onPress={() => router.navigate(`/users/${user.id}`)}
          />
          <NeighborhoodRow />
          <LanguageRow />
          <NotificationsRow />
          <ListRow
            icon="ban"
            label={t('blocking.listTitle')}
            onPress={() => router.navigate('/settings/blocked-users')}
          />
          <ListRow
            icon="shield-checkmark"
            label={t('legal.title')}
            onPress={() => router.navigate('/settings/safety')}
          />
        </ListCard>
        <ListCard>
          <SignOutRow />
          <ListRow
            icon="trash"
            tone="danger"
            label={t('deleteAccount.action')}
            onPress={() => router.navigate('/settings/delete-account')}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
