import { count, desc, eq, sql } from 'drizzle-orm';

import { AiError } from '@/lib/ai/failure';
import { transcribePrompt } from '@/lib/ai/prompts';
import { isWorthTranscribing, transcriptChanges } from '@/lib/ai/transcript-rules';
import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { questions, questionTags, questionTexts, tags } from '@/services/database/schema/questions';
import { ORDERS } from '@/services/questions/find-questions';
import { writeQuestion } from '@/services/questions/update-question';

import { ask } from './ask';
import { readResults, storeResult } from './results';
import { loadSubject } from './subject';

export interface TranscribeJob {
  questionId: string;
  /** The very texts of their own that the learner agreed to lose. A later edit is kept. */
  givenUp?: string[];
}

const TAGS_SENT = 100;

async function mostUsedTags(db: Db): Promise<string[]> {
  const used = await db
    .select({ name: tags.name })
    .from(tags)
    .innerJoin(questionTags, eq(questionTags.tagKey, tags.key))
    .groupBy(tags.key)
    .orderBy(desc(count()), tags.key)
    .limit(TAGS_SENT);
  return used.map(({ name }) => name);
}

export async function transcribeQuestion(
  app: AppContext,
  { questionId, givenUp = [] }: TranscribeJob,
  signal: AbortSignal,
): Promise<void> {
  const asked = await loadSubject(app, questionId);
  if (!isWorthTranscribing(asked, givenUp)) return;

  const prompt = transcribePrompt(asked, await app.notebook.read(mostUsedTags));
  const content = await ask(app, prompt, signal);
  if (!(asked.photo ? content.question : content.explanation)) throw new AiError('unreadable');

  await app.notebook.write(async (db) => {
    const now = await storeResult(app, db, { questionId, kind: 'transcribe', content }, signal);
    const changes = transcriptChanges(content, { asked, now, givenUp });
    await writeQuestion(db, { id: questionId, changes });
  });
}

export async function suggestedTags(app: AppContext, questionId: string): Promise<string[]> {
  const [latest] = await app.notebook.read((db) => readResults(db, questionId, 'transcribe'));
  return latest?.content.tags ?? [];
}

/** A question without text always has a photo. Archived ones are not worth the learner's quota. */
const LACKS_TEXT = sql`${questionTexts.text} = ''
  and ${questionTexts.questionId} not in (select id from questions where archived = 1)`;

export const countWithoutText = (app: AppContext): Promise<number> =>
  app.notebook.read((db) => db.$count(questionTexts, LACKS_TEXT));

export async function idsWithoutText(app: AppContext): Promise<string[]> {
  const lacking = await app.notebook.read((db) =>
    db
      .select({ id: questions.id })
      .from(questions)
      .innerJoin(questionTexts, eq(questionTexts.questionId, questions.id))
      .where(LACKS_TEXT)
      .orderBy(...ORDERS.newest),
  );
  return lacking.map(({ id }) => id);
}
