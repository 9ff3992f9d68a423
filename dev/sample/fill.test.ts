import { addQuestion, createTestApp, stubPhoto } from '@/dev/testing/test-app';
import { PAGE_WIDTH } from '@/lib/ink/sheet';
import { BLANK_DETAILS, detailsSchema } from '@/lib/questions/details';
import { replayMarks } from '@/lib/schedule/progress';
import { RESULTS } from '@/lib/schedule/session';
import { typeset } from '@/lib/text/typeset';
import { today } from '@/services/context';
import { questions } from '@/services/database/schema/questions';
import { sessions } from '@/services/database/schema/sessions';

import { fillWithSample } from './fill';
import { handwrite } from './handwriting';
import { CATALOGUE } from './questions/catalogue';
import { seededRandom } from './random';

async function filled(count, app?) {
  app ??= await createTestApp();
  await fillWithSample(app, count, async () => stubPhoto());
  return app.notebook.read(async (db) => ({
    day: today(app),
    rows: await db.select().from(questions),
    history: await db.select().from(sessions).orderBy(sessions.number),
  }));
}

test.each([1, 12, 120])(
  '%i questions have five sessions each, and a tenth are due',
  async (count) => {
    const { day, rows, history } = await filled(count);
    expect(rows).toHaveLength(count);
    expect(history).toHaveLength(5 * count);
    expect(rows.filter(({ dueAt }) => dueAt <= day)).toHaveLength(Math.ceil(count / 10));
    expect(new Set(rows.map(({ title }) => title)).size).toBe(count);
  },
);

test('each schedule follows from its sessions, and is the same on every fill', async () => {
  const { rows, history } = await filled(30);
  for (const row of rows) {
    const own = history.filter(({ questionId }) => questionId === row.id);
    expect(row).toMatchObject(replayMarks(row.addedOn, own));
  }
  expect(rows.some(({ chronic }) => chronic)).toBe(true);
  expect((await filled(30)).rows).toEqual(rows);
});

test('a notebook that has questions is left alone', async () => {
  const app = await createTestApp();
  await addQuestion(app);
  expect((await filled(10, app)).rows).toHaveLength(1);
});

test('every question keeps the limits, typesets, and has working that fits the paper', () => {
  for (const entry of CATALOGUE) {
    detailsSchema.parse({ ...BLANK_DETAILS, ...entry });
    const formulas = [...`${entry.prompt} ${entry.explanationText}`.matchAll(/\$+([^$]+)\$+/g)];
    expect(formulas.map(([, tex]) => tex).filter((tex) => !typeset(tex))).toEqual([]);
    for (const result of RESULTS) {
      const points = handwrite(entry.working, result, seededRandom(1)).flatMap(
        (stroke) => stroke.points,
      );
      expect(Math.max(...points.map(([x]) => x))).toBeLessThan(PAGE_WIDTH);
    }
  }
});
