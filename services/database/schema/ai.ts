import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { questionId } from './questions';

export const aiResults = sqliteTable(
  'ai_results',
  {
    id: text().primaryKey(),
    questionId: questionId(),
    kind: text({ enum: ['transcribe', 'explain', 'similar', 'check'] }).notNull(),
    createdAt: integer().notNull(),
    content: text().notNull(),
  },
  (t) => [index('ai_results_by_question').on(t.questionId, t.kind, t.createdAt)],
);
