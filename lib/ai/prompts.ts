import type { z } from 'zod';

import type { TextSource } from '@/lib/questions/kinds';

import * as instructions from './instructions';
import { checkSchema, explanationSchema, similarSchema, transcriptSchema } from './replies';

/** A text, or a JPEG in base64. */
export type PromptPart = { text: string } | { jpeg: string };

export interface Prompt {
  task: 'test' | 'transcribe' | 'explain' | 'similar' | 'check';
  instructions: string;
  material: PromptPart[];
  /** The JSON that is wanted. Without it, any text will do. */
  reply?: z.ZodType;
}

/** All of a question that may leave the device. Its title, note and history never do. */
export interface Subject {
  text: string;
  textSource: TextSource;
  explanationText: string;
  answer: string;
  scope: string;
  questionJpeg: string | null;
  explanationJpeg: string | null;
}

const languageName = (code: string) =>
  code.startsWith('ko') ? 'Korean (polite 해요체)' : 'English';

const picture = (caption: string, jpeg: string | null): PromptPart[] =>
  jpeg ? [{ text: caption }, { jpeg }] : [];

const photos = (subject: Subject) => [
  ...picture('Photo of the question:', subject.questionJpeg),
  ...picture("Photo of the book's explanation:", subject.explanationJpeg),
];

/** As JSON, a text cannot end its own field and pass for something else. */
const notes = (fields: object): PromptPart => ({ text: JSON.stringify(fields) });

const wholeQuestion = (subject: Subject) => [
  ...photos(subject),
  notes({
    examScope: subject.scope,
    questionText: subject.text,
    textCheckedByLearner: subject.text !== '' && subject.textSource === 'learner',
    bookAnswer: subject.answer,
    bookExplanation: subject.explanationText,
  }),
];

export const KEY_TEST_PROMPT: Prompt = {
  task: 'test',
  instructions: 'Reply with the one word OK.',
  material: [{ text: 'Ready?' }],
};

export const transcribePrompt = (subject: Subject, existingTags: readonly string[]) =>
  ({
    task: 'transcribe',
    instructions: instructions.TRANSCRIBE,
    material: [...photos(subject), notes({ examScope: subject.scope, existingTags })],
    reply: transcriptSchema,
  }) satisfies Prompt;

export const explainPrompt = (subject: Subject, language: string) =>
  ({
    task: 'explain',
    instructions: instructions.explain(languageName(language)),
    material: wholeQuestion(subject),
    reply: explanationSchema,
  }) satisfies Prompt;

export const similarPrompt = (subject: Subject, language: string) =>
  ({
    task: 'similar',
    instructions: instructions.similar(languageName(language)),
    material: wholeQuestion(subject),
    reply: similarSchema,
  }) satisfies Prompt;

export const checkPrompt = (subject: Subject, language: string, workingJpeg: string) =>
  ({
    task: 'check',
    instructions: instructions.check(languageName(language)),
    material: [...wholeQuestion(subject), ...picture("The learner's working:", workingJpeg)],
    reply: checkSchema,
  }) satisfies Prompt;
