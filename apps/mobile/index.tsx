import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App';
import { createDeviceServices } from './src/device/device-services';

void preventAutoHideAsync();

const deviceServices = createDeviceServices();

registerRootComponent(function Root() {
  return <App deviceServices={deviceServices} />;
});
