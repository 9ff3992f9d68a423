import { CANNED_REPLIES } from '@/dev/ai/canned-replies';
import { addQuestion, createTestApp } from '@/dev/testing/test-app';
import { AiError } from '@/lib/ai/failure';
import { idsWithoutText } from '@/services/ai/transcribe';
import { deleteQuestions } from '@/services/questions/delete-questions';
import { saveApiKey } from '@/services/secrets/api-key';

import { createStore } from './store';
import {
  runTranscription,
  selectTranscription,
  transcribeAll,
  transcriptionAsked,
  transcriptionsStopped,
} from './transcription-slice';

let app, store, ids, generate, cancel;

beforeEach(async () => {
  generate = jest.fn(async () => JSON.stringify(CANNED_REPLIES.transcribe));
  app = { ...(await createTestApp()), ai: { generate } };
  await saveApiKey(app, 'any');
  for (let count = 0; count < 3; count++) await addQuestion(app);
  ids = await idsWithoutText(app);
  cancel = new AbortController();
  store = createStore(app);
  await store.dispatch(transcribeAll());
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

const state = () => selectTranscription(store.getState());
const queuedIds = () => state().queue.map((job) => job.questionId);
const runNext = () => store.dispatch(runTranscription(state().queue[0], cancel.signal));

async function drain() {
  while (state().queue.length > 0) await runNext();
}

test('every question without text is transcribed once, and progress is counted', async () => {
  await store.dispatch(transcribeAll());
  await runNext();
  expect([state().ended, state().queue.length]).toEqual([1, 2]);
  await drain();
  expect(generate).toHaveBeenCalledTimes(3);
  expect(await idsWithoutText(app)).toEqual([]);
  expect(state()).toMatchObject({ ended: 0, runFailure: null });
});

test('a question that is asked for by itself goes next', () => {
  store.dispatch(transcriptionAsked({ questionId: ids[2], origin: 'detail' }));
  expect(queuedIds()).toEqual([ids[0], ids[2], ids[1]]);
});

test('a question that Gemini refuses, or that was deleted, does not stop the others', async () => {
  generate.mockRejectedValueOnce(new AiError('recitation'));
  await deleteQuestions(app, [ids[1]]);
  await drain();
  expect(await idsWithoutText(app)).toEqual([ids[0]]);
  expect(state().failures).toEqual({ [ids[0]]: { key: 'ai.errors.recitation' } });
});

test.each(['offline', 'keyInvalid', 'dayQuota', 'timeout'])(
  '%s stops the run, and the next run leaves that question until last',
  async (failure) => {
    generate.mockRejectedValueOnce(new AiError(failure));
    await drain();
    expect(generate).toHaveBeenCalledTimes(1);
    expect(state().runFailure).toEqual({ key: `ai.errors.${failure}` });

    await store.dispatch(transcribeAll());
    expect(queuedIds()).toEqual([ids[1], ids[2], ids[0]]);
  },
);

test('a run that stops leaves a question that was asked for by itself in the queue', async () => {
  store.dispatch(transcriptionAsked({ questionId: ids[2], origin: 'save' }));
  generate.mockRejectedValueOnce(new AiError('timeout'));
  await drain();
  expect(await idsWithoutText(app)).toEqual([ids[0], ids[1]]);
});

describe('the quota for the minute', () => {
  const overQuota = new AiError('minuteQuota', 29_000);

  test('is waited out for as long as Google asks', async () => {
    generate.mockRejectedValueOnce(overQuota);
    const run = drain();
    await jest.advanceTimersByTimeAsync(29_000);
    expect(generate).toHaveBeenCalledTimes(1);
    expect(state().isWaitingForQuota).toBe(true);

    await jest.advanceTimersByTimeAsync(1000);
    await run;
    expect(await idsWithoutText(app)).toEqual([]);
  });

  test('ends the run if it does not lift', async () => {
    generate.mockRejectedValue(overQuota);
    await Promise.all([drain(), jest.advanceTimersByTimeAsync(3_600_000)]);
    expect(generate).toHaveBeenCalledTimes(4);
    expect(state().runFailure).toEqual({ key: 'ai.errors.minuteQuota' });
  });

  test('need not be waited for after a cancel', async () => {
    generate.mockRejectedValueOnce(overQuota);
    const run = drain();
    await jest.advanceTimersByTimeAsync(1000);
    store.dispatch(transcriptionsStopped());
    cancel.abort();
    await run;
    expect(generate).toHaveBeenCalledTimes(1);
    expect(state()).toMatchObject({ isWaitingForQuota: false, runFailure: null });
  });
});
