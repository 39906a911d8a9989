import { Stack } from 'expo-router';

import { PushHost } from '../../components/push/PushHost';
import { useCurrentUserSync } from '../../hooks/account/useCurrentUserSync';
import { useLocaleSync } from '../../hooks/account/useLocaleSync';
import { usePendingPath } from '../../hooks/usePendingPath';
import { PushProvider } from '../../providers/PushProvider';
import { RealtimeProvider } from '../../providers/RealtimeProvider';

// Keeps the tabs under a screen that a link opens, so that Back leads to the Feed.
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  useCurrentUserSync();
  useLocaleSync();
  usePendingPath();

  return (
    <RealtimeProvider>
      <PushProvider>
        <Stack screenOptions={{ headerShown: false }} />
        <PushHost />
      </PushProvider>
    </RealtimeProvider>
  );
}
