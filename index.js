import { registerRootComponent } from 'expo';

import { AppRoot } from './src/AppRoot';
import { deviceServices } from './src/device';
import { pushService } from './src/device/pushService';

const services = { ...deviceServices, pushService, apiUrl: process.env.EXPO_PUBLIC_API_URL };

function App() {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
