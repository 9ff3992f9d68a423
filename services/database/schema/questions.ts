import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import type { PhotoEdits } from '@/lib/photos/photo-edits';
import { CATEGORIES, PHOTO_ROLES, TEXT_SOURCES } from '@/lib/questions/kinds';
import { CAUSES, type Result } from '@/lib/schedule/session';

/** Kept narrow, with texts and photos apart, so that scanning it stays cheap. */
export const questions = sqliteTable(
  'questions',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    scope: text().notNull(),
    level: integer().notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    /** Why it was missed the first time, before any review. */
    cause: text({ enum: CAUSES }),
    createdAt: integer().notNull(),
    addedOn: text().notNull(),
    archived: integer({ mode: 'boolean' }).notNull().default(false),
    sourceQuestionId: text().references((): AnySQLiteColumn => questions.id, {
      onDelete: 'set null',
    }),
    box: integer().notNull(),
    dueAt: text().notNull(),
    reviewCount: integer().notNull(),
    wrongStreakTotal: integer().notNull(),
    chronic: integer({ mode: 'boolean' }).notNull(),
    recentResults: text({ mode: 'json' }).$type<Result[]>().notNull(),
    lastReviewedOn: text(),
  },
  (t) => [
    index('questions_by_due').on(t.archived, t.dueAt, t.createdAt, t.id, t.lastReviewedOn),
    index('questions_by_age').on(t.archived, t.createdAt, t.id, t.category, t.level),
    index('questions_by_misses').on(t.archived, t.wrongStreakTotal, t.createdAt, t.id),
    index('questions_by_chronic').on(t.chronic, t.archived),
    index('questions_by_scope').on(t.scope, t.archived, t.createdAt, t.id),
    index('questions_by_readiness').on(t.archived, t.scope, t.box, t.chronic, t.recentResults),
    index('questions_by_source').on(t.sourceQuestionId),
  ],
);

/** For rows that go when their question does. */
export const questionId = () =>
  text()
    .notNull()
    .references(() => questions.id, { onDelete: 'cascade' });

/** One row for each question. A text that is absent is empty. */
export const questionTexts = sqliteTable(
  'question_texts',
  {
    questionId: questionId().primaryKey(),
    answer: text().notNull(),
    note: text().notNull(),
    textSource: text({ enum: TEXT_SOURCES }).notNull().default('learner'),
    explanationSource: text({ enum: TEXT_SOURCES }).notNull().default('learner'),
    /** The text alone is not enough to solve it. */
    needsFigure: integer({ mode: 'boolean' }).notNull().default(false),
    text: text().notNull(),
    explanationText: text().notNull(),
  },
  (t) => [
    index('question_texts_missing')
      .on(t.questionId)
      .where(sql`text = ''`),
  ],
);

/** Derived from the other tables by `searchText`, one row for each question. */
export const questionSearch = sqliteTable('question_search', {
  questionId: questionId().primaryKey(),
  folded: text().notNull(),
});

export const photos = sqliteTable(
  'photos',
  {
    questionId: questionId(),
    role: text({ enum: PHOTO_ROLES }).notNull(),
    file: text().notNull(),
    thumbnail: text().notNull(),
    original: text(),
    width: integer().notNull(),
    height: integer().notNull(),
    edits: text({ mode: 'json' }).$type<PhotoEdits>().notNull(),
  },
  (t) => [primaryKey({ columns: [t.questionId, t.role] })],
);

/** A tag exists while a question carries it. */
export const tags = sqliteTable('tags', {
  key: text().primaryKey(),
  name: text().notNull(),
});

export const questionTags = sqliteTable(
  'question_tags',
  {
    questionId: questionId(),
    tagKey: text()
      .notNull()
      .references(() => tags.key, { onDelete: 'cascade' }),
    position: integer().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.questionId, t.tagKey] }),
    index('question_tags_by_tag').on(t.tagKey, t.questionId),
  ],
);
