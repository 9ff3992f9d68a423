import { z } from 'zod';

import { codePointCount, LIMITS, tidyText } from '@/lib/questions/limits';
import { CAUSES } from '@/lib/schedule/session';

import { AiError } from './failure';
import { parseJsonWithTex } from './tex-json';

/* Each schema tells the model what to write, in this order, and checks what it wrote. */

const text = z
  .string()
  .overwrite(tidyText)
  .refine((value) => codePointCount(value) <= LIMITS.text);
const filled = text.refine((value) => value !== '');

const atMost = <Item extends z.ZodType>(count: number, item: Item) =>
  z
    .array(item)
    .overwrite((items) => items.slice(0, count))
    .max(count);

export const transcriptSchema = z.object({
  question: text,
  explanation: text,
  needsFigure: z.boolean(),
  tags: atMost(4, z.string()),
});

/** The hint comes last, so that it is written with the solution in hand. */
export const explanationSchema = z.object({
  steps: z.array(filled),
  answer: text,
  takeaway: text,
  hint: filled,
});

export const problemSchema = z.object({
  title: text,
  question: filled,
  solution: filled,
  answer: text,
});

export const similarSchema = z.object({ problems: atMost(3, problemSchema) });

export const checkSchema = z.object({
  summary: filled,
  verdict: z.enum(['mistake', 'sound', 'unfinished', 'unreadable']),
  wrongStep: text,
  reason: text,
  nextStep: text,
  cause: z.enum(CAUSES).nullable(),
});

export type Transcript = z.infer<typeof transcriptSchema>;
export type Explanation = z.infer<typeof explanationSchema>;
export type SimilarProblem = z.infer<typeof problemSchema>;
export type WorkingCheck = z.infer<typeof checkSchema>;

export function parseReply<Reply>(schema: z.ZodType<Reply>, json: string): Reply {
  try {
    return schema.parse(parseJsonWithTex(json));
  } catch {
    throw new AiError('invalidReply');
  }
}
