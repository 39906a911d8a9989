import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';

export function Spinner({ color = 'accent' }) {
  const { t } = useTranslation();
  const colors = useThemeColors();

  // ActivityIndicator ignores aria-label.
  return <ActivityIndicator accessibilityLabel={t('states.loading')} color={colors[color]} />;
}
