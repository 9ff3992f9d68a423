import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';

import { AppRoot } from '@/components/app/AppRoot';
import { routes } from '@/routes';
import type { Services } from '@/services/context';

/** Starts the app on the given services. An `overlay` is drawn above every screen. */
export function startApp(services: Services, overlay?: ReactNode): void {
  // Hidden tabs leave the view tree. It is the default on a device, but not everywhere.
  enableScreens();
  registerRootComponent(function Regrove() {
    return <AppRoot services={services} routes={routes} overlay={overlay} />;
  });
}
