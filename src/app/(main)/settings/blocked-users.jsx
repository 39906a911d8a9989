import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockedUserCard } from '../../../components/safety/BlockedUserCard';
import { BlockSheet } from '../../../components/safety/BlockSheet';
import { PaginatedList } from '../../../components/ui/PaginatedList';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { RowsSkeleton } from '../../../components/ui/Skeleton';
import { useBlockedUsers } from '../../../hooks/safety/useBlockedUsers';

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  const [selectedUser, setSelectedUser] = useState(null);

  return (
    <Screen>
      <ScreenHeader title={t('blocking.listTitle')} />
      <PaginatedList
        query={query}
        skeleton={<RowsSkeleton count={3} />}
        emptyState={{
          icon: 'people',
          tone: 'success',
          title: t('blocking.emptyTitle'),
          message: t('blocking.emptyMessage'),
        }}
        renderItem={({ item: user }) => (
          <BlockedUserCard user={user} onUnblock={() => setSelectedUser(user)} />
        )}
      />
      {selectedUser && (
        <BlockSheet isBlocked user={selectedUser} onClose={() => setSelectedUser(null)} />
      )}
    </Screen>
  );
}
