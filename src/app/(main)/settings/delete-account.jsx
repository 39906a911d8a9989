import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FactsCard } from '../../../components/settings/FactsCard';
import { Button } from '../../../components/ui/Button';
import { ConfirmationSheet } from '../../../components/ui/ConfirmationSheet';
import { IconHeadline } from '../../../components/ui/IconHeadline';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { useDeleteAccount } from '../../../hooks/account/useDeleteAccount';

const DELETION_FACTS = [
  { name: 'profile', icon: 'person', tone: 'neutral' },
  { name: 'posts', icon: 'albums', tone: 'neutral' },
  { name: 'conversations', icon: 'chatbubbles', tone: 'neutral' },
  { name: 'signUp', icon: 'refresh', tone: 'neutral' },
];

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const mutation = useDeleteAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title={t('deleteAccount.action')} />
      <ScrollContent>
        <IconHeadline
          icon="trash"
          tone="danger"
          title={t('deleteAccount.title')}
          message={t('deleteAccount.message')}
        />
        <FactsCard facts={DELETION_FACTS} keyPrefix="deleteAccount.facts" />
        <Button
          variant="danger"
          label={t('deleteAccount.submit')}
          onPress={() => setIsSheetOpen(true)}
          className="mt-auto"
        />
      </ScrollContent>
      {isSheetOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('deleteAccount.confirmTitle')}
          message={t('deleteAccount.confirmMessage')}
          confirmLabel={t('deleteAccount.confirm')}
          cancelLabel={t('deleteAccount.cancel')}
          mutation={mutation}
          onConfirm={() => mutation.mutate()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
