import { intervalOf, nextBox } from '@/lib/schedule/boxes';
import type { Result } from '@/lib/schedule/session';

import type { Random } from './random';

const SESSIONS_EACH = 5;
const ONE_DUE_IN = 10;
const OLDEST = 150;

/** How often the learner misses questions with these tags. */
const WEAK_TAGS: Record<string, number> = {
  probability: 0.55,
  수열: 0.42,
  integration: 0.32,
  mechanics: 0.22,
};
const USUAL_MISS_RATE = 0.04;
const UNSURE_RATE = 0.12;

/** Days count back from today, so 1 is yesterday and -1 is tomorrow. */
export interface History {
  addedAgo: number;
  marks: { ago: number; result: Result }[];
  dueAgo: number;
}

/** A day off each week, until a streak that is still running. */
const isDayOff = (ago: number) => ago > 12 && ago % 7 === 6;

/** A learner who has reviewed up to yesterday, ever more promptly and with ever fewer misses. */
function simulate(addedAgo: number, missRate: number, random: Random): History {
  const marks: History['marks'] = [];
  let box = 0;
  let ago = addedAgo - intervalOf(box);
  while (ago > 0) {
    ago -= Math.floor(random.between(0, ago / 7));
    if (isDayOff(ago)) ago -= 1;
    const missed = random.chance(missRate + Math.min(0.3, ago / 170));
    const result = missed ? 'wrong' : random.chance(UNSURE_RATE) ? 'unsure' : 'correct';
    marks.push({ ago, result });
    box = nextBox(box, result);
    ago -= intervalOf(box);
  }
  return { addedAgo, marks, dueAgo: ago };
}

/** Draws each history again until the notebook as a whole keeps its average and its share due. */
export function withHistories<Question extends { tags: string[] }>(
  questions: readonly Question[],
  random: Random,
): (Question & History)[] {
  let surplus = 0;
  return questions.map((question, index) => {
    const missRate = Math.max(...question.tags.map((tag) => WEAK_TAGS[tag] ?? USUAL_MISS_RATE));
    const slack = questions.length - 1 - index;
    for (;;) {
      // Recent questions have few sessions, so they make up for a surplus.
      const oldest = surplus > 0 && random.chance(0.95) ? 20 : OLDEST;
      const history = simulate(Math.floor(random.between(3, oldest)), missRate, random);
      const after = surplus + history.marks.length - SESSIONS_EACH;
      const isDue = history.dueAgo >= 0;
      const shouldBeDue = index % ONE_DUE_IN === 0;
      // Two sessions at least, so that every question has something to compare.
      if (history.marks.length < 2 || isDue !== shouldBeDue || Math.abs(after) > slack) continue;
      surplus = after;
      return { ...question, ...history };
    }
  });
}
