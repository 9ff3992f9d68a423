import { CANNED_REPLIES } from '@/dev/ai/canned-replies';
import { addQuestion, createTestApp, stubPhoto } from '@/dev/testing/test-app';
import { tagsToOffer } from '@/lib/ai/transcript-rules';
import { aiResults } from '@/services/database/schema/ai';
import { deleteQuestions } from '@/services/questions/delete-questions';
import { findQuestionIds } from '@/services/questions/find-questions';
import { getQuestion } from '@/services/questions/read-question';
import {
  setArchived,
  setQuestionPhoto,
  updateQuestion,
} from '@/services/questions/update-question';
import { saveApiKey } from '@/services/secrets/api-key';

import { countWithoutText, idsWithoutText, suggestedTags, transcribeQuestion } from './transcribe';

const reply = CANNED_REPLIES.transcribe;
let app, id, cancel;

beforeEach(async () => {
  app = await createTestApp();
  cancel = new AbortController();
  await saveApiKey(app, 'test-ok');
  id = await addQuestion(app, { explanationPhoto: stubPhoto(2), tags: ['calculus'] });
});

/** Does something while the request is under way, and then answers. */
function answerWith(fields, meanwhile = async () => {}) {
  const generate = jest.fn(async () => {
    await meanwhile();
    return JSON.stringify({ ...reply, ...fields });
  });
  app.ai = { generate };
  return generate;
}

const transcribe = (job) => transcribeQuestion(app, { questionId: id, ...job }, cancel.signal);
const edit = (changes) => updateQuestion(app, { id, changes });
const question = () => getQuestion(app, id);
const resultCount = () => app.notebook.read((db) => db.$count(aiResults));

test('fills both texts as AI text, notes the figure, and makes them searchable', async () => {
  answerWith({ needsFigure: true });
  await transcribe();
  expect(await question()).toMatchObject({
    text: reply.question,
    textSource: 'ai',
    explanationText: reply.explanation,
    explanationSource: 'ai',
    needsFigure: true,
  });
  const search = { filter: { search: 'evaluate' }, sort: 'newest' };
  expect(await findQuestionIds(app, search)).toEqual([id]);
  expect(await resultCount()).toBe(1);
});

test('sends the retouched photos and the most used tags first', async () => {
  await addQuestion(app, { tags: ['series'] });
  await addQuestion(app, { tags: ['series'] });
  const generate = answerWith({});
  await transcribe();
  const [{ material }] = generate.mock.calls[0];
  const sent = [stubPhoto(1), stubPhoto(2)].map(({ file }) => Buffer.from(file).toString('base64'));
  expect(material.flatMap((part) => part.jpeg ?? [])).toEqual(sent);
  expect(JSON.parse(material.at(-1).text).existingTags).toEqual(['series', 'calculus']);
});

test('suggests tags without adding them, and only those that can be added', async () => {
  answerWith({ tags: ['#Calculus', ' by  parts', 'x'.repeat(31), ''] });
  await transcribe();
  const { tags } = await question();
  expect(tags).toEqual(['calculus']);
  expect(tagsToOffer(await suggestedTags(app, id), tags)).toEqual(['by parts']);
});

test('makes up no explanation for a question without that photo', async () => {
  id = await addQuestion(app);
  await transcribe();
  expect(await question()).toMatchObject({ text: reply.question, explanationText: '' });
});

describe('text that the learner wrote', () => {
  test('stays, while the other text is filled', async () => {
    await edit({ text: 'Mine' });
    await transcribe();
    expect(await question()).toMatchObject({
      text: 'Mine',
      textSource: 'learner',
      explanationText: reply.explanation,
    });
  });

  test('is replaced once they agree', async () => {
    await edit({ text: 'Mine' });
    await transcribe({ givenUp: ['Mine'] });
    expect(await question()).toMatchObject({ text: reply.question, textSource: 'ai' });
  });

  test('that changed again while the job waited its turn stays', async () => {
    await edit({ text: 'Mine, corrected' });
    await transcribe({ givenUp: ['Mine'] });
    expect((await question()).text).toBe('Mine, corrected');
  });

  test.each(['', 'Mine'])('during the call stays (given up before: "%s")', async (text) => {
    await edit({ text });
    answerWith({}, () => edit({ text: 'Typed meanwhile' }));
    await transcribe({ givenUp: [text] });
    expect((await question()).text).toBe('Typed meanwhile');
  });
});

test('the text of a photo that was replaced meanwhile is not used', async () => {
  answerWith({}, () => setQuestionPhoto(app, { id, role: 'question', photo: stubPhoto(3) }));
  await transcribe();
  expect((await question()).text).toBe('');
});

test.each([
  ['offline', () => saveApiKey(app, 'test-offline')],
  ['unreadable', () => answerWith({ question: '' })],
  ['cancelled', () => answerWith({}, async () => cancel.abort())],
  ['photoMissing', () => app.files.contents.clear()],
])('%s leaves the question without text and stores nothing', async (failure, arrange) => {
  await arrange();
  await expect(transcribe()).rejects.toMatchObject({ failure });
  expect(await question()).toMatchObject({ text: '', explanationText: '' });
  expect(await resultCount()).toBe(0);
});

test('a reply for a deleted question stores nothing', async () => {
  answerWith({}, () => deleteQuestions(app, [id]));
  await expect(transcribe()).rejects.toThrow('common.errors.questionGone');
  expect(await resultCount()).toBe(0);
});

test('lists the active questions that lack text, newest first', async () => {
  await addQuestion(app, { text: 'Typed' });
  await setArchived(app, { ids: [await addQuestion(app)], archived: true });
  const newer = await addQuestion(app);
  expect(await idsWithoutText(app)).toEqual([newer, id]);
  expect(await countWithoutText(app)).toBe(2);
});
