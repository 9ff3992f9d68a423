import { and, eq } from 'drizzle-orm';

import type { PlacedStroke } from '@/lib/ink/ink';
import type { Db } from '@/services/database/database';
import { drafts, draftStrokes } from '@/services/database/schema/drafts';
import { among, insertAll } from '@/services/database/sql-helpers';

export interface Draft {
  durationMs: number;
  strokes: PlacedStroke[];
}

interface DraftChange {
  durationMs: number;
  added: readonly PlacedStroke[];
  removedPositions?: readonly number[];
}

export async function readDraft(db: Db, questionId: string): Promise<Draft> {
  const draft = await db.select().from(drafts).where(eq(drafts.questionId, questionId)).get();
  if (!draft) return { durationMs: 0, strokes: [] };
  const strokes = await db
    .select({ position: draftStrokes.position, stroke: draftStrokes.stroke })
    .from(draftStrokes)
    .where(eq(draftStrokes.questionId, questionId))
    .orderBy(draftStrokes.position);
  return { durationMs: draft.durationMs, strokes };
}

export async function changeDraft(
  db: Db,
  questionId: string,
  { durationMs, added, removedPositions = [] }: DraftChange,
): Promise<void> {
  await db
    .insert(drafts)
    .values({ questionId, durationMs })
    .onConflictDoUpdate({ target: drafts.questionId, set: { durationMs } });
  if (removedPositions.length > 0) {
    const isRemoved = among(draftStrokes.position, removedPositions.map(String));
    await db.delete(draftStrokes).where(and(eq(draftStrokes.questionId, questionId), isRemoved));
  }
  const rows = added.map((placed) => ({ ...placed, questionId }));
  await insertAll(db, draftStrokes, rows, 'replace');
}

export async function deleteDraft(db: Db, questionId: string): Promise<void> {
  await db.delete(drafts).where(eq(drafts.questionId, questionId));
}
