import type { Quad } from '@/lib/geometry/shapes';
import { carryCovers } from '@/lib/photos/carry-covers';
import { NO_EDITS, type PhotoEdits } from '@/lib/photos/photo-edits';
import type { Part, Picture, Source } from '@/lib/photos/picture';
import type { PhotoRole } from '@/lib/questions/kinds';

import { hasReachedDetails, photosToCome, shownSource, unsavedParts, type Draft } from './draft';

/** Each thing that the learner can do to a draft. */
export type Move = (draft: Draft) => Draft;

const FIRST_EDITS: PhotoEdits = { ...NO_EDITS, cleanUp: true };

export const typeQuestion: Move = (draft) => ({ ...draft, typed: true, step: 'details' });

export const openCamera: Move = (draft) => ({ ...draft, step: 'source' });

export const showPhoto =
  (path: string | null): Move =>
  (draft) => ({ ...draft, shown: path, step: 'crop' });

export const addPhotos =
  (sources: Source[]): Move =>
  (draft) => {
    const paths = sources.map(({ path }) => path);
    if (!paths[0]) return draft;
    // Photos fetched for a further part or an explanation are no questions of their own.
    const queued = paths.length > 1 && !hasReachedDetails(draft) ? paths : [];
    return showPhoto(paths[0])({
      ...draft,
      sources: [...draft.sources, ...sources],
      waiting: [...draft.waiting, ...queued],
    });
  };

const withSource = (draft: Draft, source: Source): Draft => ({
  ...draft,
  sources: draft.sources.map((other) => (other.path === source.path ? source : other)),
});

export const rotatePhoto: Move = (draft) => {
  const source = shownSource(draft);
  return source ? withSource(draft, { ...source, turns: (source.turns + 1) % 4 }) : draft;
};

function withParts(picture: Picture, parts: Part[]): Picture | null {
  if (parts.length === 0) return null;
  const covers = carryCovers(picture.edits.covers, picture.parts, parts);
  return { parts, edits: { ...picture.edits, covers } };
}

export const acceptCrop =
  (corners: Quad): Move =>
  (draft) => {
    const source = shownSource(draft);
    // A second press of Next must not add the crop again.
    if (!source || draft.step !== 'crop') return draft;
    const before = draft[draft.role] ?? { parts: [], edits: FIRST_EDITS };
    const kept = draft.recropping ? before.parts.slice(0, -1) : before.parts;
    const picture = withParts(before, [...kept, { source, corners }]);
    return { ...draft, [draft.role]: picture, recropping: false, step: 'details' };
  };

export const recrop =
  (role: PhotoRole): Move =>
  (draft) => {
    const source = draft[role]?.parts.at(-1)?.source;
    if (!source) return draft;
    return showPhoto(source.path)({ ...withSource(draft, source), role, recropping: true });
  };

/** A further part is usually on the same page, and an explanation usually in another book. */
export const addPart =
  (role: PhotoRole): Move =>
  (draft) => ({ ...draft, role, step: draft[role] ? 'crop' : 'source' });

export const removeLastPart =
  (role: PhotoRole): Move =>
  (draft) => {
    const picture = draft[role];
    return { ...draft, [role]: picture && withParts(picture, picture.parts.slice(0, -1)) };
  };

export const retouch =
  (role: PhotoRole): Move =>
  (draft) => ({ ...draft, role, step: 'retouch' });

export const setEdits =
  (role: PhotoRole, edits: PhotoEdits): Move =>
  (draft) => {
    const picture = draft[role];
    return { ...draft, [role]: picture && { ...picture, edits }, step: 'details' };
  };

/** Where Cancel and Android's Back lead, or null when they leave the capture. */
export function stepBack(draft: Draft): Draft | null {
  if (draft.step === 'details') return null;
  if (hasReachedDetails(draft)) return { ...draft, recropping: false, step: 'details' };
  return draft.step === 'source' && draft.shown ? { ...draft, step: 'crop' } : null;
}

/** Starts the next question after a save, on the same photo or on the next that waits. */
export const nextQuestion =
  (questionId: string, from: 'same' | 'waiting'): Move =>
  (draft) => {
    const waiting = photosToCome(draft);
    const same = draft.question?.parts.at(-1)?.source.path;
    const shown = (from === 'same' ? same : waiting[0]) ?? null;
    return {
      ...draft,
      questionId,
      step: shown ? 'crop' : 'details',
      role: 'question',
      typed: !shown,
      question: null,
      explanation: null,
      shown,
      waiting,
      finished: [...draft.finished, ...unsavedParts(draft)],
      savedCount: draft.savedCount + 1,
    };
  };
