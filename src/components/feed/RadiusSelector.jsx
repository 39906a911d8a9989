import { useTranslation } from 'react-i18next';

import { RADIUS_OPTIONS_KM } from '../../constants/limits';
import { SegmentedControl } from '../ui/SegmentedControl';

export function RadiusSelector({ value, onChange }) {
  const { t } = useTranslation();
  const options = RADIUS_OPTIONS_KM.map((radiusKm) => ({
    value: radiusKm,
    label: t('distance.radius', { radiusKm }),
  }));

  return (
    <SegmentedControl
      label={t('feed.filters.radius')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
