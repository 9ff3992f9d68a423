import { stubPhoto } from '@/dev/testing/test-app';
import { placeStrokes } from '@/lib/ink/ink';
import { inkPoint } from '@/lib/ink/stroke';
import type { NewPhoto } from '@/lib/photos/photo';
import type { Result } from '@/lib/schedule/session';
import { storeResult } from '@/services/ai/results';
import { today, type AppContext } from '@/services/context';
import { savePaper } from '@/services/papers/papers';
import { createQuestion } from '@/services/questions/create-question';
import { setArchived } from '@/services/questions/update-question';
import { changeDraft } from '@/services/review/drafts';
import { saveResult } from '@/services/review/marking';
import { startReview } from '@/services/review/stored-queue';
import { saveApiKey } from '@/services/secrets/api-key';
import type { NewSession } from '@/services/sessions/results';
import { updateSettings } from '@/services/settings/settings';

export const API_KEY = 'test-ok';

export const STROKES = [
  { points: [inkPoint(120, 640, 0.4), inkPoint(180.5, 700.2, 0.85)], color: '#DC2626', width: 3 },
];

export const sessionOf = (app: AppContext, questionId: string, result: Result): NewSession => ({
  id: app.newId(),
  questionId,
  result,
  origin: 'manual',
  cause: result === 'wrong' ? 'calculation' : null,
  durationMs: 84_000,
  startedAt: app.clock.now(),
  day: today(app),
  strokes: STROKES,
});

/** A few questions that between them put a row in every table. */
export async function fillSmallNotebook(app: AppContext, photo: NewPhoto = stubPhoto()) {
  const integral = await createQuestion(app, {
    title: 'Integral Q3',
    scope: '수학 II',
    tags: ['적분', 'calculus'],
    answer: '1/3',
    note: 'Mind the "limits"',
    photo,
    explanationPhoto: { ...photo, original: null },
  });
  const similar = await createQuestion(app, {
    title: '비슷한 문제 🌱',
    category: 'resolve',
    text: 'Find $\\int_0^2 x^2\\,dx$.\nShow your working.',
    sourceQuestionId: integral,
  });
  const archived = await createQuestion(app, { title: 'Learnt', category: 'memorise', photo });
  await setArchived(app, { ids: [archived], archived: true });

  await updateSettings(app, { notifyTime: '21:30', examName: '수능', examDay: '2027-11-18' });
  await saveApiKey(app, API_KEY);
  const content = { steps: ['$\\frac{x^3}{3}$'], answer: '1/3', takeaway: '', hint: 'Integrate.' };
  await app.notebook.write((db) =>
    storeResult(
      app,
      db,
      { questionId: integral, kind: 'explain', content },
      new AbortController().signal,
    ),
  );

  await startReview(app, { kind: 'picked', ids: [integral, similar] });
  for (const result of ['wrong', 'wrong', 'unsure', 'wrong'] as const) {
    await saveResult(app, sessionOf(app, integral, result));
  }
  await app.notebook.write((db) =>
    changeDraft(db, similar, { durationMs: 12_000, added: placeStrokes(STROKES) }),
  );

  const paper = app.newId();
  await savePaper(app, {
    id: paper,
    title: 'Mock exam',
    layout: { pageSize: 'a4', columns: 1, answerSpace: 'medium', withAnswers: false },
    questionIds: [similar, integral],
    photoIds: [integral],
  });
  return { integral, similar, paper };
}
