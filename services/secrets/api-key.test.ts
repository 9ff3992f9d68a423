import { inspect } from 'node:util';

import { MADE_UP_KEY } from '@/dev/ai/gemini-replies';
import { createTestApp } from '@/dev/testing/test-app';
import { getSettings, updateSettings } from '@/services/settings/settings';

import { reconcileApiKey, removeApiKey, saveApiKey } from './api-key';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

const stored = async () => [await app.secrets.readApiKey(), (await getSettings(app)).apiKeySet];

test('a pasted key is trimmed and saved, and can be removed', async () => {
  await saveApiKey(app, `\uFEFF ${MADE_UP_KEY}\u200B\r\n`);
  expect(await stored()).toEqual([MADE_UP_KEY, true]);
  await removeApiKey(app);
  expect(await stored()).toEqual([null, false]);
});

test.each([
  ['  ', 'ai.key.required'],
  ['two words', 'ai.key.malformed'],
  ['line\nbreak', 'ai.key.malformed'],
  ['내키', 'ai.key.malformed'],
])('%j is refused, since no header could carry it', async (typed, message) => {
  await expect(saveApiKey(app, typed)).rejects.toThrow(message);
  expect(await stored()).toEqual([null, false]);
});

test('a failure of secure storage sets no flag and quotes no key', async () => {
  app.secrets.writeApiKey = (key) => Promise.reject(new Error(`Could not store ${key}`));
  const error = await saveApiKey(app, MADE_UP_KEY).catch((caught) => caught);
  expect(error.problem.key).toBe('ai.errors.secureStorage');
  expect(inspect(error)).not.toContain(MADE_UP_KEY);
  expect(await stored()).toEqual([null, false]);
});

describe('at launch', () => {
  test('a key that outlived an uninstall is noticed', async () => {
    await app.secrets.writeApiKey(MADE_UP_KEY);
    await reconcileApiKey(app);
    expect(await stored()).toEqual([MADE_UP_KEY, true]);
  });

  test('a flag that moved to a new device without its key is cleared', async () => {
    await updateSettings(app, { apiKeySet: true });
    await reconcileApiKey(app);
    expect(await stored()).toEqual([null, false]);
  });

  test('a keychain that cannot be read changes nothing', async () => {
    await saveApiKey(app, MADE_UP_KEY);
    jest.spyOn(app.secrets, 'readApiKey').mockRejectedValueOnce(new Error('Locked'));
    await expect(reconcileApiKey(app)).rejects.toThrow('ai.errors.secureStorage');
    expect(await stored()).toEqual([MADE_UP_KEY, true]);
  });
});
