import { addDays } from 'date-fns/addDays';

import { fakeAi } from '@/dev/ai/fake-ai';
import { createMemorySecrets } from '@/dev/ai/memory-secrets';
import { createMemoryDocuments } from '@/dev/documents/memory-documents';
import { testCutter } from '@/dev/photos/test-cutter';
import { createMemoryPrinter } from '@/dev/printing/memory-printer';
import { createFakeNotifier } from '@/dev/reminders/fake-notifier';
import { createFakeShares } from '@/dev/sharing/fake-shares';
import { FakeDateTimePicker } from '@/dev/system/fake-date-time-picker';
import type { NewPhoto } from '@/lib/photos/photo';
import { NO_EDITS } from '@/lib/photos/photo-edits';
import type { Result } from '@/lib/schedule/session';
import { today, type AppContext, type Services } from '@/services/context';
import { openNotebook } from '@/services/notebook/notebook';
import type { PreferenceStore } from '@/services/preferences/preference-store';
import { createQuestion, type NewQuestion } from '@/services/questions/create-question';
import { recordResult, type NewSession } from '@/services/sessions/results';

import { createMemoryDatabases } from './memory-databases';
import { createMemoryFiles } from './memory-files';

/** Stands at 10:00 local time on 10 March 2027 until a test moves it. */
function createTestClock() {
  let instant = new Date(2027, 2, 10, 10).getTime();
  return {
    now: () => instant,
    set: (to: Date | number) => void (instant = Number(to)),
    advanceDays: (days: number) => void (instant = addDays(instant, days).getTime()),
  };
}

function createMemoryPreferences(): PreferenceStore {
  const values = new Map<string, unknown>();
  return {
    readAll: async () => Object.fromEntries(values),
    write: async (name, value) => void values.set(name, value),
    clear: async () => values.clear(),
  };
}

export function createTestServices() {
  let issued = 0;
  return {
    clock: createTestClock(),
    newId: () => `00000000-0000-4000-8000-${String(++issued).padStart(12, '0')}`,
    databases: createMemoryDatabases(),
    files: createMemoryFiles(),
    photoCutter: testCutter,
    preferences: createMemoryPreferences(),
    secrets: createMemorySecrets(),
    ai: fakeAi,
    notifier: createFakeNotifier(),
    shares: createFakeShares(),
    printer: createMemoryPrinter(),
    documents: createMemoryDocuments(),
    DateTimePicker: FakeDateTimePicker,
    openSystemSettings: async (): Promise<void> => undefined,
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** The app without its screens, on real SQLite. Pass an earlier app to restart on its data. */
export async function createTestApp(services: TestServices = createTestServices()) {
  return { ...services, notebook: await openNotebook(services) };
}

/** For tests that store a photo and never decode it. */
export const stubPhoto = (fill = 1): NewPhoto => ({
  file: Uint8Array.of(fill, 1),
  thumbnail: Uint8Array.of(fill, 2),
  original: Uint8Array.of(fill, 3),
  width: 800,
  height: 400,
  edits: NO_EDITS,
});

export const addQuestion = (app: AppContext, fields: Partial<NewQuestion> = {}) =>
  createQuestion(app, { title: 'Question', photo: stubPhoto(), ...fields });

/** Marks a result today, and returns the session's id. */
export async function mark(
  app: AppContext,
  questionId: string,
  result: Result,
  fields: Partial<NewSession> = {},
): Promise<string> {
  const session: NewSession = {
    id: app.newId(),
    questionId,
    result,
    origin: 'review',
    startedAt: app.clock.now(),
    day: today(app),
    ...fields,
  };
  await app.notebook.write((db) => recordResult(db, session));
  return session.id;
}
