import { z } from 'zod';

import { AiError, type AiFailure } from './failure';

const partSchema = z.object({ text: z.string().default(''), thought: z.boolean().optional() });

const replySchema = z.object({
  promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
  candidates: z
    .array(
      z.object({
        finishReason: z.string().default(''),
        content: z.object({ parts: z.array(partSchema).optional() }).optional(),
      }),
    )
    .default([]),
});

function whyUnfinished(finishReason: string): AiFailure {
  if (finishReason.includes('RECITATION')) return 'recitation';
  return /SAFETY|PROHIBITED|BLOCKLIST|SPII|LANGUAGE/.test(finishReason) ? 'blocked' : 'cutOff';
}

/** The text of a 200 reply. Only one that the model finished counts. */
export function geminiText(body: unknown): string {
  const reply = replySchema.safeParse(body).data;
  if (reply?.promptFeedback?.blockReason) throw new AiError('blocked');

  const candidate = reply?.candidates[0];
  if (!candidate) throw new AiError('invalidReply');
  if (candidate.finishReason !== 'STOP') throw new AiError(whyUnfinished(candidate.finishReason));

  const parts = candidate.content?.parts ?? [];
  const text = parts.map((part) => (part.thought ? '' : part.text)).join('');
  if (!text.trim()) throw new AiError('invalidReply');
  return text;
}
