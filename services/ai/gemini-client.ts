import axios from 'axios';

import { AiError } from '@/lib/ai/failure';
import { concernsOneModel, geminiRefusal, soonestToLift } from '@/lib/ai/gemini-refusal';
import { geminiText } from '@/lib/ai/gemini-reply';
import { GEMINI_MODELS, geminiRequest } from '@/lib/ai/gemini-request';

import type { AiCall, AiClient } from './ai-client';

const GEMINI_URL = 'https://generativelanguage.googleapis.com/v1beta';

/** How long a model that refused is asked last, unless Google names a time. */
const REST_MS = 10 * 60_000;

async function post(url: string, body: object, { key, signal }: AiCall) {
  try {
    return await axios.post<unknown>(url, body, {
      headers: { 'x-goog-api-key': key },
      signal,
      validateStatus: null,
    });
  } catch {
    // An axios error holds the request's headers, so it goes no further than this.
    throw new AiError(signal.aborted ? 'cancelled' : 'offline');
  }
}

export function createGeminiClient(baseUrl = GEMINI_URL): AiClient {
  const restsUntil = new Map<string, number>();

  /** Spares a long run from uploading every photo to a model whose quota is spent. */
  function restedFirst(): string[] {
    const rested = GEMINI_MODELS.filter((model) => (restsUntil.get(model) ?? 0) <= Date.now());
    return [...new Set([...rested, ...GEMINI_MODELS])];
  }

  return {
    async generate(prompt, call) {
      const body = geminiRequest(prompt);
      const refusals: AiError[] = [];
      for (const model of restedFirst()) {
        const reply = await post(`${baseUrl}/models/${model}:generateContent`, body, call);
        if (reply.status === 200) return geminiText(reply.data);

        const refusal = geminiRefusal(reply.status, reply.data);
        if (!concernsOneModel(refusal)) throw refusal;
        restsUntil.set(model, Date.now() + (refusal.retryAfterMs ?? REST_MS));
        refusals.push(refusal);
      }
      throw soonestToLift(refusals);
    },
  };
}
