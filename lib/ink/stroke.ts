import { z } from 'zod';

export const strokeSchema = z.object({
  /** `[x, y, pressure]`, in sheet units. */
  points: z.array(z.tuple([z.number(), z.number(), z.number()])),
  color: z.string(),
  width: z.number(),
});

export type Stroke = z.infer<typeof strokeSchema>;
