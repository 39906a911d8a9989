import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useNeighborhood } from '../../hooks/location/useNeighborhood';
import { useViewerLocation } from '../../hooks/location/useViewerLocation';
import { createPersistedMeta } from '../../storage/queryPersistence';
import { Icon } from '../ui/Icon';
import { IconLabel } from '../ui/IconLabel';
import { AreaSheet, SOURCE_ICONS } from './AreaSheet';

/** Names the area that the Feed shows, and opens the sheet that changes it. */
export function AreaButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { point, source } = useViewerLocation();
  const neighborhood = useNeighborhood(point, {
    placeholderData: keepPreviousData,
    meta: createPersistedMeta(),
  });
  const areaName = neighborhood.data?.label || t('distance.nearby');

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('feed.area.buttonLabel', { areaName })}
        onPress={() => setIsSheetOpen(true)}
        // The touch target extends over the wordmark above it.
        className="-mt-3 max-w-full flex-row items-center gap-1 py-3 active:opacity-60"
      >
        <IconLabel icon={SOURCE_ICONS[source]} numberOfLines={1}>
          {areaName}
        </IconLabel>
        <Icon name="chevron-down" size={14} color="muted" />
      </Pressable>
      {isSheetOpen && <AreaSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
