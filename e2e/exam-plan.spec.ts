import { addQuestion } from './support/add-question';
import { button, field, moveDays, openTab, shown, text } from './support/app';
import { markAll, startInMarch, studyAfter } from './support/study';
import { expect, expectAccessible, test } from './support/test';

test('the plan counts down, brings back what the schedule would not, and steps aside', async ({
  page,
}) => {
  await startInMarch(page);
  await page.goto('/');
  await addQuestion(page, { title: 'Known by heart', scope: 'Law', text: 'Define a tort.' });
  // This ends on 28 March, with the question next due on 27 April.
  for (const days of [1, 3, 7, 14]) await studyAfter(page, days, ['Correct']);

  await openTab(page, 'Settings');
  await field(page, 'Exam name').fill('Bar exam');
  await field(page, 'Exam date').fill('2027-04-22');
  await openTab(page, 'Today');
  await expect(text(page, 'D-25')).toBeVisible();
  await expect(button(page, 'Final pass')).toBeHidden();
  await page.reload();
  await button(page, 'Following month').click();
  await expect(button(page, 'Thursday, April 22, Bar exam')).toBeVisible();

  await moveDays(page, 6);
  await expect(text(page, '1 extra question today')).toBeVisible();
  await expect(shown(page, 'due-count')).toHaveText('0');
  await expectAccessible(page);
  await button(page, 'Final pass').click();
  await markAll(page, ['Correct']);
  await button(page, 'Done').click();
  await expect(text(page, 'Today’s final pass is done')).toBeVisible();
  await expect(button(page, 'Final pass')).toBeHidden();

  await shown(page, 'queue-preview').click();
  await expect(text(page, 'Extra practice')).toHaveCount(1);
  await button(page, 'Back').click();

  await moveDays(page, 19);
  await expect(text(page, 'D-Day')).toBeVisible();
  await moveDays(page, 1);
  await button(page, 'Set the next exam').click();
  await field(page, 'Exam date').fill('2027-06-04');
  await openTab(page, 'Today');
  await expect(text(page, 'D-42')).toBeVisible();

  await openTab(page, 'Settings');
  await button(page, 'Clear exam plan').click();
  await expect(field(page, 'Exam name')).toHaveValue('');
  await expect(field(page, 'Exam date')).toHaveValue('');
});
