import './global.css';

import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_500Medium } from '@expo-google-fonts/heebo/500Medium';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import ioniconsFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from './providers/AppProviders';

const routeContext = require.context('./app');

// The root layout hides the splash screen.
preventAutoHideAsync();

export function AppRoot({ services }) {
  const [areFontsLoaded, fontError] = useFonts({
    Heebo_400Regular,
    Heebo_500Medium,
    Heebo_700Bold,
    // The library loads it on first use, which would draw the first screen without icons.
    Ionicons: ioniconsFont,
  });

  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError) && <ExpoRoot context={routeContext} />}
    </AppProviders>
  );
}
