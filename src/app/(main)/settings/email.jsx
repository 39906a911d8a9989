import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailForm } from '../../../components/settings/EmailForm';
import { EmailStatus } from '../../../components/settings/EmailStatus';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { RowsSkeleton } from '../../../components/ui/Skeleton';
import { useEmailAddress } from '../../../hooks/settings/useEmailAddress';

export default function EmailScreen() {
  const { t } = useTranslation();
  const query = useEmailAddress();
  const [isEditing, setIsEditing] = useState(false);
  const stopEditing = () => setIsEditing(false);

  return (
    <Screen>
      <ScreenHeader title={t('emailSettings.title')} onBack={isEditing ? stopEditing : undefined} />
      <QueryState
        query={query}
        skeleton={<RowsSkeleton count={2} />}
        offlineMessage={t('profile.offline')}
      >
        {(address) =>
          address.email && !isEditing ? (
            <EmailStatus address={address} onEdit={() => setIsEditing(true)} />
          ) : (
            <EmailForm initialEmail={address.email ?? ''} onSaved={stopEditing} />
          )
        }
      </QueryState>
    </Screen>
  );
}
