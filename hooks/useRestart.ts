import type { Services } from '@/services/context';

import { requiredContext } from './required-context';

/**
 * Closes the notebook, runs `change`, and starts again on Today with whichever notebook is then
 * current. If `change` fails the app still starts again, and the promise rejects.
 */
export type Restart = (change?: (services: Services) => Promise<void>) => Promise<void>;

export const [RestartContext, useRestart] = requiredContext<Restart>('Restart');
