import { z } from 'zod';

/** Positions and widths are fractions of the picture's width, so they hold at any size. */
const position = z.tuple([z.number(), z.number()]);

const coverSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('brush'), points: z.array(position), width: z.number() }),
  z.object({ kind: z.literal('box'), from: position, to: position }),
]);

export const photoEditsSchema = z.object({
  cleanUp: z.boolean(),
  fadePen: z.boolean(),
  /** White-out over the old answer. */
  covers: z.array(coverSchema),
});

export type PhotoEdits = z.infer<typeof photoEditsSchema>;

export const NO_EDITS: PhotoEdits = { cleanUp: false, fadePen: false, covers: [] };
