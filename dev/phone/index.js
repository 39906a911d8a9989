import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { View } from 'react-native';

import { AppRoot } from '../../src/AppRoot';
import { deviceServices } from '../../src/device';
import { createFakePushService } from '../fakes/pushService';
import { DevPanel } from '../panel/DevPanel';
import { getDevApiUrl } from '../panel/devServer';

const bundlerHost = new URL(`http://${Constants.expoConfig.hostUri}`).hostname;

const services = {
  ...deviceServices,
  apiUrl: getDevApiUrl(bundlerHost),
  pushService: createFakePushService(),
};

function PhoneApp() {
  return (
    <View className="flex-1">
      <AppRoot services={services} />
      <DevPanel services={services} />
    </View>
  );
}

registerRootComponent(PhoneApp);
