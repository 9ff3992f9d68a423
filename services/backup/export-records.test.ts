import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { backupOf, contentsOf, exportOf } from '@/dev/backup/journeys';
import { API_KEY, fillSmallNotebook, STROKES } from '@/dev/backup/small-notebook';
import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';

import { TABLES } from './tables';

/** Derived from other tables, or work that is still under way. A backup holds these too. */
const NOT_EXPORTED = [
  'question_search',
  'report_counts',
  'drafts',
  'draft_strokes',
  'review_queue',
];
/** Exported as each question's `tags`. */
const TAG_TABLES = ['tags', 'question_tags'];

let app;
let ids;

beforeAll(async () => {
  app = await createTestApp();
  app.clock.set(Date.parse('2027-03-10T12:00:00.007Z'));
  ids = await fillSmallNotebook(app);
});

test('a backup covers every table and column of the database', async () => {
  const stored = await app.notebook.read((db) =>
    db.values(
      sql`select t.name || '.' || c.name from sqlite_schema t, pragma_table_info(t.name) c`,
    ),
  );
  const backedUp = TABLES.flatMap((table) =>
    Object.keys(getTableColumns(table)).map((key) => `${getTableName(table)}.${toSnakeCase(key)}`),
  );
  expect(backedUp.sort()).toEqual(stored.flat().sort());
});

test('the small notebook, which fixtures are made from, has a row in every table', async () => {
  const { rows } = await contentsOf(app);
  expect(Object.keys(rows).filter((table) => rows[table].length === 0)).toEqual([]);
});

test('an export covers every table and column that is not named as left out', async () => {
  const { questions, sessions, papers, aiResults, studyDays, settings } = await exportOf(app);
  const placeOf = {
    questions: questions[0],
    question_texts: questions[0],
    photos: questions[0].photos[0],
    sessions: sessions[0],
    session_ink: sessions[0],
    papers: papers[0],
    paper_items: papers[0].items[0],
    ai_results: aiResults[0],
    study_days: studyDays[0],
    settings,
  };
  const absent = TABLES.flatMap((table) => {
    const name = getTableName(table);
    if ([...NOT_EXPORTED, ...TAG_TABLES].includes(name)) return [];
    const keys = Object.keys(getTableColumns(table));
    return keys.filter((key) => !(key in (placeOf[name] ?? {}))).map((key) => `${name}.${key}`);
  });
  // Each of these only ties a row to the record that it is nested in.
  expect(absent.sort()).toEqual([
    'paper_items.paperId',
    'photos.questionId',
    'question_texts.questionId',
    'session_ink.sessionId',
    'settings.id',
  ]);
});

test('an export reads as questions, sessions, papers, AI results, settings and forest', async () => {
  const { integral, similar } = ids;
  const now = '2027-03-10T12:00:00.007Z';
  const exported = await exportOf(app);
  expect(exported).toMatchObject({
    format: 'regrove-export',
    version: 1,
    exportedAt: now,
    settings: { notifyTime: '21:30', notifyOn: true, apiKeySet: true },
    forestMonths: [{ month: '2027-03', reviews: 4, stage: 1 }],
    questions: [
      {
        id: integral,
        tags: ['적분', 'calculus'],
        createdAt: now,
        chronic: true,
        imageUri: expect.stringMatching(/^[\w-]+\.jpg$/),
      },
      { id: similar, tags: [], imageUri: null, photos: [], sourceQuestionId: integral },
      { archived: true },
    ],
    papers: [{ questionIds: [similar, integral], gradedAt: null }],
    aiResults: [{ questionId: integral, kind: 'explain', content: expect.any(String) }],
  });
  expect(exported.sessions[0]).toMatchObject({ startedAt: now, result: 'wrong', strokes: STROKES });
});

test('neither file holds the API key', async () => {
  expect(JSON.stringify(await exportOf(app))).not.toContain(API_KEY);
  expect(Buffer.from(await backupOf(app)).includes(API_KEY)).toBe(false);
});

test('an export is whole for an empty notebook, and for one of many parts', async () => {
  const other = await createTestApp();
  expect(await exportOf(other)).toMatchObject({ questions: [], sessions: [], forestMonths: [] });

  const id = await addQuestion(other);
  const made = [];
  for (let count = 0; count < 2100; count++) made.push(await mark(other, id, 'unsure'));
  const { sessions } = await exportOf(other);
  expect(sessions.map((session) => session.id)).toEqual(made);
  expect(sessions[0].strokes).toEqual([]);
});
