import type { z } from 'zod';

import { AiError } from '@/lib/ai/failure';
import { KEY_TEST_PROMPT, type Prompt } from '@/lib/ai/prompts';
import { parseReply } from '@/lib/ai/replies';
import type { AppContext } from '@/services/context';
import { readApiKey } from '@/services/secrets/api-key';

import { throwIfCancelled } from './pause';

const DEADLINE_MS = 30_000;

/**
 * One deadline covers every model that is tried. The timer is our own, because on Android axios
 * reports its timeout as a lost connection.
 */
async function generate(app: AppContext, prompt: Prompt, signal: AbortSignal): Promise<string> {
  const key = await readApiKey(app);
  if (!key) throw new AiError('noKey');
  throwIfCancelled(signal);

  const call = new AbortController();
  const abort = () => call.abort();
  const deadline = setTimeout(abort, DEADLINE_MS);
  signal.addEventListener('abort', abort);
  try {
    return await app.ai.generate(prompt, { key, signal: call.signal });
  } catch (error) {
    throwIfCancelled(signal);
    throw call.signal.aborted ? new AiError('timeout') : error;
  } finally {
    clearTimeout(deadline);
    signal.removeEventListener('abort', abort);
  }
}

/** Asks on the learner's key, and returns the checked reply. */
export const ask = async <Reply>(
  app: AppContext,
  prompt: Omit<Prompt, 'reply'> & { reply: z.ZodType<Reply> },
  signal: AbortSignal,
): Promise<Reply> => parseReply(prompt.reply, await generate(app, prompt, signal));

export async function testApiKey(app: AppContext, signal: AbortSignal): Promise<void> {
  await generate(app, KEY_TEST_PROMPT, signal);
}
