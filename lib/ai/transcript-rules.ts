import { tagSchema } from '@/lib/questions/details';
import type { TextSource } from '@/lib/questions/kinds';
import { LIMITS } from '@/lib/questions/limits';
import { uniqueTags } from '@/lib/questions/tags';

import type { Transcript } from './replies';

interface Texts {
  text: string;
  textSource: TextSource;
  explanationText: string;
  explanationSource: TextSource;
  needsFigure: boolean;
}

interface Transcribable extends Texts {
  photo: { file: string } | null;
  explanationPhoto: { file: string } | null;
}

const questionSide = ({ text, textSource, photo }: Transcribable) => ({
  text,
  source: textSource,
  file: photo?.file,
});

const explanationSide = (question: Transcribable) => ({
  text: question.explanationText,
  source: question.explanationSource,
  file: question.explanationPhoto?.file,
});

type Side = ReturnType<typeof questionSide>;

const isEdited = ({ text, source }: Side) => text !== '' && source === 'learner';

const photographedSides = (question: Transcribable) =>
  [questionSide(question), explanationSide(question)].filter(({ file }) => file);

/** The learner's own words that a transcript would have to replace. */
export const editedTexts = (question: Transcribable): string[] =>
  photographedSides(question)
    .filter(isEdited)
    .map(({ text }) => text);

const isReplaceable = (side: Side, givenUp: readonly string[]) =>
  !isEdited(side) || givenUp.includes(side.text);

/** Whether a transcript would have anywhere to go. */
export const isWorthTranscribing = (question: Transcribable, givenUp: readonly string[]): boolean =>
  photographedSides(question).some((side) => isReplaceable(side, givenUp));

interface Arrival {
  /** The question as it was sent, and as it is now that the reply has come. */
  asked: Transcribable;
  now: Transcribable;
  givenUp: readonly string[];
}

/** The part of a transcript that may go into its question. */
export function transcriptChanges(
  { question, explanation, needsFigure }: Transcript,
  { asked, now, givenUp }: Arrival,
): Partial<Texts> {
  function isOpen(sideOf: (question: Transcribable) => Side) {
    const [before, after] = [sideOf(asked), sideOf(now)];
    if (!after.file || after.file !== before.file) return false;
    return isReplaceable(after, givenUp);
  }

  const changes: Partial<Texts> = {};
  if (question && isOpen(questionSide)) {
    Object.assign(changes, { text: question, textSource: 'ai', needsFigure });
  }
  if (explanation && isOpen(explanationSide)) {
    Object.assign(changes, { explanationText: explanation, explanationSource: 'ai' });
  }
  return changes;
}

/** The suggestions that are valid tags, new to the question, and for which it has room. */
export function tagsToOffer(suggested: readonly string[], carried: readonly string[]): string[] {
  if (carried.length >= LIMITS.tagsPerQuestion) return [];
  const valid = suggested.filter((tag) => tagSchema.safeParse(tag).success);
  return uniqueTags([...carried, ...valid]).slice(carried.length);
}
