import { AiError } from '@/lib/ai/failure';
import type { AiClient } from '@/services/ai/ai-client';
import { createGeminiClient } from '@/services/ai/gemini-client';

import { fakeAi, TEST_KEYS } from './fake-ai';

const gemini = createGeminiClient();

/** The test keys get the fake, which goes offline with the browser. Any other key gets Gemini. */
export const previewAi: AiClient = {
  async generate(prompt, call) {
    if (!TEST_KEYS.includes(call.key)) return gemini.generate(prompt, call);
    if (!navigator.onLine) throw new AiError('offline');
    return fakeAi.generate(prompt, call);
  },
};
