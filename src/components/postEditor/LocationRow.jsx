import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useNeighborhood } from '../../hooks/location/useNeighborhood';
import { useSession } from '../../providers/SessionProvider';
import { PointPickerModal } from '../map/PointPickerModal';
import { ActionSheet } from '../ui/ActionSheet';
import { ListRow } from '../ui/ListRow';
import { Spinner } from '../ui/Spinner';

/** `locateMutation` comes from useLocateUser. */
export function LocationRow({ value, locateMutation, onChange }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { data: area } = useNeighborhood(value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const areaName = area?.neighborhood || area?.town || t('distance.nearby');

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectPoint(point) {
    // The reset clears the notice and keeps a late position from replacing this choice.
    locateMutation.reset();
    setIsMapOpen(false);
    onChange(point);
  }

  function selectCurrentPoint() {
    locateMutation.mutate(undefined, { onSuccess: ({ point }) => point && onChange(point) });
  }

  const actions = [
    { icon: 'navigate', label: t('postEditor.location.current'), onPress: selectCurrentPoint },
    {
      icon: 'home',
      label: t('postEditor.location.home'),
      onPress: () => selectPoint(user.homePoint),
    },
    { icon: 'map', label: t('postEditor.location.pick'), onPress: () => setIsMapOpen(true) },
  ];

  return (
    <>
      <ListRow
        icon="location"
        label={t('postEditor.location.label')}
        value={locateMutation.isPending ? t('postEditor.location.locating') : areaName}
        accessory={locateMutation.isPending ? <Spinner /> : undefined}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t('postEditor.location.title')}
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {isMapOpen && (
        <PointPickerModal
          purpose="post"
          initialPoint={value}
          onConfirm={selectPoint}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </>
  );
}
