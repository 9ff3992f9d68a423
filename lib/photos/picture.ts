import { z } from 'zod';

import type { Quad, Size } from '@/lib/geometry/shapes';

import { cornersOf } from './corners';
import { photoEditsSchema } from './photo-edits';
import { turnCorners, turnedSize } from './turns';

/** A photo as it arrived, kept untouched until the capture ends. Its size is the upright one. */
export const sourceSchema = z.object({
  path: z.string(),
  width: z.number(),
  height: z.number(),
  /** False when its format can hold transparency. */
  opaque: z.boolean(),
  /** Quarter turns clockwise, by the learner. */
  turns: z.number(),
});

const point = z.object({ x: z.number(), y: z.number() });

/** One crop. Its corners are in pixels of the turned photo. */
export const partSchema = z.object({
  source: sourceSchema,
  corners: z.tuple([point, point, point, point]).readonly(),
});

/** The recipe for an image: crops to stack, and what to do to the result. */
export const pictureSchema = z.object({ parts: z.array(partSchema), edits: photoEditsSchema });

export type Source = z.infer<typeof sourceSchema>;
export type Part = z.infer<typeof partSchema>;
export type Picture = z.infer<typeof pictureSchema>;

export const shownSize = (source: Source): Size => turnedSize(source, source.turns);

export const wholePhoto = (source: Source): Part => ({
  source,
  corners: cornersOf(shownSize(source)),
});

/** A part's corners on its photo, when that stands at another number of turns. */
export const cornersAt = ({ source, corners }: Part, turns: number): Quad =>
  turnCorners(corners, shownSize(source), turns - source.turns);
