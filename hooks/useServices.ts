import type { Services } from '@/services/context';

import { requiredContext } from './required-context';

/** What the entry point handed in. It is there even when the notebook will not open. */
export const [ServicesContext, useServices] = requiredContext<Services>('Services');
