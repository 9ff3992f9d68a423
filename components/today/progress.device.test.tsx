import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/render-app';
import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';

async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test('three misses show in the calendar, the forest, the report and the chronic list', async () => {
  const app = await createTestApp();
  const id = await addQuestion(app, { title: 'Dice', tags: ['probability'] });
  for (let miss = 0; miss < 3; miss++) await mark(app, id, 'wrong', { cause: 'misread' });
  await app.notebook.close();
  await renderApp(app);

  await press('tab', 'Settings');
  const examDate = await screen.findByLabelText('Exam date');
  await act(async () => fireEvent(examDate, 'change', '2027-04-21'));
  await press('tab', 'Today');
  expect(await screen.findByText('D-42')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wednesday, March 10, 3 done')).toBeOnTheScreen();

  await press('link', /Your forest/);
  expect(await screen.findByText('17 more to grow a sprout')).toBeOnTheScreen();

  await press('tab', 'Report');
  expect(await screen.findByTestId('weak-tag')).toHaveTextContent(/probability.*100%.*Misread/);
  await press('link', 'Chronic list, 1');
  expect(await screen.findByTestId('question-row')).toHaveTextContent(/Dice.*Needs 3 Correct/);
});
