import { getTableColumns } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import fc from 'fast-check';

import { backupOf, contentsOf, restoreInto, whileClosed } from '@/dev/backup/journeys';
import { addQuestion, createTestApp, mark, stubPhoto } from '@/dev/testing/test-app';
import { defaultLayout } from '@/lib/paper/layout';
import { RESULTS } from '@/lib/schedule/session';
import { photos } from '@/services/database/schema/questions';
import { settings } from '@/services/database/schema/settings';
import { wipe } from '@/services/notebook/wipe';
import { deleteQuestions } from '@/services/questions/delete-questions';

import { DAYS } from './check-records';
import { TABLES } from './tables';

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme', maxLength: 3 }),
  fc.constantFrom(
    'null',
    '007',
    '[1, 2]',
    '{"a": 1}',
    '"\\\'',
    'a\0b',
    '\\frac{1}{2}\n',
    '확률 😀',
  ),
);
const bytes = fc.uint8Array({ maxLength: 1500, size: 'max' });
const number = fc.oneof(fc.maxSafeInteger(), fc.double({ min: 0.001, max: 1e13, noNaN: true }));
const photo = fc
  .record({ file: bytes, thumbnail: bytes, original: fc.option(bytes) })
  .map((files) => ({ ...stubPhoto(), ...files }));
const stroke = fc.record(
  {
    points: fc.array(fc.tuple(number, number, number)),
    color: text,
    width: number,
  },
  { noNullPrototype: true },
);

const life = fc.record({
  question: fc.record({
    title: text.map((rest) => `Q${rest}`),
    text: text.map((rest) => `Solve ${rest}`),
    tags: fc.array(text, { maxLength: 3 }),
    photo: fc.option(photo),
    explanationPhoto: fc.option(photo),
  }),
  marks: fc.array(fc.tuple(fc.constantFrom(...RESULTS), fc.array(stroke, { maxLength: 3 })), {
    maxLength: 4,
  }),
  isDeleted: fc.nat(4).map((draw) => draw === 0),
});

const JSON_COLUMNS = {
  recentResults: fc.array(fc.constantFrom(...RESULTS)),
  layout: fc.constantFrom('US', 'KR').map(defaultLayout),
  stroke,
  strokes: fc.array(stroke),
};

function valuesOf(column) {
  if (DAYS.includes(column)) return fc.constantFrom('1999-12-31', '2027-03-10', '2028-02-29');
  const byType = {
    string: text,
    number: column.primary ? fc.integer() : number,
    boolean: fc.boolean(),
    json: JSON_COLUMNS[column.name],
  };
  return column.enumValues ? fc.constantFrom(...column.enumValues) : byType[column.dataType];
}

/** Draws a row from the schema itself, so that a new table or column is covered at once. */
async function addAnyRow(db, table, draw) {
  const references = getTableConfig(table).foreignKeys.map((key) => key.reference());
  const row = {};
  for (const [key, column] of Object.entries(getTableColumns(table))) {
    let values = valuesOf(column);
    const parent = references.find(({ columns }) => columns[0] === column);
    if (parent) {
      if (!(await db.$count(parent.foreignTable))) await addAnyRow(db, parent.foreignTable, draw);
      const keys = await db.select({ key: parent.foreignColumns[0] }).from(parent.foreignTable);
      values = fc.constantFrom(...keys.map((found) => found.key));
    }
    row[key] = draw(() => (column.notNull ? values : fc.option(values)));
  }
  await db.insert(table).values(row).onConflictDoNothing();
}

test('back up, wipe and restore gives identical records and image bytes', async () => {
  const property = fc.asyncProperty(
    fc.array(life, { maxLength: 5 }),
    fc.gen(),
    async (lives, draw) => {
      const app = await createTestApp();
      await addQuestion(app);
      for (const { question, marks, isDeleted } of lives) {
        const id = await addQuestion(app, question);
        for (const [result, strokes] of marks) {
          app.clock.advanceDays(1);
          await mark(app, id, result, { strokes });
        }
        if (isDeleted) await deleteQuestions(app, [id]);
      }
      for (const table of TABLES.filter((any) => any !== photos && any !== settings)) {
        await app.notebook.write((db) => addAnyRow(db, table, draw));
      }

      const backup = await backupOf(app);
      const before = await contentsOf(app);
      await whileClosed(app, () => wipe(app));
      expect(Object.values((await contentsOf(app)).rows).flat()).toEqual([]);

      expect(await restoreInto(app, backup)).toBe(true);
      expect(await contentsOf(app)).toEqual(before);
    },
  );
  await fc.assert(property, { numRuns: 40, endOnFailure: true });
});
