import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, Linking } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { renderApp } from '@/dev/testing/render-app';
import { addQuestion, createTestApp } from '@/dev/testing/test-app';
import { placeStrokes } from '@/lib/ink/ink';
import { MAX_INK_BYTES } from '@/lib/ink/stroke';
import { changeDraft } from '@/services/review/drafts';
import { getSessionInk, listSessions } from '@/services/review/history';
import { startReview } from '@/services/review/stored-queue';

const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

/** Launches the app after it was killed in a review, with these strokes on the sheet. */
async function relaunch(strokes) {
  const app = await createTestApp();
  const id = await addQuestion(app, { title: 'Integral Q3' });
  await startReview(app, { kind: 'picked', ids: [id] });
  await app.notebook.write((db) =>
    changeDraft(db, id, { durationMs: 0, added: placeStrokes(strokes) }),
  );

  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(AppState.addEventListener).mockClear();
  await renderApp(app);
  const layout = { width: 2008, height: 1200 };
  fireEvent(await screen.findByTestId('desk'), 'layout', { nativeEvent: { layout } });

  async function savedSession() {
    await screen.findByText('Review complete');
    const [session] = await listSessions(app, id);
    return { ...session, ...(await getSessionInk(app, session.id)) };
  }
  return { app, savedSession };
}

/** The paper is 1000 points wide and begins at 1008. */
const write = () =>
  act(async () => {
    const { handlers } = getByGestureTestId('sheet');
    const at = (x) => ({ pointerType: PointerType.STYLUS, changedTouches: [{ id: 0, x, y: 50 }] });
    handlers.onBegin({ stylusData: { pressure: 0.25 } });
    handlers.onTouchesDown(at(1108));
    handlers.onUpdate({ stylusData: { pressure: 0.75 } });
    handlers.onTouchesMove(at(1208));
    handlers.onTouchesUp(at(1208));
  });

test('a failed save is shown, and the next try keeps the ink and the time in the foreground', async () => {
  const { app, savedSession } = await relaunch([]);
  const after = (ms, state) =>
    act(async () => {
      app.clock.set(app.clock.now() + ms);
      for (const [type, listener] of [...AppState.addEventListener.mock.calls]) {
        if (type === 'change') listener(state);
      }
    });
  await write();
  await after(30_000, 'background');
  await after(600_000, 'active');

  const [sqlite] = app.databases.stored.values();
  sqlite.pragma('query_only = true');
  await press('Correct');
  await screen.findByText(/That didn’t work/);
  sqlite.pragma('query_only = false');
  await press('Correct');

  const points = [
    [100, 50, 0.25],
    [200, 50, 0.75],
  ];
  expect(await savedSession()).toMatchObject({ durationMs: 30_000, strokes: [{ points }] });
});

test('a sheet at the 2 MB cap says so, takes no more ink, and is saved', async () => {
  const points = Array(MAX_INK_BYTES / 8 - 8).fill([1, 1, 1]);
  const { savedSession } = await relaunch([{ points, color: '#141414', width: 4 }]);
  await write();
  expect(screen.getByText(/This sheet is full/)).toBeOnTheScreen();

  await press('Unsure');
  const { strokes } = await savedSession();
  expect(strokes.map((stroke) => stroke.points.length)).toEqual([points.length]);
});

test('a marked solution is drawn in the comparison', async () => {
  const { savedSession } = await relaunch([]);
  await write();
  await press('Correct');
  const { questionId } = await savedSession();

  await act(async () => router.navigate(`/question/${questionId}/compare`));
  const layout = { width: 500, height: 600 };
  fireEvent(await screen.findByTestId('past-sheet'), 'layout', { nativeEvent: { layout } });
  const paper = within(await screen.findByTestId('ink-paper'));
  expect(paper.UNSAFE_getByType(Path).props).toMatchObject({
    fill: '#141414',
    d: expect.stringMatching(/^M[\d. ]+Q[\d. ]+Z$/),
  });
});
