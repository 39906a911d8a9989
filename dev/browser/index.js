import '@expo/metro-runtime';
// Must run before any module that reads I18nManager.
import './layoutDirection';
import './preview.css';

import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { AppRoot } from '../../src/AppRoot';
import { getLayoutDirection } from '../../src/utils/direction';
import { DevPanel } from '../panel/DevPanel';
import { browserServices } from './services';

function BrowserApp() {
  return (
    <View dir={getLayoutDirection()} className="flex-1">
      <AppRoot services={browserServices} />
      {!window.fakeDeviceOptions?.isDevPanelHidden && <DevPanel services={browserServices} />}
    </View>
  );
}

registerRootComponent(BrowserApp);
