import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { DeviceContext } from './data/contexts';
import { createDevice } from './data/device';
import type { Ports } from './ports';

/** `overlay` is drawn above every screen, for ports that bring sheets of their own. */
export function startApp(ports: Ports, overlay?: ReactNode) {
  const device = createDevice(ports);
  const routes = require.context('./app');
  registerRootComponent(() => (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
      {overlay}
    </DeviceContext>
  ));
}
