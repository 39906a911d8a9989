import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocateUser } from '../../hooks/location/useLocateUser';
import { useViewerLocation } from '../../hooks/location/useViewerLocation';
import { useSession } from '../../providers/SessionProvider';
import { HomePointPicker } from '../location/HomePointPicker';
import { LocationNotice } from '../location/LocationNotice';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { RadioRow } from '../ui/RadioRow';
import { Spinner } from '../ui/Spinner';

export const SOURCE_ICONS = { current: 'navigate', home: 'home' };

/** Switches the viewer's location between the current position and the home point. */
export function AreaSheet({ onClose }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { source, setPreferredSource } = useViewerLocation();
  const locateMutation = useLocateUser();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pendingProps = locateMutation.isPending && { disabled: true, accessory: <Spinner /> };

  function selectSource(nextSource) {
    setPreferredSource(nextSource);
    onClose();
  }

  function selectCurrentPosition() {
    locateMutation.mutate(undefined, {
      onSuccess: ({ point }) => point && selectSource('current'),
    });
  }

  function openPicker() {
    // A position that arrives late would close the picker.
    locateMutation.reset();
    setIsPickerOpen(true);
  }

  if (isPickerOpen) {
    return (
      <HomePointPicker
        onSaved={() => selectSource('home')}
        onClose={() => setIsPickerOpen(false)}
      />
    );
  }
  return (
    <BottomSheet title={t('feed.area.title')} onClose={onClose}>
      <ListCard role="radiogroup" aria-label={t('feed.area.title')}>
        <RadioRow
          icon={SOURCE_ICONS.current}
          label={t('feed.area.current')}
          description={t('feed.area.currentDescription')}
          isSelected={source === 'current'}
          onPress={selectCurrentPosition}
          {...pendingProps}
        />
        <RadioRow
          icon={SOURCE_ICONS.home}
          tone="success"
          label={t('feed.area.home')}
          description={user.neighborhoodLabel}
          isSelected={source === 'home'}
          onPress={() => selectSource('home')}
        />
      </ListCard>
      {source === 'home' && <LocationNotice status={locateMutation.data?.status} />}
      <Button
        icon="map"
        label={t('feed.area.changeHome')}
        variant="secondary"
        onPress={openPicker}
      />
    </BottomSheet>
  );
}
