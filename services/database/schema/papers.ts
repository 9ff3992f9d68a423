import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PaperLayout } from '@/lib/paper/layout';

import { questionId } from './questions';

export const papers = sqliteTable('papers', {
  id: text().primaryKey(),
  title: text().notNull(),
  layout: text({ mode: 'json' }).$type<PaperLayout>().notNull(),
  createdAt: integer().notNull(),
  gradedAt: integer(),
});

export const paperItems = sqliteTable(
  'paper_items',
  {
    paperId: text()
      .notNull()
      .references(() => papers.id, { onDelete: 'cascade' }),
    questionId: questionId(),
    position: integer().notNull(),
    /** Print the photo even though there is text. */
    asPhoto: integer({ mode: 'boolean' }).notNull().default(false),
    result: text({ enum: ['correct', 'wrong'] }),
  },
  (t) => [
    primaryKey({ columns: [t.paperId, t.questionId] }),
    index('paper_items_by_question').on(t.questionId),
  ],
);
