import type { Size } from '@/lib/geometry/shapes';
import type { Photo } from '@/lib/photos/photo';
import type { TextSource } from '@/lib/questions/kinds';

/** `typeSize` is the height of its letters as a share of its width, where that is known. */
export type PrintablePhoto = Photo & { typeSize?: number | null };

/** What printing needs of a question. Its title and tags would give the answer away. */
export interface Printable {
  id: string;
  text: string;
  textSource: TextSource;
  needsFigure: boolean;
  photo: PrintablePhoto | null;
  answer: string;
  note: string;
  explanationText: string;
  explanationSource: TextSource;
  explanationPhoto: PrintablePhoto | null;
}

/** Sizes are in points. */
export type PictureContent = { kind: 'picture'; photo: PrintablePhoto } & Size;
type TextContent = { kind: 'text'; text: string; width: number; fontSize: number; byAi: boolean };
export type Content = PictureContent | TextContent;

/** Where a text or a picture is to go, and the size of the type there. */
export type Room = Size & { fontSize: number };

/** The height of a photo's letters that matches the type around it, and the least that reads. */
const LETTERS = { usual: 8, smallest: 5 };
/** A figure can pass for one large letter, so no picture is shrunk below this for its letters. */
const NARROWEST_PICTURE = 230;
/** For a picture without letters to go by. */
const USUAL_PICTURE = 340;
/** A small crop is enlarged no further than to this many dots an inch. */
const COARSEST_DPI = 110;

function picture(photo: PrintablePhoto, room: Room): PictureContent {
  const { typeSize } = photo;
  const wanted = typeSize ? Math.max(NARROWEST_PICTURE, LETTERS.usual / typeSize) : USUAL_PICTURE;
  const width = Math.min(room.width, wanted);
  const scale = Math.min(72 / COARSEST_DPI, width / photo.width, room.height / photo.height);
  return { kind: 'picture', photo, width: photo.width * scale, height: photo.height * scale };
}

/** Whether it is a picture that the room's width has shrunk until it is hard to read. */
export function isCramped(content: Content, room: Room): boolean {
  if (content.kind !== 'picture' || !content.photo.typeSize) return false;
  const fillsWidth = content.width > room.width - 1;
  return fillsWidth && content.width * content.photo.typeSize < LETTERS.smallest;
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

/** The photo that prints in place of the question's text, if one does. */
export const printedPhoto = (question: Printable, asPhoto: boolean) =>
  asPhoto || !printsEitherWay(question) ? question.photo : null;

export const printedExplanationPhoto = (question: Printable, asPhoto: boolean) =>
  asPhoto || !question.explanationText ? question.explanationPhoto : null;

export function questionContent(question: Printable, asPhoto: boolean, room: Room): Content {
  const photo = printedPhoto(question, asPhoto);
  if (photo) return picture(photo, room);
  return typed(withoutOwnNumber(question.text), room, question.textSource);
}

/** What a learner checks their work against. A part that the question lacks is null. */
export interface Solution {
  answer: Content | null;
  note: Content | null;
  explanation: Content | null;
}

export function solutionOf(question: Printable, asPhoto: boolean, room: Room): Solution {
  const { explanationText, explanationSource } = question;
  const photo = printedExplanationPhoto(question, asPhoto);
  const written = (text: string, source?: TextSource) => (text ? typed(text, room, source) : null);
  return {
    answer: written(question.answer),
    note: written(question.note),
    explanation: photo ? picture(photo, room) : written(explanationText, explanationSource),
  };
}

export const SOLUTION_PARTS = ['answer', 'note', 'explanation'] as const;

export const isByAi = (content: Content): boolean => content.kind === 'text' && content.byAi;

export const partLabel = (part: keyof Solution, content: Content) =>
  `paper.sheet.${isByAi(content) ? 'aiExplanation' : part}` as const;

export const contentsOf = (solution: Solution): Content[] =>
  SOLUTION_PARTS.flatMap((part) => solution[part] ?? []);
