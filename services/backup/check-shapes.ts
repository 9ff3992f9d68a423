import { getTableName } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { AppError } from '@/lib/errors/app-error';
import { strokeSchema } from '@/lib/ink/stroke';
import { paperLayoutSchema } from '@/lib/paper/layout';
import { photoEditsSchema } from '@/lib/photos/photo-edits';
import { RESULTS } from '@/lib/schedule/session';
import type { Db } from '@/services/database/database';
import { draftStrokes } from '@/services/database/schema/drafts';
import { papers } from '@/services/database/schema/papers';
import { photos, questions } from '@/services/database/schema/questions';
import { sessionInk } from '@/services/database/schema/sessions';

import { readingRows, storedValue } from './json-rows';
import type { Advance } from './progress';

/** What each JSON column holds. A test fails if the database has any other. */
export const SHAPES = new Map<SQLiteColumn, z.ZodType>([
  [questions.recentResults, z.array(z.enum(RESULTS))],
  [photos.edits, photoEditsSchema],
  [papers.layout, paperLayoutSchema],
  [draftStrokes.stroke, strokeSchema],
  [sessionInk.strokes, z.array(strokeSchema)],
]);

/**
 * A notebook has millions of ink points, and parsing each would take minutes without a JIT. A run
 * of them that are plainly three numbers has the same shape as one.
 */
const withFewerPoints = (json: string) =>
  json.replace(/(?:\[[-.\d]+,[-.\d]+,[-.\d]+\],){1,1000}/g, '[0,0,0],');

/** Rejects unless every JSON column, already known to be valid JSON, holds what the app expects. */
export async function checkShapes(db: Db, advance: Advance): Promise<void> {
  const sources = [...SHAPES].map(([column, shape]) => ({
    name: getTableName(column.table),
    table: column.table,
    fields: { value: storedValue(column) },
    schema: z.array(z.object({ value: shape })),
  }));
  const partsOf = await readingRows(db, sources, advance);
  for (const source of sources) {
    for await (const rows of partsOf(source)) {
      const { success } = source.schema.safeParse(JSON.parse(`[${withFewerPoints(rows)}]`));
      if (!success) throw new AppError('backup.errors.altered');
    }
  }
}
