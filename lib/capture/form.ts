import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { BLANK_DETAILS, detailsSchema, type Details } from '@/lib/questions/details';
import { splitTags } from '@/lib/questions/tags';

import { nextTitle } from './next-title';

/** The tags with some more, or the rule that they would break. */
export function withTags(tags: string[], more: string[]): { tags: string[]; fault?: ParseKeys } {
  const outcome = detailsSchema.shape.tags.safeParse([...tags, ...more]);
  return { tags: outcome.data ?? tags, fault: outcome.error?.issues[0]?.message as ParseKeys };
}

/** A tag that was typed and not yet entered is saved with the rest. */
export const formSchema = detailsSchema
  .extend({ newTag: z.string() })
  .superRefine(({ tags, newTag }, context) => {
    const { fault } = withTags(tags, splitTags(newTag));
    if (fault) context.addIssue({ code: 'custom', path: ['newTag'], message: fault });
  })
  .transform(({ newTag, ...details }): Details => ({
    ...details,
    tags: withTags(details.tags, splitTags(newTag)).tags,
  }));

export type FormValues = z.input<typeof formSchema>;

export const formValues = (given: Partial<FormValues> = {}): FormValues => ({
  ...BLANK_DETAILS,
  newTag: '',
  ...given,
});

/** What carries over from one question to the next of the same sitting. */
export const followingDetails = ({ title, scope, level, category, tags }: Details) =>
  formValues({ title: nextTitle(title), scope, level, category, tags });

/** Only what the learner changed, so that a transcript that arrived meanwhile is not wiped. */
export const changedDetails = (before: Details, after: Details): Partial<Details> =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Details]),
    ),
  );
