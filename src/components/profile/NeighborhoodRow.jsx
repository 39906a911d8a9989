import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../providers/SessionProvider';
import { useToast } from '../../providers/ToastProvider';
import { HomePointPicker } from '../location/HomePointPicker';
import { ListRow } from '../ui/ListRow';

export function NeighborhoodRow() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { showToast } = useToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [localityName] = user.neighborhoodLabel.split(',');

  function handleSaved() {
    setIsPickerOpen(false);
    showToast(t('profile.neighborhoodSaved'));
  }

  return (
    <>
      <ListRow
        icon="home"
        label={t('profile.neighborhood')}
        value={localityName}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <HomePointPicker onSaved={handleSaved} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
