import { inspect } from 'node:util';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CANNED_REPLIES } from '@/dev/ai/canned-replies';
import { MADE_UP_KEY, refuses, says } from '@/dev/ai/gemini-replies';
import { startLoopbackGemini } from '@/dev/ai/loopback-gemini';
import { renderApp } from '@/dev/testing/render-app';
import { addQuestion, createTestApp } from '@/dev/testing/test-app';
import { rootReducer } from '@/store/store';

// These presets have no XMLHttpRequest, so axios reaches the loopback server through Node.
jest.mock('axios', () => require('axios/dist/node/axios.cjs'));

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

const databaseBytes = ({ databases }) =>
  Buffer.concat([...databases.stored.values()].map((database) => database.serialize()));

const dump = (value) =>
  inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });

let gemini;
beforeEach(async () => {
  gemini = await startLoopbackGemini();
});
afterEach(() => gemini.stop());

test('the key reaches no Redux action or state, log, screen, database or file', async () => {
  const actions = [];
  rootReducer.inject({ reducerPath: 'witness', reducer: (_state, action) => actions.push(action) });
  const logs = ['log', 'info', 'debug', 'warn', 'error'].map((level) => jest.spyOn(console, level));

  const app = { ...(await createTestApp()), ai: gemini.client };
  await addQuestion(app);
  await app.notebook.close();
  await renderApp(app);

  await press('Settings', 'tab');
  fireEvent.changeText(await screen.findByLabelText('Google API key'), MADE_UP_KEY);
  await press('Save key');

  gemini.reply(refuses(403, 'PERMISSION_DENIED', `Consumer ${MADE_UP_KEY} is suspended.`));
  await press('Test key');
  await screen.findByText(/^Key rejected/);

  gemini.reply(() => 'drop');
  await press('Transcribe all');
  await screen.findByText('No connection – try later');
  expect(screen.queryByText(MADE_UP_KEY, { exact: false, includeHiddenElements: true })).toBeNull();

  gemini.reply(says(CANNED_REPLIES.transcribe));
  await press('Transcribe all');
  await waitFor(() => expect(screen.queryByText(/no text yet|Transcribing/)).toBeNull());
  expect(databaseBytes(app).includes('Evaluate')).toBe(true);

  expect(gemini.requests.map(({ headers }) => headers['x-goog-api-key'])).toEqual(
    Array(3).fill(MADE_UP_KEY),
  );
  // State is made from actions alone, so what no action carries, no state can hold.
  expect(dump(actions)).toContain('ai.errors.offline');
  const places = {
    actions,
    logs: logs.map((spy) => spy.mock.calls),
    database: databaseBytes(app).toString(),
    files: [...app.files.contents.values()].map((bytes) => Buffer.from(bytes).toString()),
    preferences: await app.preferences.readAll(),
  };
  expect(Object.keys(places).filter((place) => dump(places[place]).includes(MADE_UP_KEY))).toEqual(
    [],
  );
});
