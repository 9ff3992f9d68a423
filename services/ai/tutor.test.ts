import { CANNED_REPLIES } from '@/dev/ai/canned-replies';
import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';
import { answerQuery } from '@/lib/ai/request';
import { aiResults } from '@/services/database/schema/ai';
import { deleteQuestions } from '@/services/questions/delete-questions';
import { getQuestion } from '@/services/questions/read-question';
import { removeApiKey, saveApiKey } from '@/services/secrets/api-key';

import { savedProblemIds, saveProblem } from './similar-problems';
import { askTutor, storedAnswers } from './tutor';

// Skia does not load in plain Node. The browser tests send the real picture.
jest.mock('@/services/ink/draw-working', () => ({ drawWorking: async () => 'AwE=' }));

const EXPLAIN = { kind: 'explain' };
const SIMILAR = { kind: 'similar' };
const stroke = (x) => ({ points: [[x, 10, 0.5]], color: 'black', width: 3 });

let app, id, cancel;

beforeEach(async () => {
  app = await createTestApp();
  cancel = new AbortController();
  await saveApiKey(app, 'test-ok');
  id = await addQuestion(app, { scope: 'Calculus', level: 4, tags: ['parts', 'integrals'] });
});

const ask = (request) => askTutor(app, { questionId: id, request, language: 'en' }, cancel.signal);
const stored = (request) => storedAnswers(app, answerQuery(id, request));
const answerWith = (reply) => (app.ai = { generate: async () => JSON.stringify(await reply()) });

test('answers are kept, newest first, and reopen after a restart without a key', async () => {
  await ask(EXPLAIN);
  answerWith(() => ({ ...CANNED_REPLIES.explain, hint: 'Second hint' }));
  app.clock.advanceDays(-1);
  await ask(EXPLAIN);
  await removeApiKey(app);
  await app.notebook.close();
  app = await createTestApp(app);

  const [second, first] = await stored(EXPLAIN);
  expect(second.content.hint).toBe('Second hint');
  expect(first.content).toEqual(CANNED_REPLIES.explain);
  expect(await stored(SIMILAR)).toEqual([]);
});

test.each([
  ['a cancel', () => cancel.abort(), 'ai.errors.cancelled'],
  ['its question was deleted', () => deleteQuestions(app, [id]), 'common.errors.questionGone'],
])('a reply that arrives after %s stores nothing', async (_name, meanwhile, message) => {
  answerWith(async () => (await meanwhile(), CANNED_REPLIES.explain));
  await expect(ask(EXPLAIN)).rejects.toThrow(message);
  expect(await app.notebook.read((db) => db.$count(aiResults))).toBe(0);
});

test('a damaged result is passed over', async () => {
  await ask(EXPLAIN);
  await app.notebook.write((db) => db.update(aiResults).set({ content: '{"hint":' }));
  expect(await stored(EXPLAIN)).toEqual([]);
});

describe('similar problems', () => {
  const [sample] = CANNED_REPLIES.similar.problems;

  async function offered(problems = [sample]) {
    answerWith(() => ({ problems }));
    await ask(SIMILAR);
    return (await stored(SIMILAR))[0].content.problems;
  }

  test('number one to three', async () => {
    expect(await offered(Array(5).fill(sample))).toHaveLength(3);
    await expect(offered([])).rejects.toThrow('ai.errors.unreadable');
  });

  test('are saved once, with the scope, level and tags of their source', async () => {
    const [problem] = await offered();
    await Promise.all([1, 2, 3].map(() => saveProblem(app, { sourceId: id, problem })));

    expect(await savedProblemIds(app, id)).toEqual([problem.id]);
    expect(await getQuestion(app, problem.id)).toMatchObject({
      title: sample.title,
      text: sample.question,
      textSource: 'ai',
      explanationText: sample.solution,
      answer: sample.answer,
      photo: null,
      scope: 'Calculus',
      level: 4,
      tags: ['parts', 'integrals'],
      sourceQuestionId: id,
    });
  });

  test('are saved whole when the title or the answer is too long for its field', async () => {
    const answer = 'A long answer. '.repeat(9).trim();
    const [problem] = await offered([{ ...sample, title: '확'.repeat(90), answer }]);
    await saveProblem(app, { sourceId: id, problem });
    expect(await getQuestion(app, problem.id)).toMatchObject({
      title: '확'.repeat(80),
      explanationText: `${sample.solution}\n\n${answer}`,
    });
  });
});

test('a check reopens for the same ink, and for its session once that is marked', async () => {
  const checked = { kind: 'check', sessionId: 'session', strokes: [stroke(1)] };
  const corrected = { ...checked, strokes: [stroke(1), stroke(2)] };
  await ask(checked);

  expect(await stored(checked)).toMatchObject([{ content: CANNED_REPLIES.check }]);
  expect(await stored(corrected)).toEqual([]);
  expect(await getQuestion(app, id)).toMatchObject({ reviewCount: 0, cause: null });

  await mark(app, id, 'wrong', { id: 'session', strokes: corrected.strokes });
  expect(await stored(corrected)).toHaveLength(1);
  expect(await stored({ kind: 'check', sessionId: 'next', strokes: [stroke(9)] })).toEqual([]);
});
