import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { getInitials } from '../../utils/text';
import { Icon } from './Icon';

const AVATAR_TONES = ['violet', 'success', 'pink', 'orange', 'teal', 'accent'];

function getAvatarTone(user) {
  if (user.isDeleted) {
    return 'neutral';
  }
  const lastIdByte = Number.parseInt(user.id.slice(-2), 16);
  return AVATAR_TONES[lastIdByte % AVATAR_TONES.length];
}

/** The initials stay under the photo, so they show while it loads or if it fails. */
export function Avatar({ user, size = 44, isOnline = false }) {
  const colors = useThemeColors();
  const tone = getAvatarTone(user);
  const initials = user.isDeleted ? '' : getInitials(user.displayName);

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[`${tone}-soft`] }}
    >
      {initials ? (
        <Text
          allowFontScaling={false}
          className="font-heebo-medium"
          style={{ color: colors[tone], fontSize: size * 0.38 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={tone} />
      )}
      {user.photoUrl && (
        <Image
          source={user.photoUrl}
          recyclingKey={user.photoUrl}
          style={[StyleSheet.absoluteFill, { borderRadius: size / 2 }]}
        />
      )}
      {isOnline && (
        <View className="absolute bottom-0 end-0 h-3.5 w-3.5 rounded-full border-2 border-surface bg-online" />
      )}
    </View>
  );
}
