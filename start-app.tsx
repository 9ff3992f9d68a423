import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/components/app/AppRoot';
import { routes } from '@/routes';
import type { Services } from '@/services/context';

/** Starts the app on the given services. An `overlay` is drawn above every screen. */
export function startApp(services: Services, overlay?: ReactNode): void {
  registerRootComponent(function Regrove() {
    return <AppRoot services={services} routes={routes} overlay={overlay} />;
  });
}
