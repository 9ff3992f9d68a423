import { shiftDay, type Day } from '@/lib/calendar/day';
import { BLANK_DETAILS } from '@/lib/questions/details';
import { instantOn } from '@/lib/reminders/time-of-day';
import { DAILY_CAP } from '@/lib/schedule/daily-cap';
import { replayMarks } from '@/lib/schedule/progress';
import { CAUSES } from '@/lib/schedule/session';
import type { studyDays } from '@/services/database/schema/sessions';
import type { Session } from '@/services/sessions/results';

import { handwrite } from './handwriting';
import { withHistories } from './history';
import { CATALOGUE, type Entry } from './questions/catalogue';
import { cycle, type Random } from './random';

const transcript = ({ prompt, passage = [], choices = [] }: Entry): string =>
  [...prompt.split('\n'), ...passage, ...choices].join('\n\n');

/** Everything about each question, newest first. */
export function sampleQuestions(count: number, today: Day, newId: () => string, random: Random) {
  const picked = Array.from({ length: count }, (_, index) => {
    const entry = cycle(CATALOGUE, index);
    return { ...BLANK_DETAILS, ...entry, entry, set: 1 + Math.floor(index / CATALOGUE.length) };
  });

  return withHistories(picked, random)
    .map((question, index) => {
      const { title, number, set, textOnly, addedAgo } = question;
      const addedOn = shiftDay(today, -addedAgo);
      const marks = question.marks.map(({ ago, result }) => ({
        result,
        day: shiftDay(today, -ago),
      }));
      const isTranscribed = !textOnly && random.chance(0.8);
      const label = set > 1 ? `${set}-${number}` : number;
      const id = newId();
      return {
        ...question,
        ...replayMarks(addedOn, marks),
        id,
        questionId: id,
        marks,
        title: /[가-힣]/.test(title) ? `${title} ${label}번` : `${title}, Q${label}`,
        addedOn,
        createdAt: instantOn(addedOn, '21:00') - index * 1000,
        archived: false,
        sourceQuestionId: null,
        text: textOnly || isTranscribed ? transcript(question.entry) : '',
        textSource: isTranscribed ? ('ai' as const) : ('learner' as const),
        explanationSource: 'learner' as const,
        needsFigure: isTranscribed && question.figure !== undefined,
      };
    })
    .sort((a, b) => b.createdAt - a.createdAt);
}

export type SampleQuestion = ReturnType<typeof sampleQuestions>[number];

/** Ink is far the largest part, so a big notebook has it only where the lists and the queue begin. */
function chooseInked(questions: readonly SampleQuestion[]): Set<SampleQuestion> {
  const first = (order: (a: SampleQuestion, b: SampleQuestion) => number) =>
    [...questions].sort(order).slice(0, DAILY_CAP);
  return new Set([
    ...questions.slice(0, 100),
    ...first((a, b) => b.dueAgo - a.dueAgo || a.createdAt - b.createdAt),
    ...first((a, b) => b.wrongStreakTotal - a.wrongStreakTotal),
  ]);
}

export function sampleSessions(
  questions: readonly SampleQuestion[],
  newId: () => string,
  random: Random,
) {
  const inked = chooseInked(questions);
  const days = new Map<Day, typeof studyDays.$inferSelect>();

  const sessions = questions.flatMap((question) =>
    question.marks.map(({ day, result }, index) => {
      const reviews = (days.get(day)?.reviews ?? 0) + 1;
      days.set(day, { day, reviews, capUsed: Math.min(reviews, DAILY_CAP) });
      const cause = question.cause && random.chance(0.7) ? question.cause : random.pick(CAUSES);
      const session: Session = {
        id: newId(),
        questionId: question.id,
        number: index + 1,
        startedAt: instantOn(day, '19:00') + Math.round(random.between(0, 3 * 3_600_000)),
        day,
        result,
        origin: reviews > DAILY_CAP ? 'manual' : 'review',
        cause: result !== 'correct' && random.chance(0.85) ? cause : null,
        // Harder questions take longer, and practice speeds each one up.
        durationMs: Math.round((question.level * random.between(50_000, 80_000)) / (1 + index / 4)),
        hasInk: inked.has(question),
      };
      const strokes = session.hasInk ? handwrite(question.working, result, random) : [];
      const questionText = question.textOnly ? question.text : null;
      return { ...session, sessionId: session.id, strokes, questionText };
    }),
  );
  return { sessions, days: [...days.values()] };
}
