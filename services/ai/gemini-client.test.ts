import { inspect } from 'node:util';

import { CANNED_REPLIES } from '@/dev/ai/canned-replies';
import {
  candidate,
  KEY_INVALID,
  MADE_UP_KEY,
  overQuota,
  refuses,
  says,
} from '@/dev/ai/gemini-replies';
import { startLoopbackGemini } from '@/dev/ai/loopback-gemini';
import { createTestApp } from '@/dev/testing/test-app';
import { ai as texts } from '@/i18n/locales/en.json';
import { GEMINI_MODELS } from '@/lib/ai/gemini-request';
import { transcribePrompt } from '@/lib/ai/prompts';
import { saveApiKey } from '@/services/secrets/api-key';

import { ask, testApiKey } from './ask';

const prompt = transcribePrompt(
  { scope: 'Calculus', questionJpeg: 'AQE=', explanationJpeg: 'AgE=' },
  ['limits'],
);
const transcript = says(CANNED_REPLIES.transcribe);

let gemini, app, cancel;

beforeEach(async () => {
  gemini = await startLoopbackGemini();
  app = { ...(await createTestApp()), ai: gemini.client };
  cancel = new AbortController();
  await saveApiKey(app, MADE_UP_KEY);
});

afterEach(async () => {
  jest.useRealTimers();
  await gemini.stop();
});

const transcribe = () => ask(app, prompt, cancel.signal);
const failure = () => transcribe().catch((error) => error);
const modelsAsked = () => gemini.requests.map(({ url }) => url.match(/models\/(.*):/)[1]);
const never = () => new Promise(() => {});

describe('the request', () => {
  test('carries the photos, the schema, and the key in its header alone', async () => {
    gemini.reply(transcript);
    expect(await transcribe()).toEqual(CANNED_REPLIES.transcribe);

    const [{ method, url, headers, body }] = gemini.requests;
    const { 'x-goog-api-key': key, ...otherHeaders } = headers;
    expect([method, url]).toEqual(['POST', '/v1beta/models/gemini-helium:generateContent']);
    expect(key).toBe(MADE_UP_KEY);
    expect(JSON.stringify([otherHeaders, body])).not.toContain(MADE_UP_KEY);
    expect(headers['content-type']).toBe('application/json');
    expect(body).toEqual({
      systemInstruction: { parts: [{ text: prompt.instructions }] },
      contents: [
        {
          role: 'user',
          parts: [
            { text: 'Photo of the question:' },
            { inlineData: { mimeType: 'image/jpeg', data: 'AQE=' } },
            { text: "Photo of the book's explanation:" },
            { inlineData: { mimeType: 'image/jpeg', data: 'AgE=' } },
            { text: '{"examScope":"Calculus","existingTags":["limits"]}' },
          ],
        },
      ],
      generationConfig: {
        responseMimeType: 'application/json',
        responseJsonSchema: {
          type: 'object',
          properties: {
            question: { type: 'string' },
            explanation: { type: 'string' },
            needsFigure: { type: 'boolean' },
            tags: { type: 'array', items: { type: 'string' }, maxItems: 4 },
          },
          required: ['question', 'explanation', 'needsFigure', 'tags'],
          additionalProperties: false,
        },
        thinkingConfig: { thinkingLevel: 'low' },
      },
      store: false,
    });
  });

  test('of the key test is tiny and has no token cap', async () => {
    gemini.reply(says('OK'));
    await testApiKey(app, cancel.signal);
    const [{ body }] = gemini.requests;
    expect(body.generationConfig).toEqual({ thinkingConfig: { thinkingLevel: 'low' } });
    expect(JSON.stringify(body).length).toBeLessThan(300);
  });

  test('is not made without a key', async () => {
    await app.secrets.removeApiKey();
    expect(await failure()).toMatchObject({ failure: 'noKey' });
    expect(gemini.requests).toEqual([]);
  });
});

describe('a good reply', () => {
  test('is joined from its parts, without the thoughts', async () => {
    const json = JSON.stringify(CANNED_REPLIES.transcribe);
    const thought = { text: 'Let me look.', thought: true };
    gemini.reply(
      candidate('STOP', [thought, { text: json.slice(0, 40) }, { text: json.slice(40) }, {}]),
    );
    expect(await transcribe()).toEqual(CANNED_REPLIES.transcribe);
  });

  const tex = String.raw`$\frac{1}{2} \times \sqrt{x} \neq \beta$`;
  test.each([
    ['doubled', JSON.stringify(tex)],
    ['single', `"${tex}"`],
  ])('keeps TeX whole with %s backslashes', async (_name, literal) => {
    gemini.reply(says(`{"question":${literal},"explanation":"","needsFigure":true,"tags":[]}`));
    expect((await transcribe()).question).toBe(tex);
  });
});

describe('a failure', () => {
  const blockedPrompt = { status: 200, body: { promptFeedback: { blockReason: 'OTHER' } } };
  const suspended = `Consumer 'api_key:${MADE_UP_KEY}' has been suspended.`;
  const all = GEMINI_MODELS.length;

  test.each([
    ['an invalid key', KEY_INVALID, 'keyInvalid', 1],
    ['a bare 400', { status: 400, body: '' }, 'keyInvalid', 1],
    ['a refused credential', refuses(401, 'UNAUTHENTICATED'), 'keyInvalid', 1],
    ['a key without access', refuses(403, 'PERMISSION_DENIED', suspended), 'keyForbidden', 1],
    ['a region that needs billing', refuses(400, 'FAILED_PRECONDITION'), 'region', 1],
    ['a request that is refused', refuses(400, 'INVALID_ARGUMENT'), 'badRequest', 1],
    ['a dropped connection', () => 'drop', 'offline', 1],
    ['the quota for the minute', overQuota('Minute'), 'minuteQuota', all],
    ['a quota without details', refuses(429, 'RESOURCE_EXHAUSTED'), 'minuteQuota', all],
    ['the quota for the day', overQuota('Day'), 'dayQuota', all],
    ['a quota of nothing', overQuota('Minute', '29s', 0), 'noQuota', all],
    ['overload', refuses(503, 'UNAVAILABLE'), 'overloaded', all],
    ['an internal error', refuses(500, 'INTERNAL'), 'overloaded', all],
    ['a gateway page', { status: 502, body: '<html>Bad gateway</html>' }, 'overloaded', all],
    ['retired models', refuses(404, 'NOT_FOUND'), 'modelRetired', all],
    ['any other status', { status: 413, body: '' }, 'unexpectedStatus', 1],
    ['a blocked prompt', blockedPrompt, 'blocked', 1],
    ['a reply stopped for safety', candidate('SAFETY'), 'blocked', 1],
    ['prohibited content', candidate('PROHIBITED_CONTENT'), 'blocked', 1],
    ['recitation', candidate('RECITATION'), 'recitation', 1],
    ['a cut-off reply', candidate('MAX_TOKENS', [{ text: '{"question":"Ev' }]), 'cutOff', 1],
    ['a reply without parts', candidate('STOP'), 'invalidReply', 1],
    ['a reply without candidates', { status: 200, body: {} }, 'invalidReply', 1],
    ['a page in place of a reply', { status: 200, body: '<html></html>' }, 'invalidReply', 1],
    ['invalid JSON', says('Sure! {"question":'), 'invalidReply', 1],
    ['JSON of another shape', says({ question: 7 }), 'invalidReply', 1],
  ])('names %s, and holds no trace of the key', async (_name, reply, expected, requests) => {
    gemini.reply(reply);
    const error = await failure();
    expect(error.problem.key).toBe(`ai.errors.${expected}`);
    expect(gemini.requests).toHaveLength(requests);
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain(MADE_UP_KEY);

    const heading = texts.errors[expected].split('\n')[0];
    expect(heading === 'Key rejected').toBe([400, 401, 403].includes(reply.status));
  });
});

describe('the list of models', () => {
  test('is tried in order, and those that refused are asked last next time', async () => {
    gemini.reply(refuses(404, 'NOT_FOUND'), overQuota('Day'), transcript);
    await transcribe();
    await transcribe();
    const [first, second, third] = GEMINI_MODELS;
    expect(modelsAsked()).toEqual([first, second, third, third]);
  });

  test('ends in the refusal that will lift first', async () => {
    const retired = refuses(404, 'NOT_FOUND');
    gemini.reply(
      overQuota('Day'),
      overQuota('Minute', '40s'),
      overQuota('Minute', '7.5s'),
      retired,
    );
    expect(await failure()).toMatchObject({ failure: 'minuteQuota', retryAfterMs: 7500 });
  });
});

describe('a call that takes long', () => {
  const elapse = (ms, then) => () => (jest.advanceTimersByTime(ms), then());
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

  test('succeeds just inside 30 s', async () => {
    gemini.reply(elapse(29_999, () => transcript));
    expect(await transcribe()).toEqual(CANNED_REPLIES.transcribe);
  });

  test('times out after 30 s for all models together, and not as offline', async () => {
    gemini.reply(
      elapse(15_000, () => refuses(503, 'UNAVAILABLE')),
      elapse(15_000, never),
    );
    expect(await failure()).toMatchObject({ failure: 'timeout' });
    await gemini.requests[1].closed;
    expect(gemini.requests).toHaveLength(2);
  });

  test('hangs up when it is cancelled', async () => {
    gemini.reply(() => (cancel.abort(), never()));
    expect(await failure()).toMatchObject({ failure: 'cancelled' });
    await gemini.requests[0].closed;
  });
});
