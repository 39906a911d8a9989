import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { ToastHost } from '../components/ui/ToastHost';
import { useThemeColors } from '../hooks/useThemeColors';
import { useSession } from '../providers/SessionProvider';
import { getStartPath } from '../utils/onboarding';

export { CrashScreen as ErrorBoundary } from '../components/ui/CrashScreen';

export default function RootLayout() {
  const { background } = useThemeColors();
  const startPath = getStartPath(useSession());

  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={startPath === '/sign-in'}>
          <Stack.Screen name="(auth)/sign-in" />
          <Stack.Screen name="(auth)/verify-code" />
        </Stack.Protected>
        <Stack.Protected guard={startPath === '/name'}>
          <Stack.Screen name="(auth)/name" />
        </Stack.Protected>
        <Stack.Protected guard={startPath === '/location'}>
          <Stack.Screen name="(auth)/location" />
        </Stack.Protected>
        <Stack.Protected guard={startPath === '/'}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
