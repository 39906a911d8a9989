import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Headline } from '../ui/Headline';
import { InfoRow } from '../ui/InfoRow';
import { OrbitIllustration } from '../ui/OrbitIllustration';

// The illustration takes the height that the screen's text and buttons leave.
const TEXT_AND_BUTTONS_HEIGHT = 450;
const MIN_ILLUSTRATION_SIZE = 110;
const MAX_ILLUSTRATION_SIZE = 270;

export function LocationExplanation({ areDetailsShown }) {
  const { t } = useTranslation();
  const freeHeight = useWindowDimensions().height - TEXT_AND_BUTTONS_HEIGHT;
  const size = Math.min(Math.max(freeHeight, MIN_ILLUSTRATION_SIZE), MAX_ILLUSTRATION_SIZE);

  return (
    <View className="grow justify-center gap-4 pt-4">
      <OrbitIllustration icon="location" size={size} />
      <View className="max-w-xs self-center">
        <Headline variant="display" title={t('location.title')} message={t('location.message')} />
      </View>
      {areDetailsShown && (
        <View className="w-full max-w-xs gap-3 self-center pt-1">
          <InfoRow
            icon="eye-off"
            title={t('location.privacyTitle')}
            description={t('location.privacyMessage')}
          />
          <InfoRow
            icon="phone-portrait"
            title={t('location.foregroundTitle')}
            description={t('location.foregroundMessage')}
          />
        </View>
      )}
    </View>
  );
}
