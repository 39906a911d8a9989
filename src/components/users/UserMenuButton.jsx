import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockSheet } from '../safety/BlockSheet';
import { ReportSheet } from '../safety/ReportSheet';
import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

export function UserMenuButton({ user }) {
  const { t } = useTranslation();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  const actions = [
    {
      icon: 'flag',
      tone: 'warning',
      label: t('userProfile.report'),
      onPress: () => setOpenSheetName('report'),
    },
    {
      icon: 'ban',
      tone: user.isBlockedByMe ? 'accent' : 'danger',
      label: user.isBlockedByMe ? t('userProfile.unblock') : t('userProfile.block'),
      onPress: () => setOpenSheetName('block'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('userProfile.menu')}
        onPress={() => setOpenSheetName('actions')}
      />
      {openSheetName === 'actions' && <ActionSheet actions={actions} onClose={closeSheet} />}
      {openSheetName === 'report' && (
        <ReportSheet targetType="user" targetId={user.id} onClose={closeSheet} />
      )}
      {openSheetName === 'block' && (
        <BlockSheet user={user} isBlocked={user.isBlockedByMe} onClose={closeSheet} />
      )}
    </>
  );
}
