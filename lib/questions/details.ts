import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { AppError } from '@/lib/errors/app-error';
import { CAUSES } from '@/lib/schedule/session';

import { CATEGORIES } from './kinds';
import { codePointCount, LIMITS, tidyLine, tidyText } from './limits';
import { tagName, uniqueTags } from './tags';

/** Each rule's message is a text key, which takes `LIMITS` as its values. */
const message = (key: ParseKeys) => ({ error: key });

const within = (tidy: (text: string) => string, max: number, tooLong: ParseKeys) =>
  z
    .string()
    .overwrite(tidy)
    .refine((text) => codePointCount(text) <= max, message(tooLong));

export const tagSchema = within(tagName, LIMITS.tag, 'common.rules.tagLength');

const textSchema = within(tidyText, LIMITS.text, 'common.rules.textLength');

/** What the learner types about a question. The form and the services both check with it. */
export const detailsSchema = z.object({
  title: within(tidyLine, LIMITS.title, 'common.rules.titleLength').refine(
    (title) => title !== '',
    message('common.rules.titleRequired'),
  ),
  scope: within(tidyLine, LIMITS.scope, 'common.rules.scopeLength'),
  level: z.int(message('common.rules.level')).min(1).max(5),
  category: z.enum(CATEGORIES),
  tags: z
    .array(tagSchema)
    .overwrite(uniqueTags)
    .max(LIMITS.tagsPerQuestion, message('common.rules.tagCount')),
  answer: within(tidyLine, LIMITS.answer, 'common.rules.answerLength'),
  note: within(tidyLine, LIMITS.note, 'common.rules.noteLength'),
  cause: z.enum(CAUSES).nullable(),
  text: textSchema,
  explanationText: textSchema,
});

export type Details = z.infer<typeof detailsSchema>;

export const BLANK_DETAILS: Details = {
  title: '',
  scope: '',
  level: 3,
  category: 'wrong',
  tags: [],
  answer: '',
  note: '',
  cause: null,
  text: '',
  explanationText: '',
};

/** Returns the tidied value, or throws the first broken rule. */
export function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const outcome = schema.safeParse(value);
  if (outcome.success) return outcome.data;
  throw new AppError(outcome.error.issues[0]?.message as ParseKeys, LIMITS);
}
