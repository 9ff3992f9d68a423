import { eq } from 'drizzle-orm';

import { AiError } from '@/lib/ai/failure';
import { checkPrompt, explainPrompt, similarPrompt } from '@/lib/ai/prompts';
import type { AiRequest, AnswerQuery } from '@/lib/ai/request';
import { inkPrint, type AiResult } from '@/lib/ai/results';
import type { AppContext } from '@/services/context';
import { sessions } from '@/services/database/schema/sessions';
import { drawWorking } from '@/services/ink/draw-working';

import { ask } from './ask';
import { readResults, storeResult } from './results';
import { loadSubject } from './subject';

export interface TutorCall {
  questionId: string;
  request: AiRequest;
  /** The app's language, as a code. */
  language: string;
}

async function answer(app: AppContext, call: TutorCall, signal: AbortSignal) {
  const { request, language } = call;
  const subject = await loadSubject(app, call.questionId);
  switch (request.kind) {
    case 'explain':
      return ask(app, explainPrompt(subject, language), signal);
    case 'similar': {
      const { problems } = await ask(app, similarPrompt(subject, language), signal);
      if (problems.length === 0) throw new AiError('unreadable');
      return { problems: problems.map((problem) => ({ ...problem, id: app.newId() })) };
    }
    case 'check': {
      const working = await drawWorking(app, subject, request.strokes);
      const check = await ask(app, checkPrompt(subject, language, working), signal);
      return { ...check, inkPrint: inkPrint(request.strokes), sessionId: request.sessionId };
    }
  }
}

/** Asks for an explanation, similar problems or a check, and stores the reply. */
export async function askTutor(app: AppContext, call: TutorCall, signal: AbortSignal) {
  const content = await answer(app, call, signal);
  const result = { questionId: call.questionId, kind: call.request.kind, content };
  await app.notebook.write((db) => storeResult(app, db, result, signal));
}

export type Answer = AiResult<AiRequest['kind']>;

/**
 * The stored answers to a request, newest first. While a session is under way, a check counts
 * only for the very ink that it saw; a finished session shows every check made during it.
 */
export const storedAnswers = (app: AppContext, query: AnswerQuery): Promise<Answer[]> =>
  app.notebook.read(async (db) => {
    if (query.kind !== 'check') return readResults(db, query.questionId, query.kind);

    const { questionId, sessionId } = query;
    const isFinished = !!sessionId && (await db.$count(sessions, eq(sessions.id, sessionId))) > 0;
    return (await readResults(db, questionId, 'check')).filter(
      ({ content }) =>
        content.inkPrint === query.inkPrint || (isFinished && content.sessionId === sessionId),
    );
  });
