import { AiError } from '@/lib/ai/failure';
import type { AiClient } from '@/services/ai/ai-client';
import { pause } from '@/services/ai/pause';

import { CANNED_REPLIES } from './canned-replies';

export const TEST_KEYS = ['test-ok', 'test-slow', 'test-rejected', 'test-offline'];

/** Past the app's deadline, so that the one key shows the loader, Cancel and the timeout. */
const SLOW_MS = 45_000;

/** Behaves as its key says, and rejects any key that it does not know. */
export const fakeAi: AiClient = {
  async generate({ task }, { key, signal }) {
    if (key === 'test-offline') throw new AiError('offline');
    if (key === 'test-slow') await pause(SLOW_MS, signal);
    else if (key !== 'test-ok') throw new AiError('keyInvalid');
    return JSON.stringify(CANNED_REPLIES[task]);
  },
};
