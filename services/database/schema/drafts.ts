import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Stroke } from '@/lib/ink/stroke';
import { ORIGINS } from '@/lib/schedule/session';

import { questionId } from './questions';
import { sessions } from './sessions';

/** An unfinished solution. It becomes a session when a result is marked. */
export const drafts = sqliteTable('drafts', {
  questionId: questionId().primaryKey(),
  durationMs: integer().notNull(),
});

/** A row for each stroke, so that saving one costs the same however many came before. */
export const draftStrokes = sqliteTable(
  'draft_strokes',
  {
    questionId: text()
      .notNull()
      .references(() => drafts.questionId, { onDelete: 'cascade' }),
    position: integer().notNull(),
    stroke: text({ mode: 'json' }).$type<Stroke>().notNull(),
  },
  (t) => [primaryKey({ columns: [t.questionId, t.position] })],
);

/** The review that is under way, so that it outlives the app. */
export const reviewQueue = sqliteTable(
  'review_queue',
  {
    position: integer().primaryKey(),
    questionId: questionId().unique('review_queue_by_question'),
    origin: text({ enum: ORIGINS }).notNull(),
    /** Null while the question waits. */
    sessionId: text().references(() => sessions.id, { onDelete: 'set null' }),
  },
  (t) => [index('review_queue_by_session').on(t.sessionId)],
);
