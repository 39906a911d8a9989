import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useRemovePhoto } from '../../hooks/account/useProfilePhoto';
import { ActionSheet } from '../ui/ActionSheet';
import { Avatar } from '../ui/Avatar';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { Icon } from '../ui/Icon';

/** `photo` is the result of useProfilePhoto. */
export function PhotoButton({ user, photo }) {
  const { t } = useTranslation();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  const actions = [
    { icon: 'image', label: t('photo.choose'), onPress: photo.pickPhoto },
    {
      icon: 'trash',
      tone: 'danger',
      label: t('photo.remove'),
      onPress: () => setOpenSheetName('remove'),
    },
  ];

  return (
    <>
      <Pressable
        role="button"
        aria-label={user.photoUrl ? t('photo.change') : t('photo.add')}
        aria-busy={photo.isBusy}
        disabled={photo.isBusy}
        onPress={user.photoUrl ? () => setOpenSheetName('actions') : photo.pickPhoto}
        className="active:opacity-70"
      >
        <Avatar user={user} size={84} />
        <View className="absolute -bottom-0.5 -end-0.5 h-8 w-8 items-center justify-center rounded-full border-2 border-surface bg-accent-solid">
          <Icon name="camera" size={16} color="white" />
        </View>
      </Pressable>
      {openSheetName === 'actions' && (
        <ActionSheet title={t('photo.title')} actions={actions} onClose={closeSheet} />
      )}
      {openSheetName === 'remove' && <RemovePhotoSheet onClose={closeSheet} />}
    </>
  );
}

function RemovePhotoSheet({ onClose }) {
  const { t } = useTranslation();
  const mutation = useRemovePhoto();

  return (
    <ConfirmationSheet
      isDestructive
      title={t('photo.removeTitle')}
      message={t('photo.removeMessage')}
      confirmLabel={t('photo.confirmRemove')}
      mutation={mutation}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
