import { z } from 'zod';

import type { Prompt, PromptPart } from './prompts';

/** In order of preference. The aliases at the end outlive the retirement of any one model. */
export const GEMINI_MODELS = [
  'gemini-helium',
  'gemini-3.5-flash-lite',
  'gemini-flash-latest',
  'gemini-flash-lite-latest',
] as const;

const toPart = (part: PromptPart) =>
  'jpeg' in part ? { inlineData: { mimeType: 'image/jpeg', data: part.jpeg } } : part;

function asJson(reply: z.ZodType) {
  const { $schema: _dialect, ...responseJsonSchema } = z.toJSONSchema(reply);
  return { responseMimeType: 'application/json', responseJsonSchema };
}

/** The body of a `generateContent` call. */
export const geminiRequest = ({ instructions, material, reply }: Prompt) => ({
  systemInstruction: { parts: [{ text: instructions }] },
  contents: [{ role: 'user', parts: material.map(toPart) }],
  generationConfig: {
    ...(reply && asJson(reply)),
    // Every listed model accepts "low". There is no token cap, as thinking would count against it.
    thinkingConfig: { thinkingLevel: 'low' },
  },
  // Paid projects keep a log of their requests unless told not to.
  store: false,
});
