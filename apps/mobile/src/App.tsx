import type { DeviceServices } from '@starwend/core';
import { ExpoRoot } from 'expo-router';

import { DeviceServicesContext } from './providers/services';

export interface AppProps {
  deviceServices: DeviceServices;
}

const routes = require.context('../app');

export function App({ deviceServices }: AppProps) {
  return (
    <DeviceServicesContext value={deviceServices}>
      <ExpoRoot context={routes} />
    </DeviceServicesContext>
  );
}
