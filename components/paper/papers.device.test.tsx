import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '@/dev/testing/render-app';
import { addQuestion, createTestApp } from '@/dev/testing/test-app';
import { getQuestion } from '@/services/questions/read-question';

// It needs more of Reanimated than the router's test mock has. Dragging is tested in the browser.
jest.mock('react-native-sortables', () => ({ Grid: () => null }));

async function press(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

it('previews, prints and grades a paper with maths', async () => {
  const app = await createTestApp();
  const id = await addQuestion(app, { text: 'Halve $\\frac{1}{2}$.' });
  await renderApp(app);
  act(() => router.navigate('/papers'));
  for (const name of ['New paper', 'Select all', 'Next']) await press(name);

  const layout = { width: 600, height: 800 };
  fireEvent(await screen.findByTestId('paper-preview'), 'layout', { nativeEvent: { layout } });
  expect(await screen.findByLabelText('1/2')).toBeOnTheScreen();

  await press('Print');
  await waitFor(() => expect(app.printer.printed).toHaveLength(1));
  expect(app.printer.printed[0].html).toContain('<svg');

  for (const name of ['Grade', 'Mark the rest correct', 'Submit']) await press(name);
  expect(await screen.findByTestId('paper-score')).toHaveTextContent('1 / 1');
  expect((await getQuestion(app, id)).box).toBe(1);
});
