import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { Stroke } from '@/lib/ink/stroke';
import { CAUSES, ORIGINS, RESULTS } from '@/lib/schedule/session';

import { questionId } from './questions';

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    questionId: questionId(),
    /** Its place in the question's history, from 1. A clock that is set back cannot reorder it. */
    number: integer().notNull(),
    startedAt: integer().notNull(),
    /** The day on which the result was marked. */
    day: text().notNull(),
    result: text({ enum: RESULTS }).notNull(),
    origin: text({ enum: ORIGINS }).notNull(),
    cause: text({ enum: CAUSES }),
    /** Null when it was solved on paper. */
    durationMs: integer(),
    hasInk: integer({ mode: 'boolean' }).notNull(),
  },
  (t) => [
    uniqueIndex('sessions_by_question').on(t.questionId, t.number),
    index('sessions_by_day').on(t.day),
  ],
);

/** Apart from the session, so that lists and reports never read strokes. */
export const sessionInk = sqliteTable('session_ink', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  strokes: text({ mode: 'json' }).$type<Stroke[]>().notNull(),
  /** The typed question that strokes were written on, so that they stay on its words. */
  questionText: text(),
});

/**
 * Work done on each day. It is counted apart from the sessions, so that deleting a question
 * neither shrinks the forest nor reopens the day's cap.
 */
export const studyDays = sqliteTable('study_days', {
  day: text().primaryKey(),
  reviews: integer().notNull(),
  /** Those of origin `review`. */
  capUsed: integer().notNull(),
});
