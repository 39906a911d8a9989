import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { BottomTabBarHeightCallbackContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { SHADOWS } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useThemeColors';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';

const MIN_BOTTOM_MARGIN = 12;
// iOS has no trait for 'tablist' or 'tab'. VoiceOver announces tabs only inside a 'tabbar'.
const ROLE_PROPS = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** Reads `title`, `iconName` and `tabBarBadge` from each tab's options. */
export function FloatingTabBar({ state, descriptors, navigation, insets }) {
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      onLayout={(event) => setTabBarHeight(event.nativeEvent.layout.height)}
      className="absolute inset-x-0 bottom-0 px-3.5"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
    >
      <BackgroundFade />
      <View
        {...ROLE_PROPS}
        className="min-h-[68px] flex-row rounded-full border border-border bg-surface p-1.5"
        style={SHADOWS.floating}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            options={descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

/** Hides the strip of scrolled content that would otherwise show below the bar. */
function BackgroundFade() {
  const { background } = useThemeColors();
  const transparentBackground = `${background}00`;

  return (
    <LinearGradient
      colors={[transparentBackground, background, background]}
      style={StyleSheet.absoluteFill}
    />
  );
}

function TabButton({ options, isSelected, onPress }) {
  const { t } = useTranslation();
  const { title: label, iconName, tabBarBadge: unreadCount } = options;
  const color = isSelected ? 'accent' : 'muted';

  return (
    <Pressable
      role="tab"
      aria-label={unreadCount ? t('tabs.labelWithUnreadCount', { label, unreadCount }) : label}
      aria-selected={isSelected}
      // The label barely scales, so iOS shows it enlarged on a long press, as its own tab bar does.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className={clsx(
        'min-h-11 min-w-11 shrink grow items-center justify-center rounded-full active:opacity-70',
        isSelected ? 'bg-accent-soft' : 'bg-surface',
      )}
    >
      <Icon name={isSelected ? iconName : `${iconName}-outline`} size={23} color={color} />
      <AppText
        variant="caption"
        weight={isSelected ? 'medium' : 'regular'}
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.25}
      >
        {label}
      </AppText>
      <CountBadge count={unreadCount} className="absolute start-1/2 top-0 ms-1 bg-danger-solid" />
    </Pressable>
  );
}
