import { z } from 'zod';

import type { Stroke } from '@/lib/ink/stroke';

import { checkSchema, explanationSchema, problemSchema, transcriptSchema } from './replies';

/** A problem gets its question's id as it arrives, so that it can be saved only once. */
const offeredProblemSchema = problemSchema.extend({ id: z.string() });

const schemas = {
  transcribe: transcriptSchema,
  explain: explanationSchema,
  similar: z.object({ problems: z.array(offeredProblemSchema) }),
  check: checkSchema.extend({ inkPrint: z.string(), sessionId: z.string().optional() }),
};

export type AiKind = keyof typeof schemas;
export type AiContents = { [Kind in AiKind]: z.infer<(typeof schemas)[Kind]> };
export type OfferedProblem = z.infer<typeof offeredProblemSchema>;

export type AiResult<Kinds extends AiKind = AiKind> = {
  [Kind in Kinds]: { id: string; kind: Kind; createdAt: number; content: AiContents[Kind] };
}[Kinds];

const contentSchemas: { [Kind in AiKind]: z.ZodType<AiContents[Kind]> } = schemas;

/** Null for content that is damaged, which must not keep the learner from asking again. */
export function parseContent<Kind extends AiKind>(kind: Kind, json: string) {
  try {
    return contentSchemas[kind].parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Tells whether the working has changed since it was checked. */
export function inkPrint(strokes: readonly Stroke[]): string {
  let hash = 0;
  for (const { points } of strokes) {
    for (const [x, y] of points) {
      hash = (Math.imul(hash, 31) + Math.round(x) * 8191 + Math.round(y)) | 0;
    }
  }
  return `${strokes.length}:${hash}`;
}
