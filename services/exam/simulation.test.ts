import { createTestApp, mark } from '@/dev/testing/test-app';
import { shiftDay, startOf } from '@/lib/calendar/day';
import { STRETCH_DAYS } from '@/lib/exam/plan';
import { wobbleFor } from '@/lib/forest/paths';
import { DAILY_CAP } from '@/lib/schedule/daily-cap';
import { applyMark, newProgress } from '@/lib/schedule/progress';
import { questions } from '@/services/database/schema/questions';
import { insertAll } from '@/services/database/sql-helpers';
import { updateSettings } from '@/services/settings/settings';
import { getOverview } from '@/services/today/overview';

import { finalPassQueue } from './final-pass';

const DAYS = 180;
const QUESTIONS = 600;
const ADDED_EACH_DAY = 5;
const calendar = Array.from({ length: DAYS }, (_, index) => shiftDay('2027-01-04', index));
const examDay = shiftDay(calendar.at(-1), 1);

/** Skips one day in seven at random, but never the eve of the exam. */
function createLearner(seed, correctShare) {
  const wobble = wobbleFor(`learner ${seed}`);
  const chance = () => (wobble() + 1) / 2;
  const skipped = new Set(calendar.slice(0, -1).filter(() => chance() < 1 / 7));
  const answer = () => {
    if (chance() < correctShare) return 'correct';
    return chance() < 2 / 3 ? 'wrong' : 'unsure';
  };
  return { answer, studies: (day) => !skipped.has(day) };
}

/** The plan does nothing before the stretch, so those months run on the rules alone, in memory. */
function studyUntilStretch(learner) {
  const notebook = [];
  for (const day of calendar.slice(0, -STRETCH_DAYS).filter(learner.studies)) {
    notebook
      .filter(({ dueAt }) => dueAt <= day)
      .sort((a, b) => a.dueAt.localeCompare(b.dueAt))
      .slice(0, DAILY_CAP)
      .forEach((row) => Object.assign(row, applyMark(row, { day, result: learner.answer() })));
    for (let added = 0; added < ADDED_EACH_DAY && notebook.length < QUESTIONS; added++) {
      notebook.push({
        ...{ id: `q${notebook.length}`, title: 'Question', scope: '', level: 3, category: 'wrong' },
        ...{ cause: null, archived: false, sourceQuestionId: null },
        ...{ createdAt: notebook.length, addedOn: day, ...newProgress(day) },
      });
    }
  }
  return notebook;
}

async function simulate(seed, correctShare, withPlan) {
  const learner = createLearner(seed, correctShare);
  const notebook = studyUntilStretch(learner);
  expect(notebook).toHaveLength(QUESTIONS);
  const app = await createTestApp();
  await app.notebook.write((db) => insertAll(db, questions, notebook));
  if (withPlan) await updateSettings(app, { examDay });

  const seen = new Set();
  const loads = [];
  let shortfall;
  for (const day of calendar.slice(-STRETCH_DAYS).filter(learner.studies)) {
    app.clock.set(startOf(day));
    const { queue, exam } = await getOverview(app);
    shortfall = exam?.finalPass.shortfall;
    const due = queue.map(({ id }) => id);
    for (const id of due) await mark(app, id, learner.answer());
    const extra = await finalPassQueue(app);
    for (const id of extra) await mark(app, id, learner.answer(), { origin: 'manual' });

    expect(extra.filter((id) => seen.has(id) || due.includes(id))).toEqual([]);
    [...due, ...extra].forEach((id) => seen.add(id));
    loads.push(due.length + extra.length);
  }
  const spareRoom = loads.reduce((sum, load) => sum + DAILY_CAP - load, 0);
  return { seen: seen.size, busiestDay: Math.max(...loads), spareRoom, shortfall };
}

// These figures stand in docs/scheduling.md.
test.each([
  { correct: 0.9, seed: 1, without: 268, withPlan: 600 },
  { correct: 0.9, seed: 2, without: 260, withPlan: 600 },
  { correct: 0.8, seed: 1, without: 321, withPlan: 600 },
  { correct: 0.8, seed: 2, without: 292, withPlan: 552 },
  { correct: 0.7, seed: 1, without: 373, withPlan: 465 },
])('$correct correct, seed $seed: sees $withPlan with the plan, $without without', async (run) => {
  const planned = await simulate(run.seed, run.correct, true);
  const plain = await simulate(run.seed, run.correct, false);

  expect(planned.busiestDay).toBeLessThanOrEqual(DAILY_CAP);
  // A question goes unseen only if every day of study was full, and then the plan said so.
  expect(Math.min(QUESTIONS - planned.seen, planned.spareRoom)).toBe(0);
  expect(planned.shortfall).toBe(QUESTIONS - planned.seen);
  expect([plain.seen, planned.seen]).toEqual([run.without, run.withPlan]);
});
