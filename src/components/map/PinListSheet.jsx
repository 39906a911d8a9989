import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CATEGORY_STYLES } from '../../constants/categories';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { ListCard } from '../ui/ListCard';
import { UserText } from '../ui/UserText';

/** Lists the posts that share one point on the map. */
export function PinListSheet({ pins, onSelect, onClose }) {
  const { t } = useTranslation();

  return (
    <BottomSheet title={t('map.pinListTitle')} onClose={onClose}>
      <ListCard>
        {pins.map((pin) => (
          <Pressable
            key={pin.id}
            role="button"
            onPress={() => onSelect(pin)}
            className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
          >
            <IconBadge {...CATEGORY_STYLES[pin.category]} size={40} />
            <View className="flex-1">
              <UserText weight="medium" align="start">
                {pin.title}
              </UserText>
              <AppText variant="small" color="muted">
                {t(`categories.${pin.category}`)}
              </AppText>
            </View>
            <Icon name="chevron-forward" size={18} color="muted" />
          </Pressable>
        ))}
      </ListCard>
      <Button label={t('actions.close')} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
