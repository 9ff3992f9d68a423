import { z } from 'zod';

import { partSchema, pictureSchema, sourceSchema } from '@/lib/photos/picture';
import { PHOTO_ROLES } from '@/lib/questions/kinds';

/** A capture in progress. It is plain data, so that it can be put on disk and taken up again. */
export const draftSchema = z.object({
  /** Names the folder of its photos. */
  id: z.string(),
  /** Chosen ahead, so that saving twice makes one question. */
  questionId: z.string(),
  step: z.enum(['source', 'crop', 'details', 'retouch']),
  /** The picture that the steps other than `details` work on. */
  role: z.enum(PHOTO_ROLES),
  /** The crop being made replaces the picture's last part. */
  recropping: z.boolean(),
  /** The question is typed and has no photo. */
  typed: z.boolean(),
  question: pictureSchema.nullable(),
  explanation: pictureSchema.nullable(),
  sources: z.array(sourceSchema),
  /** The path of the photo in the crop editor. */
  shown: z.string().nullable(),
  /** Paths of photos that were picked together and have not had their turn. */
  waiting: z.array(z.string()),
  /** The crops of the questions saved so far. */
  finished: z.array(partSchema),
  savedCount: z.number(),
});

export type Draft = z.infer<typeof draftSchema>;

export const newDraft = (fields: Pick<Draft, 'id' | 'questionId'> & Partial<Draft>): Draft => ({
  step: 'source',
  role: 'question',
  recropping: false,
  typed: false,
  question: null,
  explanation: null,
  sources: [],
  shown: null,
  waiting: [],
  finished: [],
  savedCount: 0,
  ...fields,
});

export const shownSource = ({ sources, shown }: Draft) =>
  sources.find(({ path }) => path === shown);

/** The crops of the question in hand. */
export const unsavedParts = ({ question, explanation }: Draft) => [
  ...(question?.parts ?? []),
  ...(explanation?.parts ?? []),
];

export const hasReachedDetails = (draft: Draft): boolean =>
  draft.typed || unsavedParts(draft).length > 0;

/** The photos that will still wait once the question in hand is saved. */
export function photosToCome(draft: Draft): string[] {
  const used = new Set(unsavedParts(draft).map(({ source }) => source.path));
  return draft.waiting.filter((path) => !used.has(path));
}

/** Whether leaving now would throw away a photo or a crop. */
export const hasUnsavedPhotos = (draft: Draft): boolean =>
  unsavedParts(draft).length > 0 ||
  draft.waiting.length > 0 ||
  (draft.shown !== null && !draft.finished.some(({ source }) => source.path === draft.shown));
