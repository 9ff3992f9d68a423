import { backupOf, exportOf, restoredFrom } from '@/dev/backup/journeys';
import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';
import { getQuestion } from '@/services/questions/read-question';
import { listSessions } from '@/services/review/history';
import { getSettings } from '@/services/settings/settings';

import { saveExam } from './save-exam';

const PLAN = { examName: '수능', examDay: '2027-11-18' };

test('tidies the name, and refuses a long one or a past date with nothing lost', async () => {
  const app = await createTestApp();
  await saveExam(app, { ...PLAN, examName: ' 수능\n'.normalize('NFD') });
  await expect(saveExam(app, { examName: '가'.repeat(41) })).rejects.toThrow('nameLength');
  await expect(saveExam(app, { examDay: '2027-03-09' })).rejects.toThrow('exam.errors.date');
  expect(await getSettings(app)).toMatchObject(PLAN);
});

test('the plan, causes and notes survive export, backup and restore', async () => {
  const app = await createTestApp();
  await saveExam(app, PLAN);
  const details = { cause: 'misread', note: 'Check the units' };
  const id = await addQuestion(app, details);
  await mark(app, id, 'wrong', { cause: 'guessed' });

  const restored = await restoredFrom(await backupOf(app));
  expect(await getSettings(restored)).toMatchObject(PLAN);
  expect(await getQuestion(restored, id)).toMatchObject(details);
  expect(await listSessions(restored, id)).toMatchObject([{ cause: 'guessed' }]);
  expect(await exportOf(restored)).toMatchObject({
    settings: PLAN,
    questions: [details],
    sessions: [{ cause: 'guessed' }],
  });
});
