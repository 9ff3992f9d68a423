import { z } from 'zod';

import { clamp } from '@/lib/geometry/shapes';

export const strokeSchema = z.object({
  /** `[x, y, pressure]`, in sheet units. */
  points: z.array(z.tuple([z.number(), z.number(), z.number()])),
  /** `#RRGGBB` for a pen, and `#RRGGBBAA` for the highlighter. */
  color: z.string(),
  width: z.number(),
});

export type Stroke = z.infer<typeof strokeSchema>;
export type InkPoint = Stroke['points'][number];

/** The most that one session's strokes may take as JSON. */
export const MAX_INK_BYTES = 2_000_000;

/** Draws a stroke at its nominal width. It stands in where no pressure is reported. */
export const EVEN_PRESSURE = 0.5;

/** Adding zero turns -0 into the 0 that JSON would give back. */
const rounded = (value: number, steps: number) => Math.round(value * steps) / steps + 0;

export const inkPoint = (x: number, y: number, pressure: number): InkPoint => [
  rounded(x, 10),
  rounded(y, 10),
  rounded(clamp(pressure, 0, 1), 100),
];

/** What a stroke adds to a JSON array, with its comma. */
export const strokeBytes = (stroke: Stroke): number => JSON.stringify(stroke).length + 1;

export const isHighlight = (stroke: Stroke): boolean => stroke.color.length === 9;

/** Sorts highlights under the pen, whichever came first. */
export const byLayer = (a: Stroke, b: Stroke): number =>
  Number(isHighlight(b)) - Number(isHighlight(a));
