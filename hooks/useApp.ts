import type { AppContext } from '@/services/context';

import { requiredContext } from './required-context';

/** The services with the open notebook, for I/O that must not pass through the store. */
export const [OpenAppContext, useApp] = requiredContext<AppContext>('App');
