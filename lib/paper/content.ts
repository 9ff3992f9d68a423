import type { Size } from '@/lib/geometry/shapes';
import type { Photo } from '@/lib/photos/photo';
import type { TextSource } from '@/lib/questions/kinds';

/** What printing needs of a question. Its title and tags would give the answer away. */
export interface Printable {
  id: string;
  text: string;
  textSource: TextSource;
  needsFigure: boolean;
  photo: Photo | null;
  answer: string;
  note: string;
  explanationText: string;
  explanationSource: TextSource;
  explanationPhoto: Photo | null;
}

/** Sizes are in points. */
export type PictureContent = { kind: 'picture'; photo: Photo } & Size;
type TextContent = { kind: 'text'; text: string; width: number; fontSize: number; byAi: boolean };
export type Content = PictureContent | TextContent;

/** Where a text or a picture is to go, and the size of the type there. */
export type Room = Size & { fontSize: number };

/** A small crop is enlarged no further than to this many dots an inch. */
const COARSEST_DPI = 170;
/** Wider than this, a photographed question is far larger than the type around it. */
const WIDEST_PICTURE = 400;

function picture(photo: Photo, room: Room): PictureContent {
  const width = Math.min(room.width, WIDEST_PICTURE);
  const scale = Math.min(72 / COARSEST_DPI, width / photo.width, room.height / photo.height);
  return { kind: 'picture', photo, width: photo.width * scale, height: photo.height * scale };
}

const typed = (text: string, { width, fontSize }: Room, source?: TextSource): TextContent => ({
  kind: 'text',
  text,
  width,
  fontSize,
  byAi: source === 'ai',
});

/** Drops the number that a question had in its own exam, unless it opens a numbered list. */
export function withoutOwnNumber(text: string): string {
  const [prefix, number] = /^(\d{1,3})\. +(?=\S)/.exec(text) ?? [];
  if (!prefix) return text;
  const opensList = new RegExp(`(^|\\s)${Number(number) + 1}\\. `).test(text);
  const opensDate = /^\d+\. ?\d+\./.test(text);
  return opensList || opensDate ? text : text.slice(prefix.length);
}

/** Whether the learner has a choice between its text and its photo. */
export const printsEitherWay = ({ photo, text, needsFigure }: Printable): boolean =>
  photo !== null && text !== '' && !needsFigure;

export function questionContent(question: Printable, asPhoto: boolean, room: Room): Content {
  const { photo, text, textSource } = question;
  if (photo && (asPhoto || !printsEitherWay(question))) return picture(photo, room);
  return typed(withoutOwnNumber(text), room, textSource);
}

/** What a learner checks their work against. A part that the question lacks is null. */
export interface Solution {
  answer: Content | null;
  note: Content | null;
  explanation: Content | null;
}

export function solutionOf(question: Printable, asPhoto: boolean, room: Room): Solution {
  const { explanationPhoto, explanationText, explanationSource } = question;
  const written = (text: string, source?: TextSource) => (text ? typed(text, room, source) : null);
  return {
    answer: written(question.answer),
    note: written(question.note),
    explanation:
      explanationPhoto && (asPhoto || !explanationText)
        ? picture(explanationPhoto, room)
        : written(explanationText, explanationSource),
  };
}

export const SOLUTION_PARTS = ['answer', 'note', 'explanation'] as const;

export const isByAi = (content: Content): boolean => content.kind === 'text' && content.byAi;

export const partLabel = (part: keyof Solution, content: Content) =>
  `paper.sheet.${isByAi(content) ? 'aiExplanation' : part}` as const;

export const contentsOf = (solution: Solution): Content[] =>
  SOLUTION_PARTS.flatMap((part) => solution[part] ?? []);
