import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar } from '../../../components/ui/FloatingTabBar';
import { useUnreadCount } from '../../../hooks/chat/useUnreadCount';

export default function TabsLayout() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: t('tabs.feed'), iconName: 'home' }} />
      <Tabs.Screen name="map" options={{ title: t('tabs.map'), iconName: 'map' }} />
      <Tabs.Screen name="my-posts" options={{ title: t('tabs.myPosts'), iconName: 'albums' }} />
      <Tabs.Screen
        name="inbox"
        options={{ title: t('tabs.inbox'), iconName: 'chatbubbles', tabBarBadge: unreadCount }}
      />
      <Tabs.Screen name="profile" options={{ title: t('tabs.profile'), iconName: 'person' }} />
    </Tabs>
  );
}
