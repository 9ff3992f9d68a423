import { codePointCount, LIMITS, tidyLine } from '@/lib/questions/limits';

import type { SimilarProblem } from './replies';

/** Fits a problem to a question's fields. An answer too long for its own ends the explanation. */
export function problemDetails(problem: SimilarProblem, fallbackTitle: string) {
  const title = Array.from(tidyLine(problem.title)).slice(0, LIMITS.title).join('');
  const answerFits = codePointCount(problem.answer) <= LIMITS.answer;
  return {
    title: title || fallbackTitle,
    text: problem.question,
    answer: answerFits ? problem.answer : '',
    explanationText: answerFits ? problem.solution : `${problem.solution}\n\n${problem.answer}`,
  };
}
